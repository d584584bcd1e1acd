import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveNetworkProduct } from '@freguesia/domain/catalogProduct';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createNetworkProductFixture,
  createOrderFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { buildNewDraft, buildOrderDraft } from './initialDrafts';

const customer = createCustomerFixture();
const lastLine = createSaleLineFixture({ quantity: 2, unitPriceCents: 9000 });
const product = resolveNetworkProduct(createNetworkProductFixture({ listPriceCents: 12_000 }), undefined, {
  name: 'Aurora',
  discountPct: 30,
});
const context = {
  collections: createCollectionsFixture({
    customers: [customer],
    sales: [createSaleFixture({ method: 'cash', lines: [lastLine] })],
  }),
  catalog: new Map([[product.productRef, product]]),
  today: '2027-03-01',
};
const repeatParameters = { customerId: customer.id, productRefs: [product.productRef] };

test('buildNewDraft repeats the last quantity at the current price and cost', () => {
  assert.deepEqual(buildNewDraft(repeatParameters, context).lines, [
    { ...lastLine, unitPriceCents: 12_000, unitCostCents: 8400 },
  ]);
});

test('buildNewDraft repeats the last payment method', () => {
  assert.equal(buildNewDraft(repeatParameters, context).method, 'cash');
});

test('buildNewDraft repeats the last line of a product that left the catalog', () => {
  assert.deepEqual(buildNewDraft(repeatParameters, { ...context, catalog: new Map() }).lines, [lastLine]);
});

test("buildOrderDraft keeps the order's price after the catalog's changed", () => {
  assert.equal(buildOrderDraft(createOrderFixture(), context).lines[0].unitPriceCents, 10_000);
});

test('buildOrderDraft matches the customer by phone', () => {
  assert.deepEqual(buildOrderDraft(createOrderFixture({ shopperPhone: customer.phone }), context).customer, {
    id: customer.id,
  });
});

test('buildNewDraft repeats the quantity that she paid for, without a gift of the same product', () => {
  const sales = [createSaleFixture({ lines: [createSaleLineFixture({ unitPriceCents: 0 }), lastLine] })];
  const collections = createCollectionsFixture({ customers: [customer], sales });

  assert.equal(buildNewDraft(repeatParameters, { ...context, collections }).lines[0].quantity, 2);
});
