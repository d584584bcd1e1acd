import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStateFixture, TODAY } from '../repurchase/repurchaseFixtures';
import { selectSalesByCustomer } from '../selectors/saleSelectors';
import { buildCustomerProfile } from './customerProfile';

const CUSTOMER_ID = createCustomerFixture().id;

test('buildCustomerProfile counts an opening balance as owed, but not as bought', () => {
  const { collections, catalog } = createStateFixture({
    sales: [createSaleFixture(), createOpeningBalanceFixture({ totalCents: 2500 })],
  });

  const profile = buildCustomerProfile(collections, catalog, CUSTOMER_ID, TODAY);

  assert.equal(profile?.balance.toReceiveCents, 12_500);
  assert.deepEqual(profile.totals, { saleCount: 1, soldCents: 10_000, profitCents: 3000, receivedCents: 0 });
});

test("buildCustomerProfile reads no other customer's sale once the sales are indexed", (context) => {
  const readProperty = context.mock.fn(Reflect.get);
  const otherSale = new Proxy(createSaleFixture({ id: 'sale-2', customerId: 'other' }), { get: readProperty });
  const { collections, catalog } = createStateFixture({ sales: [createSaleFixture(), otherSale] });
  selectSalesByCustomer(collections);
  readProperty.mock.resetCalls();

  buildCustomerProfile(collections, catalog, CUSTOMER_ID, TODAY);

  assert.equal(readProperty.mock.callCount(), 0);
});
