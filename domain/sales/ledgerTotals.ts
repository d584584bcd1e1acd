import { sumBy } from '../arrays';
import { isInPeriod, type CalendarDate, type Period } from '../calendarDate';
import type { Sale, SaleFields } from '../documents/sale';
import { compareText } from '../text';
import { calculateProfitCents } from './saleAmounts';
import { getInstalmentStatus, listUnpaidInstalments, type InstalmentBalance } from './saleBalance';

// Every screen, and the weekly summary, takes its money figures from this module.

export interface PeriodTotals {
  saleCount: number;
  soldCents: number;
  profitCents: number;
  /** Payments dated in the period, whatever the date of their sale, opening balances included. */
  receivedCents: number;
}

/** An unpaid instalment with its sale. */
export interface Receivable {
  sale: Sale;
  instalment: InstalmentBalance;
}

export const ALL_TIME: Period = { startDate: '0000-01-01', endDate: '9999-12-31' };

export function calculatePeriodTotals(sales: Iterable<SaleFields>, period: Period): PeriodTotals {
  const totals = { saleCount: 0, soldCents: 0, profitCents: 0, receivedCents: 0 };
  for (const sale of sales) {
    if (sale.kind === 'sale' && isInPeriod(sale.date, period)) {
      totals.saleCount += 1;
      totals.soldCents += sale.totalCents;
      totals.profitCents += calculateProfitCents(sale);
    }
    for (const payment of sale.payments) {
      if (isInPeriod(payment.paidDate, period)) totals.receivedCents += payment.amountCents;
    }
  }
  return totals;
}

/** Returns the unpaid instalments of `sales`, oldest due date first. */
export function listReceivables(sales: readonly Sale[]): Receivable[] {
  return sales
    .flatMap((sale) => listUnpaidInstalments(sale).map((instalment) => ({ sale, instalment })))
    .sort(
      (left, right) =>
        compareText(left.instalment.dueDate, right.instalment.dueDate) || left.sale.createdAt - right.sale.createdAt,
    );
}

export function calculateToReceiveCents(receivables: readonly Receivable[]): number {
  return sumBy(receivables, ({ instalment }) => instalment.balanceCents);
}

export function calculateOverdueCents(receivables: readonly Receivable[], today: CalendarDate): number {
  return calculateToReceiveCents(
    receivables.filter(({ instalment }) => getInstalmentStatus(instalment, today) === 'overdue'),
  );
}
