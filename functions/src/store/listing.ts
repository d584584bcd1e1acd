import { groupBy } from '@freguesia/domain/arrays';
import { resolveNetworkProduct, resolveOwnProduct, type CatalogProduct } from '@freguesia/domain/catalogProduct';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { collapseWhitespace, compareText, normalizeSearchText } from '@freguesia/domain/text';
import type { StoreSummary } from '@freguesia/web/pages/catalogPage';
import type { StoreProduct } from '@freguesia/web/storeApi';
import type { StoreCatalog } from './storeRepository';

export interface ListingEntry {
  product: StoreProduct;
  /** Normalized name, brand, category and code. It starts with the name, so it is also the sort key. */
  searchText: string;
}

/** A store's visible products, with nothing private in them. */
export interface Listing {
  entries: ListingEntry[];
  productsByRef: Map<string, StoreProduct>;
  /** Largest first. */
  categories: string[];
  summary: StoreSummary;
}

export function buildListing(catalog: StoreCatalog, getMediaUrl: (mediaKey: string) => string): Listing {
  const catalogProducts = resolveProducts(catalog, getMediaUrl).filter((product) => product.inStore);
  const categoriesByKey = collectCategories(catalogProducts);
  const entries = catalogProducts.map((product) => buildEntry(product, categoriesByKey)).sort(compareEntries);
  const products = entries.map((entry) => entry.product);
  return {
    entries,
    productsByRef: new Map(products.map((product) => [product.productRef, product])),
    categories: [...categoriesByKey.values()],
    summary: {
      productCount: products.length,
      lowestPriceCents: products.reduce((lowest, product) => Math.min(lowest, product.priceCents), Infinity),
      coverPhotoUrl: products[0]?.photoUrl ?? null,
    },
  };
}

/** Categories that differ only in letter case, accents or spacing share a key. */
export function getCategoryKey(category: string): string {
  return normalizeSearchText(collapseWhitespace(category));
}

function resolveProducts(catalog: StoreCatalog, getMediaUrl: (mediaKey: string) => string): CatalogProduct[] {
  const itemsByRef = new Map(catalog.storeItems.map((item) => [item.id, item]));
  const productsByNetworkId = groupBy(catalog.networkProducts, (product) => product.networkId);
  const ownProducts = catalog.ownProducts.flatMap((product) =>
    isTombstone(product) ? [] : resolveOwnProduct(product, itemsByRef.get(product.id), getMediaUrl),
  );
  const networkProducts = catalog.networks.flatMap(({ id, name }) => {
    const link = catalog.networkLinks.find((candidate) => candidate.id === id);
    if (!link?.enabled) return [];
    return (productsByNetworkId.get(id) ?? [])
      .filter((product) => !product.retired)
      .map((product) =>
        resolveNetworkProduct(product, itemsByRef.get(product.id), { name, discountPct: link.discountPct }),
      );
  });
  return [...ownProducts, ...networkProducts];
}

/** Returns one spelling of each category by its key, largest category first. */
function collectCategories(products: readonly CatalogProduct[]): Map<string, string> {
  const spellings = products.flatMap((product) => product.category ?? []).sort(compareText);
  const groups = [...groupBy(spellings, getCategoryKey)].sort(([, left], [, right]) => right.length - left.length);
  return new Map(groups.map(([key, [spelling = key]]) => [key, spelling]));
}

/** Copies the public fields one by one, so that a field added to `CatalogProduct` stays private. */
function buildEntry(product: CatalogProduct, categoriesByKey: ReadonlyMap<string, string>): ListingEntry {
  const { productRef, name, brand, code, priceCents, listPriceCents, photoUrl, thumbnailUrl } = product;
  const category = categoriesByKey.get(getCategoryKey(product.category ?? '')) ?? null;
  const originalPriceCents = priceCents < listPriceCents ? listPriceCents : null;
  return {
    product: { productRef, name, brand, category, priceCents, originalPriceCents, photoUrl, thumbnailUrl },
    searchText: normalizeSearchText([name, brand, category, code].join('\n')),
  };
}

/** Products with a photo come first. Within each group, offers come first, then the rest by name. */
function compareEntries(left: ListingEntry, right: ListingEntry): number {
  return (
    Number(left.product.photoUrl === null) - Number(right.product.photoUrl === null) ||
    Number(left.product.originalPriceCents === null) - Number(right.product.originalPriceCents === null) ||
    compareText(left.searchText, right.searchText) ||
    compareText(left.product.productRef, right.product.productRef)
  );
}
