import { getMonthPeriod, isInPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections, StoredDocument } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { ALL_TIME } from '@freguesia/domain/sales/ledgerTotals';
import { getSaleStatus } from '@freguesia/domain/sales/saleBalance';
import { compareText, filterBySearchText, normalizeSearchText } from '@freguesia/domain/text';
import { findCustomer, getCustomerName } from '../selectors/customerSelectors';
import { createDerivedMapSelector, createSortedListSelector } from '../selectors/incrementalSelector';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectMonthSales } from '../selectors/monthSelectors';
import { selectSalesByDate, type SaleCollections } from '../selectors/saleSelectors';

export type SaleStatusFilter = 'all' | 'open' | 'paid';

export interface SalesFilter {
  status: SaleStatusFilter;
  /** Any date of the month to list. The open filter and a search cover every month. */
  monthDate: CalendarDate;
  /** Matched against the customer's name. */
  query: string;
}

export interface SalesOfDay {
  date: CalendarDate;
  /** Newest first. */
  sales: Sale[];
}

const UNKNOWN_CUSTOMER_ID = '';

/** Includes merged customers, under the name that they now show, and deleted ones. */
const indexCustomerNames = memoizeSelector((customers: Collections['customers']) =>
  [...customers.keys(), UNKNOWN_CUSTOMER_ID].map((customerId) => ({
    customerId,
    searchText: normalizeSearchText(getCustomerName(findCustomer({ customers }, customerId))),
  })),
);

type CustomerPredicate = (customerId: string) => boolean;

/** A customer without a document shows, and matches, as a deleted one. */
const selectCustomerPredicate = memoizeSelector(
  (customers: Collections['customers'], query: string): CustomerPredicate => {
    const matchingIds = new Set(
      filterBySearchText(indexCustomerNames(customers), query).map((entry) => entry.customerId),
    );
    return (customerId) => matchingIds.has(customers.has(customerId) ? customerId : UNKNOWN_CUSTOMER_ID);
  },
);

const selectMatchingDays = createSortedListSelector(
  (
    daySales: readonly Sale[],
    date,
    startDate: CalendarDate,
    endDate: CalendarDate,
    status: SaleStatusFilter,
    matchesCustomer: CustomerPredicate | null,
  ): SalesOfDay[] => {
    if (!isInPeriod(date, { startDate, endDate })) return [];
    const sales = daySales.filter(
      (sale) =>
        (!matchesCustomer || matchesCustomer(sale.customerId)) && (status === 'all' || getSaleStatus(sale) === status),
    );
    return sales.length > 0 ? [{ date, sales }] : [];
  },
  (left, right) => compareText(right.date, left.date),
);

const selectOpenSales = createDerivedMapSelector((document: StoredDocument<'sales'>) =>
  !isTombstone(document) && getSaleStatus(document) === 'open' ? document : undefined,
);

/** Returns the smallest memoized map that has every match of `filter`, so that no other sale is sorted. */
function selectCandidateSales(sales: Collections['sales'], filter: SalesFilter): Collections['sales'] {
  if (filter.status === 'open') return selectOpenSales(sales);
  return isSearching(filter) ? sales : selectMonthSales(sales, filter.monthDate);
}

function isSearching({ query }: SalesFilter): boolean {
  return query.trim() !== '';
}

export function coversEveryMonth(filter: SalesFilter): boolean {
  return filter.status === 'open' || isSearching(filter);
}

/** Returns the sales and opening balances that match the filter, newest day first. */
export function listSalesByDay({ sales, customers }: SaleCollections, filter: SalesFilter): readonly SalesOfDay[] {
  const { startDate, endDate } = coversEveryMonth(filter) ? ALL_TIME : getMonthPeriod(filter.monthDate);
  const salesByDate = selectSalesByDate(selectCandidateSales(sales, filter));
  const matchesCustomer = isSearching(filter) ? selectCustomerPredicate(customers, filter.query) : null;
  return selectMatchingDays(salesByDate, startDate, endDate, filter.status, matchesCustomer);
}
