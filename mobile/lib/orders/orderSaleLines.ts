import type { Order } from '@freguesia/domain/documents/order';
import type { SaleLine } from '@freguesia/domain/documents/sale';
import type { Catalog } from '../selectors/catalogSelectors';

/** Returns the lines of `order` at the order's prices, with today's costs. */
export function buildOrderSaleLines(order: Order, catalog: Catalog): SaleLine[] {
  return order.lines.map((line) => {
    const product = catalog.get(line.productRef);
    return { ...line, unitCostCents: product?.costCents ?? null, repurchaseDays: product?.repurchaseDays ?? null };
  });
}
