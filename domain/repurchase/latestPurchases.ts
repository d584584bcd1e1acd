import { sumBy } from '../arrays';
import type { CatalogProduct } from '../catalogProduct';
import type { RepurchasePreference } from '../documents/customer';
import type { Sale, SaleLine } from '../documents/sale';

/** One customer's preferences, by `productRef`. */
export type CustomerPreferences = ReadonlyMap<string, RepurchasePreference>;

/** A customer's latest purchase of one product. */
export interface LatestPurchase {
  productRef: string;
  lastSale: Sale;
  lastLine: SaleLine;
  /** Null when the product is no longer in the catalog. */
  product: CatalogProduct | null;
  preference: RepurchasePreference | null;
  /** The customer's own interval, or else the product's. Null leaves the product out of the reminders. */
  intervalDays: number | null;
}

export type TrackedPurchase = LatestPurchase & { intervalDays: number };

export function isTrackedPurchase(purchase: LatestPurchase): purchase is TrackedPurchase {
  return purchase.intervalDays !== null;
}

/** The sale line's interval applies only when the product no longer exists. */
export function getProductIntervalDays(product: CatalogProduct | null, line: SaleLine): number | null {
  return (product ?? line).repurchaseDays;
}

/** Returns the lines of `productRef` that are not gifts. */
function listPaidLines({ lines }: Sale, productRef: string): SaleLine[] {
  return lines.filter((line) => line.productRef === productRef && line.unitPriceCents > 0);
}

/** `customerSales` must be sorted newest first, and so is the result. Lines that are in no catalog are left out. */
export function listLatestPurchases(
  customerSales: readonly Sale[],
  preferences: CustomerPreferences,
  catalog: ReadonlyMap<string, CatalogProduct>,
): LatestPurchase[] {
  const purchases = new Map<string, LatestPurchase>();
  for (const lastSale of customerSales) {
    for (const line of lastSale.lines) {
      const { productRef } = line;
      if (productRef === null || purchases.has(productRef)) continue;
      const lastLine = line.unitPriceCents > 0 ? line : (listPaidLines(lastSale, productRef)[0] ?? line);
      const product = catalog.get(productRef) ?? null;
      const preference = preferences.get(productRef) ?? null;
      const intervalDays = preference?.intervalDays ?? getProductIntervalDays(product, lastLine);
      purchases.set(productRef, { productRef, lastSale, lastLine, product, preference, intervalDays });
    }
  }
  return Array.from(purchases.values());
}

export function getProductName({ product, lastLine }: LatestPurchase): string {
  return (product ?? lastLine).name;
}

/** A gift counts only when she paid for none of the product in that sale. */
export function getLastQuantity({ productRef, lastSale, lastLine }: LatestPurchase): number {
  return sumBy(listPaidLines(lastSale, productRef), (line) => line.quantity) || lastLine.quantity;
}

/** Returns what her last quantity costs at the current price, or at her last price when the product is gone. */
export function estimateRepurchaseCents(purchase: LatestPurchase): number {
  return getLastQuantity(purchase) * (purchase.product?.priceCents ?? purchase.lastLine.unitPriceCents);
}
