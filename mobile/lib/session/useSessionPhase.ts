import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { useSyncExternalStore } from 'react';
import { subscribeToNothing } from '../subscribeToNothing';
import type { SessionState } from './createSession';
import { useSession } from './sessionContext';

type SessionPhase = 'restoring' | 'signedOut' | 'firstSync' | 'onboarding' | 'suspended' | 'active';

function getSessionPhase({ isRestoring, signedInAccount }: SessionState): SessionPhase {
  if (!signedInAccount) return isRestoring ? 'restoring' : 'signedOut';

  const { loadStatus, collections } = signedInAccount.sync.store.getState();
  const account = collections.account.get(ACCOUNT_DOCUMENT_ID);
  if (loadStatus === 'loadingCache') return 'restoring';
  if (account?.status === 'deleted') return 'signedOut';
  if (account?.status === 'suspended') return 'suspended';
  if (loadStatus === 'firstSync') return 'firstSync';
  return account?.onboardingCompleted ? 'active' : 'onboarding';
}

/** Returns which group of screens may show. In `active`, the account and all its data are loaded. */
export function useSessionPhase(): SessionPhase {
  const session = useSession();
  const subscribe = session.signedInAccount?.sync.store.subscribe ?? subscribeToNothing;
  return useSyncExternalStore(subscribe, () => getSessionPhase(session));
}
