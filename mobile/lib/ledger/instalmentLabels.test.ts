import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { describeInstalment, describeInstalmentStatus, formatInstalmentTitle } from './instalmentLabels';

const INSTALMENT = { instalmentNumber: 1, amountCents: 5000, dueDate: '2027-01-31' };

test('describeInstalment counts by index when instalment numbers have a gap', () => {
  const sale = createSaleFixture({
    instalments: [2, 5].map((instalmentNumber) => ({ ...INSTALMENT, instalmentNumber })),
  });

  assert.deepEqual(
    sale.instalments.map((instalment) => describeInstalment(sale, instalment)),
    ['1ª de 2 parcelas', '2ª de 2 parcelas'],
  );
});

test('describeInstalment does not count the down payment', () => {
  const sale = createSaleFixture({ initialPayment: { paymentId: 'payment-1', amountCents: 2000, method: 'cash' } });

  assert.deepEqual(
    sale.instalments.map((instalment) => describeInstalment(sale, instalment)),
    ['entrada', 'parcela única'],
  );
});

test('formatInstalmentTitle omits the ordinal of a single instalment', () => {
  assert.equal(formatInstalmentTitle(createSaleFixture(), INSTALMENT), 'R$\u00a050,00');
});

test('describeInstalmentStatus uses the past tense only after the due date', () => {
  const instalment = { ...INSTALMENT, balanceCents: 5000, payments: [] };

  assert.deepEqual(
    ['2027-01-12', '2027-01-31', '2027-02-01'].map((today) => describeInstalmentStatus(instalment, today)),
    ['Vence em 31 de jan', 'Vence hoje', 'Venceu ontem'],
  );
});

test('describeInstalmentStatus names the balance after a partial payment', () => {
  const instalment = { ...INSTALMENT, balanceCents: 3000, payments: [createPaymentFixture({ amountCents: 2000 })] };

  assert.equal(describeInstalmentStatus(instalment, '2027-01-31'), 'Vence hoje\nFalta R$\u00a030,00');
});

test('describeInstalmentStatus gives the date and method of a paid instalment', () => {
  const instalment = { ...INSTALMENT, balanceCents: 0, payments: [createPaymentFixture({ method: 'cash' })] };

  assert.equal(describeInstalmentStatus(instalment, '2027-01-31'), 'Paga em 12 de jan, em dinheiro');
});
