import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStatement } from './customerStatement';

function buildText(sales: Sale[]) {
  return buildStatement(sales, { customerName: 'Ana Souza', sellerName: 'Márcia', today: '2027-01-12' }).replaceAll(
    '\u00a0',
    ' ',
  );
}

test('buildStatement lists what she bought, paid and owes, and nothing else', () => {
  const sale = createSaleFixture({
    date: '2026-12-20',
    lines: [createSaleLineFixture({ name: 'Batom', quantity: 2, unitPriceCents: 4000 })],
    initialPayment: createPaymentFixture({ amountCents: 3000 }),
    plan: { instalmentCount: 1, firstDueDate: '2027-01-20' },
  });
  const openingBalance = createOpeningBalanceFixture({
    date: '2026-12-01',
    totalCents: 2500,
    plan: { instalmentCount: 1, firstDueDate: '2027-01-05' },
  });

  assert.deepEqual(buildText([sale, openingBalance]).split('\n\n'), [
    'Oi, Ana! Aqui está o seu extrato até 12/01/2027.',
    '*Falta pagar: R$ 75,00*\nVenceu em 05/01/2027: R$ 25,00\nVence em 20/01/2027: R$ 50,00',
    '*Compras*\nSaldo anterior: R$ 25,00\n20/12/2026 · 2 × Batom: R$ 80,00\nTotal: R$ 105,00',
    '*Pagamentos*\n20/12/2026: R$ 30,00',
    'Qualquer dúvida, é só me chamar.\nMárcia',
  ]);
});

test('buildStatement says so when everything is paid', () => {
  assert.match(buildText([createSaleFixture({ payments: [createPaymentFixture()] })]), /Está tudo pago/);
});

test('buildStatement sums all but the latest 15 purchases in one line', () => {
  const text = buildText(Array.from({ length: 500 }, () => createSaleFixture()));

  assert.match(text, /Compras anteriores: R\$ 48\.500,00\n(.+\n){15}Total: R\$ 50\.000,00/);
});
