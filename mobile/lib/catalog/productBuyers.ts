import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import { isTrackedPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { getRepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import { compareText, formatCount, formatInteger } from '@freguesia/domain/text';
import { selectLatestPurchases } from '../repurchase/purchaseSelectors';
import type { Catalog } from '../selectors/catalogSelectors';
import { findLiveDocument } from '../selectors/liveDocuments';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectSalesByCustomer, type SaleGroups } from '../selectors/saleSelectors';

export interface ProductBuyer {
  customer: Customer;
  /** The number of her sales that include the product. */
  purchaseCount: number;
  lastDate: CalendarDate;
  isDue: boolean;
}

/** Does not depend on the catalog, so that a change to the product does not scan the sales again. */
const countPurchasesByCustomer = memoizeSelector((salesByCustomer: SaleGroups, productRef: string) => {
  const purchaseCounts = new Map<string, number>();
  salesByCustomer.forEach((sales, customerId) => {
    const purchaseCount = sales.filter((sale) => sale.lines.some((line) => line.productRef === productRef)).length;
    if (purchaseCount > 0) purchaseCounts.set(customerId, purchaseCount);
  });
  return purchaseCounts;
});

/** Returns the customers who have bought the product: those due to repurchase first, then by latest purchase. */
export const selectProductBuyers = memoizeSelector(
  (collections: Collections, catalog: Catalog, productRef: string, today: CalendarDate): readonly ProductBuyer[] => {
    const buyers: ProductBuyer[] = [];
    countPurchasesByCustomer(selectSalesByCustomer(collections), productRef).forEach((purchaseCount, customerId) => {
      const customer = findLiveDocument(collections.customers, customerId);
      const purchase = selectLatestPurchases(collections, catalog, customerId).find(
        (candidate) => candidate.productRef === productRef,
      );
      if (!customer || !purchase) return;
      const isDue = isTrackedPurchase(purchase) && getRepurchaseStatus(purchase, today) === 'due';
      buyers.push({ customer, purchaseCount, lastDate: purchase.lastSale.date, isDue });
    });
    return buyers.sort(
      (left, right) => Number(right.isDue) - Number(left.isDue) || compareText(right.lastDate, left.lastDate),
    );
  },
);

/** "9 clientes · 2 para repor". */
export function describeBuyers(buyers: readonly ProductBuyer[]): string {
  if (buyers.length === 0) return 'Ninguém comprou ainda';
  const countText = formatCount(buyers.length, 'cliente', 'clientes');
  const dueCount = buyers.filter((buyer) => buyer.isDue).length;
  return dueCount > 0 ? `${countText} · ${formatInteger(dueCount)} para repor` : countText;
}
