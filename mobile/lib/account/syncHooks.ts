import type { CollectionName, Collections } from '@freguesia/domain/documents/collections';
import { createContext, use, useSyncExternalStore } from 'react';
import { useShowToast } from '../overlays/toastContext';
import type { SignedInAccount } from '../session/createSession';
import { useSession } from '../session/sessionContext';
import { subscribeToNothing } from '../subscribeToNothing';
import type { SyncState } from '../sync/syncState';

/** True inside a tab that is not selected. It recomputes when it is shown again, not on every save. */
export const HiddenTabContext = createContext(false);

export function useSignedInAccount(): SignedInAccount {
  const { signedInAccount } = useSession();
  if (!signedInAccount) throw new Error('useSignedInAccount was called while signed out');
  return signedInAccount;
}

/** `selector` must return a primitive or a memoized value. */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  const { store } = useSignedInAccount().sync;
  const subscribe = use(HiddenTabContext) ? subscribeToNothing : store.subscribe;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useCollection<Name extends CollectionName>(name: Name): Collections[Name] {
  return useSyncState((state) => state.collections[name]);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** Returns a check for actions that need the network. Offline, it shows "Precisa de conexão" and returns false. */
export function useRequireConnection(): () => boolean {
  const { sync } = useSignedInAccount();
  const showToast = useShowToast();
  return () => {
    const { isOnline } = sync.store.getState();
    if (!isOnline) showToast({ message: 'Precisa de conexão', isError: true });
    return isOnline;
  };
}
