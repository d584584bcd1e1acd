import { groupBy } from '@freguesia/domain/arrays';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { compareText, normalizeSearchText } from '@freguesia/domain/text';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { searchEntries, selectSearchIndex, type SearchEntry } from './productSearch';

export type CatalogSegment = 'network' | 'own';
export type FacetField = 'brand' | 'category';

export interface CatalogFilters {
  brand: string | null;
  category: string | null;
  isStoreOnly: boolean;
}

export interface CatalogListOptions extends CatalogFilters {
  segment: CatalogSegment;
  query: string;
}

/** One brand or category. Spellings that differ only in case or accents are one facet. */
interface Facet {
  label: string;
  products: CatalogProduct[];
}

export const NO_FILTERS: CatalogFilters = { brand: null, category: null, isStoreOnly: false };

export function hasActiveFilter({ brand, category, isStoreOnly }: CatalogFilters): boolean {
  return brand !== null || category !== null || isStoreOnly;
}

export const selectSegmentEntries = memoizeSelector(
  (catalog: Catalog): Record<CatalogSegment, readonly SearchEntry[]> => {
    const index = selectSearchIndex(catalog);
    return {
      network: index.filter(({ product }) => product.networkId !== null),
      own: index.filter(({ product }) => product.networkId === null),
    };
  },
);

/** Returns the brands or categories of `entries`, sorted by name. */
export function listFacets(entries: readonly SearchEntry[], field: FacetField): Facet[] {
  const facetsByKey = new Map<string, Facet>();
  const products = entries.map((entry) => entry.product);
  groupBy(products, (product) => product[field]).forEach((group, label) => {
    if (label === null) return;
    const key = normalizeSearchText(label);
    const facet = facetsByKey.get(key) ?? { label, products: [] };
    facetsByKey.set(key, { ...facet, products: [...facet.products, ...group] });
  });
  return Array.from(facetsByKey)
    .sort(([leftKey], [rightKey]) => compareText(leftKey, rightKey))
    .map(([, facet]) => facet);
}

function filterByFacet(
  entries: readonly SearchEntry[],
  field: FacetField,
  label: string | null,
): readonly SearchEntry[] {
  if (label === null) return entries;
  const key = normalizeSearchText(label);
  const keysBySpelling = new Map<string, string>();
  return entries.filter(({ product }) => {
    const spelling = product[field];
    if (spelling === null) return false;
    if (!keysBySpelling.has(spelling)) keysBySpelling.set(spelling, normalizeSearchText(spelling));
    return keysBySpelling.get(spelling) === key;
  });
}

/** Memoized, so that a keystroke only matches the query. */
const applyFilters = memoizeSelector(
  (entries: readonly SearchEntry[], brand: string | null, category: string | null, isStoreOnly: boolean) => {
    const storeEntries = isStoreOnly ? entries.filter(({ product }) => product.inStore) : entries;
    return filterByFacet(filterByFacet(storeEntries, 'brand', brand), 'category', category);
  },
);

/** Returns the grid's products, sorted by name. */
export function listVisibleProducts(catalog: Catalog, options: CatalogListOptions): readonly CatalogProduct[] {
  const { segment, brand, category, isStoreOnly, query } = options;
  return searchEntries(applyFilters(selectSegmentEntries(catalog)[segment], brand, category, isStoreOnly), query);
}
