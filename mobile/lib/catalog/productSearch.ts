import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { compareText, matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@freguesia/domain/text';
import type { Catalog } from '../selectors/catalogSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';

const selectSearchIndex = memoizeSelector((catalog: Catalog) =>
  Array.from(catalog.values(), (product) => ({
    product,
    searchText: normalizeSearchText(`${product.name}\n${product.code ?? ''}\n${product.brand ?? ''}`),
  })).sort((left, right) => compareText(left.searchText, right.searchText)),
);

/** Returns the products whose name, code or brand has every word of `query`, sorted by name. */
export function searchProducts(catalog: Catalog, query: string): readonly CatalogProduct[] {
  const terms = splitSearchTerms(query);
  return selectSearchIndex(catalog)
    .filter((entry) => matchesSearchTerms(entry.searchText, terms))
    .map((entry) => entry.product);
}
