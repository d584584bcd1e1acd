import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { initializeApp } from 'firebase-admin/app';
import { startAccountDeletion } from '../src/account/accountDeletion';
import { readAccount } from '../src/shared/accountDocuments';
import { createUniqueName, seedEmptyAccount } from '../tests/testSupport';

// The helpers use the default app. In a project of its own, no trigger finishes a deletion.
const projectId = `demo-${createUniqueName()}`;
initializeApp({ projectId });
const { auth, firestore } = getAdminServices();

function runCommand(...commandArguments) {
  const nodeArguments = ['--import', 'tsx', join(__dirname, 'manageAccount.ts'), '--project', projectId];
  return promisify(execFile)(process.execPath, [...nodeArguments, ...commandArguments]);
}

test('manageAccount suspend finds the account by address, in any letter case', async () => {
  const { accountId, email } = await seedEmptyAccount();

  await runCommand('suspend', email.toUpperCase());

  assert.equal((await readAccount(firestore, accountId)).status, 'suspended');
});

test('manageAccount suspend finds the account of an address whose Auth user is deleted', async () => {
  const { accountId, email } = await seedEmptyAccount();
  await auth.deleteUser(accountId);

  await runCommand('suspend', email);

  assert.equal((await readAccount(firestore, accountId)).status, 'suspended');
});

test('manageAccount reactivate finds the account by slug', async () => {
  const { accountId, storeSlug } = await seedEmptyAccount({ status: 'suspended' });

  await runCommand('reactivate', storeSlug);

  assert.equal((await readAccount(firestore, accountId)).status, 'active');
});

test('manageAccount reactivate refuses a deleted account', async () => {
  const { storeSlug } = await seedEmptyAccount({ status: 'deleted' });

  await assert.rejects(runCommand('reactivate', storeSlug), { code: 1, stderr: /is deleted/ });
});

for (const [commandName, isCurator] of [
  ['grant-curator', true],
  ['revoke-curator', false],
]) {
  test(`manageAccount ${commandName} sets the curator claim to ${isCurator}`, async () => {
    const { accountId, email } = await seedEmptyAccount();
    await auth.setCustomUserClaims(accountId, { curator: !isCurator });

    await runCommand(commandName, email);

    assert.deepEqual((await auth.getUser(accountId)).customClaims, { curator: isCurator });
  });
}

test('manageAccount names an unknown user', async () => {
  await assert.rejects(runCommand('suspend', 'ninguem@example.com'), { code: 1, stderr: /"ninguem@example.com" is/ });
});

test('manageAccount delete refuses without --force', async () => {
  const { email } = await seedEmptyAccount();

  await assert.rejects(runCommand('delete', email), { code: 1, stderr: /confirm it with --force/ });
});

test('manageAccount delete --force deletes a suspended account', async () => {
  const { accountId, email } = await seedEmptyAccount({ status: 'suspended' });

  await runCommand('delete', email, '--force');

  assert.equal((await readAccount(firestore, accountId)).status, 'deleted');
});

test('manageAccount resume-deletions erases the records of a pending deletion', async () => {
  const { accountId } = await seedEmptyAccount();
  const customerReference = await firestore.collection(`accounts/${accountId}/customers`).add({ name: 'Ana' });
  await startAccountDeletion({ auth, firestore }, accountId);

  await runCommand('resume-deletions');

  assert.equal((await customerReference.get()).exists, false);
});
