import { countDaysBetween, splitCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';
import { formatCount } from './text';

// The names are listed here because Hermes' Intl output differs by operating system.
export const MONTH_NAMES = [
  'janeiro',
  'fevereiro',
  'março',
  'abril',
  'maio',
  'junho',
  'julho',
  'agosto',
  'setembro',
  'outubro',
  'novembro',
  'dezembro',
] as const;
const WEEKDAY_NAMES = ['Domingo', 'Segunda', 'Terça', 'Quarta', 'Quinta', 'Sexta', 'Sábado'] as const;

/** `month` is 1 to 12. */
export function getMonthName(month: number): string {
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) throw new RangeError(`month must be in [1, 12], received ${month}`);
  return monthName;
}

/** "8 de mar". */
export function formatDayAndMonth(day: number, month: number): string {
  return `${day} de ${getMonthName(month).slice(0, 3)}`;
}

/** "20 de dez", with the year when `date` is in another year and over six months from `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const { year, month, day } = splitCalendarDate(date);
  const needsYear = year !== splitCalendarDate(today).year && Math.abs(countDaysBetween(date, today)) > 183;
  return needsYear ? `${formatDayAndMonth(day, month)} de ${year}` : formatDayAndMonth(day, month);
}

/** "09/01/2027". */
export function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('/');
}

/** "Terça, 12 de janeiro". */
export function formatWeekdayDate(date: CalendarDate): string {
  const { month, day } = splitCalendarDate(date);
  return `${WEEKDAY_NAMES[toLocalDate(date).getDay()]}, ${day} de ${getMonthName(month)}`;
}

/** "dezembro de 2026". */
export function formatMonthAndYear(date: CalendarDate): string {
  const { year, month } = splitCalendarDate(date);
  return `${getMonthName(month)} de ${year}`;
}

/** "Hoje", "Ontem", or the short date. */
export function formatDayLabel(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Hoje';
  return dayCount === -1 ? 'Ontem' : formatShortDate(date, today);
}

/** "hoje", "ontem", "amanhã", "há 12 dias", "em 2 meses". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'hoje';
  if (dayCount === -1) return 'ontem';
  if (dayCount === 1) return 'amanhã';
  return `${dayCount < 0 ? 'há' : 'em'} ${formatDuration(Math.abs(dayCount))}`;
}

function formatDuration(dayCount: number): string {
  if (dayCount < 60) return `${dayCount} dias`;
  if (dayCount < 365) return `${Math.floor(dayCount / 30)} meses`;
  return formatCount(Math.floor(dayCount / 365), 'ano', 'anos');
}
