import { sumBy } from '../arrays';
import { countDaysBetween, isInPeriod, type Period } from '../calendarDate';
import type { RepurchasePreference } from '../documents/customer';
import type { Sale } from '../documents/sale';
import { calculateSubtotalCents } from '../sales/saleAmounts';
import type { CustomerPreferences } from './latestPurchases';

const ATTRIBUTION_DAYS = 14;

/**
 * Sums one customer's lines sold in `period` within `ATTRIBUTION_DAYS` after a reminder about their product,
 * less their share of the sale's discount.
 */
export function calculateAttributedRevenueCents(
  customerSales: readonly Sale[],
  preferences: CustomerPreferences,
  period: Period,
): number {
  if (preferences.size === 0) return 0;
  const periodSales = customerSales.filter((sale) => sale.totalCents > 0 && isInPeriod(sale.date, period));
  return sumBy(periodSales, (sale) => {
    const remindedLines = sale.lines.filter(({ productRef }) => {
      const preference = productRef === null ? undefined : preferences.get(productRef);
      return preference !== undefined && isSaleAfterReminder(sale, preference);
    });
    if (remindedLines.length === 0) return 0;
    return Math.round((sale.totalCents * calculateSubtotalCents(remindedLines)) / calculateSubtotalCents(sale.lines));
  });
}

function isSaleAfterReminder(sale: Sale, { reminderDates, remindedSaleId }: RepurchasePreference): boolean {
  // The reminder about a sale came after that sale, even when both have the same date.
  const candidateDates = remindedSaleId === sale.id ? reminderDates.slice(0, -1) : reminderDates;
  return candidateDates.some((date) => date <= sale.date && countDaysBetween(date, sale.date) <= ATTRIBUTION_DAYS);
}
