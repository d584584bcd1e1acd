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
import { createTotalsSelector } from './incrementalSelector';
import { listLiveDocuments } from './liveDocuments';
import { memoizeSelector } from './memoizeSelector';
import { selectMonthSales } from './monthSelectors';
import { selectSalesByCustomer, type SaleCollections, type SaleGroups } from './saleSelectors';

interface UnpaidTotals {
  toReceiveCents: number;
  overdueCents: number;
}

export interface CustomerBalance extends UnpaidTotals {
  /** Oldest due date first. */
  receivables: Receivable[];
}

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

const selectPeriodTotals = createTotalsSelector((sales: SaleCollections['sales'], monthDate: CalendarDate) =>
  calculatePeriodTotals(listLiveDocuments(sales), getMonthPeriod(monthDate)),
);

const selectUnpaidTotals = createTotalsSelector((salesByCustomer: SaleGroups, today: CalendarDate): UnpaidTotals => {
  const balances = [...salesByCustomer.values()].map((sales) => selectCustomerBalance(sales, today));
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
    ...selectUnpaidTotals(selectSalesByCustomer(collections), today),
  };
}
