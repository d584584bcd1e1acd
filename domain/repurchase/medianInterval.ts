import { sumBy } from '../arrays';
import { countDaysBetween, type CalendarDate } from '../calendarDate';
import { MAX_REPURCHASE_DAYS } from '../limits';

const MIN_PURCHASE_DAY_COUNT = 3;

/**
 * Returns the median gap between `purchaseDates`, rounded and capped at `MAX_REPURCHASE_DAYS`,
 * or null with fewer than three different days.
 */
export function calculateMedianIntervalDays(purchaseDates: readonly CalendarDate[]): number | null {
  const dates = Array.from(new Set(purchaseDates)).sort();
  if (dates.length < MIN_PURCHASE_DAY_COUNT) return null;

  const gaps = dates
    .slice(1)
    .map((date, index) => countDaysBetween(dates[index] ?? date, date))
    .sort((left, right) => left - right);
  const middleGaps = gaps.slice(Math.ceil(gaps.length / 2) - 1, Math.floor(gaps.length / 2) + 1);
  return Math.min(Math.round(sumBy(middleGaps, (gap) => gap) / middleGaps.length), MAX_REPURCHASE_DAYS);
}
