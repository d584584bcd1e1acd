import { countDaysBetween, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { LEAD_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { PeriodTotals } from '@freguesia/domain/sales/ledgerTotals';
import { findNextRepurchaseDate, selectProductUsages, type ProductUsage } from '../repurchase/repurchaseSelectors';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer } from '../selectors/customerSelectors';
import { selectCustomerSales } from '../selectors/saleSelectors';
import { selectCustomerBalance, type CustomerBalance } from '../selectors/totalSelectors';
import { selectHistoryByMonth, type HistoryEntry } from './customerHistory';
import type { ListGroup } from './customerList';
import { selectCustomerTotals } from './customerTotals';
import { findLikelyDuplicate } from './duplicateCustomers';

export interface CustomerProfile {
  customer: Customer;
  /** Newest first, opening balances included. */
  sales: readonly Sale[];
  totals: PeriodTotals;
  balance: CustomerBalance;
  nextRepurchaseDate: CalendarDate | null;
  history: ListGroup<HistoryEntry>[];
  /** Most bought first, then by latest purchase. */
  productUsages: readonly ProductUsage[];
  likelyDuplicate: Customer | null;
}

/** Reads only her own sales. Follows merges, and returns null for a deleted or unknown customer. */
export function buildCustomerProfile(
  collections: Collections,
  catalog: Catalog,
  customerId: string,
  today: CalendarDate,
): CustomerProfile | null {
  const customer = findCustomer(collections, customerId);
  if (!customer) return null;

  const sales = selectCustomerSales(collections, customer.id);
  return {
    customer,
    sales,
    totals: selectCustomerTotals(sales),
    balance: selectCustomerBalance(sales, today),
    nextRepurchaseDate: findNextRepurchaseDate(collections, catalog, customer.id, today),
    history: selectHistoryByMonth(sales),
    productUsages: [...selectProductUsages(collections, catalog, customer.id)].sort(
      (left, right) => right.purchaseCount - left.purchaseCount,
    ),
    likelyDuplicate: findLikelyDuplicate(collections, customer),
  };
}

/** Returns whether the profile highlights the repurchase date `dueDate`. */
export function isWithinLeadTime(dueDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, dueDate) <= LEAD_DAYS;
}
