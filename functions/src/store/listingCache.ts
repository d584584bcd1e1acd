import { buildMediaUrl } from '@freguesia/domain/storeUrls';
import { LRUCache } from 'lru-cache';
import { buildListing, type Listing } from './listing';
import { hasNetworkVersion, type StoreCatalog, type StoreRepository } from './storeRepository';

/** A store item and its product count as two documents. */
const MAX_CACHED_DOCUMENT_COUNT = 100_000;

interface ListingVersion {
  accountId: string;
  storeVersion: string;
  catalogVersionSum: number;
}

interface CacheEntry extends ListingVersion {
  catalog: StoreCatalog;
  listing: Listing;
}

export interface ListingCache {
  /** Returns a listing at least as new as `version`. */
  getListing(version: ListingVersion): Promise<Listing>;
}

export function createListingCache(repository: StoreRepository, storeBaseUrl: string): ListingCache {
  const entriesByAccountId = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHED_DOCUMENT_COUNT,
    sizeCalculation: ({ catalog }) =>
      1 + catalog.storeItems.length + catalog.ownProducts.length + catalog.networkProducts.length,
  });
  /** Concurrent requests for one version share its load. */
  const pendingLoads = new Map<string, Promise<Listing>>();

  async function hasCurrentNetworks(catalog: StoreCatalog): Promise<boolean> {
    const networks = await repository.readNetworks(catalog.networkLinks.map((link) => link.id));
    return networks.every((network) => hasNetworkVersion(catalog, network));
  }

  async function loadListing(version: ListingVersion, staleEntry: CacheEntry | undefined): Promise<Listing> {
    const { accountId, storeVersion } = version;
    // The import that changed `catalogVersionSum` may be of a network that this store does not sell.
    if (staleEntry?.storeVersion === storeVersion && (await hasCurrentNetworks(staleEntry.catalog))) {
      entriesByAccountId.set(accountId, { ...staleEntry, ...version });
      return staleEntry.listing;
    }
    const catalog = await repository.readCatalog(accountId, staleEntry?.catalog);
    const listing = buildListing(catalog, (mediaKey) => buildMediaUrl(storeBaseUrl, accountId, mediaKey));
    entriesByAccountId.set(accountId, { ...version, catalog, listing });
    return listing;
  }

  return {
    async getListing(version) {
      const versionKey = getVersionKey(version);
      const entry = entriesByAccountId.get(version.accountId);
      if (entry && getVersionKey(entry) === versionKey) return entry.listing;

      const load =
        pendingLoads.get(versionKey) ?? loadListing(version, entry).finally(() => pendingLoads.delete(versionKey));
      pendingLoads.set(versionKey, load);
      return load;
    },
  };
}

function getVersionKey({ accountId, storeVersion, catalogVersionSum }: ListingVersion): string {
  return `${accountId}/${storeVersion}/${catalogVersionSum}`;
}
