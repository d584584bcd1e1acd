import { LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { createEmulatorServices } from '@freguesia/dev/emulatorServices';
import { waitUntil } from '@freguesia/dev/simulation/delay';
import { buildPaymentDraft } from '@freguesia/dev/testing/mutationDrafts';
import { INITIAL_ACCOUNT_DATA } from '@freguesia/dev/simulation/simulationBackend';
import { createMemoryNetwork } from '@freguesia/dev/standIns/memoryNetwork';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { startAccountDeletion } from '@freguesia/functions/src/account/accountDeletion';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth, inMemoryPersistence, reload } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSession } from './createSession';

/** Starts a session on the real SDK. `inMemoryPersistence` keeps the user from one process to the next. */
function startProcess(storage) {
  const firebaseServices = createEmulatorServices(LOOPBACK_HOST, inMemoryPersistence);
  const signedOutListenerErrors = [];

  function createSyncTransport(accountId) {
    const transport = firebaseServices.createSyncTransport(accountId);
    const listen = (request) =>
      transport.listen({
        ...request,
        onError(error) {
          request.onError(error);
          if (!session.store.getState().signedInAccount) signedOutListenerErrors.push(error);
        },
      });
    return { ...transport, listen };
  }

  const session = createSession({
    ...firebaseServices,
    storage,
    createSyncTransport,
    clock: { now: Date.now },
    createId: randomUUID,
    connectivity: createMemoryNetwork(),
    notifications: { cancelAll: async () => {} },
  });
  const stopSession = session.start();
  const getSync = () => session.store.getState().signedInAccount?.sync;
  return {
    getSync,
    signedOutListenerErrors,
    getSignOutReason: () => session.store.getState().signOutReason,
    async signIn(accountId) {
      await firebaseServices.auth.signInWithToken(await getAdminServices().auth.createCustomToken(accountId));
      await waitUntil(() => getSync()?.store.getState().loadStatus === 'ready');
    },
    async stop() {
      await getSync()?.stop();
      stopSession();
      await deleteApp(getApp());
    },
  };
}

/** Returns a signed-in phone that has its account's data in storage. */
async function startPhone(context) {
  const { accountId } = await seedAccount(INITIAL_ACCOUNT_DATA);
  const storage = createMemoryStorage();
  const phone = { accountId, storage, process: startProcess(storage) };
  context.after(async () => {
    await getAuth().signOut();
    await phone.process.stop();
  });
  await phone.process.signIn(accountId);
  return phone;
}

test("a phone that was closed during its account's deletion clears its storage at the next start", async (context) => {
  const phone = await startPhone(context);
  await phone.process.stop();
  await startAccountDeletion(getAdminServices(), phone.accountId);

  phone.process = startProcess(phone.storage);
  await waitUntil(() => phone.process.getSignOutReason() === 'accountDeleted');

  assert.deepEqual(await phone.storage.getAllKeys(), []);
});

test('a phone whose deleted user is signed out before Firestore reconnects clears its storage', async (context) => {
  const { accountId, storage, process } = await startPhone(context);
  await disableNetwork(getFirestore());
  await startAccountDeletion(getAdminServices(), accountId);

  // The SDK reports a revoked token with the same code.
  await assert.rejects(reload(getAuth().currentUser), { code: 'auth/user-token-expired' });
  await enableNetwork(getFirestore());
  await waitUntil(() => process.getSignOutReason() === 'accountDeleted');

  assert.deepEqual(await storage.getAllKeys(), []);
});

test('a phone whose user is refused but whose account exists sends its queue after the next sign-in', async (context) => {
  const { auth, firestore } = getAdminServices();
  const phone = await startPhone(context);
  const accountReference = firestore.doc(`accounts/${phone.accountId}`);
  await accountReference.update({ status: 'suspended' });
  await phone.process.getSync().enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await phone.process.stop();
  await auth.updateUser(phone.accountId, { disabled: true });

  phone.process = startProcess(phone.storage);
  await waitUntil(() => phone.process.signedOutListenerErrors.length > 0);
  await auth.updateUser(phone.accountId, { disabled: false });
  await accountReference.update({ status: 'active' });
  await phone.process.signIn(phone.accountId);
  await waitUntil(() => phone.process.getSync().store.getState().unsentMutations.length === 0);

  const sale = await accountReference.collection('sales').doc('sale-1').get();
  assert.equal(sale.get('payments').length, 1);
});
