import { MAX_PRODUCT_NAME_LENGTH } from '@freguesia/domain/limits';
import { collapseWhitespace, filterBySearchText, normalizeSearchText } from '@freguesia/domain/text';
import type { ProductQuery, ProductResults, StoreProduct } from '@freguesia/web/storeApi';
import { QUERY_PARAMETERS } from '@freguesia/web/storePaths';
import { getCategoryKey, type Listing, type ListingEntry } from './listing';

const PAGE_SIZE = 48;
const RELATED_PRODUCT_COUNT = 4;
/** A plural ending, or a long word's last vowel: "batons" then finds "batom", and "perfume" finds "perfumaria". */
const WORD_ENDING_PATTERN = /(?<=[a-z]{3})(oes|ns|es|s)\b|(?<=[a-z]{5})[aeo]\b/g;

export function parseProductQuery(parameters: URLSearchParams): ProductQuery {
  const searchText = collapseWhitespace(parameters.get(QUERY_PARAMETERS.searchText) ?? '');
  return {
    // Cut by code point, since half of a surrogate pair cannot be put in a link.
    searchText: [...searchText].slice(0, MAX_PRODUCT_NAME_LENGTH).join(''),
    category: parameters.get(QUERY_PARAMETERS.category),
    pageNumber: Number.parseInt(parameters.get(QUERY_PARAMETERS.pageNumber) ?? '', 10) || 1,
  };
}

/** When nothing matches `searchText` as typed, its words are matched without their endings. */
function findEntries({ entries }: Listing, searchText: string): readonly ListingEntry[] {
  const matches = filterBySearchText(entries, searchText);
  if (matches.length > 0) return matches;
  return filterBySearchText(entries, normalizeSearchText(searchText).replace(WORD_ENDING_PATTERN, ''));
}

/** An old link still shows products: an unknown category is ignored, and the page number is clamped. */
export function searchListing(listing: Listing, query: ProductQuery): ProductResults {
  const { categories } = listing;
  const categoryKey = getCategoryKey(query.category ?? '');
  const category = categories.find((candidate) => getCategoryKey(candidate) === categoryKey) ?? null;
  const matches = findEntries(listing, query.searchText).filter(
    ({ product }) => !category || product.category === category,
  );

  const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
  const pageNumber = Math.min(Math.max(query.pageNumber, 1), pageCount);
  return {
    query: { searchText: query.searchText, category, pageNumber },
    categories,
    products: matches.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE).map((entry) => entry.product),
    matchCount: matches.length,
    pageCount,
  };
}

export function listRelatedProducts(listing: Listing, { productRef, category }: StoreProduct): StoreProduct[] {
  return listing.entries
    .filter(({ product }) => product.category === category && product.productRef !== productRef)
    .slice(0, RELATED_PRODUCT_COUNT)
    .map((entry) => entry.product);
}
