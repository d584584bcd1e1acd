import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { patchMap } from '../patchedMap';
import { selectCustomerSales, selectSalesByCustomer } from './saleSelectors';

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
  const before = createCollectionsFixture({ sales: [createSaleFixture(), createSaleFixture({ id: 'sale-2' })] });
  const newSale = createSaleFixture({ id: 'sale-3', customerId: 'other' });
  const after = { ...before, sales: patchMap(before.sales, new Map([[newSale.id, newSale]])) };

  assert.equal(selectCustomerSales(before, 'customer-1').length, 2);
  assert.equal(selectCustomerSales(after, 'customer-1'), selectCustomerSales(before, 'customer-1'));
});

test('selectSalesByCustomer returns the same map after a customer is renamed', () => {
  const before = createCollectionsFixture({ customers: [createCustomerFixture()], sales: [createSaleFixture()] });
  const { customers } = createCollectionsFixture({ customers: [createCustomerFixture({ name: 'Bia' })] });

  assert.equal(selectSalesByCustomer({ ...before, customers }), selectSalesByCustomer(before));
});
