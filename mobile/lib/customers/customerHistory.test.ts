import type { Sale } from '@freguesia/domain/documents/sale';
import { createPaymentFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectHistoryByMonth } from './customerHistory';

function listPaymentAmounts(sale: Sale) {
  const entries = selectHistoryByMonth([sale]).flatMap((month) => month.items);
  return entries.flatMap((entry) => (entry.kind === 'payment' ? entry.amountCents : []));
}

test('selectHistoryByMonth puts a payment in the month in which it was received', () => {
  const sales = [
    createSaleFixture({ id: 'newer', date: '2027-01-05' }),
    createSaleFixture({
      id: 'older',
      date: '2026-12-20',
      payments: [createPaymentFixture({ paidDate: '2027-01-10' })],
    }),
  ];

  const months = selectHistoryByMonth(sales).map(({ title, items }) => [title, items.map((entry) => entry.key)]);

  assert.deepEqual(months, [
    ['janeiro de 2027', ['older/payment-1', 'newer']],
    ['dezembro de 2026', ['older']],
  ]);
});

test('selectHistoryByMonth shows an amount that covered two instalments once', () => {
  const sale = createSaleFixture({
    plan: { instalmentCount: 2, firstDueDate: '2027-02-01' },
    payments: [
      createPaymentFixture({ amountCents: 5000 }),
      createPaymentFixture({ instalmentNumber: 2, amountCents: 2000 }),
    ],
  });

  assert.deepEqual(listPaymentAmounts(sale), [7000]);
});

test('selectHistoryByMonth shows no separate payment for a sale paid in full on its date', () => {
  const sale = createSaleFixture({ method: 'pix', initialPayment: createPaymentFixture() });

  assert.deepEqual(listPaymentAmounts(sale), []);
});

test('selectHistoryByMonth shows a down payment', () => {
  const sale = createSaleFixture({ initialPayment: createPaymentFixture({ amountCents: 3000 }) });

  assert.deepEqual(listPaymentAmounts(sale), [3000]);
});
