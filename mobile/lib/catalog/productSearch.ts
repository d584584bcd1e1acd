import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { compareText, filterBySearchText, normalizeSearchText } from '@freguesia/domain/text';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';

export interface SearchEntry {
  product: CatalogProduct;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
}

function buildSearchIndex(catalog: Catalog): SearchEntry[] {
  return Array.from(catalog.values(), (product) => ({
    product,
    searchText: normalizeSearchText(`${product.name}\n${product.code ?? ''}\n${product.brand ?? ''}`),
  })).sort((left, right) => compareText(left.searchText, right.searchText));
}

/** Returns `index` with the products of `catalog`, or null when their searched fields differ. */
function reuseSearchIndex(index: readonly SearchEntry[], catalog: Catalog): SearchEntry[] | null {
  if (index.length !== catalog.size) return null;
  const entries: SearchEntry[] = [];
  for (const { product: previous, searchText } of index) {
    const product = catalog.get(previous.productRef);
    if (product?.name !== previous.name || product.code !== previous.code || product.brand !== previous.brand)
      return null;
    entries.push({ product, searchText });
  }
  return entries;
}

/** A store switch or a price makes a new catalog with the same texts, which must not be normalized and sorted again. */
let latestIndex: readonly SearchEntry[] = [];

/** Sorted by name. */
export const selectSearchIndex = memoizeSelector((catalog: Catalog): readonly SearchEntry[] => {
  latestIndex = reuseSearchIndex(latestIndex, catalog) ?? buildSearchIndex(catalog);
  return latestIndex;
});

export function searchEntries(entries: readonly SearchEntry[], query: string): readonly CatalogProduct[] {
  return filterBySearchText(entries, query).map((entry) => entry.product);
}

/** Returns the products whose name, code or brand has every word of `query`, sorted by name. */
export function searchProducts(catalog: Catalog, query: string): readonly CatalogProduct[] {
  return searchEntries(selectSearchIndex(catalog), query);
}
