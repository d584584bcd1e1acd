import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOpeningBalanceFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { describeDueDate, describeSaleLines, describeSaleMethod } from './saleLabels';

test('describeSaleMethod counts the instalments after the down payment', () => {
  const sale = createSaleFixture({
    initialPayment: { paymentId: 'payment-1', amountCents: 1000, method: 'cash' },
    plan: { instalmentCount: 3, firstDueDate: '2027-01-31' },
  });

  assert.equal(describeSaleMethod(sale), 'fiado em 3x');
});

test('describeSaleLines names the first line and counts the others', () => {
  const lines = [createSaleLineFixture({ name: 'Colônia' }), createSaleLineFixture()];

  assert.equal(describeSaleLines({ lines }), 'Colônia\u00a0+1');
});

test('describeSaleLines names an opening balance', () => {
  assert.equal(describeSaleLines(createOpeningBalanceFixture()), 'Saldo anterior');
});

test('describeDueDate uses the past tense for an earlier date', () => {
  assert.equal(describeDueDate('2027-01-09', '2027-01-12'), 'venceu há 3 dias');
});
