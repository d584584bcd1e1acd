import { sumBy } from '@freguesia/domain/arrays';
import type { OrderLine } from '@freguesia/domain/documents/order';
import { MAX_LINE_COUNT, MAX_ORDER_QUANTITY } from '@freguesia/domain/limits';
import type { ParseResult } from '@freguesia/domain/parseResult';
import type { CartChange, OrderRequest, StoreProduct } from './storeApi';

/** Holds all that the cart displays, so that it renders on any page without a request. */
export interface CartLine extends OrderLine {
  thumbnailUrl: string | null;
}

export type CartProduct = Omit<CartLine, 'quantity'>;

export const CART_ERROR_MESSAGES = {
  quantityTooLarge: `O máximo é ${MAX_ORDER_QUANTITY} unidades de cada produto.`,
  tooManyLines: `Cabem até ${MAX_LINE_COUNT} produtos diferentes em um pedido. Envie este e comece outro.`,
};

export function selectCartProduct({ productRef, name, priceCents, thumbnailUrl }: StoreProduct): CartProduct {
  return { productRef, name, unitPriceCents: priceCents, thumbnailUrl };
}

export function selectRequestLines(lines: readonly OrderLine[]): OrderRequest['lines'] {
  return lines.map(({ productRef, quantity, unitPriceCents }) => ({ productRef, quantity, unitPriceCents }));
}

export function getQuantity(lines: readonly CartLine[], productRef: string): number {
  return lines.find((line) => line.productRef === productRef)?.quantity ?? 0;
}

/** Returns `lines` with `quantity` units of `product`, at the price in `product`. A quantity of 0 removes the line. */
export function setQuantity(
  lines: readonly CartLine[],
  product: CartProduct,
  quantity: number,
): ParseResult<CartLine[], keyof typeof CART_ERROR_MESSAGES> {
  const isProductLine = (line: CartLine): boolean => line.productRef === product.productRef;
  if (quantity > MAX_ORDER_QUANTITY) return { errorCode: 'quantityTooLarge' };
  if (quantity <= 0) return { value: lines.filter((line) => !isProductLine(line)) };

  const newLine = { ...product, quantity };
  if (lines.some(isProductLine)) return { value: lines.map((line) => (isProductLine(line) ? newLine : line)) };
  return lines.length < MAX_LINE_COUNT ? { value: [...lines, newLine] } : { errorCode: 'tooManyLines' };
}

/** Returns `lines` at their current prices, without the products that left the store. */
export function applyCartChanges(lines: readonly CartLine[], changes: readonly CartChange[]): CartLine[] {
  return lines.flatMap((line) => {
    const change = changes.find(({ productRef }) => productRef === line.productRef);
    if (!change) return [line];
    return change.currentPriceCents === null ? [] : [{ ...line, unitPriceCents: change.currentPriceCents }];
  });
}

export function countItems(lines: readonly OrderLine[]): number {
  return sumBy(lines, (line) => line.quantity);
}
