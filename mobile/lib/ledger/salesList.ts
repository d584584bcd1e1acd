import { groupBy } from '@freguesia/domain/arrays';
import { getMonthPeriod, getMonthStartDate, isInPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { ALL_TIME } from '@freguesia/domain/sales/ledgerTotals';
import { getSaleStatus } from '@freguesia/domain/sales/saleBalance';
import { compareText, matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@freguesia/domain/text';
import { findCustomer, getCustomerName } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectSalesByCustomer, type SaleCollections, type SalesByCustomer } from '../selectors/saleSelectors';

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

const selectSearchText = memoizeSelector((customer: Customer) => normalizeSearchText(customer.name));

function matchesCustomer(customer: Customer | null, terms: readonly string[]): boolean {
  return matchesSearchTerms(customer ? selectSearchText(customer) : normalizeSearchText(getCustomerName(null)), terms);
}

const filterCustomerSales = memoizeSelector(
  (customerSales: readonly Sale[], status: SaleStatusFilter, startDate: CalendarDate, endDate: CalendarDate) => {
    const period = { startDate, endDate };
    return customerSales.filter(
      (sale) => isInPeriod(sale.date, period) && (status === 'all' || getSaleStatus(sale) === status),
    );
  },
);

export function coversEveryMonth({ status, query }: SalesFilter): boolean {
  return status === 'open' || query.trim() !== '';
}

/** Returns the sales and opening balances that match the filter, newest day first. */
export function listSalesByDay(collections: SaleCollections, filter: SalesFilter): SalesOfDay[] {
  const { status, monthDate, query } = filter;
  const terms = splitSearchTerms(query);
  const { startDate, endDate } = coversEveryMonth(filter) ? ALL_TIME : getMonthPeriod(monthDate);

  const matchingSales: Sale[] = [];
  selectSalesByCustomer(collections).forEach((customerSales, customerId) => {
    if (terms.length > 0 && !matchesCustomer(findCustomer(collections, customerId), terms)) return;
    matchingSales.push(...filterCustomerSales(customerSales, status, startDate, endDate));
  });

  const salesByDate = groupBy(matchingSales, (sale) => sale.date);
  return Array.from(salesByDate, ([date, sales]) => ({
    date,
    sales: sales.sort((left, right) => right.createdAt - left.createdAt),
  })).sort((left, right) => compareText(right.date, left.date));
}

/** Returns the first date of the current month and of each month with a sale or a payment, newest first. */
export function listActiveMonths(salesByCustomer: SalesByCustomer, today: CalendarDate): CalendarDate[] {
  const dates = new Set([today]);
  for (const customerSales of salesByCustomer.values()) {
    for (const sale of customerSales) {
      dates.add(sale.date);
      for (const payment of sale.payments) dates.add(payment.paidDate);
    }
  }
  const monthDates = new Set(Array.from(dates, getMonthStartDate));
  return Array.from(monthDates).sort().reverse();
}
