import type { Sale } from '@freguesia/domain/documents/sale';
import { ALL_TIME, calculatePeriodTotals, type PeriodTotals } from '@freguesia/domain/sales/ledgerTotals';
import { memoizeSelector } from '../selectors/memoizeSelector';

/** Everything that one customer has bought and paid. An opening balance is not a purchase. */
export const selectCustomerTotals = memoizeSelector((customerSales: readonly Sale[]): PeriodTotals =>
  calculatePeriodTotals(customerSales, ALL_TIME),
);
