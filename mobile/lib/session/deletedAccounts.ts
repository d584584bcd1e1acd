import type { Services } from '../services';
import { removeAccountKeys } from '../sync/storageKeys';
import type { SyncTransport } from '../sync/syncTransport';

/** Waits for a connection. The rules let anyone read a deleted account, and deny the read of any other. */
function isAccountDeleted(transport: SyncTransport): Promise<boolean> {
  return new Promise((resolve) => {
    const unsubscribe = transport.listen({
      collection: 'account',
      sinceMicros: 0,
      onDocuments(documents) {
        unsubscribe();
        resolve(documents.some(({ fields }) => 'status' in fields && fields.status === 'deleted'));
      },
      onError: () => resolve(false),
    });
  });
}

/**
 * Removes the cache and queue of a signed-out account if the server says that it is deleted, and returns whether it
 * did. Firebase Auth cannot tell: it signs out a deleted user exactly as it does one whose token was revoked.
 */
export async function removeAccountIfDeleted(
  { storage, createSyncTransport }: Pick<Services, 'storage' | 'createSyncTransport'>,
  accountId: string,
): Promise<boolean> {
  if (!(await isAccountDeleted(createSyncTransport(accountId)))) return false;
  await removeAccountKeys(storage, accountId);
  return true;
}
