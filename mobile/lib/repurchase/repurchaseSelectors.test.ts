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
import { findNextRepurchaseDate, selectProductUsages, shouldOfferMedianInterval } from './repurchaseSelectors';

function selectUsage(documents: Parameters<typeof createStateFixture>[0]) {
  const { collections, catalog } = createStateFixture({ sales: [createPastSaleFixture(10)], ...documents });
  const [usage] = selectProductUsages(collections, catalog, 'customer-1');
  assert.ok(usage);
  return usage;
}

test("selectProductUsages prefers the product's current interval to the sale line's", () => {
  assert.equal(
    selectUsage({ networkProducts: [createNetworkProductFixture({ repurchaseDays: 45 })] }).intervalDays,
    45,
  );
});

test("selectProductUsages uses the reseller's interval for a network product", () => {
  assert.equal(selectUsage({ storeItems: [createStoreItemFixture({ repurchaseDaysOverride: 50 })] }).intervalDays, 50);
});

test("selectProductUsages prefers the customer's own interval", () => {
  const repurchasePreferences = [createRepurchasePreferenceFixture({ intervalDays: 20 })];

  assert.equal(selectUsage({ repurchasePreferences }).intervalDays, 20);
});

test('selectProductUsages has no due date when the product has no interval, though the sale line has one', () => {
  assert.equal(selectUsage({ networkProducts: [createNetworkProductFixture({ repurchaseDays: null })] }).dueDate, null);
});

test("selectProductUsages uses the sale line's interval when the product no longer exists", () => {
  assert.equal(selectUsage({ networkProducts: [] }).intervalDays, 30);
});

test('selectProductUsages keeps the interval of a customer merged into this one', () => {
  const customers = [
    createCustomerFixture(),
    createTombstoneFixture({ id: 'merged', mergedIntoCustomerId: 'customer-1' }),
  ];
  const repurchasePreferences = [createRepurchasePreferenceFixture({ customerId: 'merged', intervalDays: 20 })];

  assert.equal(selectUsage({ customers, repurchasePreferences }).intervalDays, 20);
});

test('selectProductUsages reports the observed interval without applying it', () => {
  const usage = selectUsage({ sales: [10, 30, 50].map((daysAgo) => createPastSaleFixture(daysAgo)) });

  assert.deepEqual([usage.medianIntervalDays, usage.intervalDays], [20, 30]);
});

test('selectProductUsages counts two lines of one sale as one purchase', () => {
  const lines = [createSaleLineFixture(), createSaleLineFixture()];

  assert.equal(selectUsage({ sales: [createPastSaleFixture(10, { lines })] }).purchaseCount, 1);
});

test('shouldOfferMedianInterval is false when the observed interval is close to the current one', () => {
  const sales = [10, 42, 74].map((daysAgo) => createPastSaleFixture(daysAgo));

  assert.equal(shouldOfferMedianInterval(selectUsage({ sales })), false);
});

test('findNextRepurchaseDate skips an older product when there is a current one', () => {
  const olderSale = createPastSaleFixture(200, { lines: [createSaleLineFixture({ productRef: 'other' })] });
  const { collections, catalog } = createStateFixture({ sales: [createPastSaleFixture(10), olderSale] });

  assert.equal(findNextRepurchaseDate(collections, catalog, 'customer-1', TODAY), '2027-02-01');
});

test('findNextRepurchaseDate returns null when the only product is dismissed', () => {
  const { collections, catalog } = createStateFixture({
    sales: [createPastSaleFixture(10)],
    repurchasePreferences: [createRepurchasePreferenceFixture({ dismissedSaleId: 'sale-10' })],
  });

  assert.equal(findNextRepurchaseDate(collections, catalog, 'customer-1', TODAY), null);
});

test('selectProductUsages takes the last price from the paid line, not from a gift in the same sale', () => {
  const lines = [createSaleLineFixture({ unitPriceCents: 0 }), createSaleLineFixture()];

  assert.equal(selectUsage({ sales: [createPastSaleFixture(10, { lines })] }).lastPriceCents, 10_000);
});
