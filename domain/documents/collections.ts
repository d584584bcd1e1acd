import { z } from 'zod';
import { isSaleBalanced } from '../sales/saleInvariants';
import { accountSchema, deletedAccountSchema } from './account';
import { networkLinkSchema, networkProductSchema, networkSchema, ownProductSchema, storeItemSchema } from './catalog';
import { customerSchema, repurchasePreferenceSchema } from './customer';
import type { WithId } from './fields';
import { orderSchema } from './order';
import { saleSchema } from './sale';
import { tombstoneSchema } from './tombstone';

/** On the phone, `accounts/{accountId}` is the only document of the `account` collection, under this id. */
export const ACCOUNT_DOCUMENT_ID = 'current';

/** Every collection that the phone keeps a copy of. */
export const COLLECTION_SCHEMAS = {
  account: z.union([accountSchema, deletedAccountSchema]),
  customers: z.union([customerSchema, tombstoneSchema]),
  sales: z.union([
    saleSchema.refine(isSaleBalanced, 'lines, instalments and payments must agree with totalCents'),
    tombstoneSchema,
  ]),
  orders: z.union([orderSchema, tombstoneSchema]),
  ownProducts: z.union([ownProductSchema, tombstoneSchema]),
  storeItems: storeItemSchema,
  networkLinks: networkLinkSchema,
  repurchasePreferences: repurchasePreferenceSchema,
  networks: networkSchema,
  /** `networks/{networkId}/products` of each linked network. */
  networkProducts: networkProductSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type DocumentFields<Name extends CollectionName = CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;
export type StoredDocument<Name extends CollectionName = CollectionName> = WithId<DocumentFields<Name>>;

/** One account's documents by collection and id. */
export type Collections = { readonly [Name in CollectionName]: ReadonlyMap<string, StoredDocument<Name>> };
