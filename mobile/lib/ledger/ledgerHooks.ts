import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Sale } from '@freguesia/domain/documents/sale';
import { useMemo } from 'react';
import { useCollection, useSyncState } from '../account/syncHooks';
import { findLiveDocument } from '../selectors/liveDocuments';
import {
  calculateMonthTotals,
  selectSalesByCustomer,
  type MonthTotals,
  type SalesByCustomer,
} from '../selectors/saleSelectors';
import { useToday } from '../useToday';
import { selectDebtors, type Debtors } from './debtors';
import { selectDebt, type Debt, type DebtTarget } from './debts';
import { listSalesByDay, type SalesFilter, type SalesOfDay } from './salesList';

export function useSale(saleId: string): Sale | null {
  return useSyncState(({ collections }) => findLiveDocument(collections.sales, saleId));
}

export function useSalesByCustomer(): SalesByCustomer {
  return useSyncState(({ collections }) => selectSalesByCustomer(collections));
}

export function useSalesByDay({ status, monthDate, query }: SalesFilter): SalesOfDay[] {
  const sales = useCollection('sales');
  const customers = useCollection('customers');
  return useMemo(
    () => listSalesByDay({ sales, customers }, { status, monthDate, query }),
    [sales, customers, status, monthDate, query],
  );
}

export function useMonthTotals(monthDate: CalendarDate): MonthTotals {
  const salesByCustomer = useSalesByCustomer();
  const today = useToday();
  return useMemo(() => calculateMonthTotals(salesByCustomer, monthDate, today), [salesByCustomer, monthDate, today]);
}

export function useDebtors(): Debtors {
  const today = useToday();
  return useSyncState(({ collections }) => selectDebtors(collections, today));
}

export function useDebt(target: DebtTarget): Debt {
  return selectDebt({ sales: useCollection('sales'), customers: useCollection('customers') }, target);
}
