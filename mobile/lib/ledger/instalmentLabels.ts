import { countDaysBetween, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatRelativeDate, formatShortDate } from '@freguesia/domain/dateFormat';
import {
  DOWN_PAYMENT_INSTALMENT_NUMBER,
  type Instalment,
  type Payment,
  type PaymentMethod,
  type SaleFields,
} from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { findLatestPayment, type InstalmentBalance, type InstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import { capitalizeText } from '@freguesia/domain/text';

export const PAYMENT_METHOD_PHRASES: Record<PaymentMethod, string> = {
  pix: 'por Pix',
  cash: 'em dinheiro',
  card: 'no cartão',
};

export const INSTALMENT_STATUS_LABELS: Record<InstalmentStatus, string> = {
  pending: 'Em aberto',
  overdue: 'Em atraso',
  paid: 'Paga',
};

function listScheduledNumbers(sale: SaleFields): number[] {
  return sale.instalments
    .map(({ instalmentNumber }) => instalmentNumber)
    .filter((instalmentNumber) => instalmentNumber !== DOWN_PAYMENT_INSTALMENT_NUMBER);
}

/** Does not count the down payment. */
export function countInstalments(sale: SaleFields): number {
  return listScheduledNumbers(sale).length;
}

/** "2ª" or "Entrada". It follows the index, because an edit can leave gaps in `instalmentNumber`. */
export function formatInstalmentOrdinal(sale: SaleFields, { instalmentNumber }: Instalment): string {
  if (instalmentNumber === DOWN_PAYMENT_INSTALMENT_NUMBER) return 'Entrada';
  return `${listScheduledNumbers(sale).indexOf(instalmentNumber) + 1}ª`;
}

/** "2ª · R$ 63,30", or the amount alone when the sale has no other instalment. */
export function formatInstalmentTitle(sale: SaleFields, instalment: Instalment): string {
  const amountText = formatMoney(instalment.amountCents);
  return sale.instalments.length > 1 ? `${formatInstalmentOrdinal(sale, instalment)} · ${amountText}` : amountText;
}

/** "2ª de 3 parcelas", "parcela única" or "entrada". */
export function describeInstalment(sale: SaleFields, instalment: Instalment): string {
  if (instalment.instalmentNumber === DOWN_PAYMENT_INSTALMENT_NUMBER) return 'entrada';
  const instalmentCount = countInstalments(sale);
  if (instalmentCount === 1) return 'parcela única';
  return `${formatInstalmentOrdinal(sale, instalment)} de ${instalmentCount} parcelas`;
}

export function getDueVerb(dueDate: CalendarDate, today: CalendarDate): string {
  return dueDate < today ? 'venceu' : 'vence';
}

/** "ontem", "hoje", "amanhã" or "em 9 de jan", to follow a verb. */
export function formatDatePhrase(date: CalendarDate, today: CalendarDate): string {
  const isWithinOneDay = Math.abs(countDaysBetween(today, date)) <= 1;
  return isWithinOneDay ? formatRelativeDate(date, today) : `em ${formatShortDate(date, today)}`;
}

/** "em 9 de dez, por Pix". */
export function describePayment({ paidDate, method }: Payment, today: CalendarDate): string {
  return `${formatDatePhrase(paidDate, today)}, ${PAYMENT_METHOD_PHRASES[method]}`;
}

/** "Paga em 9 de dez, por Pix" or "Venceu em 9 de jan". A partial payment adds a line, "Falta R$ 13,34". */
export function describeInstalmentStatus(instalment: InstalmentBalance, today: CalendarDate): string {
  const { dueDate, balanceCents } = instalment;
  const dueText = `${capitalizeText(getDueVerb(dueDate, today))} ${formatDatePhrase(dueDate, today)}`;
  const lastPayment = findLatestPayment(instalment);
  if (!lastPayment) return dueText;
  return balanceCents > 0
    ? `${dueText}\nFalta ${formatMoney(balanceCents)}`
    : `Paga ${describePayment(lastPayment, today)}`;
}
