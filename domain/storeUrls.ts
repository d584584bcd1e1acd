// These paths are in links that resellers have shared: keep them stable.
// A leading underscore keeps a path apart from every store slug. `storeBaseUrl` has no trailing slash.

export function buildStoreUrl(storeBaseUrl: string, storeSlug: string): string {
  return `${storeBaseUrl}/${storeSlug}`;
}

export function buildProductUrl(storeBaseUrl: string, storeSlug: string, productRef: string): string {
  return `${buildStoreUrl(storeBaseUrl, storeSlug)}/p/${productRef}`;
}

export function buildMediaUrl(storeBaseUrl: string, accountId: string, mediaKey: string): string {
  return `${storeBaseUrl}/_media/${accountId}/${mediaKey}.jpg`;
}

export function buildPrivacyUrl(storeBaseUrl: string): string {
  return `${storeBaseUrl}/_privacidade`;
}

/** A photo is two media documents: `photoKey` at full size, and this key for its thumbnail. */
export function buildThumbnailKey(photoKey: string): string {
  return `${photoKey}-thumbnail`;
}

/** Returns `url` without its scheme, for display. */
export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
