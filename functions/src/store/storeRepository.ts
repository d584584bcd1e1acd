import type { Account, DeletedAccount } from '@freguesia/domain/documents/account';
import type { Network, NetworkLink, NetworkProduct, OwnProduct, StoreItem } from '@freguesia/domain/documents/catalog';
import type { OrderFields } from '@freguesia/domain/documents/order';
import type { Tombstone, TombstoneFields } from '@freguesia/domain/documents/tombstone';
import type { RateLimit, RateLimitResult } from '../shared/rateLimit';

/** At least the documents that one store's listing needs. `buildListing` decides which products are visible. */
export interface StoreCatalog {
  storeItems: StoreItem[];
  /** The database's time of that read, in epoch milliseconds, from which a later read can continue. */
  storeItemsReadAt?: number;
  ownProducts: (OwnProduct | Tombstone)[];
  networkLinks: NetworkLink[];
  networks: Network[];
  networkProducts: NetworkProduct[];
}

/** All of the store function's data access. */
export interface StoreRepository {
  findAccountId(storeSlug: string): Promise<string | undefined>;
  readAccount(accountId: string): Promise<Account | DeletedAccount | undefined>;
  /** Returns the sum of every network's `catalogVersion`, which grows with each import. */
  readCatalogVersionSum(): Promise<number>;
  readNetworks(networkIds: readonly string[]): Promise<Network[]>;
  /** May reuse the parts of `previousCatalog` that have not changed. */
  readCatalog(accountId: string, previousCatalog: StoreCatalog | undefined): Promise<StoreCatalog>;
  readMedia(accountId: string, mediaKey: string): Promise<Buffer | undefined>;
  readOrder(accountId: string, orderId: string): Promise<OrderFields | TombstoneFields | undefined>;
  /** Returns false, and writes nothing, when `orderId` exists. */
  insertOrder(accountId: string, orderId: string, order: OrderFields): Promise<boolean>;
  deleteOrder(accountId: string, orderId: string): Promise<void>;
  consumeRateLimit(rateLimit: RateLimit, entryId: string): Promise<RateLimitResult>;
  releaseRateLimit(rateLimit: RateLimit, entryId: string): Promise<void>;
}

export function hasNetworkVersion(catalog: StoreCatalog, network: Network): boolean {
  return catalog.networks.some(
    ({ id, catalogVersion }) => id === network.id && catalogVersion === network.catalogVersion,
  );
}
