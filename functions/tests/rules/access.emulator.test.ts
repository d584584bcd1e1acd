import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, deleteDoc, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { ACCOUNT_FIELDS, createClient, createOwner, seedDocument, VALID_FIELDS } from './rulesEnvironment';

const READ = ['get', 'list'];
const READ_AND_SET = [...READ, 'create', 'update'];

const ACTIVE_OWNER_OPERATIONS = {
  customers: READ_AND_SET,
  sales: READ_AND_SET,
  ownProducts: READ_AND_SET,
  storeItems: READ_AND_SET,
  networkLinks: READ_AND_SET,
  repurchasePreferences: READ_AND_SET,
  // Status changes and tombstones have their own test files.
  orders: READ,
  media: [...READ, 'create', 'delete'],
  appliedMutations: [...READ, 'create'],
  aiRequests: READ,
  undeclaredCollection: [],
};

const INACTIVE_ACCOUNTS = {
  suspended: { ...ACCOUNT_FIELDS, status: 'suspended' },
  deleted: { status: 'deleted', storeSlug: 'marcia' },
};

const NON_OWNERS = {
  'another user': () => createOwner(),
  'a curator': () => createClient(randomUUID(), { curator: true }),
  'a signed-out caller': () => createClient(null),
};

/** Tries each operation with `fields`, on the existing document or beside it, and returns those that succeed. */
async function listAllowedOperations({ firestore, setDocument }, documentPath, fields) {
  const reference = doc(firestore, documentPath);
  const operations = {
    get: () => getDocFromServer(reference),
    list: () => getDocsFromServer(collection(firestore, reference.parent.path)),
    create: () => setDocument(`${reference.parent.path}/${randomUUID()}`, fields),
    update: () => setDocument(documentPath, fields),
    delete: () => deleteDoc(reference),
  };
  const allowedOperations = [];
  for (const [operationName, runOperation] of Object.entries(operations)) {
    try {
      await runOperation();
      allowedOperations.push(operationName);
    } catch (error) {
      assert.equal(error.code, 'permission-denied');
    }
  }
  return allowedOperations;
}

async function seedAndListAllowedOperations(client, collectionPath, fields = {}) {
  await seedDocument(`${collectionPath}/existing`, fields);
  return listAllowedOperations(client, `${collectionPath}/existing`, fields);
}

function formatOperations(operations) {
  return operations.join(', ') || 'nothing';
}

for (const [collectionName, ownerOperations] of Object.entries(ACTIVE_OWNER_OPERATIONS)) {
  const tryOperations = (client, accountPath) =>
    seedAndListAllowedOperations(client, `${accountPath}/${collectionName}`, VALID_FIELDS[collectionName]);

  test(`rules on ${collectionName} allow the active owner ${formatOperations(ownerOperations)}`, async () => {
    const owner = await createOwner();

    assert.deepEqual(await tryOperations(owner, owner.accountPath), ownerOperations);
  });

  for (const [status, accountFields] of Object.entries(INACTIVE_ACCOUNTS)) {
    const expected = ownerOperations.filter((operation) => READ.includes(operation));

    test(`rules on ${collectionName} allow a ${status} owner ${formatOperations(expected)}`, async () => {
      const owner = await createOwner(accountFields);

      assert.deepEqual(await tryOperations(owner, owner.accountPath), expected);
    });
  }

  for (const [callerName, createCaller] of Object.entries(NON_OWNERS)) {
    test(`rules on ${collectionName} allow ${callerName} nothing`, async () => {
      const { accountPath } = await createOwner();

      assert.deepEqual(await tryOperations(await createCaller(), accountPath), []);
    });
  }
}

test('rules on accounts allow the active owner get, update', async () => {
  const owner = await createOwner();

  assert.deepEqual(await listAllowedOperations(owner, owner.accountPath, ACCOUNT_FIELDS), ['get', 'update']);
});

for (const [status, accountFields] of Object.entries(INACTIVE_ACCOUNTS)) {
  test(`rules on accounts allow a ${status} owner get`, async () => {
    const owner = await createOwner(accountFields);

    assert.deepEqual(await listAllowedOperations(owner, owner.accountPath, accountFields), ['get']);
  });

  test(`rules on accounts refuse a ${status} owner who sets her status to active`, async () => {
    const { accountPath, setDocument } = await createOwner(accountFields);

    await assertFails(setDocument(accountPath, ACCOUNT_FIELDS));
  });
}

test('rules on accounts let a new user read that her account does not exist', async () => {
  const snapshot = await getDocFromServer(doc(createClient('new-user').firestore, 'accounts/new-user'));

  assert.equal(snapshot.exists(), false);
});

test('rules on accounts refuse a new user who creates her own account', async () => {
  await assertFails(createClient('new-user').setDocument('accounts/new-user', ACCOUNT_FIELDS));
});

test('rules refuse a write under an account that does not exist', async () => {
  await assertFails(createClient('new-user').setDocument('accounts/new-user/customers/ana', VALID_FIELDS.customers));
});

test('rules refuse a collection group query across accounts', async () => {
  const { firestore } = await createOwner();

  await assertFails(getDocsFromServer(collectionGroup(firestore, 'customers')));
});

for (const [callerName, createCaller] of Object.entries(NON_OWNERS)) {
  test(`rules on accounts allow ${callerName} nothing`, async () => {
    const { accountPath } = await createOwner();

    assert.deepEqual(await listAllowedOperations(await createCaller(), accountPath, ACCOUNT_FIELDS), []);
  });
}

const CALLERS = { ...NON_OWNERS, 'a suspended user': () => createOwner(INACTIVE_ACCOUNTS.suspended) };

for (const [callerName, createCaller] of Object.entries(CALLERS)) {
  for (const collectionPath of ['networks', 'networks/aurora/products']) {
    const expected = callerName === 'a signed-out caller' ? [] : READ;

    test(`rules on ${collectionPath} allow ${callerName} ${formatOperations(expected)}`, async () => {
      assert.deepEqual(await seedAndListAllowedOperations(await createCaller(), collectionPath), expected);
    });
  }

  for (const collectionPath of ['storeSlugs', 'signInCodes', 'rateLimits', 'accountDeletions', 'pendingImports']) {
    test(`rules on ${collectionPath} allow ${callerName} nothing`, async () => {
      assert.deepEqual(await seedAndListAllowedOperations(await createCaller(), collectionPath), []);
    });
  }
}
