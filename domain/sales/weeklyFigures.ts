import { addDays, type CalendarDate, type Period } from '../calendarDate';
import type { Sale } from '../documents/sale';
import { formatMoney } from '../money';
import { joinParagraphs } from '../paragraphs';
import { formatCount } from '../text';
import { calculatePeriodTotals, calculateToReceiveCents, listReceivables, type PeriodTotals } from './ledgerTotals';

/** Returns the seven days that end on `endDate`, so that a whole week is always compared with a whole week. */
export function getWeekPeriod(endDate: CalendarDate): Period {
  return { startDate: addDays(endDate, -6), endDate };
}

/** Returns the paragraphs of the weekly summary that hold money figures. */
export function formatWeeklyFigures(sales: readonly Sale[], today: CalendarDate): string {
  const totals = calculatePeriodTotals(sales, getWeekPeriod(today));
  const previousTotals = calculatePeriodTotals(sales, getWeekPeriod(addDays(today, -7)));
  const salesParagraph = `${formatSales(totals)} ${formatComparison(totals, previousTotals)}`;
  const paymentsParagraph = formatPayments(totals.receivedCents, calculateToReceiveCents(listReceivables(sales)));
  return joinParagraphs([salesParagraph, paymentsParagraph]);
}

function formatSales({ saleCount, soldCents, profitCents }: PeriodTotals): string {
  if (saleCount === 0) return 'Você não anotou vendas nos últimos 7 dias.';
  const soldText = `Nos últimos 7 dias você vendeu ${formatMoney(soldCents)} em ${formatCount(saleCount, 'venda', 'vendas')}`;
  // Lines without a cost add no profit, so zero usually means that it is unknown.
  if (profitCents === 0) return `${soldText}.`;
  return `${soldText}, com ${profitCents > 0 ? 'lucro' : 'prejuízo'} de ${formatMoney(Math.abs(profitCents))}.`;
}

function formatComparison(totals: PeriodTotals, previousTotals: PeriodTotals): string {
  if (previousTotals.saleCount === 0) {
    return totals.saleCount === 0 ? 'Na semana anterior também não.' : 'Na semana anterior não houve vendas.';
  }
  if (totals.saleCount === 0) return `Na semana anterior, vendeu ${formatMoney(previousTotals.soldCents)}.`;

  const differenceCents = totals.soldCents - previousTotals.soldCents;
  if (differenceCents === 0) return 'Vendeu o mesmo que na semana anterior.';
  const direction = differenceCents > 0 ? 'a mais' : 'a menos';
  return `Vendeu ${formatMoney(Math.abs(differenceCents))} ${direction} que na semana anterior.`;
}

function formatPayments(receivedCents: number, toReceiveCents: number): string {
  const receivedText =
    receivedCents > 0
      ? `Você recebeu ${formatMoney(receivedCents)} nos últimos 7 dias.`
      : 'Nenhum pagamento entrou nos últimos 7 dias.';
  const toReceiveText =
    toReceiveCents > 0 ? `Ao todo, ainda tem ${formatMoney(toReceiveCents)} a receber.` : 'Não há nada a receber.';
  return `${receivedText} ${toReceiveText}`;
}
