import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSaleLineFixture } from '../fixtures/documentFixtures';
import { buildOpeningBalance, buildSale } from './buildSale';

const HEADER = {
  customerId: 'customer-1',
  date: '2027-01-12',
  createdAt: 0,
  plan: { instalmentCount: 2, firstDueDate: '2027-01-31' },
};
const NEW_SALE = {
  ...HEADER,
  method: 'credit',
  lines: [createSaleLineFixture({ quantity: 2, unitPriceCents: 5000 })],
  discountCents: 0,
  orderId: null,
  initialPayment: null,
};

function createInitialPayment(amountCents) {
  return { paymentId: 'payment-1', amountCents, method: 'cash' };
}

test('buildSale subtracts the discount from the lines', () => {
  assert.equal(buildSale({ ...NEW_SALE, discountCents: 500 }).totalCents, 9500);
});

test('buildSale records no payment without an initial payment', () => {
  assert.deepEqual(buildSale(NEW_SALE).payments, []);
});

test('buildSale makes a full payment the only instalment, paid on the sale date', () => {
  const initialPayment = createInitialPayment(10_000);

  const { instalments, payments } = buildSale({ ...NEW_SALE, initialPayment });

  assert.deepEqual(instalments, [{ instalmentNumber: 1, amountCents: 10_000, dueDate: '2027-01-12' }]);
  assert.deepEqual(payments, [{ ...initialPayment, instalmentNumber: 1, paidDate: '2027-01-12' }]);
});

test('buildSale makes a down payment instalment 0 and splits the rest', () => {
  assert.deepEqual(buildSale({ ...NEW_SALE, initialPayment: createInitialPayment(2000) }).instalments, [
    { instalmentNumber: 0, amountCents: 2000, dueDate: '2027-01-12' },
    { instalmentNumber: 1, amountCents: 4000, dueDate: '2027-01-31' },
    { instalmentNumber: 2, amountCents: 4000, dueDate: '2027-02-28' },
  ]);
});

test('buildSale gives a total of zero no instalments or payments', () => {
  const { instalments, payments } = buildSale({
    ...NEW_SALE,
    discountCents: 10_000,
    initialPayment: createInitialPayment(0),
  });

  assert.deepEqual({ instalments, payments }, { instalments: [], payments: [] });
});

test('buildSale throws for an initial payment above the total', () => {
  assert.throws(() => buildSale({ ...NEW_SALE, initialPayment: createInitialPayment(10_001) }), RangeError);
});

test('buildSale throws for a discount above the subtotal', () => {
  assert.throws(() => buildSale({ ...NEW_SALE, discountCents: 10_001 }), RangeError);
});

test('buildOpeningBalance splits the debt by the plan', () => {
  const { instalments } = buildOpeningBalance({ ...HEADER, totalCents: 5001 });

  assert.deepEqual(
    instalments.map(({ amountCents }) => amountCents),
    [2501, 2500],
  );
});
