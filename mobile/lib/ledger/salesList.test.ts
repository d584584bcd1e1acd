import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { listSalesByDay, type SalesFilter } from './salesList';

const collections = createCollectionsFixture({
  customers: [
    createCustomerFixture(),
    createCustomerFixture({ id: 'sonia', name: 'Sônia Alves' }),
    createTombstoneFixture({ id: 'merged', mergedIntoCustomerId: 'sonia' }),
    createTombstoneFixture({ id: 'deleted' }),
  ],
  sales: [
    createSaleFixture({ id: 'january-open', date: '2027-01-05', createdAt: 1 }),
    createSaleFixture({ id: 'january-paid', date: '2027-01-05', createdAt: 2, payments: [createPaymentFixture()] }),
    createSaleFixture({ id: 'january-sonia', date: '2027-01-10', customerId: 'sonia' }),
    createSaleFixture({ id: 'october-merged', date: '2026-10-10', customerId: 'merged' }),
    createSaleFixture({
      id: 'july-deleted',
      date: '2026-07-10',
      customerId: 'deleted',
      payments: [createPaymentFixture({ paidDate: '2026-08-02' })],
    }),
    createSaleFixture({
      id: 'june-unknown',
      date: '2026-06-10',
      customerId: 'unknown',
      payments: [createPaymentFixture()],
    }),
  ],
});

function listSaleIds(filter: Partial<SalesFilter>) {
  const days = listSalesByDay(collections, { status: 'all', monthDate: '2027-01-12', query: '', ...filter });
  return days.map(({ sales }) => sales.map(({ id }) => id));
}

test('listSalesByDay groups the sales of the month by day, newest first', () => {
  assert.deepEqual(listSaleIds({}), [['january-sonia'], ['january-paid', 'january-open']]);
});

test('listSalesByDay returns the open sales of every month', () => {
  assert.deepEqual(listSaleIds({ status: 'open' }), [['january-sonia'], ['january-open'], ['october-merged']]);
});

test('listSalesByDay returns the paid sales of the month only', () => {
  assert.deepEqual(listSaleIds({ status: 'paid' }), [['january-paid']]);
});

test('listSalesByDay searches every month, ignoring case, accents and word order', () => {
  assert.deepEqual(listSaleIds({ query: 'ALVES soni' }), [['january-sonia'], ['october-merged']]);
});

test('listSalesByDay finds the sales of a deleted or unknown customer as "Cliente removida"', () => {
  assert.deepEqual(listSaleIds({ query: 'removida' }), [['july-deleted'], ['june-unknown']]);
});

test('listSalesByDay omits from a month the older sales that were paid in it', () => {
  assert.deepEqual(listSaleIds({ monthDate: '2026-08-01' }), []);
});
