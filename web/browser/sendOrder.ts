import { selectRequestLines, type CartLine } from '../cart';
import type { CheckoutValues } from '../checkoutFields';
import type { OrderFailure } from '../orderMessages';
import type { OrderReceipt, OrderRequest } from '../storeApi';
import { buildApiPath } from '../storePaths';
import { basePath, storeSlug } from './pageSettings';
import { fetchText } from './requests';
import { readShopperState, updateShopperState } from './shopperStorage';

const IDEMPOTENCY_KEY_BYTES = 16;

export async function sendOrder(
  values: CheckoutValues,
  cartLines: readonly CartLine[],
): Promise<OrderReceipt | OrderFailure> {
  const lines = selectRequestLines(cartLines);
  const request: OrderRequest = { ...values, lines, idempotencyKey: getIdempotencyKey() };
  try {
    const replyText = await fetchText(`${buildApiPath(basePath, storeSlug)}/orders`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    return JSON.parse(replyText);
  } catch {
    return { errorCode: 'unreachable' };
  }
}

/** Returns the same key until the server reports its order, also after a reload or an edit. */
function getIdempotencyKey(): string {
  const { pendingOrder } = readShopperState();
  if (pendingOrder) return pendingOrder.idempotencyKey;

  // `crypto.randomUUID` is newer than the oldest supported browsers.
  const bytes = crypto.getRandomValues(new Uint8Array(IDEMPOTENCY_KEY_BYTES));
  const idempotencyKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  updateShopperState({ pendingOrder: { idempotencyKey } });
  return idempotencyKey;
}
