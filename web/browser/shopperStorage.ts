import type { CartLine } from '../cart';
import type { CheckoutValues } from '../checkoutFields';
import { storeSlug } from './pageSettings';
import { showToast } from './toast';

/** What the browser keeps for one store. */
interface ShopperState {
  lines: CartLine[];
  checkoutValues: CheckoutValues;
  lastOrderLines: CartLine[];
  /** A submission without a receipt, which may have created an order. */
  pendingOrder: { idempotencyKey: string } | null;
}

const STORAGE_KEY = `freguesia:v1:${storeSlug}`;
const INITIAL_STATE: ShopperState = {
  lines: [],
  checkoutValues: { shopperName: '', shopperPhone: '', note: '' },
  lastOrderLines: [],
  pendingOrder: null,
};

/** Reads storage on every call, since another tab may have written to it. */
export function readShopperState(): ShopperState {
  try {
    return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
  } catch {
    return INITIAL_STATE;
  }
}

export function updateShopperState(changes: Partial<ShopperState>): void {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readShopperState(), ...changes }));
  } catch {
    showToast('Este navegador não deixa guardar o carrinho. Permita os cookies ou abra a loja em outro navegador.');
  }
}

/** Calls `listener` when another tab writes the state, or the page returns from the back/forward cache. */
export function subscribeToExternalChanges(listener: () => void): void {
  window.addEventListener('storage', listener);
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) listener();
  });
}
