import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { buildReceipt } from './receipt';

const buildTestReceipt = (sale: Sale) =>
  buildReceipt(sale, createCustomerFixture(), 'Márcia Lopes').replaceAll('\u00a0', ' ');

test('buildReceipt lists the lines, the discount, the instalments and the balance', () => {
  const sale = createSaleFixture({
    lines: [createSaleLineFixture({ quantity: 2 }), createSaleLineFixture({ name: 'Amostra', unitPriceCents: 0 })],
    discountCents: 1000,
    initialPayment: { paymentId: 'payment-1', amountCents: 5000, method: 'cash' },
    plan: { instalmentCount: 2, firstDueDate: '2027-01-31' },
  });

  assert.deepEqual(buildTestReceipt(sale).split('\n'), [
    'Oi, Ana! Aqui está o comprovante da sua compra de 12/01/2027.',
    '',
    '2 × Hidratante Castanha: R$ 200,00',
    '1 × Amostra: brinde',
    'Desconto: R$ 10,00',
    'Total: R$ 190,00',
    '',
    'Entrada · R$ 50,00: pago em 12/01/2027, em dinheiro',
    '1ª · R$ 70,00: vencimento em 31/01/2027',
    '2ª · R$ 70,00: vencimento em 28/02/2027',
    '',
    'Já pago: R$ 50,00',
    'Falta pagar: R$ 140,00',
    '',
    'Obrigada pela preferência!',
    'Márcia Lopes',
  ]);
});

test('buildReceipt has no cost, profit or "fiado" for a credit sale', () => {
  const sale = createSaleFixture({ method: 'credit', lines: [createSaleLineFixture({ unitCostCents: 6543 })] });

  assert.doesNotMatch(buildTestReceipt(sale), /65,43|34,57|custo|lucro|fiado/i);
});

test('buildReceipt names the balance of a partly paid instalment', () => {
  const sale = createSaleFixture({ payments: [createPaymentFixture({ amountCents: 2000 })] });

  assert.match(buildTestReceipt(sale), /vencimento em 31\/01\/2027, falta R\$ 80,00/);
});

test('buildReceipt states that a paid sale is paid', () => {
  assert.match(buildTestReceipt(createSaleFixture({ payments: [createPaymentFixture()] })), /Tudo pago/);
});

test('buildReceipt does not call an opening balance a purchase', () => {
  assert.match(buildTestReceipt(createOpeningBalanceFixture()), /comprovante do seu saldo anterior/);
});

test('buildReceipt dates a paid instalment by its latest payment, not by the last one recorded', () => {
  const payments = [
    createPaymentFixture({ amountCents: 8000, paidDate: '2027-01-30' }),
    createPaymentFixture({ paymentId: 'payment-2', amountCents: 2000, paidDate: '2027-01-15' }),
  ];

  assert.match(buildTestReceipt(createSaleFixture({ payments })), /pago em 30\/01\/2027/);
});
