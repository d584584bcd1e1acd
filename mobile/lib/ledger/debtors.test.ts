import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createCollectionsFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { selectCustomerBalance } from '../selectors/saleSelectors';
import { describeDebtorBalance, selectDebtors, selectMonthlyDues } from './debtors';

const TODAY = '2027-01-12';

const createDebt = (customerId: string, totalCents: number, firstDueDate: string, instalmentCount = 1) =>
  createOpeningBalanceFixture({ id: customerId, customerId, totalCents, plan: { instalmentCount, firstDueDate } });

const listDebtors = (sales: Sale[]) => selectDebtors(createCollectionsFixture({ sales }), TODAY);

test('selectDebtors separates overdue customers and orders each list by balance', () => {
  const { overdue, onTime } = listDebtors([
    createDebt('overdue-small', 100, '2026-12-01'),
    createDebt('due-today', 500, TODAY),
    createDebt('overdue-large', 200, '2027-01-11'),
    createDebt('due-later', 900, '2027-03-01'),
  ]);

  assert.deepEqual(
    [overdue, onTime].map((debtors) => debtors.map(({ customerId }) => customerId)),
    [
      ['overdue-large', 'overdue-small'],
      ['due-later', 'due-today'],
    ],
  );
});

test('selectDebtors omits a customer whose sales are paid', () => {
  assert.deepEqual(listDebtors([createSaleFixture({ payments: [createPaymentFixture()] })]), {
    overdue: [],
    onTime: [],
  });
});

test('selectMonthlyDues sums each coming month and omits overdue instalments', () => {
  const debtors = listDebtors([createDebt('ana', 300, '2027-01-05', 3), createDebt('bia', 40, TODAY, 2)]);

  assert.deepEqual(selectMonthlyDues(debtors, TODAY), [
    { monthDate: '2027-01-01', amountCents: 20 },
    { monthDate: '2027-02-01', amountCents: 120 },
    { monthDate: '2027-03-01', amountCents: 100 },
  ]);
});

test('describeDebtorBalance sums several overdue instalments', () => {
  const balance = selectCustomerBalance([createDebt('ana', 300, '2026-12-05', 3)], TODAY);

  assert.equal(describeDebtorBalance(balance, TODAY), 'R$\u00a02,00 em 2 parcelas vencidas');
});
