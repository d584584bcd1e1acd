import type { NetworkProduct, OwnProduct, StoreItemFields } from './documents/catalog';
import { calculateCostCents } from './margin';
import { buildThumbnailKey } from './storeUrls';

/** A network or own product with one reseller's discount and settings applied. */
export interface CatalogProduct {
  productRef: string;
  /** Null for an own product. */
  networkId: string | null;
  code: string | null;
  name: string;
  brand: string | null;
  category: string | null;
  listPriceCents: number;
  /** What she charges: the price override, or else the list price. */
  priceCents: number;
  costCents: number | null;
  repurchaseDays: number | null;
  photoUrl: string | null;
  thumbnailUrl: string | null;
  inStore: boolean;
}

export function resolveNetworkProduct(
  product: NetworkProduct,
  storeItem: StoreItemFields | undefined,
  network: { name: string; discountPct: number },
): CatalogProduct {
  return {
    productRef: product.id,
    networkId: product.networkId,
    code: product.code,
    name: product.name,
    brand: network.name,
    category: product.category,
    listPriceCents: product.listPriceCents,
    priceCents: storeItem?.priceOverrideCents ?? product.listPriceCents,
    costCents: calculateCostCents(product.listPriceCents, network.discountPct),
    repurchaseDays: storeItem?.repurchaseDaysOverride ?? product.repurchaseDays,
    photoUrl: product.photoUrl,
    thumbnailUrl: product.photoUrl,
    inStore: storeItem?.inStore ?? false,
  };
}

export function resolveOwnProduct(
  product: OwnProduct,
  storeItem: StoreItemFields | undefined,
  getMediaUrl: (mediaKey: string) => string,
): CatalogProduct {
  return {
    productRef: product.id,
    networkId: null,
    code: null,
    name: product.name,
    brand: product.brand,
    category: product.category,
    listPriceCents: product.priceCents,
    priceCents: storeItem?.priceOverrideCents ?? product.priceCents,
    costCents: product.costCents,
    repurchaseDays: product.repurchaseDays,
    photoUrl: product.photoKey && getMediaUrl(product.photoKey),
    thumbnailUrl: product.photoKey && getMediaUrl(buildThumbnailKey(product.photoKey)),
    inStore: storeItem?.inStore ?? false,
  };
}
