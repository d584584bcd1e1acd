import { addDays, type CalendarDate } from '@freguesia/domain/calendarDate';

/** São Paulo has no daylight saving time. */
const UTC_OFFSET_MS = -3 * 3_600_000;

/** Returns the date in São Paulo at `epochMs`. The server's own time zone is UTC. */
export function toSaoPauloDate(epochMs: number): CalendarDate {
  return new Date(epochMs + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the first midnight in São Paulo after `epochMs`, in epoch milliseconds. */
export function getNextSaoPauloMidnight(epochMs: number): number {
  return Date.parse(addDays(toSaoPauloDate(epochMs), 1)) - UTC_OFFSET_MS;
}
