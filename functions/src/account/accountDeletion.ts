import type { DeletedAccount } from '@freguesia/domain/documents/account';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { deleteUserIfExists } from '../auth/authUsers';
import type { AdminServices } from '../dependencies';
import { getAccountReference, readAccount } from '../shared/accountDocuments';

/**
 * Reduces the account to its `deleted` status and slug, which closes the store and stops her phones' writes, and frees
 * her e-mail address. The same commit creates the document whose trigger runs `eraseAccount` until it succeeds.
 */
export async function startAccountDeletion({ auth, firestore }: AdminServices, accountId: string): Promise<void> {
  const account = await readAccount(firestore, accountId);
  if (account && account.status !== 'deleted') {
    const deletedAccount: DeletedAccount = { status: 'deleted', storeSlug: account.storeSlug };
    await firestore
      .batch()
      .set(getAccountReference(firestore, accountId), { ...deletedAccount, updatedAt: FieldValue.serverTimestamp() })
      .set(getDeletionReference(firestore, accountId), { requestedAt: FieldValue.serverTimestamp() })
      .commit();
  }
  await deleteUserIfExists(auth, accountId);
}

/** Erases what is left of a deleted account, and does nothing to any other. Running it again resumes it. */
export async function eraseAccount({ auth, firestore }: AdminServices, accountId: string): Promise<void> {
  const account = await readAccount(firestore, accountId);
  if (account?.status !== 'deleted') return;

  await deleteUserIfExists(auth, accountId);
  for (const collection of await getAccountReference(firestore, accountId).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await getDeletionReference(firestore, accountId).delete();
}

export async function listPendingDeletionIds(firestore: Firestore): Promise<string[]> {
  const references = await firestore.collection('accountDeletions').listDocuments();
  return references.map(({ id }) => id);
}

function getDeletionReference(firestore: Firestore, accountId: string): DocumentReference {
  return firestore.collection('accountDeletions').doc(accountId);
}
