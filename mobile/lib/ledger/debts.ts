import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Customer } from '@freguesia/domain/documents/customer';
import { listReceivables, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { findCustomer } from '../selectors/customerSelectors';
import { findLiveDocument } from '../selectors/liveDocuments';
import { selectCustomerSales, type SaleCollections } from '../selectors/saleSelectors';

/** All of a customer's sales, one sale, or one instalment. */
export type DebtTarget = { customerId: string } | { saleId: string; instalmentNumber?: number };

export interface Debt {
  /** Null when the customer was deleted. */
  customer: Customer | null;
  /** Oldest due date first. Empty when the target is paid or deleted. */
  receivables: readonly Receivable[];
}

export function selectDebt(collections: SaleCollections, target: DebtTarget): Debt {
  if ('customerId' in target) {
    return {
      customer: findCustomer(collections, target.customerId),
      receivables: listReceivables(selectCustomerSales(collections, target.customerId)),
    };
  }
  const { saleId, instalmentNumber } = target;
  const sale = findLiveDocument(collections.sales, saleId);
  if (!sale) return { customer: null, receivables: [] };
  return {
    customer: findCustomer(collections, sale.customerId),
    receivables: listReceivables([sale]).filter(
      ({ instalment }) => instalmentNumber === undefined || instalment.instalmentNumber === instalmentNumber,
    ),
  };
}

/** Returns the `receivables` due by `today` or, when there is none, those of the next due date. */
export function listDueReceivables(receivables: readonly Receivable[], today: CalendarDate): Receivable[] {
  const firstDueDate = receivables[0]?.instalment.dueDate;
  return receivables.filter(({ instalment }) => instalment.dueDate <= today || instalment.dueDate === firstDueDate);
}

/** Names the result of `listDueReceivables`. */
export function describeDueReceivables(dueReceivables: readonly Receivable[], today: CalendarDate): string {
  return dueReceivables.some(({ instalment }) => instalment.dueDate > today) ? 'Próxima' : 'Até hoje';
}
