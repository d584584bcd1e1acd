import type { CollectionName, StoredDocument } from '@freguesia/domain/documents/collections';
import type { KeyValueStorage } from '../services';
import { isJsonEqual } from './jsonEquality';
import { buildKeyPrefix } from './storageKeys';

/** Part of the storage format. At ten times the usual account, a shard holds about 100 KB. */
const SHARD_COUNTS: Record<CollectionName, number> = {
  account: 1,
  customers: 16,
  sales: 256,
  orders: 32,
  ownProducts: 16,
  storeItems: 16,
  networkLinks: 1,
  repurchasePreferences: 16,
  networks: 1,
  networkProducts: 32,
};

export interface CacheEntry {
  id: string;
  updatedAtMicros: number;
  /** The latest version that passed its schema. */
  document?: StoredDocument;
  /** Set while the server's version fails its schema. */
  isInvalid?: true;
  /** This phone's latest mutation whose result `document` contains. */
  lastMutationId?: string;
}

/** One collection's cache entries, stored in shards by a hash of their id. */
export interface ShardedCollection {
  readonly invalidIds: ReadonlySet<string>;
  /** Loads the shards among `storedKeys`, and resolves to whether all of them were readable. */
  loadShards(storedKeys: ReadonlySet<string>): Promise<boolean>;
  saveChangedShards(): Promise<void>;
  getEntry(id: string): CacheEntry | undefined;
  /** Ignores `entry` when it is older than the cached one. An unchanged document keeps its identity. */
  putEntry(entry: CacheEntry): void;
  buildDocumentMap(): Map<string, StoredDocument>;
}

interface Shard {
  key: string;
  entries: Map<string, CacheEntry>;
  isChanged: boolean;
}

/** 32-bit FNV-1a. */
function hashId(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

export function createShardedCollection(
  storage: KeyValueStorage,
  accountId: string,
  collection: CollectionName,
): ShardedCollection {
  const invalidIds = new Set<string>();
  const shards: Shard[] = Array.from({ length: SHARD_COUNTS[collection] }, (_, shardIndex) => ({
    key: `${buildKeyPrefix(accountId, 'cache')}${collection}/${shardIndex}`,
    entries: new Map(),
    isChanged: false,
  }));
  const getShard = (id: string): Shard => shards[hashId(id) % shards.length] as Shard;

  async function loadShard(shard: Shard): Promise<void> {
    const entries: CacheEntry[] = JSON.parse((await storage.getItem(shard.key)) ?? '');
    entries.forEach((entry) => {
      if (typeof entry.id !== 'string') throw new TypeError(`Shard ${shard.key} has an entry without an id`);
      shard.entries.set(entry.id, entry);
      if (entry.isInvalid) invalidIds.add(entry.id);
    });
  }

  async function saveShard(shard: Shard): Promise<void> {
    shard.isChanged = false;
    try {
      await storage.setItem(shard.key, JSON.stringify([...shard.entries.values()]));
    } catch (error) {
      shard.isChanged = true;
      throw error;
    }
  }

  return {
    invalidIds,
    async loadShards(storedKeys) {
      const storedShards = shards.filter(({ key }) => storedKeys.has(key));
      // An unreadable shard counts as changed, so that the next save replaces it.
      await Promise.all(storedShards.map((shard) => loadShard(shard).catch(() => (shard.isChanged = true))));
      return storedShards.every(({ isChanged }) => !isChanged);
    },
    async saveChangedShards() {
      for (const shard of shards) if (shard.isChanged) await saveShard(shard);
    },
    getEntry: (id) => getShard(id).entries.get(id),
    putEntry(entry) {
      const shard = getShard(entry.id);
      const cached = shard.entries.get(entry.id);
      if (cached && entry.updatedAtMicros < cached.updatedAtMicros) return;

      const keepsDocument = entry.isInvalid || isJsonEqual(cached?.document, entry.document);
      const document = keepsDocument ? cached?.document : entry.document;
      const lastMutationId = entry.lastMutationId ?? cached?.lastMutationId;
      shard.entries.set(entry.id, { ...entry, document, lastMutationId });
      // A newer `updatedAtMicros` alone is not worth a save: it orders replies, and none outlives the process.
      shard.isChanged ||=
        !keepsDocument || lastMutationId !== cached?.lastMutationId || entry.isInvalid !== cached?.isInvalid;
      if (entry.isInvalid) invalidIds.add(entry.id);
      else invalidIds.delete(entry.id);
    },
    buildDocumentMap() {
      const documents = new Map<string, StoredDocument>();
      for (const { entries } of shards) {
        entries.forEach(({ document }, id) => document && documents.set(id, document));
      }
      return documents;
    },
  };
}
