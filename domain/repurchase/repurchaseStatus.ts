import { addDays, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { LatestPurchase, TrackedPurchase } from './latestPurchases';

/** A product is due this many days before it runs out. */
export const LEAD_DAYS = 3;
export const UPCOMING_DAYS = 30;
export const MAX_LATE_DAYS = 60;
export const COOLDOWN_DAYS = 7;
/** After a snooze or a cooldown, a product stays due for this many days even when it is over `MAX_LATE_DAYS` late. */
const RETURN_GRACE_DAYS = 7;

export type RepurchaseStatus = 'later' | 'upcoming' | 'due' | 'older' | 'snoozed' | 'cooldown' | 'dismissed';

/** Returns the day on which the product runs out. */
export function getDueDate({ lastSale, intervalDays }: TrackedPurchase): CalendarDate {
  return addDays(lastSale.date, intervalDays);
}

/** Negative once the product has run out. */
export function countDaysUntilDue({ lastSale, intervalDays }: TrackedPurchase, today: CalendarDate): number {
  return intervalDays - countDaysBetween(lastSale.date, today);
}

export function isDismissed({ preference, lastSale }: LatestPurchase): boolean {
  return preference?.dismissedSaleId === lastSale.id;
}

/** Returns the date of the latest reminder about this purchase, or null. */
export function getReminderDate({ preference, lastSale }: LatestPurchase): CalendarDate | null {
  return preference?.remindedSaleId === lastSale.id ? (preference.reminderDates.at(-1) ?? null) : null;
}

function getSnoozeEndDate({ preference, lastSale }: LatestPurchase): CalendarDate | null {
  return preference?.snoozedSaleId === lastSale.id ? preference.snoozedUntilDate : null;
}

/** Returns the day on which a snooze or a cooldown ends, or null. A reminder clears the snooze, so a snooze is newer. */
function getReturnDate(purchase: LatestPurchase): CalendarDate | null {
  const reminderDate = getReminderDate(purchase);
  return getSnoozeEndDate(purchase) ?? (reminderDate && addDays(reminderDate, COOLDOWN_DAYS));
}

/** Returns the day on which the status becomes `due`, unless the product is dismissed. */
export function getListingDate(purchase: TrackedPurchase): CalendarDate {
  const firstDate = addDays(purchase.lastSale.date, purchase.intervalDays - LEAD_DAYS);
  const returnDate = getReturnDate(purchase);
  return returnDate !== null && returnDate > firstDate ? returnDate : firstDate;
}

export function getRepurchaseStatus(purchase: TrackedPurchase, today: CalendarDate): RepurchaseStatus {
  const status = getStatusByDueDate(countDaysUntilDue(purchase, today));
  if (purchase.preference === null) return status;
  if (isDismissed(purchase)) return 'dismissed';

  const returnDate = getReturnDate(purchase);
  if (returnDate === null) return status;
  if (returnDate > today) return getSnoozeEndDate(purchase) === null ? 'cooldown' : 'snoozed';
  return status === 'older' && countDaysBetween(returnDate, today) < RETURN_GRACE_DAYS ? 'due' : status;
}

function getStatusByDueDate(daysUntilDue: number): RepurchaseStatus {
  if (daysUntilDue < -MAX_LATE_DAYS) return 'older';
  if (daysUntilDue <= LEAD_DAYS) return 'due';
  return daysUntilDue <= UPCOMING_DAYS ? 'upcoming' : 'later';
}
