import type { TestContext } from 'node:test';
import { ACCOUNT_DOCUMENT_ID, COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import { getAccountReference } from '@freguesia/functions/src/shared/accountDocuments';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminServices } from '../testing/adminServices';
import { seedAccount } from '../testing/seedAccount';
import { createEmulatorNetwork } from './emulatorNetwork';
import { INITIAL_ACCOUNT_DATA, type SimulationBackend } from './simulationBackend';

/** Seeds a new account on the emulators. Its networks end with the test. */
export async function createEmulatorBackend(
  context: TestContext,
  accountData = INITIAL_ACCOUNT_DATA,
): Promise<SimulationBackend> {
  const { accountId } = await seedAccount(accountData);
  const accountReference = getAccountReference(getAdminServices().firestore, accountId);

  return {
    accountId,
    createNetwork: () => createEmulatorNetwork(context, accountId),
    async writeDocument(collection, id, fields) {
      const reference = collection === 'account' ? accountReference : accountReference.collection(collection).doc(id);
      await reference.set({ ...fields, updatedAt: FieldValue.serverTimestamp() }, { merge: true });
    },
    async listDocuments(collection) {
      const isAccount = collection === 'account';
      const snapshots = isAccount
        ? [await accountReference.get()]
        : (await accountReference.collection(collection).get()).docs;
      return snapshots.map((snapshot) => ({
        id: isAccount ? ACCOUNT_DOCUMENT_ID : snapshot.id,
        ...COLLECTION_SCHEMAS[collection].parse(snapshot.data()),
      }));
    },
    isMutationApplied: async (id) => (await accountReference.collection('appliedMutations').doc(id).get()).exists,
  };
}
