import { listPendingDeletionIds } from '@freguesia/functions/src/account/accountDeletion';
import { getAdminServices } from './adminServices';
import { waitUntil } from './waitUntil';

const ERASURE_TIMEOUT_MS = 180_000;

/** Waits until the trigger that `deleteAccount` started has finished. */
export async function waitForErasure(accountId: string): Promise<void> {
  const { firestore } = getAdminServices();
  await waitUntil(async () => !(await listPendingDeletionIds(firestore)).includes(accountId), {
    description: `the erasure of account ${accountId}`,
    timeoutMs: ERASURE_TIMEOUT_MS,
  });
}
