import { groupBy } from '@freguesia/domain/arrays';
import { getMonthPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  calculateOverdueCents,
  calculatePeriodTotals,
  calculateToReceiveCents,
  listReceivables,
  type PeriodTotals,
  type Receivable,
} from '@freguesia/domain/sales/ledgerTotals';
import { compareText } from '@freguesia/domain/text';
import { resolveCustomerId } from './customerSelectors';
import { listLiveDocuments } from './liveDocuments';
import { haveIdenticalItems, memoizeSelector } from './memoizeSelector';

export type SaleCollections = Pick<Collections, 'sales' | 'customers'>;
export type SalesByCustomer = ReadonlyMap<string, readonly Sale[]>;

export interface CustomerBalance {
  /** Oldest due date first. */
  receivables: Receivable[];
  toReceiveCents: number;
  overdueCents: number;
}

export type MonthTotals = PeriodTotals & Omit<CustomerBalance, 'receivables'>;

export const NO_SALES: readonly Sale[] = [];

export function compareSalesNewestFirst(left: Sale, right: Sale): number {
  return compareText(right.date, left.date) || right.createdAt - left.createdAt;
}

const sortedGroupsByFirstSale = new WeakMap<Sale, { group: readonly Sale[]; sortedGroup: readonly Sale[] }>();

/** Returns the same array for the same sales, so that a save recomputes only its own customer's figures. */
function sortSaleGroup(group: readonly Sale[]): readonly Sale[] {
  const firstSale = group[0];
  if (!firstSale) return NO_SALES;
  const entry = sortedGroupsByFirstSale.get(firstSale);
  if (entry && haveIdenticalItems(entry.group, group)) return entry.sortedGroup;

  const sortedGroup = [...group].sort(compareSalesNewestFirst);
  sortedGroupsByFirstSale.set(firstSale, { group, sortedGroup });
  return sortedGroup;
}

const groupSalesByCustomer = memoizeSelector(
  (sales: Collections['sales'], customers: Collections['customers']): SalesByCustomer => {
    const salesByCustomer = new Map<string, readonly Sale[]>();
    groupBy(listLiveDocuments(sales), (sale) => sale.customerId).forEach((group, storedCustomerId) => {
      const customerId = resolveCustomerId({ customers }, storedCustomerId);
      salesByCustomer.set(customerId, sortSaleGroup(group.concat(salesByCustomer.get(customerId) ?? NO_SALES)));
    });
    return salesByCustomer;
  },
);

/**
 * Returns each customer's sales, newest first, with merges followed and deleted customers included.
 * An unchanged customer keeps her array, so per-customer selectors memoize on it.
 */
export function selectSalesByCustomer({ sales, customers }: SaleCollections): SalesByCustomer {
  return groupSalesByCustomer(sales, customers);
}

export function selectCustomerSales(collections: SaleCollections, customerId: string): readonly Sale[] {
  return selectSalesByCustomer(collections).get(resolveCustomerId(collections, customerId)) ?? NO_SALES;
}

export const selectCustomerBalance = memoizeSelector(
  (customerSales: readonly Sale[], today: CalendarDate): CustomerBalance => {
    const receivables = listReceivables(customerSales);
    return {
      receivables,
      toReceiveCents: calculateToReceiveCents(receivables),
      overdueCents: calculateOverdueCents(receivables, today),
    };
  },
);

const selectPeriodTotals = memoizeSelector(
  (customerSales: readonly Sale[], startDate: CalendarDate, endDate: CalendarDate) =>
    calculatePeriodTotals(customerSales, { startDate, endDate }),
);

/** Returns the totals of the month of `monthDate`, and everything unpaid whatever its month. */
export function calculateMonthTotals(
  salesByCustomer: SalesByCustomer,
  monthDate: CalendarDate,
  today: CalendarDate,
): MonthTotals {
  const { startDate, endDate } = getMonthPeriod(monthDate);
  const totals = { saleCount: 0, soldCents: 0, profitCents: 0, receivedCents: 0, toReceiveCents: 0, overdueCents: 0 };
  for (const customerSales of salesByCustomer.values()) {
    const periodTotals = selectPeriodTotals(customerSales, startDate, endDate);
    const balance = selectCustomerBalance(customerSales, today);
    totals.saleCount += periodTotals.saleCount;
    totals.soldCents += periodTotals.soldCents;
    totals.profitCents += periodTotals.profitCents;
    totals.receivedCents += periodTotals.receivedCents;
    totals.toReceiveCents += balance.toReceiveCents;
    totals.overdueCents += balance.overdueCents;
  }
  return totals;
}
