import { groupBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMonthAndYear } from '@freguesia/domain/dateFormat';
import type { Collections } from '@freguesia/domain/documents/collections';
import { compareText } from '@freguesia/domain/text';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { findLastPurchaseDate, selectCustomerSales } from '../selectors/saleSelectors';
import { filterCustomers, type CustomerFilter } from './customerFilters';
import { filterByQuery, type IndexedCustomer, type SearchKeys } from './customerSearch';
import { selectCustomerTotals } from './customerTotals';

export type CustomerSort = 'name' | 'latestPurchase' | 'totalBought';

export interface CustomerListOptions {
  filter: CustomerFilter;
  sort: CustomerSort;
  query: string;
}

export interface ListGroup<Item> {
  title: string;
  items: Item[];
}

export function groupByInitial<Entry extends SearchKeys>(entries: readonly Entry[]): ListGroup<Entry>[] {
  const entriesByInitial = groupBy(entries, (entry) => entry.initial);
  return Array.from(entriesByInitial, ([title, items]) => ({ title, items }));
}

const selectGroupsByInitial = memoizeSelector((entries: readonly IndexedCustomer[]) => groupByInitial(entries));

function groupByPurchaseMonth(
  collections: Collections,
  entries: readonly IndexedCustomer[],
): ListGroup<IndexedCustomer>[] {
  const purchases = entries
    .map((entry) => ({ entry, date: findLastPurchaseDate(selectCustomerSales(collections, entry.customer.id)) ?? '' }))
    .sort((left, right) => compareText(right.date, left.date));
  const purchasesByMonth = groupBy(purchases, ({ date }) => date.slice(0, 7));
  return Array.from(purchasesByMonth, ([month, monthPurchases]) => ({
    title: month ? formatMonthAndYear(`${month}-01`) : 'Ainda não compraram',
    items: monthPurchases.map(({ entry }) => entry),
  }));
}

function sortByTotalBought(collections: Collections, entries: readonly IndexedCustomer[]): IndexedCustomer[] {
  return entries
    .map((entry) => ({ entry, totals: selectCustomerTotals(selectCustomerSales(collections, entry.customer.id)) }))
    .sort((left, right) => right.totals.soldCents - left.totals.soldCents)
    .map(({ entry }) => entry);
}

/** Memoized, so that a keystroke only matches the query. */
const selectSortedGroups = memoizeSelector(
  (
    collections: Collections,
    catalog: Catalog,
    today: CalendarDate,
    filter: CustomerFilter,
    sort: CustomerSort,
  ): ListGroup<IndexedCustomer>[] => {
    const entries = filterCustomers(collections, catalog, today, filter);
    switch (sort) {
      case 'name':
        return selectGroupsByInitial(entries);
      case 'latestPurchase':
        return groupByPurchaseMonth(collections, entries);
      case 'totalBought':
        return [{ title: 'Quem mais comprou', items: sortByTotalBought(collections, entries) }];
    }
  },
);

const searchGroups = memoizeSelector((groups: ListGroup<IndexedCustomer>[], query: string) =>
  groups
    .map(({ title, items }) => ({ title, items: [...filterByQuery(items, query)] }))
    .filter(({ items }) => items.length > 0),
);

/** Ties stay in name order. The groups hold no figures: each visible row selects its own. */
export function listCustomerGroups(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
  { filter, sort, query }: CustomerListOptions,
): ListGroup<IndexedCustomer>[] {
  return searchGroups(selectSortedGroups(collections, catalog, today, filter, sort), query);
}
