import { groupBy } from '@freguesia/domain/arrays';
import { addDays, splitCalendarDate, toCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatMonthAndYear } from '@freguesia/domain/dateFormat';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { compareText } from '@freguesia/domain/text';
import { selectDueCustomerIds } from '../repurchase/repurchaseSelectors';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import {
  NO_SALES,
  selectCustomerBalance,
  selectSalesByCustomer,
  type CustomerBalance,
} from '../selectors/saleSelectors';
import { filterByQuery, selectCustomerIndex, type IndexedCustomer, type SearchKeys } from './customerSearch';
import { selectCustomerTotals } from './customerTotals';

export type CustomerFilter = 'all' | 'owing' | 'repurchase' | 'birthday' | 'inactive';
export type CustomerSort = 'name' | 'latestPurchase' | 'totalBought';

export interface CustomerListOptions {
  filter: CustomerFilter;
  sort: CustomerSort;
  query: string;
}

export interface CustomerListEntry extends IndexedCustomer {
  lastPurchaseDate: CalendarDate | null;
  boughtCents: number;
  balance: CustomerBalance;
  isDueForRepurchase: boolean;
}

/** Each list is sorted by name. */
export type EntriesByFilter = Record<CustomerFilter, readonly CustomerListEntry[]>;

export interface ListGroup<Item> {
  title: string;
  items: Item[];
}

export const INACTIVE_DAY_COUNT = 90;

const buildEntry = memoizeSelector(
  (
    indexedCustomer: IndexedCustomer,
    sales: readonly Sale[],
    isDueForRepurchase: boolean,
    today: CalendarDate,
  ): CustomerListEntry => ({
    ...indexedCustomer,
    lastPurchaseDate: sales.find((sale) => sale.kind === 'sale')?.date ?? null,
    boughtCents: selectCustomerTotals(sales).soldCents,
    balance: selectCustomerBalance(sales, today),
    isDueForRepurchase,
  }),
);

export const selectEntriesByFilter = memoizeSelector(
  (collections: Collections, catalog: Catalog, today: CalendarDate): EntriesByFilter => {
    const salesByCustomer = selectSalesByCustomer(collections);
    const dueCustomerIds = selectDueCustomerIds(collections, catalog, today);
    const { month } = splitCalendarDate(today);
    const inactiveSinceDate = addDays(today, -INACTIVE_DAY_COUNT);
    const entries = selectCustomerIndex(collections).map((indexedCustomer) => {
      const { id } = indexedCustomer.customer;
      return buildEntry(indexedCustomer, salesByCustomer.get(id) ?? NO_SALES, dueCustomerIds.has(id), today);
    });

    return {
      all: entries,
      owing: entries.filter((entry) => entry.balance.toReceiveCents > 0),
      repurchase: entries.filter((entry) => entry.isDueForRepurchase),
      birthday: entries.filter((entry) => entry.customer.birthMonth === month),
      // Without a purchase the days count from her registration, so that an import does not fill this filter.
      inactive: entries.filter(
        (entry) => (entry.lastPurchaseDate ?? toCalendarDate(entry.customer.createdAt)) <= inactiveSinceDate,
      ),
    };
  },
);

/** The sort is stable, so ties stay in name order. */
const sortEntries = memoizeSelector((entries: readonly CustomerListEntry[], sort: CustomerSort) => {
  switch (sort) {
    case 'name':
      return entries;
    case 'latestPurchase':
      return [...entries].sort((left, right) => compareText(right.lastPurchaseDate ?? '', left.lastPurchaseDate ?? ''));
    case 'totalBought':
      return [...entries].sort((left, right) => right.boughtCents - left.boughtCents);
  }
});

export function groupByInitial<Entry extends SearchKeys>(entries: readonly Entry[]): ListGroup<Entry>[] {
  const entriesByInitial = groupBy(entries, (entry) => entry.initial);
  return Array.from(entriesByInitial, ([title, items]) => ({ title, items }));
}

function groupByPurchaseMonth(entries: readonly CustomerListEntry[]): ListGroup<CustomerListEntry>[] {
  const entriesByMonth = groupBy(entries, (entry) => entry.lastPurchaseDate?.slice(0, 7));
  return Array.from(entriesByMonth, ([month, items]) => ({
    title: month ? formatMonthAndYear(`${month}-01`) : 'Ainda não compraram',
    items,
  }));
}

export function listCustomerGroups(
  entriesByFilter: EntriesByFilter,
  { filter, sort, query }: CustomerListOptions,
): ListGroup<CustomerListEntry>[] {
  const entries = filterByQuery(sortEntries(entriesByFilter[filter], sort), query);
  switch (sort) {
    case 'name':
      return groupByInitial(entries);
    case 'latestPurchase':
      return groupByPurchaseMonth(entries);
    case 'totalBought':
      return [{ title: 'Quem mais comprou', items: entries }];
  }
}
