import {
  createCustomerFixture,
  createNetworkProductFixture,
  createRepurchasePreferenceFixture,
  createSaleLineFixture,
  createStoreItemFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPastSaleFixture, createStateFixture, TODAY } from './repurchaseFixtures';
import { buildRepurchaseList, type RepurchaseView } from './repurchaseList';

type Documents = Parameters<typeof createStateFixture>[0];

function buildList(documents: Documents, view: Partial<RepurchaseView> = {}) {
  const { collections, catalog } = createStateFixture(documents);
  return buildRepurchaseList(collections, catalog, TODAY, { segment: 'now', isOlderExpanded: false, ...view });
}

function listRowKeys(documents: Documents, view?: Partial<RepurchaseView>) {
  return buildList(documents, view).rows.map((row) => row.key);
}

const BOUNDARY_CASES = [
  [26, 'now', ['empty']],
  [27, 'now', ['due:customer-1']],
  [90, 'now', ['due:customer-1']],
  [91, 'now', ['empty', 'olderToggle']],
  [27, 'upcoming', ['empty']],
  [26, 'upcoming', ['upcoming:customer-1']],
  [0, 'upcoming', ['upcoming:customer-1']],
] as const;

for (const [daysAgo, segment, expectedKeys] of BOUNDARY_CASES) {
  test(`buildRepurchaseList has ${expectedKeys} in ${segment} for a 30-day product sold ${daysAgo} days ago`, () => {
    assert.deepEqual(listRowKeys({ sales: [createPastSaleFixture(daysAgo)] }, { segment }), expectedKeys);
  });
}

test('buildRepurchaseList leaves a product due in 31 days out of upcoming', () => {
  const networkProducts = [createNetworkProductFixture({ repurchaseDays: 31 })];

  assert.deepEqual(listRowKeys({ networkProducts, sales: [createPastSaleFixture(0)] }, { segment: 'upcoming' }), [
    'empty',
  ]);
});

test('buildRepurchaseList shows the older cards once they are expanded', () => {
  const rowKeys = listRowKeys({ sales: [createPastSaleFixture(91)] }, { isOlderExpanded: true });

  assert.deepEqual(rowKeys, ['empty', 'olderToggle', 'older:customer-1']);
});

test('buildRepurchaseList counts from the latest sale of the product', () => {
  assert.deepEqual(listRowKeys({ sales: [createPastSaleFixture(40), createPastSaleFixture(5)] }), ['empty']);
});

test('buildRepurchaseList returns to the previous sale when the latest is deleted', () => {
  const sales = [createPastSaleFixture(40), createTombstoneFixture({ id: 'sale-5' })];

  assert.deepEqual(listRowKeys({ sales }), ['due:customer-1']);
});

test('buildRepurchaseList leaves out a deleted customer', () => {
  assert.deepEqual(listRowKeys({ customers: [createTombstoneFixture()], sales: [createPastSaleFixture(28)] }), [
    'empty',
  ]);
});

test('buildRepurchaseList puts all due products of a customer on one card', () => {
  const otherSale = createPastSaleFixture(35, { lines: [createSaleLineFixture({ productRef: 'other' })] });

  const { rows } = buildList({ sales: [createPastSaleFixture(28), otherSale] });

  assert.deepEqual(
    rows.map((row) => row.type === 'card' && row.card.purchases.length),
    [2],
  );
});

test('buildRepurchaseList orders the cards by distance from the due date', () => {
  const daysAgoByCustomer = Object.entries({ late6: 36, early2: 28, late1: 31 });
  const customers = daysAgoByCustomer.map(([id]) => createCustomerFixture({ id }));
  const sales = daysAgoByCustomer.map(([customerId, daysAgo]) => createPastSaleFixture(daysAgo, { customerId }));

  assert.deepEqual(listRowKeys({ customers, sales }), ['due:late1', 'due:early2', 'due:late6']);
});

test('buildRepurchaseList values her last quantity at the current price', () => {
  const sales = [createPastSaleFixture(28, { lines: [createSaleLineFixture({ quantity: 2 })] })];
  const storeItems = [createStoreItemFixture({ priceOverrideCents: 12_000 })];

  assert.equal(buildList({ sales, storeItems }).estimatedCents, 24_000);
});

test('buildRepurchaseList reports the revenue that followed a reminder', () => {
  const repurchasePreferences = [createRepurchasePreferenceFixture({ reminderDates: ['2027-01-08'] })];

  assert.equal(buildList({ sales: [createPastSaleFixture(1)], repurchasePreferences }).attributedRevenueCents, 10_000);
});

test('buildRepurchaseList does not value a gift that came with the same product', () => {
  const lines = [createSaleLineFixture(), createSaleLineFixture({ unitPriceCents: 0 })];

  assert.equal(buildList({ sales: [createPastSaleFixture(28, { lines })] }).estimatedCents, 10_000);
});
