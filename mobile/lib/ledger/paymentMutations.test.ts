import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@freguesia/domain/calendarDate';
import type { Sale, SaleFields } from '@freguesia/domain/documents/sale';
import {
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import { listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { calculateBalanceCents } from '@freguesia/domain/sales/saleBalance';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import fc from 'fast-check';
import type { MutationDraft } from '../sync/syncState';
import { allocatePayment } from './paymentAllocation';
import {
  buildEditPaymentMutations,
  buildMarkPaidChange,
  buildMoveDueDateChange,
  buildReceivePaymentChange,
  buildRemovePaymentChange,
  getDefaultPaymentMethod,
  listPaymentParts,
} from './paymentMutations';

const PAYMENT = { paymentId: 'payment-2', paidDate: '2027-01-20', method: 'pix' } as const;

const createSale = (id: string, firstDueDate: string, instalmentCount = 1) =>
  createSaleFixture({ id, plan: { instalmentCount, firstDueDate } });

const THREE_SALES = [createSale('a', '2027-01-15', 2), createSale('b', '2027-01-20', 2), createSale('c', '2027-01-25')];

function applyDrafts(sales: Sale[], drafts: MutationDraft[]) {
  const writes = drafts.flatMap((draft) => draft.writes);
  return sales.map((sale) =>
    writes
      .filter((write) => write.documentId === sale.id)
      .reduce((current, write) => ({ ...(applyWrite(current, write) as SaleFields), id: sale.id }), sale),
  );
}

const buildReceiveChange = (sales: Sale[], amountCents: number) =>
  buildReceivePaymentChange('Ana', listReceivables(sales), { ...PAYMENT, amountCents });

const receiveAmount = (sales: Sale[], amountCents: number) =>
  applyDrafts(sales, buildReceiveChange(sales, amountCents).drafts);

test('buildReceivePaymentChange spreads an amount over three sales, oldest due date first', () => {
  assert.deepEqual(receiveAmount(THREE_SALES, 15_000).map(calculateBalanceCents), [5000, 5000, 5000]);
});

test('buildReceivePaymentChange stores exactly what allocatePayment previews', () => {
  const planArbitrary = fc.record({ dayOffset: fc.nat(40), instalmentCount: fc.integer({ min: 1, max: 12 }) });
  const plansArbitrary = fc.array(planArbitrary, { minLength: 3, maxLength: 6 });

  fc.assert(
    fc.property(plansArbitrary, fc.integer({ min: 1, max: 30_000 }), (plans, amountCents) => {
      const sales = plans.map(({ dayOffset, instalmentCount }, index) =>
        createSale(`sale-${index}`, addDays('2027-01-01', dayOffset), instalmentCount),
      );
      const expected = allocatePayment(listReceivables(sales), amountCents).map(
        ({ sale, instalment, allocatedCents }) => `${sale.id}/${instalment.instalmentNumber}: ${allocatedCents}`,
      );

      const actual = listPaymentParts(receiveAmount(sales, amountCents), PAYMENT.paymentId).map(
        (part) => `${part.saleId}/${part.instalmentNumber}: ${part.amountCents}`,
      );

      assert.deepEqual(actual.sort(), expected.sort());
    }),
    { seed: 6 },
  );
});

test('buildReceivePaymentChange returns an undo that restores every sale', () => {
  const { drafts, undo } = buildReceiveChange(THREE_SALES, 15_000);

  assert.deepEqual(applyDrafts(THREE_SALES, [...drafts, ...undo]), THREE_SALES);
});

test('buildReceivePaymentChange throws on an amount above the balance', () => {
  assert.throws(() => buildReceiveChange(THREE_SALES, 30_001), RangeError);
});

test('buildReceivePaymentChange splits the writes at MAX_WRITES_PER_MUTATION', () => {
  const sales = Array.from({ length: MAX_WRITES_PER_MUTATION + 1 }, (_, index) =>
    createSale(`sale-${index}`, '2027-01-15'),
  );

  const { drafts } = buildReceiveChange(sales, sales.length * 10_000);

  assert.deepEqual(
    drafts.map(({ writes }) => writes.length),
    [MAX_WRITES_PER_MUTATION, 1],
  );
});

test('buildMarkPaidChange pays only the balance of a partly paid instalment', () => {
  const sales = [createSaleFixture({ payments: [createPaymentFixture({ amountCents: 2000 })] })];

  const { drafts } = buildMarkPaidChange('Ana', listReceivables(sales)[0]!, PAYMENT);

  assert.deepEqual(
    applyDrafts(sales, drafts)[0]?.payments.map(({ amountCents }) => amountCents),
    [2000, 8000],
  );
});

test('buildRemovePaymentChange keeps the parts that it was not given', () => {
  const sales = receiveAmount([createSale('a', '2027-01-15', 2)], 7000);

  const { drafts } = buildRemovePaymentChange('Ana', listPaymentParts(sales, PAYMENT.paymentId).slice(0, 1));

  assert.deepEqual(applyDrafts(sales, drafts)[0]?.payments, [{ ...PAYMENT, instalmentNumber: 2, amountCents: 2000 }]);
});

test('buildRemovePaymentChange returns an undo that restores the payment to its own instalment', () => {
  const payment = createPaymentFixture({ instalmentNumber: 2, amountCents: 5000 });
  const sales = [{ ...createSale('a', '2027-01-15', 2), payments: [payment] }];

  const { drafts, undo } = buildRemovePaymentChange('Ana', listPaymentParts(sales, payment.paymentId));

  assert.deepEqual(applyDrafts(sales, [...drafts, ...undo]), sales);
});

test('buildRemovePaymentChange returns an undo that adds nothing to an instalment paid on another phone', () => {
  const sale = createSale('a', '2027-01-15', 2);
  const serverSales = [{ ...sale, payments: [createPaymentFixture({ amountCents: 5000 })] }];

  const { undo } = buildRemovePaymentChange('Ana', listPaymentParts(receiveAmount([sale], 5000), PAYMENT.paymentId));

  assert.deepEqual(applyDrafts(serverSales, undo), serverSales);
});

test('buildEditPaymentMutations changes the payment in every sale that it covers', () => {
  const sales = receiveAmount(THREE_SALES, 15_000);

  const drafts = buildEditPaymentMutations('Ana', listPaymentParts(sales, PAYMENT.paymentId), { method: 'cash' });

  const parts = listPaymentParts(applyDrafts(sales, drafts), PAYMENT.paymentId);
  assert.deepEqual(
    parts.map(({ method }) => method),
    ['cash', 'cash', 'cash'],
  );
});

test('buildMoveDueDateChange returns an undo that restores the due date', () => {
  const { drafts, undo } = buildMoveDueDateChange('Ana', listReceivables(THREE_SALES)[0]!, '2027-03-01');

  assert.deepEqual(applyDrafts(THREE_SALES, [...drafts, ...undo]), THREE_SALES);
});

test('getDefaultPaymentMethod returns the method of the latest payment of a credit sale', () => {
  const sale = createSaleFixture({ payments: [createPaymentFixture({ amountCents: 100, method: 'cash' })] });

  assert.equal(getDefaultPaymentMethod(sale), 'cash');
});

/** She received 7,000 cents on instalments 1 and 2, but another phone had paid instalment 1 of 3. */
function buildDivergedSales() {
  const sale = createSaleFixture({
    lines: [createSaleLineFixture({ unitPriceCents: 15_000 })],
    plan: { instalmentCount: 3, firstDueDate: '2027-01-15' },
  });
  return {
    shownParts: listPaymentParts(receiveAmount([sale], 7000), PAYMENT.paymentId),
    serverSales: receiveAmount([{ ...sale, payments: [createPaymentFixture({ amountCents: 5000 })] }], 7000),
  };
}

test('buildRemovePaymentChange removes a whole payment that the server put on other instalments', () => {
  const { shownParts, serverSales } = buildDivergedSales();

  const { drafts } = buildRemovePaymentChange('Ana', shownParts);

  assert.deepEqual(listPaymentParts(applyDrafts(serverSales, drafts), PAYMENT.paymentId), []);
});

test('buildRemovePaymentChange is refused for one part that the server put on another instalment', () => {
  const { shownParts, serverSales } = buildDivergedSales();

  const { drafts } = buildRemovePaymentChange('Ana', shownParts.slice(0, 1));

  assert.throws(() => applyDrafts(serverSales, drafts), { errorCode: 'paymentChanged' });
});

test('buildRemovePaymentChange returns an undo that adds nothing when another phone restored the payment', () => {
  const sales = receiveAmount([createSale('a', '2027-01-15')], 3000);

  const { undo } = buildRemovePaymentChange('Ana', listPaymentParts(sales, PAYMENT.paymentId));

  assert.deepEqual(applyDrafts(sales, undo), sales);
});

/** One payment of 10,000 cents covers both instalments. */
const PAID_SALES = receiveAmount([createSale('a', '2027-01-15', 2)], 10_000);

function buildPartRemoval(sales: Sale[], instalmentNumber: number) {
  const parts = listPaymentParts(sales, PAYMENT.paymentId).filter((part) => part.instalmentNumber === instalmentNumber);
  return buildRemovePaymentChange('Ana', parts);
}

test('buildRemovePaymentChange removes a part once when two phones remove it', () => {
  const { drafts } = buildPartRemoval(PAID_SALES, 1);

  assert.deepEqual(applyDrafts(PAID_SALES, [...drafts, ...drafts]).map(calculateBalanceCents), [5000]);
});

test('buildRemovePaymentChange is refused when another phone restored a part that the screen did not show', () => {
  const otherRemoval = buildPartRemoval(PAID_SALES, 2);
  const { drafts } = buildPartRemoval(applyDrafts(PAID_SALES, otherRemoval.drafts), 1);

  assert.throws(() => applyDrafts(PAID_SALES, drafts), { errorCode: 'paymentChanged' });
});

test('buildRemovePaymentChange returns an undo that is refused when another phone restored a different part', () => {
  const otherRemoval = buildPartRemoval(PAID_SALES, 2);
  const { drafts, undo } = buildPartRemoval(applyDrafts(PAID_SALES, otherRemoval.drafts), 1);
  const serverSales = applyDrafts(PAID_SALES, [...otherRemoval.drafts, ...drafts, ...otherRemoval.undo]);

  assert.throws(() => applyDrafts(serverSales, undo), { errorCode: 'paymentChanged' });
});
