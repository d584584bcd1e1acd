import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { listReceivables, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { listDueReceivables, selectDebt } from './debts';

const sale = createSaleFixture({ plan: { instalmentCount: 3, firstDueDate: '2027-01-31' } });
const otherSale = createSaleFixture({ id: 'sale-2', plan: { instalmentCount: 1, firstDueDate: '2027-02-10' } });
const collections = createCollectionsFixture({ customers: [createCustomerFixture()], sales: [sale, otherSale] });

const listDueDates = (receivables: readonly Receivable[]) => receivables.map(({ instalment }) => instalment.dueDate);

test('selectDebt orders the instalments of all the sales of a customer by due date', () => {
  const { receivables } = selectDebt(collections, { customerId: sale.customerId });

  assert.deepEqual(listDueDates(receivables), ['2027-01-31', '2027-02-10', '2027-02-28', '2027-03-31']);
});

test('selectDebt returns only the instalment with instalmentNumber', () => {
  const { receivables } = selectDebt(collections, { saleId: sale.id, instalmentNumber: 2 });

  assert.deepEqual(listDueDates(receivables), ['2027-02-28']);
});

test('selectDebt returns no receivables for a deleted sale', () => {
  const deletedCollections = createCollectionsFixture({ sales: [createTombstoneFixture({ id: sale.id })] });

  assert.deepEqual(selectDebt(deletedCollections, { saleId: sale.id }), { customer: null, receivables: [] });
});

test('listDueReceivables returns the overdue instalments and those due today', () => {
  assert.deepEqual(listDueDates(listDueReceivables(listReceivables([sale]), '2027-02-28')), [
    '2027-01-31',
    '2027-02-28',
  ]);
});

test('listDueReceivables returns the next instalment when none is due', () => {
  assert.deepEqual(listDueDates(listDueReceivables(listReceivables([sale]), '2027-01-12')), ['2027-01-31']);
});
