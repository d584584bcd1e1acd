import { z } from 'zod';
import { MAX_BRAND_LENGTH, MAX_DISCOUNT_PCT, MAX_PHOTO_URL_LENGTH, MAX_PRODUCT_CODE_LENGTH } from '../limits';
import {
  categorySchema,
  centsSchema,
  documentIdSchema,
  positiveCentsSchema,
  productNameSchema,
  repurchaseDaysSchema,
  type WithId,
} from './fields';

const brandSchema = z.string().min(1).max(MAX_BRAND_LENGTH);

export const networkSchema = z.object({
  name: brandSchema,
  /** Incremented by each import that changes a product. */
  catalogVersion: z.int().min(0),
  productCount: z.int().min(0),
});

export const networkProductSchema = z.object({
  networkId: documentIdSchema,
  code: z.string().min(1).max(MAX_PRODUCT_CODE_LENGTH),
  name: productNameSchema,
  listPriceCents: positiveCentsSchema,
  photoUrl: z.string().min(1).max(MAX_PHOTO_URL_LENGTH).nullable(),
  category: categorySchema.nullable(),
  repurchaseDays: repurchaseDaysSchema.nullable(),
  retired: z.boolean(),
});

/** Its id is the network's id. */
export const networkLinkSchema = z.object({
  enabled: z.boolean(),
  discountPct: z.number().min(0).max(MAX_DISCOUNT_PCT),
});

export const ownProductSchema = z.object({
  name: productNameSchema,
  brand: brandSchema.nullable(),
  category: categorySchema.nullable(),
  priceCents: positiveCentsSchema,
  costCents: centsSchema.nullable(),
  photoKey: documentIdSchema.nullable(),
  repurchaseDays: repurchaseDaysSchema.nullable(),
});

/** The reseller's settings for one product of either kind. Its id is the `productRef`. */
export const storeItemSchema = z.object({
  inStore: z.boolean().default(false),
  priceOverrideCents: positiveCentsSchema.nullable().default(null),
  /** Replaces a network product's `repurchaseDays`. Own products keep theirs on the product. */
  repurchaseDaysOverride: repurchaseDaysSchema.nullable().default(null),
});

export type NetworkFields = z.infer<typeof networkSchema>;
export type Network = WithId<NetworkFields>;
export type NetworkProductFields = z.infer<typeof networkProductSchema>;
export type NetworkProduct = WithId<NetworkProductFields>;
export type NetworkLinkFields = z.infer<typeof networkLinkSchema>;
export type NetworkLink = WithId<NetworkLinkFields>;
export type OwnProductFields = z.infer<typeof ownProductSchema>;
export type OwnProduct = WithId<OwnProductFields>;
export type StoreItemFields = z.infer<typeof storeItemSchema>;
export type StoreItem = WithId<StoreItemFields>;

/**
 * A `productRef` is the product's document id. A network product's is `${networkId}_${productKey}`;
 * network ids and own product ids have no underscore.
 */
export function buildNetworkProductRef(networkId: string, productKey: string): string {
  return `${networkId}_${productKey}`;
}

/** Returns the network id in `productRef`, or null for an own product. */
export function getProductNetworkId(productRef: string): string | null {
  const separatorIndex = productRef.indexOf('_');
  return separatorIndex === -1 ? null : productRef.slice(0, separatorIndex);
}
