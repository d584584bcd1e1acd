import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOpeningBalanceFixture, createPaymentFixture, createSaleFixture } from '../fixtures/documentFixtures';
import { calculateOverdueCents, calculatePeriodTotals, calculateToReceiveCents, listReceivables } from './ledgerTotals';
import { getSaleStatus } from './saleBalance';
import { applySaleCommand } from './saleCommands';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const plan = { instalmentCount: 3, firstDueDate: '2027-01-31' };
const payments = [createPaymentFixture({ amountCents: 2000, paidDate: '2027-01-12' })];

function summarizeSale(sale) {
  return {
    status: getSaleStatus(sale),
    receivedCents: calculatePeriodTotals([sale], JANUARY).receivedCents,
    toReceiveCents: calculateToReceiveCents(listReceivables([sale])),
  };
}

test('acceptance 4: marking all 3 instalments paid closes the sale and moves 100.00 to received', () => {
  const sale = createSaleFixture({ plan });
  const commands = sale.instalments.map(({ instalmentNumber, amountCents }) => ({
    name: 'markInstalmentPaid',
    instalmentNumber,
    instalmentAmountCents: amountCents,
    payment: createPaymentFixture({ paymentId: `payment-${instalmentNumber}`, amountCents }),
  }));

  const paidSale = commands.reduce(applySaleCommand, sale);

  assert.deepEqual(summarizeSale(sale), { status: 'open', receivedCents: 0, toReceiveCents: 10_000 });
  assert.deepEqual(summarizeSale(paidSale), { status: 'paid', receivedCents: 10_000, toReceiveCents: 0 });
});

test('calculatePeriodTotals counts an unpaid sale as sold but not as received', () => {
  assert.deepEqual(calculatePeriodTotals([createSaleFixture()], JANUARY), {
    saleCount: 1,
    soldCents: 10_000,
    profitCents: 3000,
    receivedCents: 0,
  });
});

test('calculatePeriodTotals counts only the payment of a sale from an earlier period', () => {
  const totals = calculatePeriodTotals([createSaleFixture({ date: '2026-12-31', payments })], JANUARY);

  assert.deepEqual(totals, { saleCount: 0, soldCents: 0, profitCents: 0, receivedCents: 2000 });
});

test('calculatePeriodTotals leaves out a payment dated after the period', () => {
  const sale = createSaleFixture({ payments: [createPaymentFixture({ paidDate: '2027-02-01' })] });

  assert.equal(calculatePeriodTotals([sale], JANUARY).receivedCents, 0);
});

test('calculatePeriodTotals counts only the payment of an opening balance', () => {
  const totals = calculatePeriodTotals([createOpeningBalanceFixture({ payments })], JANUARY);

  assert.deepEqual(totals, { saleCount: 0, soldCents: 0, profitCents: 0, receivedCents: 2000 });
});

test('listReceivables orders by due date, then by the older sale', () => {
  const sales = [
    createSaleFixture({ id: 'newer', createdAt: 2 }),
    createSaleFixture({ id: 'older', createdAt: 1, plan }),
  ];

  assert.deepEqual(
    listReceivables(sales).map(({ sale }) => sale.id),
    ['older', 'newer', 'older', 'older'],
  );
});

test('calculateOverdueCents adds the balances due before today', () => {
  assert.equal(calculateOverdueCents(listReceivables([createSaleFixture({ plan, payments })]), '2027-02-28'), 1334);
});
