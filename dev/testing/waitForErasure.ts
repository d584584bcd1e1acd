import { setTimeout as delay } from 'node:timers/promises';
import { listPendingDeletionIds } from '@freguesia/functions/src/account/accountDeletion';
import { getAdminServices } from './adminServices';

const ERASURE_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

/** Waits until the trigger that `deleteAccount` started has finished. */
export async function waitForErasure(accountId: string): Promise<void> {
  const deadline = Date.now() + ERASURE_TIMEOUT_MS;
  while ((await listPendingDeletionIds(getAdminServices().firestore)).includes(accountId)) {
    if (Date.now() > deadline) throw new Error(`Account ${accountId} was not erased within ${ERASURE_TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}
