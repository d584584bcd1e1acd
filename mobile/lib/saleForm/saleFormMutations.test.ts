import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import { buildEditDraft } from './initialDrafts';
import { createEmptyDraft } from './saleDraft';
import { buildCreateSaleMutation, buildEditSaleMutation } from './saleFormMutations';

const customer = createCustomerFixture();
const context = {
  collections: createCollectionsFixture({ customers: [customer] }),
  clock: { now: () => 1 },
  createId: () => 'new-id',
};
const creditSale = createSaleFixture({
  plan: { instalmentCount: 3, firstDueDate: '2027-01-31' },
  payments: [createPaymentFixture({ amountCents: 3334 })],
});

function listConversionCollections(phone) {
  const draft = {
    ...createEmptyDraft('2027-01-12'),
    customer: { name: 'Renata', phone },
    lines: [createSaleLineFixture()],
  };
  const { writes } = buildCreateSaleMutation(draft, { saleId: 'order-1', orderId: 'order-1' }, context);
  return writes.map(({ collection }) => collection);
}

function applyEdit(sale, changes, currentSale = sale) {
  const { writes } = buildEditSaleMutation({ ...buildEditDraft(sale), ...changes }, sale, context);
  return writes.reduce(applyWrite, currentSale);
}

test('buildCreateSaleMutation converts an order and creates its customer in one mutation', () => {
  assert.deepEqual(listConversionCollections('5511900000177'), ['orders', 'customers', 'sales']);
});

test('buildCreateSaleMutation creates no customer when the phone matches one', () => {
  assert.deepEqual(listConversionCollections(customer.phone), ['orders', 'sales']);
});

test('buildEditSaleMutation splits the unpaid rest again when the total changes', () => {
  const { instalments } = applyEdit(creditSale, { discountCents: 1001 });

  assert.deepEqual(
    instalments.map(({ amountCents }) => amountCents),
    [3334, 2833, 2832],
  );
});

test('buildEditSaleMutation keeps the due dates when only the total changes', () => {
  const { instalments } = applyEdit(creditSale, { discountCents: 1001 });

  assert.deepEqual(
    instalments.map(({ dueDate }) => dueDate),
    ['2027-01-31', '2027-02-28', '2027-03-31'],
  );
});

test('buildEditSaleMutation keeps the instalments when only a cost changes', () => {
  const lines = [createSaleLineFixture({ unitCostCents: 5000 })];

  assert.deepEqual(applyEdit(creditSale, { lines }).instalments, creditSale.instalments);
});

test("buildEditSaleMutation keeps another phone's change to a field that it did not edit", () => {
  assert.equal(applyEdit(creditSale, { discountCents: 100 }, { ...creditSale, date: '2027-01-05' }).date, '2027-01-05');
});

test('buildEditSaleMutation moves the payment taken with the sale to the corrected date and method', () => {
  const paidSale = createSaleFixture({ method: 'pix', payments: [createPaymentFixture()] });

  const { payments } = applyEdit(paidSale, { date: '2026-12-31', method: 'cash' });

  assert.deepEqual(payments, [createPaymentFixture({ paidDate: '2026-12-31', method: 'cash' })]);
});

test("buildEditSaleMutation keeps the date of an instalment's payment when a credit sale's date is corrected", () => {
  assert.deepEqual(applyEdit(creditSale, { date: '2026-12-12' }).payments, creditSale.payments);
});

test('buildEditSaleMutation moves the down payment to the corrected date, whatever its index', () => {
  const sale = createSaleFixture({ initialPayment: { paymentId: 'down-payment', amountCents: 2000, method: 'cash' } });
  const payments = [createPaymentFixture({ amountCents: 1000, paidDate: '2027-01-20' }), ...sale.payments];

  assert.equal(applyEdit({ ...sale, payments }, { date: '2026-12-12' }).payments[1].paidDate, '2026-12-12');
});

test('buildEditSaleMutation corrects the payment taken with the sale to the new total, on its date', () => {
  const paidSale = createSaleFixture({ method: 'pix', payments: [createPaymentFixture()] });

  const { payments } = applyEdit(paidSale, { discountCents: 2500, replacesPayment: true });

  assert.deepEqual(payments, [createPaymentFixture({ amountCents: 7500 })]);
});

test('buildEditSaleMutation adds no instalment when the total of a partly paid sale changes', () => {
  const partlyPaidSale = { ...creditSale, payments: [createPaymentFixture({ amountCents: 2000 })] };

  const { instalments } = applyEdit(partlyPaidSale, { discountCents: 2000 });

  assert.deepEqual(
    instalments.map(({ amountCents }) => amountCents),
    [4000, 2000, 2000],
  );
});

test('buildEditSaleMutation keeps one instalment for a received sale, whatever plan she had tried', () => {
  const paidSale = createSaleFixture({ method: 'pix', payments: [createPaymentFixture()] });

  const { instalments } = applyEdit(paidSale, {
    replacesPayment: true,
    instalmentCount: 3,
    firstDueDate: '2027-02-10',
  });

  assert.deepEqual(instalments, [{ instalmentNumber: 1, amountCents: 10_000, dueDate: paidSale.date }]);
});
