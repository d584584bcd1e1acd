import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { createStoreRouter } from '@freguesia/functions/src/store/storeRouter';
import type { StoreRepository } from '@freguesia/functions/src/store/storeRepository';
import { createStoreServices } from '@freguesia/functions/src/store/storeServices';
import { loadSite } from '@freguesia/web/site';
import type { AccountData } from '../demo/accountData';
import { startStoreServer, type StoreServer } from '../testing/storeServer';
import { createMemoryStoreRepository } from './memoryStoreRepository';

export interface MemoryStoreServer extends StoreServer {
  repository: StoreRepository;
  /** Serves `accountData`, by reference, at a new slug. */
  addStore(accountData: AccountData): { storeSlug: string; storeUrl: string };
}

/** Serves the store function's real routes from accounts in memory, without the emulators. */
export async function startMemoryStoreServer(): Promise<MemoryStoreServer> {
  const accountsBySlug = new Map<string, AccountData>();
  const repository = createMemoryStoreRepository(accountsBySlug);
  const server = await startStoreServer((storeBaseUrl, assetsDirectory) =>
    createStoreRouter(createStoreServices(repository, Date, storeBaseUrl), loadSite(storeBaseUrl, assetsDirectory)),
  );
  return {
    ...server,
    repository,
    addStore(accountData) {
      const storeSlug = `marcia-${accountsBySlug.size + 1}`;
      accountsBySlug.set(storeSlug, accountData);
      return { storeSlug, storeUrl: buildStoreUrl(server.storeBaseUrl, storeSlug) };
    },
  };
}
