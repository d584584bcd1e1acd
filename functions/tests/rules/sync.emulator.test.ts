import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSaleLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_LINE_COUNT, MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { ACCOUNT_FIELDS, createOwner, seedDocument, VALID_FIELDS } from './rulesEnvironment';

const TOMBSTONE = { deleted: true };
const createIds = (idCount) => Array.from({ length: idCount }, () => randomUUID());

/** Each kind of write to a synced document: its path under the account, and its fields. */
const SYNCED_WRITES = {
  account: ['', ACCOUNT_FIELDS],
  customers: ['/customers/new', VALID_FIELDS.customers],
  sales: ['/sales/new', VALID_FIELDS.sales],
  orders: ['/orders/existing', { ...VALID_FIELDS.orders, status: 'rejected' }],
  ownProducts: ['/ownProducts/new', VALID_FIELDS.ownProducts],
  storeItems: ['/storeItems/new', VALID_FIELDS.storeItems],
  networkLinks: ['/networkLinks/new', VALID_FIELDS.networkLinks],
  repurchasePreferences: ['/repurchasePreferences/new', VALID_FIELDS.repurchasePreferences],
  tombstones: ['/customers/new', TOMBSTONE],
};
const CLIENT_WRITES = {
  ...SYNCED_WRITES,
  media: ['/media/new', VALID_FIELDS.media],
  appliedMutations: ['/appliedMutations/new', {}],
};

async function createOwnerWithOrder() {
  const owner = await createOwner();
  await seedDocument(`${owner.accountPath}/orders/existing`, VALID_FIELDS.orders);
  return owner;
}

for (const [name, [relativePath, fields]] of Object.entries(CLIENT_WRITES)) {
  test(`rules refuse ${name} with updatedAt from the phone's clock`, async () => {
    const { accountPath, setDocument } = await createOwnerWithOrder();
    const updatedAt = Timestamp.fromMillis(Date.now() - 1000);

    await assertFails(setDocument(accountPath + relativePath, { ...fields, updatedAt }));
  });

  test(`rules refuse ${name} without updatedAt`, async () => {
    const { accountPath, firestore } = await createOwnerWithOrder();

    await assertFails(setDoc(doc(firestore, accountPath + relativePath), fields));
  });
}

for (const [name, [relativePath, fields]] of Object.entries(SYNCED_WRITES)) {
  test(`rules accept ${name} with 20 recentMutationIds`, async () => {
    const { accountPath, setDocument } = await createOwnerWithOrder();

    await assertSucceeds(setDocument(accountPath + relativePath, { ...fields, recentMutationIds: createIds(20) }));
  });

  test(`rules refuse ${name} whose recentMutationIds is not a list of at most 20 ids`, async () => {
    const { accountPath, setDocument } = await createOwnerWithOrder();

    for (const recentMutationIds of [createIds(21), 'id', [1], [{ id: 'id' }], ['a'.repeat(201)], null]) {
      await assertFails(setDocument(accountPath + relativePath, { ...fields, recentMutationIds }));
    }
  });
}

test('rules refuse appliedMutations with any field but updatedAt', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertFails(setDocument(`${accountPath}/appliedMutations/new`, { writeCount: 1 }));
});

for (const collectionName of ['customers', 'sales', 'orders', 'ownProducts']) {
  const liveFields = VALID_FIELDS[collectionName];

  async function replaceDocument(currentFields, nextFields) {
    const { accountPath, setDocument } = await createOwner();
    const path = `${accountPath}/${collectionName}/document-1`;
    if (currentFields) await seedDocument(path, currentFields);
    await setDocument(path, nextFields);
  }

  test(`rules on ${collectionName} accept a tombstone over a document`, async () => {
    await assertSucceeds(replaceDocument(liveFields, TOMBSTONE));
  });

  test(`rules on ${collectionName} accept a tombstone over a tombstone`, async () => {
    await assertSucceeds(replaceDocument(TOMBSTONE, TOMBSTONE));
  });

  test(`rules on ${collectionName} accept a tombstone for a missing document`, async () => {
    await assertSucceeds(replaceDocument(undefined, TOMBSTONE));
  });

  test(`rules on ${collectionName} refuse a document over a tombstone`, async () => {
    await assertFails(replaceDocument(TOMBSTONE, liveFields));
  });

  test(`rules on ${collectionName} refuse a tombstone with deleted set to false`, async () => {
    await assertFails(replaceDocument(TOMBSTONE, { deleted: false }));
  });

  test(`rules on ${collectionName} refuse a tombstone that keeps the document's fields`, async () => {
    await assertFails(replaceDocument(liveFields, { ...liveFields, ...TOMBSTONE }));
  });
}

for (const collectionName of ['storeItems', 'networkLinks', 'repurchasePreferences']) {
  test(`rules on ${collectionName} refuse a tombstone`, async () => {
    const { accountPath, setDocument } = await createOwner();

    await assertFails(setDocument(`${accountPath}/${collectionName}/document-1`, TOMBSTONE));
  });
}

test('rules accept a tombstone with mergedIntoCustomerId', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertSucceeds(setDocument(`${accountPath}/customers/ana`, { ...TOMBSTONE, mergedIntoCustomerId: 'bia' }));
});

test('rules refuse a mergedIntoCustomerId that is not an id', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertFails(setDocument(`${accountPath}/customers/ana`, { ...TOMBSTONE, mergedIntoCustomerId: 'Bia Lima' }));
});

/** No field is null, so the rules evaluate every check. */
const FULL_FIELDS = {
  customers: { birthDay: 29, birthMonth: 2, birthYear: 1988, notes: 'Pele seca' },
  sales: { lines: Array(MAX_LINE_COUNT).fill(createSaleLineFixture()), orderId: 'order-1' },
  ownProducts: { brand: 'Lume', category: 'Casa', photoKey: 'photo-1', repurchaseDays: 30 },
  storeItems: { priceOverrideCents: 900, repurchaseDaysOverride: 30 },
  repurchasePreferences: {
    intervalDays: 30,
    snoozedSaleId: 'sale-1',
    snoozedUntilDate: '2027-01-31',
    dismissedSaleId: 'sale-1',
    remindedSaleId: 'sale-1',
    reminderDates: ['2027-01-12'],
  },
};

for (const [collectionName, fullFields] of Object.entries(FULL_FIELDS)) {
  test(`rules accept a transaction that updates MAX_WRITES_PER_MUTATION ${collectionName} and the account`, async () => {
    const { accountPath, commitDocuments } = await createOwner();
    const fields = { ...VALID_FIELDS[collectionName], ...fullFields, recentMutationIds: createIds(20) };
    const paths = createIds(MAX_WRITES_PER_MUTATION).map((id) => `${accountPath}/${collectionName}/${id}`);
    await Promise.all(paths.map((path) => seedDocument(path, fields)));

    await assertSucceeds(
      commitDocuments({
        ...Object.fromEntries(paths.map((path) => [path, fields])),
        [accountPath]: { ...ACCOUNT_FIELDS, storeVersion: randomUUID() },
        [`${accountPath}/appliedMutations/mutation-1`]: {},
      }),
    );
  });
}
