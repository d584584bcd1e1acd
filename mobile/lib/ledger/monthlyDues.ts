import { getMonthStartDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { getInstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import { compareText } from '@freguesia/domain/text';
import { createTotalsSelector } from '../selectors/incrementalSelector';
import type { SaleCollections } from '../selectors/saleSelectors';
import { selectOpenBalances, type OpenBalances } from '../selectors/totalSelectors';

export interface MonthlyDue {
  /** The first date of the month. */
  monthDate: CalendarDate;
  amountCents: number;
}

const selectDueCentsByMonth = createTotalsSelector((openBalances: OpenBalances, today: CalendarDate) => {
  const centsByMonth: Record<CalendarDate, number> = {};
  for (const { receivables } of openBalances.values()) {
    for (const { instalment } of receivables) {
      if (getInstalmentStatus(instalment, today) === 'overdue') continue;
      const monthDate = getMonthStartDate(instalment.dueDate);
      centsByMonth[monthDate] = (centsByMonth[monthDate] ?? 0) + instalment.balanceCents;
    }
  }
  return centsByMonth;
});

/** Returns what falls due from `today` on, by month, earliest first. */
export function listMonthlyDues(collections: SaleCollections, today: CalendarDate): MonthlyDue[] {
  return Object.entries(selectDueCentsByMonth(selectOpenBalances(collections, today), today))
    .map(([monthDate, amountCents]) => ({ monthDate, amountCents }))
    .filter(({ amountCents }) => amountCents > 0)
    .sort((left, right) => compareText(left.monthDate, right.monthDate));
}
