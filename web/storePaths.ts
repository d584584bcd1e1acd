// Paths that only the store's own pages link to. `basePath` is the base URL's path prefix, or ''.

import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import type { ProductQuery } from './storeApi';

export const QUERY_PARAMETERS = { searchText: 'busca', category: 'categoria', pageNumber: 'pagina' } as const;

export function getBasePath(storeBaseUrl: string): string {
  return new URL(storeBaseUrl).pathname.replace(/\/$/, '');
}

export function buildQueryPath(basePath: string, storeSlug: string, query: ProductQuery): string {
  const parameters = new URLSearchParams();
  if (query.searchText) parameters.set(QUERY_PARAMETERS.searchText, query.searchText);
  if (query.category) parameters.set(QUERY_PARAMETERS.category, query.category);
  if (query.pageNumber > 1) parameters.set(QUERY_PARAMETERS.pageNumber, String(query.pageNumber));
  return [buildStoreUrl(basePath, storeSlug), parameters.toString()].filter(Boolean).join('?');
}

export function buildCartPath(basePath: string, storeSlug: string): string {
  return `${buildStoreUrl(basePath, storeSlug)}/carrinho`;
}

export function buildOrderPath(basePath: string, storeSlug: string, orderId: string): string {
  return `${buildStoreUrl(basePath, storeSlug)}/pedido/${orderId}`;
}

export function buildApiPath(basePath: string, storeSlug: string): string {
  return `${basePath}/_api/stores/${storeSlug}`;
}

export function buildAssetPath(basePath: string, fileName: string): string {
  return `${basePath}/_assets/${fileName}`;
}
