import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createPaymentFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { listActiveMonths, selectMonthSales } from './monthSelectors';

const { sales } = createCollectionsFixture({
  sales: [
    createSaleFixture({ id: 'july', date: '2026-07-10', payments: [createPaymentFixture({ paidDate: '2026-08-02' })] }),
    createSaleFixture({ id: 'january', date: '2027-01-05' }),
  ],
});

test('selectMonthSales includes an older sale that has a payment in the month', () => {
  assert.deepEqual([...selectMonthSales(sales, '2026-08-31').keys()], ['july']);
});

test('listActiveMonths returns the current month and those with a sale or a payment', () => {
  assert.deepEqual(listActiveMonths(sales, '2027-02-03'), ['2027-02-01', '2027-01-01', '2026-08-01', '2026-07-01']);
});
