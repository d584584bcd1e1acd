import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { SaleFields } from '@freguesia/domain/documents/sale';

/** Returns the first date on which `sales` can fall due or be paid. An opening balance is an older debt, and has none. */
export function findEarliestDate(sales: readonly SaleFields[]): CalendarDate | undefined {
  if (sales.some((sale) => sale.kind === 'openingBalance')) return undefined;
  return sales.map((sale) => sale.date).sort()[0];
}
