import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

/** A `yyyy-MM-dd` string. Comparing two with `<` compares the dates. */
export type CalendarDate = string;

/** Both ends are included. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the runtime's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  const date = new Date(instant);
  return buildCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the start of `date` in the runtime's time zone. `new Date(date)` would be the previous day in Brazil. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** `month` is 1 to 12. */
export function buildCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function splitCalendarDate(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

// Date.parse reads a date-only string as UTC, where every day has the same length.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the month's last day when the day of `date` does not exist in it. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date), monthCount));
}

export function getMonthStartDate(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthPeriod(date: CalendarDate): Period {
  const startDate = getMonthStartDate(date);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function isInPeriod(date: CalendarDate, period: Period): boolean {
  return date >= period.startDate && date <= period.endDate;
}
