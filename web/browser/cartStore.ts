import { CART_ERROR_MESSAGES, getQuantity, setQuantity, type CartLine, type CartProduct } from '../cart';
import { readShopperState, subscribeToExternalChanges, updateShopperState } from './shopperStorage';
import { showToast } from './toast';

const listeners: (() => void)[] = [];

/** Calls `render` now and after every change to the cart. */
export function subscribeToCart(render: (lines: CartLine[]) => void): void {
  const listener = (): void => render(readShopperState().lines);
  listeners.push(listener);
  subscribeToExternalChanges(listener);
  listener();
}

export function saveCart(lines: CartLine[]): void {
  updateShopperState({ lines });
  for (const listener of listeners) listener();
}

export function changeQuantity(product: CartProduct, quantityDelta: number): void {
  const { lines } = readShopperState();
  const result = setQuantity(lines, product, getQuantity(lines, product.productRef) + quantityDelta);
  if ('value' in result) saveCart(result.value);
  else showToast(CART_ERROR_MESSAGES[result.errorCode]);
}
