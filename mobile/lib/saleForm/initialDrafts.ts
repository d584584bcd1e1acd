import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Order } from '@freguesia/domain/documents/order';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { MAX_INSTALMENT_COUNT, MAX_LINE_COUNT } from '@freguesia/domain/limits';
import { getLastQuantity, type LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import { buildOrderSaleLines } from '../orders/orderSaleLines';
import { selectLatestPurchases } from '../repurchase/purchaseSelectors';
import type { NewSaleParameters } from '../routes';
import type { Catalog } from '../selectors/catalogSelectors';
import { findCustomer, findCustomerByPhone } from '../selectors/customerSelectors';
import { buildProductLine, createEmptyDraft, type SaleDraft } from './saleDraft';

interface DraftContext {
  collections: Collections;
  catalog: Catalog;
  today: CalendarDate;
}

/** A product that left the catalog is sold as it last was. */
function buildRepeatLine(purchase: LatestPurchase): SaleLine {
  const quantity = getLastQuantity(purchase);
  return purchase.product ? buildProductLine(purchase.product, quantity) : { ...purchase.lastLine, quantity };
}

/** Starts a sale of `productRefs` at current prices, with the customer's last quantities and payment method. */
export function buildNewDraft(
  { customerId, productRefs = [] }: NewSaleParameters,
  { collections, catalog, today }: DraftContext,
): SaleDraft {
  const customer = customerId ? findCustomer(collections, customerId) : null;
  const purchases = customer ? selectLatestPurchases(collections, catalog, customer.id) : [];
  const lastSale = purchases.find(({ productRef }) => productRefs.includes(productRef))?.lastSale;

  const lines = productRefs.slice(0, MAX_LINE_COUNT).flatMap((productRef) => {
    const purchase = purchases.find((candidate) => candidate.productRef === productRef);
    if (purchase) return buildRepeatLine(purchase);
    const product = catalog.get(productRef);
    return product ? buildProductLine(product) : [];
  });
  const draft = createEmptyDraft(today);
  return { ...draft, customer: customer && { id: customer.id }, lines, method: lastSale?.method ?? draft.method };
}

/** The shopper has not paid yet, so the sale starts open. */
export function buildOrderDraft(order: Order, { collections, catalog, today }: DraftContext): SaleDraft {
  const customer = findCustomerByPhone(collections, order.shopperPhone, order.shopperName);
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
    instalmentCount: Math.min(MAX_INSTALMENT_COUNT, Math.max(1, unpaidInstalments.length)),
    firstDueDate: unpaidInstalments[0]?.dueDate ?? null,
  };
}
