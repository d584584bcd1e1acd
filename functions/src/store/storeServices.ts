import type { Dependencies } from '../dependencies';
import { createListingCache, type ListingCache } from './listingCache';
import type { StoreRepository } from './storeRepository';

/** Lives as long as the function's instance. */
export interface StoreServices {
  repository: StoreRepository;
  listingCache: ListingCache;
  clock: Dependencies['clock'];
}

export function createStoreServices(
  repository: StoreRepository,
  clock: Dependencies['clock'],
  storeBaseUrl: string,
): StoreServices {
  return { repository, clock, listingCache: createListingCache(repository, storeBaseUrl) };
}
