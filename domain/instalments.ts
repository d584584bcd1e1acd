import { addMonths, type CalendarDate } from './calendarDate';
import type { Instalment } from './documents/sale';
import { MAX_INSTALMENT_COUNT } from './limits';

export interface InstalmentPlan {
  instalmentCount: number;
  firstDueDate: CalendarDate;
}

/**
 * Splits `totalCents` into monthly instalments, rounded down, with the remainder on the first.
 * None is zero: a total of fewer cents than `instalmentCount` gets fewer instalments.
 */
export function buildInstalments({
  totalCents,
  instalmentCount,
  firstDueDate,
}: InstalmentPlan & { totalCents: number }): Instalment[] {
  if (!Number.isInteger(totalCents) || totalCents < 0) {
    throw new RangeError(`totalCents must be a non-negative integer, received ${totalCents}`);
  }
  if (!Number.isInteger(instalmentCount) || instalmentCount < 1 || instalmentCount > MAX_INSTALMENT_COUNT) {
    throw new RangeError(
      `instalmentCount must be an integer in [1, ${MAX_INSTALMENT_COUNT}], received ${instalmentCount}`,
    );
  }
  const count = Math.min(instalmentCount, totalCents);
  return Array.from({ length: count }, (_, index) => ({
    instalmentNumber: index + 1,
    amountCents: Math.floor(totalCents / count) + (index === 0 ? totalCents % count : 0),
    dueDate: addMonths(firstDueDate, index),
  }));
}
