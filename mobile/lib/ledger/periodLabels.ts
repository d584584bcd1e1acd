import { splitCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayAndMonth, formatDayLabel, formatMonthAndYear, getMonthName } from '@freguesia/domain/dateFormat';
import { capitalizeText } from '@freguesia/domain/text';

/** "Dezembro de 2026". */
export function formatMonthTitle(monthDate: CalendarDate): string {
  return capitalizeText(formatMonthAndYear(monthDate));
}

/** "Janeiro", or "Dez 2026" when `monthDate` is not in the year of `today`. */
export function formatMonthLabel(monthDate: CalendarDate, today: CalendarDate): string {
  const { year, month } = splitCalendarDate(monthDate);
  const monthName = capitalizeText(getMonthName(month));
  return year === splitCalendarDate(today).year ? monthName : `${monthName.slice(0, 3)} ${year}`;
}

/** "Hoje", "5 de jan" or "20 de dez de 2026". Every date has its own heading, which a list uses as a key. */
export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  const { year, month, day } = splitCalendarDate(date);
  return year === splitCalendarDate(today).year
    ? formatDayLabel(date, today)
    : `${formatDayAndMonth(day, month)} de ${year}`;
}
