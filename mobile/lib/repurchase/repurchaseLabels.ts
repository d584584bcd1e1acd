import { countDaysBetween, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatRelativeDate, formatShortDate } from '@freguesia/domain/dateFormat';
import type { TrackedPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { getDueDate, getReminderDate } from '@freguesia/domain/repurchase/repurchaseStatus';
import { capitalizeText, formatCount } from '@freguesia/domain/text';
import type { Tone } from '../theme';
import { getCardListingDate, type RepurchaseCard } from './repurchaseCards';

export function formatDayCount(dayCount: number): string {
  return formatCount(dayCount, 'dia', 'dias');
}

/** "Comprou há 43 dias · dura 45". It never rounds to months, so that the two figures compare. */
export function describePurchaseAge({ lastSale, intervalDays }: TrackedPurchase, today: CalendarDate): string {
  const ageDays = countDaysBetween(lastSale.date, today);
  return ageDays > 1
    ? `Comprou há ${formatDayCount(ageDays)} · dura\u00a0${intervalDays}`
    : `Comprou ${formatRelativeDate(lastSale.date, today)} · dura ${formatDayCount(intervalDays)}`;
}

/** "Em 2 dias", "Há 4 dias", "Volta em 19 de jan". A dismissed product has no badge. */
export function getCardBadge(card: RepurchaseCard, today: CalendarDate): { label: string; tone: Tone } | null {
  const { status, closestPurchase } = card;
  if (status === 'dismissed') return null;
  if (status === 'snoozed' || status === 'cooldown') {
    return { label: `Volta em ${formatShortDate(getCardListingDate(card, today), today)}`, tone: 'neutral' };
  }
  const dueDate = getDueDate(closestPurchase);
  const label = capitalizeText(formatRelativeDate(dueDate, today));
  if (status !== 'due') return { label, tone: 'neutral' };
  return { label, tone: dueDate < today ? 'danger' : 'warning' };
}

/** "Você já lembrou há 9 dias", or null when she has not been contacted since her purchase. */
export function describeLastReminder({ purchases }: RepurchaseCard, today: CalendarDate): string | null {
  const reminderDate = purchases
    .flatMap((purchase) => getReminderDate(purchase) ?? [])
    .sort()
    .pop();
  return reminderDate ? `Você já lembrou ${formatRelativeDate(reminderDate, today)}` : null;
}
