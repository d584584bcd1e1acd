import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentFixture, createSaleFixture } from '../fixtures/documentFixtures';
import { getInstalmentStatus, getSaleStatus, listInstalmentBalances, listUnpaidInstalments } from './saleBalance';

const plan = { instalmentCount: 3, firstDueDate: '2027-01-31' };

for (const [amountCents, expected] of [
  [9999, 'open'],
  [10_000, 'paid'],
]) {
  test(`getSaleStatus returns ${expected} with ${amountCents} of 10000 cents paid`, () => {
    assert.equal(getSaleStatus(createSaleFixture({ payments: [createPaymentFixture({ amountCents })] })), expected);
  });
}

test('getSaleStatus returns paid for a total of zero', () => {
  assert.equal(getSaleStatus(createSaleFixture({ discountCents: 10_000 })), 'paid');
});

test('listInstalmentBalances subtracts a payment from its own instalment', () => {
  const sale = createSaleFixture({
    plan,
    payments: [createPaymentFixture({ instalmentNumber: 2, amountCents: 2000 })],
  });

  assert.deepEqual(
    listInstalmentBalances(sale).map(({ balanceCents }) => balanceCents),
    [3334, 1333, 3333],
  );
});

test('listUnpaidInstalments leaves out a paid instalment', () => {
  const sale = createSaleFixture({
    plan,
    payments: [createPaymentFixture({ instalmentNumber: 2, amountCents: 3333 })],
  });

  assert.deepEqual(
    listUnpaidInstalments(sale).map(({ instalmentNumber }) => instalmentNumber),
    [1, 3],
  );
});

test('listUnpaidInstalments orders by due date, not by number', () => {
  const instalments = [
    { instalmentNumber: 1, amountCents: 5000, dueDate: '2027-03-10' },
    { instalmentNumber: 2, amountCents: 5000, dueDate: '2027-02-28' },
  ];

  assert.equal(listUnpaidInstalments(createSaleFixture({ instalments }))[0].instalmentNumber, 2);
});

for (const [balanceCents, today, expected] of [
  [1, '2027-01-31', 'pending'],
  [1, '2027-02-01', 'overdue'],
  [0, '2027-02-01', 'paid'],
]) {
  test(`getInstalmentStatus returns ${expected} on ${today} for a balance of ${balanceCents} due on 2027-01-31`, () => {
    assert.equal(getInstalmentStatus({ balanceCents, dueDate: '2027-01-31' }, today), expected);
  });
}
