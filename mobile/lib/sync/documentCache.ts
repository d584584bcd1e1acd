import { COLLECTION_SCHEMAS, type CollectionName } from '@freguesia/domain/documents/collections';
import { z } from 'zod';
import type { KeyValueStorage } from '../services';
import { isJsonEqual } from './jsonEquality';
import { createShardedCollection, type ShardedCollection } from './shardedCollection';
import { buildCursorsKey } from './storageKeys';

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

const syncCursorSchema = z.object({ updatedAtMicros: z.number(), catalogVersion: z.number().optional() });
const syncCursorsSchema = z.record(z.string(), syncCursorSchema);

/** The server time up to which the cache is complete. A collection has none until its first load ends. */
type SyncCursor = z.infer<typeof syncCursorSchema>;
type SyncCursors = z.infer<typeof syncCursorsSchema>;
type CursorName = CollectionName | `networkProducts/${string}`;

/** The phone's copy of the server's documents. It changes in memory at once, and in storage on `save`. */
export interface DocumentCache {
  readonly collections: Record<CollectionName, ShardedCollection>;
  load(storedKeys: readonly string[]): Promise<void>;
  /** Must not run concurrently with itself. */
  save(): Promise<void>;
  getCursor(name: CursorName): SyncCursor | undefined;
  setCursor(name: CursorName, cursor: SyncCursor): void;
  /** Returns the newest server time known. The phone's own clock is never compared with the server's. */
  getNewestCursorMicros(): number;
}

export function mapCollectionNames<Value>(getValue: (name: CollectionName) => Value): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<CollectionName, Value>;
}

export function createDocumentCache(storage: KeyValueStorage, accountId: string): DocumentCache {
  const cursorsKey = buildCursorsKey(accountId);
  const collections = mapCollectionNames((name) => createShardedCollection(storage, accountId, name));
  let cursors: SyncCursors = {};
  let savedCursors = cursors;
  let hasUnsavedReset = false;

  async function readCursors(): Promise<SyncCursors> {
    try {
      return syncCursorsSchema.parse(JSON.parse((await storage.getItem(cursorsKey)) ?? '{}'));
    } catch {
      hasUnsavedReset = true;
      return {};
    }
  }

  function resetCursors(collection: CollectionName): void {
    cursors = Object.fromEntries(Object.entries(cursors).filter(([name]) => name.split('/')[0] !== collection));
    hasUnsavedReset = true;
  }

  async function saveCursors(cursorsToSave: SyncCursors): Promise<void> {
    await storage.setItem(cursorsKey, JSON.stringify(cursorsToSave));
    savedCursors = cursorsToSave;
    hasUnsavedReset = false;
  }

  return {
    collections,
    async load(storedKeys) {
      const storedKeySet = new Set(storedKeys);
      cursors = await readCursors();
      await Promise.all(
        COLLECTION_NAMES.map(async (name) => {
          const isReadable = await collections[name].loadShards(storedKeySet);
          if (!isReadable) resetCursors(name);
        }),
      );
      savedCursors = cursors;
    },
    async save() {
      // A stored cursor must never claim more than the stored shards hold, wherever the process is killed:
      // a reset is saved before the unreadable shard is replaced, and an advance after its documents.
      if (hasUnsavedReset) await saveCursors(savedCursors);
      const cursorsBeforeShards = cursors;
      for (const name of COLLECTION_NAMES) await collections[name].saveChangedShards();
      if (!isJsonEqual(cursorsBeforeShards, savedCursors)) await saveCursors(cursorsBeforeShards);
    },
    getCursor: (name) => cursors[name],
    setCursor(name, cursor) {
      cursors = { ...cursors, [name]: cursor };
    },
    getNewestCursorMicros: () => Math.max(0, ...Object.values(cursors).map(({ updatedAtMicros }) => updatedAtMicros)),
  };
}
