import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import {
  compareSalesNewestFirst,
  selectCustomerSales,
  selectSalesByCustomer,
  type SaleGroups,
} from '../selectors/saleSelectors';

const SUGGESTION_COUNT = 5;
/** The best sellers are counted over this many of the latest customers, so their cost does not grow with the account. */
const SAMPLED_CUSTOMER_COUNT = 50;

/** Returns the latest sale of each of the latest customers, newest first. */
const selectLatestSales = memoizeSelector((salesByCustomer: SaleGroups) =>
  Array.from(salesByCustomer.values())
    .flatMap((sales) => sales.slice(0, 1))
    .sort(compareSalesNewestFirst)
    .slice(0, SAMPLED_CUSTOMER_COUNT),
);

export function listRecentCustomers(collections: Collections): Customer[] {
  return selectLatestSales(selectSalesByCustomer(collections))
    .flatMap((sale) => findCustomer(collections, sale.customerId) ?? [])
    .slice(0, SUGGESTION_COUNT);
}

/** Returns the catalog's products in `sales`, the most often sold first. */
function rankProducts(sales: readonly Sale[], catalog: Catalog): CatalogProduct[] {
  const saleCounts = new Map<CatalogProduct, number>();
  for (const { productRef } of sales.flatMap((sale) => sale.lines)) {
    const product = productRef && catalog.get(productRef);
    if (product) saleCounts.set(product, (saleCounts.get(product) ?? 0) + 1);
  }
  return Array.from(saleCounts)
    .sort((left, right) => right[1] - left[1])
    .map(([product]) => product);
}

export function listSuggestedProducts(
  collections: Collections,
  catalog: Catalog,
  customerId: string | null,
): { usualProducts: CatalogProduct[]; bestSellers: CatalogProduct[] } {
  const customerSales = customerId ? selectCustomerSales(collections, customerId) : [];
  const usualProducts = rankProducts(customerSales, catalog).slice(0, SUGGESTION_COUNT);
  const sampledSales = selectLatestSales(selectSalesByCustomer(collections)).flatMap((sale) =>
    selectCustomerSales(collections, sale.customerId).slice(0, SUGGESTION_COUNT),
  );
  const bestSellers = rankProducts(sampledSales, catalog).filter((product) => !usualProducts.includes(product));
  return { usualProducts, bestSellers: bestSellers.slice(0, SUGGESTION_COUNT) };
}
