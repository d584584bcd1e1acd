import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { accountSchema } from '@freguesia/domain/documents/account';
import { Timestamp } from 'firebase-admin/firestore';
import {
  countConcurrentOutcomes,
  createUniqueEmail,
  createUniqueName,
  seedEmptyAccount,
} from '../../tests/testSupport';
import { findAccountIdBySlug, readAccount } from '../shared/accountDocuments';
import { createAccount } from './createAccount';

const dependencies = createTestDependencies();
const { auth, firestore } = dependencies;

function createUser(emailVerified = true) {
  return auth.createUser({ email: createUniqueEmail(), emailVerified });
}

function claimSlug(userId, storeSlug = createUniqueName(), displayName = 'Márcia Lopes') {
  return createAccount(dependencies, userId, { displayName, storeSlug });
}

test('createAccount writes an active account with the assistant off', async () => {
  const user = await createUser();

  const { storeSlug } = await claimSlug(user.uid, createUniqueName(), '  Márcia \n Lopes ');

  const account = accountSchema.parse(await readAccount(firestore, user.uid));
  assert.deepEqual(
    [account.email, account.displayName, account.storeSlug, account.status, account.aiEnabled],
    [user.email, 'Márcia Lopes', storeSlug, 'active', false],
  );
});

test('createAccount sets updatedAt to a server timestamp', async () => {
  const { uid } = await createUser();

  await claimSlug(uid);

  assert.ok((await readAccount(firestore, uid)).updatedAt instanceof Timestamp);
});

test('createAccount points the slug at the account', async () => {
  const { uid } = await createUser();

  const { storeSlug } = await claimSlug(uid);

  assert.equal(await findAccountIdBySlug(firestore, storeSlug), uid);
});

test('createAccount creates no account when the slug is taken', async () => {
  const { storeSlug } = await seedEmptyAccount();
  const { uid } = await createUser();

  await assert.rejects(claimSlug(uid, storeSlug), { errorCode: 'slugTaken' });

  assert.equal(await readAccount(firestore, uid), undefined);
});

test('createAccount gives a slug to exactly one of 20 concurrent users', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser()));
  const storeSlug = createUniqueName();

  const outcomes = await countConcurrentOutcomes(20, (index) => claimSlug(users[index].uid, storeSlug));

  assert.deepEqual(outcomes, { fulfilled: 1, slugTaken: 19 });
});

test('createAccount succeeds for each of five concurrent copies of one call', async () => {
  const { uid } = await createUser();
  const storeSlug = createUniqueName();

  assert.deepEqual(await countConcurrentOutcomes(5, () => claimSlug(uid, storeSlug)), { fulfilled: 5 });
});

test('createAccount leaves an existing account unchanged', async () => {
  const { accountId, storeSlug } = await seedEmptyAccount();
  const expected = await readAccount(firestore, accountId);

  await claimSlug(accountId, storeSlug, 'Outro nome');

  assert.deepEqual(await readAccount(firestore, accountId), expected);
});

test('createAccount returns the existing slug instead of claiming a second one', async () => {
  const { accountId, storeSlug } = await seedEmptyAccount();
  const secondSlug = createUniqueName();

  assert.deepEqual(await claimSlug(accountId, secondSlug), { storeSlug });
  assert.equal(await findAccountIdBySlug(firestore, secondSlug), undefined);
});

for (const status of ['suspended', 'deleted']) {
  test(`createAccount refuses the owner of a ${status} account`, async () => {
    const { accountId } = await seedEmptyAccount({ status });

    await assert.rejects(claimSlug(accountId), { errorCode: 'accountInactive' });
  });
}

test('createAccount refuses a caller whose Auth user no longer exists', async () => {
  await assert.rejects(claimSlug(createUniqueName()), { errorCode: 'unauthenticated' });
});

test('createAccount refuses a caller whose address is unverified', async () => {
  const { uid } = await createUser(false);

  await assert.rejects(claimSlug(uid), { errorCode: 'unauthenticated' });
});

test('createAccount refuses a blank displayName', async () => {
  const { uid } = await createUser();

  await assert.rejects(claimSlug(uid, createUniqueName(), '   '), { errorCode: 'invalidRequest' });
});
