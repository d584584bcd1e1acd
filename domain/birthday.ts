import { buildCalendarDate, splitCalendarDate, type CalendarDate } from './calendarDate';
import type { CustomerFields } from './documents/customer';

export type Birthday = Pick<CustomerFields, 'birthDay' | 'birthMonth' | 'birthYear'>;

const LEAP_YEAR = 2000;

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns whether the day exists in the month. Without `birthYear`, 29 February is valid. */
export function isValidBirthday({ birthDay, birthMonth, birthYear }: Birthday): boolean {
  if (birthDay === null || birthMonth === null || birthMonth < 1 || birthMonth > 12) return false;
  return birthDay >= 1 && birthDay <= countDaysInMonth(birthYear ?? LEAP_YEAR, birthMonth);
}

/** Returns null without a birthday. 29 February falls on 28 February when `year` is not a leap year. */
export function getBirthdayDate({ birthDay, birthMonth }: Birthday, year: number): CalendarDate | null {
  if (birthDay === null || birthMonth === null) return null;
  return buildCalendarDate(year, birthMonth, Math.min(birthDay, countDaysInMonth(year, birthMonth)));
}

/** Returns the first birthday on or after `startDate`, or null without a birthday. */
export function getNextBirthdayDate(birthday: Birthday, startDate: CalendarDate): CalendarDate | null {
  const { year } = splitCalendarDate(startDate);
  const date = getBirthdayDate(birthday, year);
  return date === null || date >= startDate ? date : getBirthdayDate(birthday, year + 1);
}

/** Returns the age reached on the birthday of `year`, or null when `birthYear` is unknown or not before `year`. */
export function calculateAgeInYear({ birthYear }: Birthday, year: number): number | null {
  return birthYear !== null && birthYear < year ? year - birthYear : null;
}
