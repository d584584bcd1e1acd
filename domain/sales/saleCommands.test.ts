import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSaleFixture } from '../fixtures/documentFixtures';
import { getSaleStatus, listInstalmentBalances } from './saleBalance';
import { applySaleCommand } from './saleCommands';

const plan = { instalmentCount: 3, firstDueDate: '2027-01-31' };

/** Starts from an unpaid sale with instalments of 3334, 3333 and 3333 cents. */
function applyCommands(...commands) {
  return commands.reduce(applySaleCommand, createSaleFixture({ plan }));
}

function listBalances(sale) {
  return listInstalmentBalances(sale).map(({ balanceCents }) => balanceCents);
}

function buildPaymentCommand(amountCents, paymentId = 'payment-1') {
  return { name: 'recordPayment', payment: { paymentId, amountCents, paidDate: '2027-01-12', method: 'pix' } };
}

function buildMarkFirstPaidCommand(paymentId) {
  return {
    ...buildPaymentCommand(3334, paymentId),
    name: 'markInstalmentPaid',
    instalmentNumber: 1,
    instalmentAmountCents: 3334,
  };
}

function buildEditTotalCommand(totalCents) {
  const fields = { totalCents, discountCents: 10_000 - totalCents };
  return { name: 'editSale', fields, plan: { instalmentCount: 2, firstDueDate: '2027-02-10' }, isPlanChanged: true };
}

test('markInstalmentPaid counts an instalment once when two phones mark it', () => {
  const sale = applyCommands(buildMarkFirstPaidCommand('phone-1'), buildMarkFirstPaidCommand('phone-2'));

  assert.deepEqual(
    sale.payments.map(({ paymentId }) => paymentId),
    ['phone-1'],
  );
});

test('markInstalmentPaid pays only what a partial payment left', () => {
  assert.deepEqual(
    listBalances(applyCommands(buildPaymentCommand(2000), buildMarkFirstPaidCommand('payment-2'))),
    [0, 3333, 3333],
  );
});

test('markInstalmentPaid records the amount received when an edit changed the instalment', () => {
  assert.deepEqual(
    listBalances(applyCommands(buildEditTotalCommand(6000), buildMarkFirstPaidCommand('payment-1'))),
    [0, 2666],
  );
});

test('recordPayment pays the oldest instalments first', () => {
  assert.deepEqual(listBalances(applyCommands(buildPaymentCommand(5000))), [0, 1667, 3333]);
});

test('recordPayment pays the given instalment before the oldest', () => {
  assert.deepEqual(listBalances(applyCommands({ ...buildPaymentCommand(5000), instalmentNumber: 3 })), [1667, 3333, 0]);
});

test('recordPayment refuses more than the balance, and names it', () => {
  assert.throws(() => applyCommands(buildPaymentCommand(2000), buildPaymentCommand(8001, 'payment-2')), {
    errorCode: 'paymentExceedsBalance',
    details: { balanceCents: 8000 },
  });
});

test('removePayment reopens a paid sale', () => {
  const sale = applyCommands(buildPaymentCommand(9999), buildPaymentCommand(1, 'payment-2'), {
    name: 'removePayment',
    paymentId: 'payment-2',
  });

  assert.equal(getSaleStatus(sale), 'open');
});

test('removePayment removes every part of the payment', () => {
  assert.deepEqual(
    applyCommands(buildPaymentCommand(10_000), { name: 'removePayment', paymentId: 'payment-1' }).payments,
    [],
  );
});

test('removePayment with instalmentNumber removes only that part', () => {
  const sale = applyCommands(buildPaymentCommand(10_000), {
    name: 'removePayment',
    paymentId: 'payment-1',
    instalmentNumber: 2,
  });

  assert.deepEqual(listBalances(sale), [0, 3333, 0]);
});

test('editPayment changes every part of that payment and no other', () => {
  const sale = applyCommands(buildPaymentCommand(5000), buildPaymentCommand(100, 'payment-2'), {
    name: 'editPayment',
    paymentId: 'payment-1',
    fields: { method: 'cash' },
  });

  assert.deepEqual(
    sale.payments.map(({ method }) => method),
    ['cash', 'cash', 'pix'],
  );
});

test('editPayment refuses a missing payment', () => {
  assert.throws(() => applyCommands({ name: 'editPayment', paymentId: 'payment-1', fields: {} }), {
    errorCode: 'paymentMissing',
  });
});

test('moveDueDate moves only the given instalment', () => {
  const sale = applyCommands({ name: 'moveDueDate', instalmentNumber: 2, dueDate: '2027-03-05' });

  assert.deepEqual(
    sale.instalments.map(({ dueDate }) => dueDate),
    ['2027-01-31', '2027-03-05', '2027-03-31'],
  );
});

test('moveDueDate refuses a missing instalment', () => {
  assert.throws(() => applyCommands({ name: 'moveDueDate', instalmentNumber: 4, dueDate: '2027-03-05' }), {
    errorCode: 'instalmentMissing',
  });
});

test('editSale keeps the instalments when the total and plan are unchanged', () => {
  assert.deepEqual(
    listBalances(applyCommands({ ...buildEditTotalCommand(10_000), isPlanChanged: false })),
    [3334, 3333, 3333],
  );
});

test('editSale splits again when only the plan changes', () => {
  assert.deepEqual(
    listBalances(applyCommands({ ...buildEditTotalCommand(10_000), isPlanChanged: true })),
    [5000, 5000],
  );
});

test('editSale shrinks a partly paid instalment to its payments and splits the rest', () => {
  assert.deepEqual(applyCommands(buildPaymentCommand(2000), buildEditTotalCommand(9001)).instalments, [
    { instalmentNumber: 1, amountCents: 2000, dueDate: '2027-01-31' },
    { instalmentNumber: 2, amountCents: 3501, dueDate: '2027-02-10' },
    { instalmentNumber: 3, amountCents: 3500, dueDate: '2027-03-10' },
  ]);
});

test('editSale leaves nothing to pay when the total equals the payments', () => {
  assert.deepEqual(listBalances(applyCommands(buildPaymentCommand(2000), buildEditTotalCommand(2000))), [0]);
});

test('editSale refuses a total below the payments, and names their sum', () => {
  assert.throws(() => applyCommands(buildPaymentCommand(2000), buildEditTotalCommand(1999)), {
    errorCode: 'totalBelowPaid',
    details: { paidCents: 2000 },
  });
});
