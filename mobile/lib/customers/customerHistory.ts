import { groupBy } from '@freguesia/domain/arrays';
import { getMonthStartDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMonthAndYear } from '@freguesia/domain/dateFormat';
import type { PaymentMethod, Sale } from '@freguesia/domain/documents/sale';
import { compareText } from '@freguesia/domain/text';
import { memoizeSelector } from '../selectors/memoizeSelector';
import type { ListGroup } from './customerList';

interface EntryFields {
  key: string;
  date: CalendarDate;
  sale: Sale;
}

export interface PaymentEntry extends EntryFields {
  kind: 'payment';
  amountCents: number;
  method: PaymentMethod;
}

export type HistoryEntry = (EntryFields & { kind: 'sale' }) | PaymentEntry;

/** Returns one entry for each amount received, however many instalments it covered, latest first. */
function listPaymentEntries(sale: Sale): PaymentEntry[] {
  const entries = new Map<string, PaymentEntry>();
  for (const { paymentId, paidDate, amountCents, method } of sale.payments) {
    const key = `${sale.id}/${paymentId}`;
    const entry = entries.get(key);
    if (entry) entry.amountCents += amountCents;
    else entries.set(key, { kind: 'payment', key, date: paidDate, sale, amountCents, method });
  }
  return Array.from(entries.values()).reverse();
}

/** The row of a sale paid in full on its date already shows this payment's date, amount and method. */
function repeatsSale({ sale, date, amountCents, method }: PaymentEntry): boolean {
  return date === sale.date && amountCents === sale.totalCents && method === sale.method;
}

/** Returns sales and payments by month, newest first. `customerSales` must be sorted newest first. */
export const selectHistoryByMonth = memoizeSelector((customerSales: readonly Sale[]): ListGroup<HistoryEntry>[] => {
  const entries = customerSales
    .flatMap((sale): HistoryEntry[] => [
      ...listPaymentEntries(sale).filter((entry) => !repeatsSale(entry)),
      { kind: 'sale', key: sale.id, date: sale.date, sale },
    ])
    .sort((left, right) => compareText(right.date, left.date));
  const entriesByMonth = groupBy(entries, (entry) => getMonthStartDate(entry.date));
  return Array.from(entriesByMonth, ([monthDate, items]) => ({ title: formatMonthAndYear(monthDate), items }));
});
