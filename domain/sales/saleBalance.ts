import { sumBy } from '../arrays';
import type { CalendarDate } from '../calendarDate';
import type { Instalment, Payment, SaleFields } from '../documents/sale';
import { compareText } from '../text';

export type InstalmentStatus = 'pending' | 'overdue' | 'paid';

export interface InstalmentBalance extends Instalment {
  balanceCents: number;
  payments: Payment[];
}

export function calculatePaidCents({ payments }: { payments: readonly Payment[] }): number {
  return sumBy(payments, (payment) => payment.amountCents);
}

/** `payments` are in the order of recording, which an earlier date or an undo makes differ from that of `paidDate`. */
export function findLatestPayment({ payments }: { payments: readonly Payment[] }): Payment | undefined {
  return [...payments].sort((left, right) => compareText(left.paidDate, right.paidDate)).pop();
}

export function calculateBalanceCents(sale: SaleFields): number {
  return sale.totalCents - calculatePaidCents(sale);
}

export function getSaleStatus(sale: SaleFields): 'open' | 'paid' {
  return calculateBalanceCents(sale) > 0 ? 'open' : 'paid';
}

/** Returns every instalment of `sale`, in order, with its payments and what is left to pay. */
export function listInstalmentBalances(sale: SaleFields): InstalmentBalance[] {
  return sale.instalments.map(({ instalmentNumber, amountCents, dueDate }) => {
    const payments = sale.payments.filter((payment) => payment.instalmentNumber === instalmentNumber);
    return {
      instalmentNumber,
      amountCents,
      dueDate,
      payments,
      balanceCents: amountCents - calculatePaidCents({ payments }),
    };
  });
}

/** Returns the instalments with a balance, oldest due date first. */
export function listUnpaidInstalments(sale: SaleFields): InstalmentBalance[] {
  if (getSaleStatus(sale) === 'paid') return [];
  return listInstalmentBalances(sale)
    .filter((instalment) => instalment.balanceCents > 0)
    .sort((left, right) => compareText(left.dueDate, right.dueDate));
}

export function getInstalmentStatus(instalment: InstalmentBalance, today: CalendarDate): InstalmentStatus {
  if (instalment.balanceCents === 0) return 'paid';
  return instalment.dueDate < today ? 'overdue' : 'pending';
}
