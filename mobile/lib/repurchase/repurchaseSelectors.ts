import { groupBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { getProductName, isTrackedPurchase, type LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { calculateMedianIntervalDays } from '@freguesia/domain/repurchase/medianInterval';
import { getDueDate, getRepurchaseStatus, isDismissed, LEAD_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectCustomerSales } from '../selectors/saleSelectors';
import { selectLatestPurchases } from './purchaseSelectors';

/** What one customer's history says about one product. */
export interface ProductUsage extends LatestPurchase {
  name: string;
  /** The number of sales that include the product. */
  purchaseCount: number;
  lastDate: CalendarDate;
  lastPriceCents: number;
  /** Null without `intervalDays`. */
  dueDate: CalendarDate | null;
  /** Her observed interval, after three purchases on different days. */
  medianIntervalDays: number | null;
  /** Marked "Não usa mais". */
  isDismissed: boolean;
}

const buildProductUsages = memoizeSelector((purchases: readonly LatestPurchase[], customerSales: readonly Sale[]) => {
  const soldLines = customerSales.flatMap((sale) => sale.lines.map(({ productRef }) => ({ productRef, sale })));
  const soldLinesByProduct = groupBy(soldLines, ({ productRef }) => productRef);
  return purchases.map((purchase): ProductUsage => {
    const sales = new Set(soldLinesByProduct.get(purchase.productRef)?.map(({ sale }) => sale));
    return {
      ...purchase,
      name: getProductName(purchase),
      purchaseCount: sales.size,
      lastDate: purchase.lastSale.date,
      lastPriceCents: purchase.lastLine.unitPriceCents,
      dueDate: isTrackedPurchase(purchase) ? getDueDate(purchase) : null,
      medianIntervalDays: calculateMedianIntervalDays(Array.from(sales, (sale) => sale.date)),
      isDismissed: isDismissed(purchase),
    };
  });
});

/** Returns the products that the customer has bought, latest purchase first. The array is memoized. */
export function selectProductUsages(
  collections: Collections,
  catalog: Catalog,
  customerId: string,
): readonly ProductUsage[] {
  const purchases = selectLatestPurchases(collections, catalog, customerId);
  return buildProductUsages(purchases, selectCustomerSales(collections, customerId));
}

/** A card offers the observed interval until she sets one, and only when it moves the date by over `LEAD_DAYS`. */
export function shouldOfferMedianInterval(usage: ProductUsage): boolean {
  const { medianIntervalDays, intervalDays, preference } = usage;
  if (medianIntervalDays === null || intervalDays === null || preference?.intervalDays || usage.isDismissed)
    return false;
  return Math.abs(medianIntervalDays - intervalDays) > LEAD_DAYS;
}

/**
 * Returns the earliest due date of the customer's products that are not dismissed. It can be in the past.
 * Products whose status is `older` count only when she has no other.
 */
export function findNextRepurchaseDate(
  collections: Collections,
  catalog: Catalog,
  customerId: string,
  today: CalendarDate,
): CalendarDate | null {
  const purchases = selectLatestPurchases(collections, catalog, customerId)
    .filter(isTrackedPurchase)
    .filter((purchase) => !isDismissed(purchase));
  const currentPurchases = purchases.filter((purchase) => getRepurchaseStatus(purchase, today) !== 'older');
  return (currentPurchases.length > 0 ? currentPurchases : purchases).map(getDueDate).sort()[0] ?? null;
}
