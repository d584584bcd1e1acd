import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Sale } from '@freguesia/domain/documents/sale';
import { useCollection, useSyncState } from '../account/syncHooks';
import { findLiveDocument } from '../selectors/liveDocuments';
import { selectSalesByCustomer, type SaleCollections } from '../selectors/saleSelectors';
import { calculateMonthTotals, type MonthTotals } from '../selectors/totalSelectors';
import { useToday } from '../useToday';
import { selectDebtors, type Debtors } from './debtors';
import { selectDebt, type Debt, type DebtTarget } from './debts';
import { listMonthlyDues, type MonthlyDue } from './monthlyDues';
import { listSalesByDay, type SalesFilter, type SalesOfDay } from './salesList';

export function useSale(saleId: string): Sale | null {
  return useSyncState(({ collections }) => findLiveDocument(collections.sales, saleId));
}

export function useHasSales(): boolean {
  return useSyncState(({ collections }) => selectSalesByCustomer(collections).size > 0);
}

function useSaleCollections(): SaleCollections {
  return { sales: useCollection('sales'), customers: useCollection('customers') };
}

export function useSalesByDay(filter: SalesFilter): readonly SalesOfDay[] {
  return listSalesByDay(useSaleCollections(), filter);
}

export function useMonthTotals(monthDate: CalendarDate): MonthTotals {
  return calculateMonthTotals(useSaleCollections(), monthDate, useToday());
}

export function useDebtors(): Debtors {
  return selectDebtors(useSaleCollections(), useToday());
}

export function useMonthlyDues(): MonthlyDue[] {
  return listMonthlyDues(useSaleCollections(), useToday());
}

export function useDebt(target: DebtTarget): Debt {
  return selectDebt(useSaleCollections(), target);
}
