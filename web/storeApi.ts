// Everything that the store function discloses or accepts. The browser scripts import these types too.

import type { OrderLine } from '@freguesia/domain/documents/order';

export interface StoreProfile {
  storeSlug: string;
  displayName: string;
  whatsappPhone: string | null;
}

export interface StoreProduct {
  productRef: string;
  name: string;
  brand: string | null;
  category: string | null;
  priceCents: number;
  /** The list price when `priceCents` is lower than it, and otherwise null. */
  originalPriceCents: number | null;
  photoUrl: string | null;
  thumbnailUrl: string | null;
}

export interface ProductQuery {
  searchText: string;
  category: string | null;
  /** Starts at 1. */
  pageNumber: number;
}

export interface ProductResults {
  /** The query as applied: `pageNumber` is in range, and `category` is spelled as in `categories`. */
  query: ProductQuery;
  categories: string[];
  products: StoreProduct[];
  matchCount: number;
  pageCount: number;
}

export interface OrderRequest {
  idempotencyKey: string;
  shopperName: string;
  shopperPhone: string;
  note: string;
  /** `unitPriceCents` is the price that the shopper saw. It is compared with the store's price, never charged. */
  lines: Omit<OrderLine, 'name'>[];
}

export interface OrderReceipt {
  orderId: string;
  confirmationNumber: string;
  /** Set when the key was repeated with other content than its order has. That content was not stored. */
  hasDifferentContent?: true;
}

export interface CartChange {
  productRef: string;
  /** Null when the product is not in the store. */
  currentPriceCents: number | null;
}

export type ApiFailure =
  | { errorCode: 'cartChanged'; changes: CartChange[] }
  | { errorCode: 'tooManyOrders' | 'storeBusy'; retryAfterSeconds: number }
  | { errorCode: 'invalidRequest'; message: string }
  | {
      errorCode: 'storeNotFound' | 'storeUnavailable' | 'orderDeleted' | 'totalTooLarge' | 'bodyTooLarge' | 'internal';
    };
