import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents } from '@freguesia/domain/sales/ledgerTotals';
import { getInstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import { compareText, formatCount, formatInteger } from '@freguesia/domain/text';
import { createSortedListSelector } from '../selectors/incrementalSelector';
import { memoizeSelector } from '../selectors/memoizeSelector';
import type { SaleCollections } from '../selectors/saleSelectors';
import { selectOpenBalances, type CustomerBalance } from '../selectors/totalSelectors';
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

const sortDebtors = createSortedListSelector(
  (balance: CustomerBalance, customerId): Debtor[] => [{ customerId, balance }],
  (left, right) =>
    right.balance.toReceiveCents - left.balance.toReceiveCents || compareText(left.customerId, right.customerId),
);

const partitionDebtors = memoizeSelector((debtors: readonly Debtor[]): Debtors => ({
  overdue: debtors.filter(({ balance }) => balance.overdueCents > 0),
  onTime: debtors.filter(({ balance }) => balance.overdueCents === 0),
}));

export function selectDebtors(collections: SaleCollections, today: CalendarDate): Debtors {
  return partitionDebtors(sortDebtors(selectOpenBalances(collections, today)));
}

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
