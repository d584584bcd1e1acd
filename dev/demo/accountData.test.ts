import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCalendarDate } from '@freguesia/domain/calendarDate';
import { COLLECTION_SCHEMAS } from '@freguesia/domain/documents/collections';
import { documentIdSchema } from '@freguesia/domain/documents/fields';
import { buildDemoAccount } from './demoAccount';
import { buildEmptyAccount } from './emptyAccount';
import { ACCOUNT_SIZES, generateAccount } from './generatedAccount';
import { buildOverflowAccount } from './overflowAccount';

const OPTIONS = {
  now: Date.parse('2027-01-12T09:41:00'),
  photoBaseUrl: '/demo-photos',
  seed: 1,
  ...ACCOUNT_SIZES.usual,
};

function listDocumentPaths(accountData) {
  return Object.entries(accountData).flatMap(([collection, documents]) =>
    documents.map(({ id }) => `${collection}/${id}`),
  );
}

for (const buildAccount of [buildDemoAccount, buildEmptyAccount, buildOverflowAccount, generateAccount]) {
  const accountData = buildAccount(OPTIONS);

  test(`${buildAccount.name} returns documents that match their schemas exactly`, () => {
    for (const [collection, schema] of Object.entries(COLLECTION_SCHEMAS)) {
      for (const document of accountData[collection]) {
        assert.deepEqual({ ...schema.parse(document), id: documentIdSchema.parse(document.id) }, document);
      }
    }
  });

  test(`${buildAccount.name} returns unique ids`, () => {
    const paths = listDocumentPaths(accountData);

    assert.equal(new Set(paths).size, paths.length);
  });

  test(`${buildAccount.name} returns the same data for the same arguments`, () => {
    assert.deepEqual(buildAccount(OPTIONS), accountData);
  });
}

for (const buildAccount of [buildDemoAccount, generateAccount]) {
  const { customers, sales, orders } = buildAccount(OPTIONS);

  test(`${buildAccount.name} sells only to its own customers`, () => {
    const customerIds = new Set(customers.map(({ id }) => id));

    assert.ok(sales.every(({ customerId }) => customerIds.has(customerId)));
  });

  test(`${buildAccount.name} dates each payment between its sale and today`, () => {
    const today = toCalendarDate(OPTIONS.now);

    assert.ok(
      sales.every(({ date, payments }) => payments.every(({ paidDate }) => date <= paidDate && paidDate <= today)),
    );
  });

  test(`${buildAccount.name} gives each converted order a sale with the same id`, () => {
    const orderIds = orders.filter(({ status }) => status === 'converted').map(({ id }) => id);
    const saleIds = sales.filter(({ id, orderId }) => id === orderId).map(({ id }) => id);

    assert.deepEqual(saleIds, orderIds);
  });
}

test('buildDemoAccount returns the same ids on any date', () => {
  const laterAccount = buildDemoAccount({ ...OPTIONS, now: Date.parse('2028-02-29T23:30:00') });

  assert.deepEqual(listDocumentPaths(laterAccount), listDocumentPaths(buildDemoAccount(OPTIONS)));
});

test('buildOverflowAccount returns the ids of the demo account', () => {
  assert.deepEqual(listDocumentPaths(buildOverflowAccount(OPTIONS)), listDocumentPaths(buildDemoAccount(OPTIONS)));
});

test('generateAccount returns the requested counts', () => {
  const { customers, sales, networkProducts, ownProducts } = generateAccount(OPTIONS);

  assert.deepEqual([customers.length, sales.length, networkProducts.length + ownProducts.length], [300, 2000, 2000]);
});

test('generateAccount gives the first customer over 500 sales and payments', () => {
  const { customers, sales } = generateAccount(OPTIONS);

  const entries = sales
    .filter(({ customerId }) => customerId === customers[0].id)
    .flatMap((sale) => [sale, ...sale.payments]);

  assert.ok(entries.length > 500, `entry count is ${entries.length}`);
});

test('generateAccount puts the seed and the product count in network ids', () => {
  assert.equal(generateAccount(OPTIONS).networks[0].id, 'aurora-1-2000');
});
