import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createSaleFixture,
  createSaleLineFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { createCatalogFixture } from './catalogFixtures';
import { describeBuyers, selectProductBuyers } from './productBuyers';

const PRODUCT_REF = 'aurora_20418';
const RECENT_SALE = { customerId: 'ana', date: '2027-01-28' };
const DUE_SALE = { customerId: 'bia', date: '2027-01-01' };

function listBuyers(sales) {
  const collections = createCollectionsFixture({
    customers: [
      createCustomerFixture({ id: 'ana' }),
      createCustomerFixture({ id: 'bia' }),
      createTombstoneFixture({ id: 'deleted' }),
    ],
    sales: sales.map(({ productRef = PRODUCT_REF, ...sale }, index) =>
      createSaleFixture({ ...sale, id: `sale-${index}`, lines: [createSaleLineFixture({ productRef })] }),
    ),
  });
  const catalog = createCatalogFixture([{ productRef: PRODUCT_REF, repurchaseDays: 30 }]);
  return selectProductBuyers(collections, catalog, PRODUCT_REF, '2027-01-29');
}

test('selectProductBuyers lists a customer who is due before a more recent buyer', () => {
  assert.deepEqual(
    listBuyers([RECENT_SALE, DUE_SALE]).map((buyer) => buyer.customer.id),
    ['bia', 'ana'],
  );
});

test('selectProductBuyers counts only the sales that include the product', () => {
  const [buyer] = listBuyers([RECENT_SALE, RECENT_SALE, { ...RECENT_SALE, productRef: 'aurora_1' }]);

  assert.equal(buyer.purchaseCount, 2);
});

test('selectProductBuyers omits a deleted customer', () => {
  assert.deepEqual(listBuyers([{ ...DUE_SALE, customerId: 'deleted' }]), []);
});

test('describeBuyers counts the buyers and those who are due', () => {
  assert.equal(describeBuyers(listBuyers([RECENT_SALE, DUE_SALE])), '2 clientes · 1 para repor');
});
