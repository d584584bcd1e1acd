import { createHash, randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { OrderFields, OrderLine } from '@freguesia/domain/documents/order';
import { isTombstone, type TombstoneFields } from '@freguesia/domain/documents/tombstone';
import { MAX_AMOUNT_CENTS } from '@freguesia/domain/limits';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { selectRequestLines } from '@freguesia/web/cart';
import type { CartChange, OrderReceipt, OrderRequest } from '@freguesia/web/storeApi';
import type { RateLimit } from '../shared/rateLimit';
import { getStore } from './getStore';
import type { Listing } from './listing';
import { parseOrderRequest } from './orderRequest';
import { StoreError } from './storeError';
import type { StoreRepository } from './storeRepository';
import type { StoreServices } from './storeServices';

const MAX_ORDERS_PER_PHONE = 10;
const MAX_ORDERS_PER_STORE = 300;
const RATE_LIMIT_WINDOW = { type: 'sliding', durationMs: 3_600_000 } as const;
const ORDER_ID_LENGTH = 32;

/** Creates the order in `body` at the store's prices. A repeated `idempotencyKey` returns the first receipt. */
export async function createOrder(services: StoreServices, slugText: string, body: unknown): Promise<OrderReceipt> {
  const { repository, clock } = services;
  const request = parseOrderRequest(body);
  const { accountId, listing } = await getStore(services, slugText);
  // A converted order's sale takes this id, so the hash keeps a client from choosing an existing sale's.
  const orderId = createHash('sha256').update(request.idempotencyKey).digest('hex').slice(0, ORDER_ID_LENGTH);
  const existingOrder = await repository.readOrder(accountId, orderId);
  if (existingOrder) return buildRetryReceipt(request, orderId, existingOrder);

  const lines = priceLines(listing, request.lines);
  const totalCents = calculateSubtotalCents(lines);
  if (totalCents > MAX_AMOUNT_CENTS) throw new StoreError({ errorCode: 'totalTooLarge' });
  await consumeOrderLimits(repository, accountId, request.shopperPhone, orderId);

  const order: OrderFields = {
    confirmationNumber: String(randomInt(100_000, 1_000_000)),
    shopperName: request.shopperName,
    shopperPhone: request.shopperPhone,
    note: request.note || null,
    lines,
    totalCents,
    status: 'new',
    createdAt: clock.now(),
  };
  const wasInserted = await repository.insertOrder(accountId, orderId, order);
  if (!wasInserted) return buildRetryReceipt(request, orderId, await repository.readOrder(accountId, orderId));

  // An account deleted during this request may have been erased already, and must not keep the shopper's data.
  if ((await repository.readAccount(accountId))?.status === 'deleted') {
    await repository.deleteOrder(accountId, orderId);
    throw new StoreError({ errorCode: 'storeUnavailable' });
  }
  return { orderId, confirmationNumber: order.confirmationNumber };
}

function buildRetryReceipt(
  request: OrderRequest,
  orderId: string,
  order: OrderFields | TombstoneFields | undefined,
): OrderReceipt {
  if (!order || isTombstone(order)) throw new StoreError({ errorCode: 'orderDeleted' });
  const receipt = { orderId, confirmationNumber: order.confirmationNumber };
  return hasSameContent(request, order) ? receipt : { ...receipt, hasDifferentContent: true };
}

function hasSameContent(request: OrderRequest, order: OrderFields): boolean {
  return (
    request.shopperName === order.shopperName &&
    request.shopperPhone === order.shopperPhone &&
    request.note === (order.note ?? '') &&
    isDeepStrictEqual(request.lines, selectRequestLines(order.lines))
  );
}

/** Throws `cartChanged` unless every product is in `listing` at the price that the shopper saw. */
function priceLines(listing: Listing, requestedLines: OrderRequest['lines']): OrderLine[] {
  const lines: OrderLine[] = [];
  const changes: CartChange[] = [];
  for (const { productRef, quantity, unitPriceCents } of requestedLines) {
    const product = listing.productsByRef.get(productRef);
    if (product?.priceCents === unitPriceCents)
      lines.push({ productRef, name: product.name, quantity, unitPriceCents });
    else changes.push({ productRef, currentPriceCents: product?.priceCents ?? null });
  }
  if (changes.length > 0) throw new StoreError({ errorCode: 'cartChanged', changes });
  return lines;
}

/** Counts `orderId` once against each limit, however many requests carry it. */
async function consumeOrderLimits(
  repository: StoreRepository,
  accountId: string,
  shopperPhone: string,
  orderId: string,
): Promise<void> {
  const phoneLimit: RateLimit = {
    key: ['ordersByPhone', accountId, shopperPhone],
    maxCount: MAX_ORDERS_PER_PHONE,
    window: RATE_LIMIT_WINDOW,
  };
  const phoneResult = await repository.consumeRateLimit(phoneLimit, orderId);
  if (!phoneResult.isAllowed) {
    throw new StoreError({ errorCode: 'tooManyOrders', retryAfterSeconds: phoneResult.retryAfterSeconds });
  }

  const storeLimit: RateLimit = {
    key: ['ordersByStore', accountId],
    maxCount: MAX_ORDERS_PER_STORE,
    window: RATE_LIMIT_WINDOW,
  };
  const storeResult = await repository.consumeRateLimit(storeLimit, orderId);
  if (!storeResult.isAllowed) {
    await repository.releaseRateLimit(phoneLimit, orderId);
    throw new StoreError({ errorCode: 'storeBusy', retryAfterSeconds: storeResult.retryAfterSeconds });
  }
}
