import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createCollectionsFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { selectCustomerBalance } from '../selectors/totalSelectors';
import { describeDebtorBalance, selectDebtors, type Debtor } from './debtors';

const TODAY = '2027-01-12';

const createDebt = (customerId: string, totalCents: number, firstDueDate: string, instalmentCount = 1) =>
  createOpeningBalanceFixture({ id: customerId, customerId, totalCents, plan: { instalmentCount, firstDueDate } });

const listDebtors = (sales: Sale[]) => selectDebtors(createCollectionsFixture({ sales }), TODAY);
const listCustomerIds = (debtors: Debtor[]) => debtors.map(({ customerId }) => customerId);

test('selectDebtors lists a customer as overdue only after the due date', () => {
  const { overdue, onTime } = listDebtors([
    createDebt('due-yesterday', 100, '2027-01-11'),
    createDebt('due-today', 100, TODAY),
  ]);

  assert.deepEqual([overdue, onTime].map(listCustomerIds), [['due-yesterday'], ['due-today']]);
});

test('selectDebtors puts the largest balance first', () => {
  const { overdue } = listDebtors([createDebt('small', 100, '2026-12-01'), createDebt('large', 200, '2027-01-11')]);

  assert.deepEqual(listCustomerIds(overdue), ['large', 'small']);
});

test('selectDebtors omits a customer whose sales are paid', () => {
  assert.deepEqual(listDebtors([createSaleFixture({ payments: [createPaymentFixture()] })]), {
    overdue: [],
    onTime: [],
  });
});

test('describeDebtorBalance sums several overdue instalments', () => {
  const balance = selectCustomerBalance([createDebt('ana', 300, '2026-12-05', 3)], TODAY);

  assert.equal(describeDebtorBalance(balance, TODAY), 'R$\u00a02,00 em 2 parcelas vencidas');
});
