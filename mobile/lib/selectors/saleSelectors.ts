import { groupBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections, StoredDocument } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { compareText } from '@freguesia/domain/text';
import { patchMap, type MapDiff } from '../patchedMap';
import { resolveCustomerId, selectMergedCustomers } from './customerSelectors';
import { createIncrementalSelector } from './incrementalSelector';
import { listLiveDocuments } from './liveDocuments';
import { updateSortedList } from './sortedList';

export type SaleCollections = Pick<Collections, 'sales' | 'customers'>;
type SalesDiff = MapDiff<StoredDocument<'sales'>>;

/** Each group is sorted newest first, and none is empty. An unchanged group keeps its array, so selectors memoize on it. */
export type SaleGroups = ReadonlyMap<string, readonly Sale[]>;

const NO_SALES: readonly Sale[] = [];
const NO_GROUPS: SaleGroups = new Map();

export function compareSalesNewestFirst(left: Sale, right: Sale): number {
  return compareText(right.date, left.date) || right.createdAt - left.createdAt || compareText(left.id, right.id);
}

function updateSaleGroups(groups: SaleGroups, diff: SalesDiff, getKey: (sale: Sale) => string): SaleGroups {
  const removedGroups = groupBy(listLiveDocuments(diff.removed), getKey);
  const addedGroups = groupBy(listLiveDocuments(diff.added), getKey);
  const patch = new Map<string, readonly Sale[] | undefined>();
  for (const key of new Set([...removedGroups.keys(), ...addedGroups.keys()])) {
    const sales = updateSortedList(
      groups.get(key) ?? NO_SALES,
      removedGroups.get(key) ?? NO_SALES,
      addedGroups.get(key) ?? NO_SALES,
      compareSalesNewestFirst,
    );
    patch.set(key, sales.length > 0 ? sales : undefined);
  }
  return patchMap(groups, patch);
}

const groupSalesByCustomer = createIncrementalSelector(
  NO_GROUPS,
  (groups, diff: SalesDiff, mergedCustomers: Collections['customers']) =>
    updateSaleGroups(groups, diff, ({ customerId }) =>
      mergedCustomers.has(customerId) ? resolveCustomerId({ customers: mergedCustomers }, customerId) : customerId,
    ),
);

/** Follows merges, and includes deleted customers. */
export function selectSalesByCustomer({ sales, customers }: SaleCollections): SaleGroups {
  return groupSalesByCustomer(sales, selectMergedCustomers(customers));
}

export function selectCustomerSales(collections: SaleCollections, customerId: string): readonly Sale[] {
  return selectSalesByCustomer(collections).get(resolveCustomerId(collections, customerId)) ?? NO_SALES;
}

/** An opening balance is not a purchase. */
export function findLastPurchaseDate(customerSales: readonly Sale[]): CalendarDate | undefined {
  return customerSales.find((sale) => sale.kind === 'sale')?.date;
}

export const selectSalesByDate = createIncrementalSelector(NO_GROUPS, (groups, diff: SalesDiff) =>
  updateSaleGroups(groups, diff, (sale): CalendarDate => sale.date),
);
