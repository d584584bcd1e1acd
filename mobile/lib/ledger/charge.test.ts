import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_AMOUNT_CENTS } from '@freguesia/domain/limits';
import { listReceivables, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { buildCharge } from './charge';

const PIX_DETAILS = {
  pixKey: 'marcia@example.com',
  pixKeyType: 'email',
  displayName: 'Márcia',
  city: 'Campinas',
} as const;
const PLAN = { instalmentCount: 3, firstDueDate: '2027-01-31' };
const receivables = listReceivables([createSaleFixture({ plan: PLAN })]);

const buildTestCharge = (chargedReceivables: Receivable[]) =>
  buildCharge({ customer: createCustomerFixture(), receivables: chargedReceivables }, PIX_DETAILS, '2027-02-05');

test('buildCharge names the amount and the due date of one instalment', () => {
  assert.equal(
    buildTestCharge(receivables.slice(0, 1)).message,
    'Oi, Ana! Passando pra lembrar da parcela de R$\u00a033,34, que venceu em 31 de jan. ' +
      'Já te mando o Pix Copia e Cola. Obrigada!',
  );
});

test('buildCharge puts the sum of several instalments in the code', () => {
  assert.match(buildTestCharge(receivables).pixCode, /5406100\.00/);
});

test('buildCharge asks only for the balance of a partly paid instalment', () => {
  const sale = createSaleFixture({ plan: PLAN, payments: [createPaymentFixture({ amountCents: 2000 })] });

  const { message, pixCode } = buildTestCharge(listReceivables([sale]).slice(0, 1));

  assert.match(message, /restante de R\$\s13,34/);
  assert.match(pixCode, /540513\.34/);
});

test('buildCharge shortens a UUID to a valid txid', () => {
  const sale = createSaleFixture({ id: '3f2b8c1e-7a4d-4e9b-b6c0-1d2e3f4a5b6c' });

  assert.match(buildTestCharge(listReceivables([sale])).pixCode, /05223f2b8c1e7a4d4e9bb6c0P1/);
});

test('buildCharge omits from the code a sum above MAX_AMOUNT_CENTS', () => {
  const sales = [createSaleFixture(), createOpeningBalanceFixture({ totalCents: MAX_AMOUNT_CENTS })];

  assert.match(buildTestCharge(listReceivables(sales)).pixCode, /53039865802BR/);
});
