import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import { getInstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import { compareText, formatCount, formatInteger } from '@freguesia/domain/text';
import { memoizeSelector } from '../selectors/memoizeSelector';
import {
  selectCustomerBalance,
  selectSalesByCustomer,
  type CustomerBalance,
  type SaleCollections,
  type SalesByCustomer,
} from '../selectors/saleSelectors';
import { describeDueDate } from './saleLabels';

export interface Debtor {
  customerId: string;
  balance: CustomerBalance;
}

/** Each list has the largest balance first. */
export interface Debtors {
  overdue: Debtor[];
  onTime: Debtor[];
}

interface MonthlyDue {
  /** The first date of the month. */
  monthDate: CalendarDate;
  amountCents: number;
}

const listDebtors = memoizeSelector((salesByCustomer: SalesByCustomer, today: CalendarDate): Debtors => {
  const debtors: Debtor[] = [];
  salesByCustomer.forEach((customerSales, customerId) => {
    const balance = selectCustomerBalance(customerSales, today);
    if (balance.toReceiveCents > 0) debtors.push({ customerId, balance });
  });
  debtors.sort((left, right) => right.balance.toReceiveCents - left.balance.toReceiveCents);
  return {
    overdue: debtors.filter(({ balance }) => balance.overdueCents > 0),
    onTime: debtors.filter(({ balance }) => balance.overdueCents === 0),
  };
});

export function selectDebtors(collections: SaleCollections, today: CalendarDate): Debtors {
  return listDebtors(selectSalesByCustomer(collections), today);
}

/** Returns what falls due from `today` on, by month, earliest first. */
export const selectMonthlyDues = memoizeSelector(({ overdue, onTime }: Debtors, today: CalendarDate): MonthlyDue[] => {
  const centsByMonth = new Map<string, number>();
  for (const { balance } of [...overdue, ...onTime]) {
    for (const { instalment } of balance.receivables) {
      if (getInstalmentStatus(instalment, today) === 'overdue') continue;
      const month = instalment.dueDate.slice(0, 7);
      centsByMonth.set(month, (centsByMonth.get(month) ?? 0) + instalment.balanceCents);
    }
  }
  const monthlyDues = Array.from(centsByMonth, ([month, amountCents]) => ({ monthDate: `${month}-01`, amountCents }));
  return monthlyDues.sort((left, right) => compareText(left.monthDate, right.monthDate));
});

/** "14 clientes · 3 em atraso". */
export function describeDebtors({ overdue, onTime }: Debtors): string {
  const debtorCount = overdue.length + onTime.length;
  if (debtorCount === 0) return 'Ninguém está devendo';
  const overdueText = overdue.length > 0 ? `${formatInteger(overdue.length)} em atraso` : 'nada em atraso';
  return `${formatCount(debtorCount, 'cliente', 'clientes')} · ${overdueText}`;
}

/** "R$ 63,30 venceu há 3 dias", "R$ 126,60 em 2 parcelas vencidas" or "R$ 50,00 vence amanhã". */
export function describeDebtorBalance({ receivables, overdueCents }: CustomerBalance, today: CalendarDate): string {
  const overdueCount = receivables.filter(
    ({ instalment }) => getInstalmentStatus(instalment, today) === 'overdue',
  ).length;
  if (overdueCount > 1) return `${formatMoney(overdueCents)} em ${overdueCount} parcelas vencidas`;

  const dueDate = receivables[0]?.instalment.dueDate ?? today;
  const dueCents = calculateToReceiveCents(receivables.filter(({ instalment }) => instalment.dueDate === dueDate));
  return `${formatMoney(dueCents)} ${describeDueDate(dueDate, today)}`;
}
