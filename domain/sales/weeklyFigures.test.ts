import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '../fixtures/documentFixtures';
import { formatWeeklyFigures } from './weeklyFigures';

const TODAY = '2027-01-12';

function createSale(date, line = {}) {
  return createSaleFixture({ date, lines: [createSaleLineFixture(line)] });
}

function formatFigures(...sales) {
  return formatWeeklyFigures(sales, TODAY).replaceAll('\u00a0', ' ');
}

test('formatWeeklyFigures compares the last seven days with the seven before', () => {
  const dates = [TODAY, '2027-01-06', '2027-01-06', '2027-01-05', '2026-12-30', '2026-12-29'];

  assert.equal(
    formatFigures(...dates.map((date) => createSale(date))),
    'Nos últimos 7 dias você vendeu R$ 300,00 em 3 vendas, com lucro de R$ 90,00. ' +
      'Vendeu R$ 100,00 a mais que na semana anterior.\n\n' +
      'Nenhum pagamento entrou nos últimos 7 dias. Ao todo, ainda tem R$ 600,00 a receber.',
  );
});

test("formatWeeklyFigures counts this week's payment of an old debt as received", () => {
  const payments = [createPaymentFixture({ amountCents: 4000, paidDate: TODAY })];

  assert.match(formatFigures(createOpeningBalanceFixture({ date: '2025-03-01', payments })), /recebeu R\$ 40,00/);
});

test('formatWeeklyFigures reports a decrease', () => {
  assert.match(formatFigures(createSale(TODAY, { unitPriceCents: 9999 }), createSale('2027-01-05')), /0,01 a menos/);
});

test('formatWeeklyFigures reports equal weeks', () => {
  assert.match(formatFigures(createSale(TODAY), createSale('2027-01-05')), /o mesmo que na semana anterior/);
});

test('formatWeeklyFigures reports a loss as a loss', () => {
  assert.match(formatFigures(createSale(TODAY, { unitCostCents: 12_000 })), /prejuízo de R\$ 20,00/);
});

test('formatWeeklyFigures states no profit when no line has a cost', () => {
  assert.match(formatFigures(createSale(TODAY, { unitCostCents: null })), /R\$ 100,00 em 1 venda\. /);
});

test('formatWeeklyFigures states no amount for an empty account', () => {
  assert.doesNotMatch(formatFigures(), /R\$/);
});
