import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDocFromServer, getDocsFromServer, query, where } from 'firebase/firestore';
import { ACCOUNT_FIELDS, createClient, createOwner, seedDocument, VALID_FIELDS } from './rulesEnvironment';

const DELETED_ACCOUNT = { status: 'deleted', storeSlug: 'marcia' };

function readWhileSignedOut(documentPath) {
  return getDocFromServer(doc(createClient(null).firestore, documentPath));
}

test('rules let a signed-out caller read that an account is deleted', async () => {
  const { accountPath } = await createOwner(DELETED_ACCOUNT);

  assert.equal((await readWhileSignedOut(accountPath)).get('status'), 'deleted');
});

test('rules refuse a signed-out caller who reads a suspended account', async () => {
  const { accountPath } = await createOwner({ ...ACCOUNT_FIELDS, status: 'suspended' });

  await assertFails(readWhileSignedOut(accountPath));
});

test("rules refuse a signed-out caller who reads a deleted account's customer before its erasure", async () => {
  const { accountPath } = await createOwner(DELETED_ACCOUNT);
  await seedDocument(`${accountPath}/customers/ana`, VALID_FIELDS.customers);

  await assertFails(readWhileSignedOut(`${accountPath}/customers/ana`));
});

test('rules refuse a signed-out caller who lists the deleted accounts', async () => {
  const accounts = collection(createClient(null).firestore, 'accounts');

  await assertFails(getDocsFromServer(query(accounts, where('status', '==', 'deleted'))));
});
