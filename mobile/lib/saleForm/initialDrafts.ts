import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Order } from '@freguesia/domain/documents/order';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { MAX_INSTALMENT_COUNT, MAX_LINE_COUNT } from '@freguesia/domain/limits';
import { listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import { buildOrderSaleLines } from '../orders/orderSaleLines';
import type { NewSaleParameters } from '../routes';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer, findCustomerByPhone } from '../selectors/customerSelectors';
import { selectCustomerSales } from '../selectors/saleSelectors';
import { buildProductLine, createEmptyDraft, type SaleDraft } from './saleDraft';

export interface DraftContext {
  collections: Collections;
  catalog: Catalog;
  today: CalendarDate;
}

/** Starts a sale of `productRefs` at current prices, with the customer's last quantities and payment method. */
export function buildNewDraft(
  { customerId, productRefs = [] }: NewSaleParameters,
  { collections, catalog, today }: DraftContext,
): SaleDraft {
  const customer = customerId ? findCustomer(collections, customerId) : null;
  const isRequested = (line: SaleLine): boolean => line.productRef !== null && productRefs.includes(line.productRef);
  const pastSales = customer
    ? selectCustomerSales(collections, customer.id).filter((sale) => sale.lines.some(isRequested))
    : [];
  const pastLines = pastSales.flatMap((sale) => sale.lines);

  const lines = productRefs.slice(0, MAX_LINE_COUNT).flatMap((productRef) => {
    const product = catalog.get(productRef);
    const lastLine = pastLines.find((line) => line.productRef === productRef);
    // A product that left the catalog is sold as it last was.
    return product ? buildProductLine(product, lastLine?.quantity) : (lastLine ?? []);
  });
  const draft = createEmptyDraft(today);
  return { ...draft, customer: customer && { id: customer.id }, lines, method: pastSales[0]?.method ?? draft.method };
}

/** The shopper has not paid yet, so the sale starts open. */
export function buildOrderDraft(order: Order, { collections, catalog, today }: DraftContext): SaleDraft {
  const customer = findCustomerByPhone(collections, order.shopperPhone);
  return {
    ...createEmptyDraft(today),
    customer: customer ? { id: customer.id } : { name: order.shopperName, phone: order.shopperPhone },
    lines: buildOrderSaleLines(order, catalog),
    isReceived: false,
  };
}

/** The draft's instalment plan describes the unpaid rest of `sale`. */
export function buildEditDraft(sale: Sale): SaleDraft {
  const unpaidInstalments = listUnpaidInstalments(sale);
  return {
    ...createEmptyDraft(sale.date),
    customer: { id: sale.customerId },
    lines: sale.lines,
    discountCents: sale.discountCents,
    method: sale.method,
    isReceived: false,
    instalmentCount: Math.min(MAX_INSTALMENT_COUNT, Math.max(1, unpaidInstalments.length)),
    firstDueDate: unpaidInstalments[0]?.dueDate ?? null,
  };
}
