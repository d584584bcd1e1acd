import type { StoredDocument } from '@freguesia/domain/documents/collections';
import {
  createAccountFixture,
  createCustomerFixture,
  createOrderFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { mapCollectionNames } from '@freguesia/mobile/lib/sync/documentCache';
import type { SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import type { AccountData } from '../demo/accountData';

export const SIMULATED_COLLECTIONS = ['account', 'customers', 'sales', 'orders'] as const;
export type SimulatedCollection = (typeof SIMULATED_COLLECTIONS)[number];

/** `customer-1`, her unpaid `sale-1` of 10,000 cents, and the new `order-1`. */
export const INITIAL_ACCOUNT_DATA: AccountData = {
  ...mapCollectionNames(() => []),
  account: [createAccountFixture()],
  customers: [createCustomerFixture()],
  sales: [createSaleFixture()],
  orders: [createOrderFixture()],
};

/** With `losingReplies`, commits reach the server and their replies never arrive. */
export type NetworkMode = 'online' | 'offline' | 'stalled' | 'losingReplies';

/** One phone's route to the server. */
export interface PhoneNetwork {
  /** Returns the transport of a new app process. */
  createTransport(): SyncTransport;
  setMode(mode: NetworkMode): void;
}

/** A server that holds one account, at first with `INITIAL_ACCOUNT_DATA`. */
export interface SimulationBackend {
  accountId: string;
  createNetwork(): Promise<PhoneNetwork>;
  /** Merges `fields` as a server function would. */
  writeDocument(collection: SimulatedCollection, id: string, fields: object): Promise<void>;
  listDocuments(collection: SimulatedCollection): Promise<StoredDocument[]>;
  isMutationApplied(mutationId: string): Promise<boolean>;
}
