import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { sumBy } from '@freguesia/domain/arrays';
import type { RateLimit } from '@freguesia/functions/src/shared/rateLimit';
import type { StoreRepository } from '@freguesia/functions/src/store/storeRepository';
import type { AccountData } from '../demo/accountData';
import { resolveFromRoot } from '../scripts/support/paths';

const RETRY_AFTER_SECONDS = 3600;

/**
 * Serves `accountsBySlug` by reference, so a later change to it shows. An account's id is its slug,
 * its media are the demo photos, and its rate-limit entries never expire.
 */
export function createMemoryStoreRepository(accountsBySlug: ReadonlyMap<string, AccountData>): StoreRepository {
  const entryIdsByLimit = new Map<string, Set<string>>();

  function getAccountData(accountId: string): AccountData {
    const accountData = accountsBySlug.get(accountId);
    if (!accountData) throw new Error(`No account has accountId ${accountId}`);
    return accountData;
  }

  function listNetworks(): AccountData['networks'] {
    return [...accountsBySlug.values()].flatMap((accountData) => accountData.networks);
  }

  function getEntryIds({ key }: RateLimit): Set<string> {
    const entryIds = entryIdsByLimit.get(key.join()) ?? new Set();
    entryIdsByLimit.set(key.join(), entryIds);
    return entryIds;
  }

  return {
    findAccountId: async (storeSlug) => (accountsBySlug.has(storeSlug) ? storeSlug : undefined),
    readAccount: async (accountId) => getAccountData(accountId).account[0],
    readCatalogVersionSum: async () => sumBy(listNetworks(), (network) => network.catalogVersion),
    readNetworks: async (networkIds) => listNetworks().filter((network) => networkIds.includes(network.id)),
    readCatalog: async (accountId) => structuredClone(getAccountData(accountId)),
    readOrder: async (accountId, orderId) => getAccountData(accountId).orders.find((order) => order.id === orderId),

    async readMedia(_accountId, mediaKey) {
      const photoPath = resolveFromRoot('dev/public/demo-photos', `${mediaKey.replace(/-thumbnail$/, '')}.jpg`);
      return existsSync(photoPath) ? readFile(photoPath) : undefined;
    },

    async insertOrder(accountId, orderId, order) {
      const { orders } = getAccountData(accountId);
      if (orders.some(({ id }) => id === orderId)) return false;
      orders.push({ ...order, id: orderId });
      return true;
    },

    async deleteOrder(accountId, orderId) {
      const accountData = getAccountData(accountId);
      accountData.orders = accountData.orders.filter(({ id }) => id !== orderId);
    },

    async consumeRateLimit(rateLimit, entryId) {
      const entryIds = getEntryIds(rateLimit);
      if (entryIds.size < rateLimit.maxCount) entryIds.add(entryId);
      return entryIds.has(entryId)
        ? { isAllowed: true, entryId }
        : { isAllowed: false, retryAfterSeconds: RETRY_AFTER_SECONDS };
    },

    async releaseRateLimit(rateLimit, entryId) {
      getEntryIds(rateLimit).delete(entryId);
    },
  };
}
