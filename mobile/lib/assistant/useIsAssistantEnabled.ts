import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { useSyncState } from '../account/syncHooks';
import type { SyncState } from '../sync/syncState';

/** Returns when the consent in force was given, or null while the assistant is off. */
export function selectActiveConsentAt({ collections }: SyncState): number | null {
  const account = collections.account.get(ACCOUNT_DOCUMENT_ID);
  return account?.status === 'active' && account.aiEnabled ? account.aiConsentAt : null;
}

export function useIsAssistantEnabled(): boolean {
  return useSyncState(selectActiveConsentAt) !== null;
}
