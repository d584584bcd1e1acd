import { sumBy } from '@freguesia/domain/arrays';
import { getMonthPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  calculateOverdueCents,
  calculatePeriodTotals,
  calculateToReceiveCents,
  listReceivables,
  type PeriodTotals,
  type Receivable,
} from '@freguesia/domain/sales/ledgerTotals';
import { createDerivedMapSelector, createTotalsSelector } from './incrementalSelector';
import { listLiveDocuments } from './liveDocuments';
import { memoizeSelector } from './memoizeSelector';
import { selectMonthSales } from './monthSelectors';
import { selectSalesByCustomer, type SaleCollections } from './saleSelectors';

interface UnpaidTotals {
  toReceiveCents: number;
  overdueCents: number;
}

export interface CustomerBalance extends UnpaidTotals {
  /** Oldest due date first. */
  receivables: Receivable[];
}

/** By customer id. */
export type OpenBalances = ReadonlyMap<string, CustomerBalance>;

export type MonthTotals = PeriodTotals & UnpaidTotals;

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

const deriveOpenBalances = createDerivedMapSelector(
  (customerSales: readonly Sale[], _customerId, today: CalendarDate) => {
    const balance = selectCustomerBalance(customerSales, today);
    return balance.toReceiveCents > 0 ? balance : undefined;
  },
);

/** Returns the balance of each customer who owes, deleted ones included. */
export function selectOpenBalances(collections: SaleCollections, today: CalendarDate): OpenBalances {
  return deriveOpenBalances(selectSalesByCustomer(collections), today);
}

const selectPeriodTotals = createTotalsSelector((sales: SaleCollections['sales'], monthDate: CalendarDate) =>
  calculatePeriodTotals(listLiveDocuments(sales), getMonthPeriod(monthDate)),
);

const selectUnpaidTotals = createTotalsSelector((openBalances: OpenBalances): UnpaidTotals => {
  const balances = [...openBalances.values()];
  return {
    toReceiveCents: sumBy(balances, (balance) => balance.toReceiveCents),
    overdueCents: sumBy(balances, (balance) => balance.overdueCents),
  };
});

/** Returns the totals of the month of `monthDate`, and everything unpaid whatever its month. */
export function calculateMonthTotals(
  collections: SaleCollections,
  monthDate: CalendarDate,
  today: CalendarDate,
): MonthTotals {
  return {
    ...selectPeriodTotals(selectMonthSales(collections.sales, monthDate), monthDate),
    ...selectUnpaidTotals(selectOpenBalances(collections, today)),
  };
}
