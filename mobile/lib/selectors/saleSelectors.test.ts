import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { calculateMonthTotals, selectCustomerSales, selectSalesByCustomer } from './saleSelectors';

test('selectCustomerSales includes the sales of a merged customer, newest first', () => {
  const collections = createCollectionsFixture({
    customers: [
      createCustomerFixture({ id: 'target' }),
      createTombstoneFixture({ id: 'source', mergedIntoCustomerId: 'target' }),
    ],
    sales: [
      createSaleFixture({ id: 'older', customerId: 'target', date: '2027-01-01' }),
      createSaleFixture({ id: 'newer', customerId: 'source', date: '2027-01-02' }),
    ],
  });

  assert.deepEqual(
    selectCustomerSales(collections, 'target').map(({ id }) => id),
    ['newer', 'older'],
  );
});

test("selectCustomerSales returns the same array after another customer's sale", () => {
  const sale = createSaleFixture();
  const before = createCollectionsFixture({ sales: [sale] });
  const after = createCollectionsFixture({ sales: [sale, createSaleFixture({ id: 'sale-2', customerId: 'other' })] });

  assert.equal(selectCustomerSales(after, sale.customerId), selectCustomerSales(before, sale.customerId));
});

test("calculateMonthTotals counts a deleted customer's open sale as still to receive", () => {
  const collections = createCollectionsFixture({ customers: [createTombstoneFixture()], sales: [createSaleFixture()] });

  assert.equal(
    calculateMonthTotals(selectSalesByCustomer(collections), '2027-03-01', '2027-03-01').toReceiveCents,
    10_000,
  );
});
