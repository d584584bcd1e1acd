import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../arrays';
import { CodedError } from '../codedError';
import { COLLECTION_SCHEMAS } from '../documents/collections';
import { createOpeningBalanceFixture, createSaleFixture, createSaleLineFixture } from '../fixtures/documentFixtures';
import { MAX_INSTALMENT_COUNT } from '../limits';
import { ALL_TIME, calculatePeriodTotals, calculateToReceiveCents, listReceivables } from './ledgerTotals';
import { calculatePaidCents, listInstalmentBalances } from './saleBalance';
import { applySaleCommand } from './saleCommands';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const centsArbitrary = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 30_000 }));
const dateArbitrary = fc.constantFrom('2026-12-31', '2027-01-12', '2027-01-31', '2028-02-29');
const planArbitrary = fc.record({
  instalmentCount: fc.integer({ min: 1, max: MAX_INSTALMENT_COUNT }),
  firstDueDate: dateArbitrary,
});

const saleArbitrary = fc
  .record({ plan: planArbitrary, unpaidCents: fc.nat(100_000), paidCents: fc.nat(5000), discountCents: fc.nat(1000) })
  .map(({ plan, unpaidCents, paidCents, discountCents }) =>
    createSaleFixture({
      plan,
      discountCents,
      lines: [createSaleLineFixture({ unitPriceCents: unpaidCents + paidCents + discountCents })],
      initialPayment: { paymentId: 'initial-payment', amountCents: paidCents, method: 'cash' },
    }),
  );
const openingBalanceArbitrary = fc
  .record({ plan: planArbitrary, totalCents: centsArbitrary })
  .map(createOpeningBalanceFixture);

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    'markInstalmentPaid',
    'recordPayment',
    'removePayment',
    'editPayment',
    'moveDueDate',
    'editSale',
  ),
  paymentId: fc.uuid(),
  amountCents: centsArbitrary,
  date: dateArbitrary,
  plan: planArbitrary,
  isPlanChanged: fc.boolean(),
  targetIndex: fc.nat(20),
  // How many changes behind the acting phone's copy of the sale is.
  staleCount: fc.nat(2),
});

const historyArbitrary = fc.record({
  initialSale: fc.oneof(saleArbitrary, openingBalanceArbitrary),
  actions: fc.array(actionArbitrary, { maxLength: 25, size: 'max' }),
});

/** Returns undefined when `sale` has no instalment or payment for the action. */
function buildCommand(sale, { name, paymentId, amountCents, date, plan, isPlanChanged, targetIndex }) {
  const instalment = listInstalmentBalances(sale)[targetIndex % sale.instalments.length];
  const existingPayment = sale.payments[targetIndex % sale.payments.length];
  const instalmentNumber = instalment?.instalmentNumber;
  const payment = { paymentId, amountCents, paidDate: date, method: 'pix' };
  switch (name) {
    case 'markInstalmentPaid':
      return (
        instalment && {
          name,
          instalmentNumber,
          instalmentAmountCents: instalment.amountCents,
          payment: { ...payment, amountCents: instalment.balanceCents },
        }
      );
    case 'recordPayment':
      return { name, instalmentNumber, payment };
    case 'removePayment':
      return (
        existingPayment && {
          name,
          paymentId: existingPayment.paymentId,
          instalmentNumber: existingPayment.instalmentNumber,
        }
      );
    case 'editPayment':
      return existingPayment && { name, paymentId: existingPayment.paymentId, fields: { paidDate: date } };
    case 'moveDueDate':
      return instalment && { name, instalmentNumber, dueDate: date };
    case 'editSale': {
      const lines = sale.lines.map((line) => ({ ...line, unitPriceCents: amountCents + sale.discountCents }));
      return { name, plan, isPlanChanged, fields: { lines, totalCents: amountCents } };
    }
  }
}

/** Returns the last sale, and each accepted command with the sale before and after it. */
function replayHistory({ initialSale, actions }) {
  const transitions = [];
  let sale = initialSale;
  for (const action of actions) {
    const command = buildCommand(transitions.at(-1 - action.staleCount)?.after ?? initialSale, action);
    if (!command) continue;
    try {
      const after = applySaleCommand(sale, command);
      transitions.push({ before: sale, command, after });
      sale = after;
    } catch (error) {
      if (!(error instanceof CodedError)) throw error;
    }
  }
  return { sale, transitions };
}

function listTransitions(history, commandName) {
  return replayHistory(history).transitions.filter(({ command }) => command.name === commandName);
}

test('received plus to receive equals sales plus opening balances after any payments, undos and edits', () => {
  const property = fc.property(fc.array(historyArbitrary, { minLength: 1, maxLength: 4 }), (histories) => {
    const sales = histories.map((history) => replayHistory(history).sale);

    const { receivedCents, soldCents } = calculatePeriodTotals(sales, ALL_TIME);
    const openingBalances = sales.filter(({ kind }) => kind === 'openingBalance');

    assert.equal(
      receivedCents + calculateToReceiveCents(listReceivables(sales)),
      soldCents + sumBy(openingBalances, ({ totalCents }) => totalCents),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('applySaleCommand always returns a balanced sale with no instalment or payment of zero', () => {
  const property = fc.property(historyArbitrary, (history) => {
    for (const { after } of replayHistory(history).transitions) {
      assert.ifError(COLLECTION_SCHEMAS.sales.safeParse(after).error);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('recordPayment always adds exactly its amount', () => {
  const property = fc.property(historyArbitrary, (history) => {
    for (const { before, command, after } of listTransitions(history, 'recordPayment')) {
      assert.equal(calculatePaidCents(after) - calculatePaidCents(before), command.payment.amountCents);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('editSale never changes the payments', () => {
  const property = fc.property(historyArbitrary, (history) => {
    for (const { before, after } of listTransitions(history, 'editSale')) {
      assert.deepEqual(after.payments, before.payments);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
