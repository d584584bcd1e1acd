import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { initializeApp } from 'firebase-admin/app';
import {
  createUniqueEmail,
  createUniqueName,
  DEMO_OPTIONS,
  seedEmptyAccount,
  signInByCode,
} from '../../tests/testSupport';
import { findUser } from '../auth/authUsers';
import { getAccountReference, readAccount } from '../shared/accountDocuments';
import { eraseAccount, listPendingDeletionIds } from './accountDeletion';
import { createAccount } from './createAccount';
import { deleteAccount } from './deleteAccount';

// The helpers use the default app. In a project of its own no trigger runs, and every document is this file's.
initializeApp({ projectId: `demo-${createUniqueName()}` });
const dependencies = createTestDependencies();
const { auth, firestore } = dependencies;

async function seedAccountWithRecords() {
  const account = await seedEmptyAccount();
  await firestore.doc(`accounts/${account.accountId}/customers/ana`).set({ name: 'Ana' });
  await firestore.doc(`accounts/${account.accountId}/sales/sale-1`).set({ customerId: 'ana' });
  return account;
}

async function listSubcollectionNames(accountId) {
  return (await getAccountReference(firestore, accountId).listCollections()).map(({ id }) => id);
}

/** Returns the path and fields of every document under `parent`, as text. */
async function dumpDocuments(parent) {
  let text = '';
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      text += `${reference.path} ${JSON.stringify((await reference.get()).data())}\n${await dumpDocuments(reference)}`;
    }
  }
  return text;
}

test('deleteAccount and eraseAccount leave no personal data in the database', async () => {
  const accountData = { ...buildDemoAccount(DEMO_OPTIONS), networks: [], networkProducts: [] };
  const { accountId, email, storeSlug } = await seedAccount(accountData);
  await signInByCode(dependencies, email);
  for (const collectionName of ['media', 'appliedMutations', 'aiRequests']) {
    await firestore.collection(`accounts/${accountId}/${collectionName}`).add({});
  }
  const personalValues = [
    email,
    ...accountData.account.flatMap(({ displayName, whatsappPhone, pixKey }) => [displayName, whatsappPhone, pixKey]),
    ...accountData.customers.flatMap(({ name, phone, notes }) => [name, phone, notes]),
    ...accountData.orders.flatMap(({ shopperName, shopperPhone }) => [shopperName, shopperPhone]),
  ].filter(Boolean);

  await deleteAccount(dependencies, accountId);
  await eraseAccount(dependencies, accountId);

  const dump = await dumpDocuments(firestore);
  assert.ok(dump.includes(`storeSlugs/${storeSlug}`));
  assert.deepEqual(
    [...personalValues, `${accountId}/`].filter((value) => dump.includes(value)),
    [],
  );
});

test('deleteAccount reduces the account to its status, slug and a new updatedAt', async () => {
  const { accountId, storeSlug } = await seedEmptyAccount();
  const previousAccount = await readAccount(firestore, accountId);

  await deleteAccount(dependencies, accountId);

  const { updatedAt, ...fields } = await readAccount(firestore, accountId);
  assert.deepEqual(fields, { status: 'deleted', storeSlug });
  assert.ok(updatedAt > previousAccount.updatedAt);
});

test('deleteAccount deletes the Auth user', async () => {
  const { accountId, email } = await seedEmptyAccount();

  await deleteAccount(dependencies, accountId);

  assert.equal(await findUser(auth, { email }), undefined);
});

test('deleteAccount deletes the Auth user of a caller who never created an account', async () => {
  const { uid } = await auth.createUser({ email: createUniqueEmail() });

  await deleteAccount(dependencies, uid);

  assert.equal(await findUser(auth, { uid }), undefined);
});

test('deleteAccount succeeds when it is repeated', async () => {
  const { accountId } = await seedEmptyAccount();
  await deleteAccount(dependencies, accountId);

  assert.equal(await deleteAccount(dependencies, accountId), null);
});

test('deleteAccount lets the same address create a new account at once', async () => {
  const { accountId, email } = await seedEmptyAccount();
  await deleteAccount(dependencies, accountId);

  const newAccountId = await signInByCode(dependencies, email);
  await createAccount(dependencies, newAccountId, { displayName: 'Márcia', storeSlug: createUniqueName() });

  assert.equal((await readAccount(firestore, newAccountId)).status, 'active');
});

test('deleteAccount keeps the slug from being claimed again', async () => {
  const { accountId, storeSlug } = await seedEmptyAccount();
  await deleteAccount(dependencies, accountId);
  const userId = await signInByCode(dependencies, createUniqueEmail());

  await assert.rejects(createAccount(dependencies, userId, { displayName: 'Bia', storeSlug }), {
    errorCode: 'slugTaken',
  });
});

test('deleteAccount leaves a suspended account suspended', async () => {
  const { accountId } = await seedEmptyAccount({ status: 'suspended' });

  await assert.rejects(deleteAccount(dependencies, accountId), { errorCode: 'accountInactive' });

  assert.equal((await readAccount(firestore, accountId)).status, 'suspended');
});

test('eraseAccount deletes the Auth user that an interrupted deleteAccount left', async (context) => {
  const { accountId, email } = await seedEmptyAccount();
  context.mock.method(auth, 'deleteUser', () => Promise.reject(new Error('Interrupted')), { times: 1 });
  await assert.rejects(deleteAccount(dependencies, accountId), /Interrupted/);

  await eraseAccount(dependencies, accountId);

  assert.equal(await findUser(auth, { email }), undefined);
});

test('eraseAccount stays pending after an interruption, until a later run finishes it', async (context) => {
  const { accountId } = await seedAccountWithRecords();
  await deleteAccount(dependencies, accountId);
  const recursiveDelete = context.mock.method(firestore, 'recursiveDelete');
  recursiveDelete.mock.mockImplementationOnce(() => Promise.reject(new Error('Interrupted')), 1);
  await assert.rejects(eraseAccount(dependencies, accountId), /Interrupted/);
  assert.ok((await listPendingDeletionIds(firestore)).includes(accountId));

  await eraseAccount(dependencies, accountId);

  assert.deepEqual(await listSubcollectionNames(accountId), []);
  assert.ok(!(await listPendingDeletionIds(firestore)).includes(accountId));
});

test('eraseAccount leaves an account that is not deleted untouched', async () => {
  const { accountId } = await seedAccountWithRecords();

  await eraseAccount(dependencies, accountId);

  assert.deepEqual(await listSubcollectionNames(accountId), ['customers', 'sales']);
});
