import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../servicesContext';
import { useAppResume } from '../useAppResume';
import { useRequiredContext } from '../useRequiredContext';
import { createSession, type Session, type SessionState } from './createSession';

type SessionContextValue = SessionState & Pick<Session, 'signOut' | 'store'>;

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const state = useStore(session.store);

  useEffect(() => session.start(), [session]);
  useAppResume(() => state.signedInAccount?.sync.syncNow());

  return (
    <SessionContext value={{ ...state, signOut: session.signOut, store: session.store }}>{children}</SessionContext>
  );
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}
