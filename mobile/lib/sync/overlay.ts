import { getErrorCode } from '@freguesia/domain/codedError';
import type { CollectionName, Collections, StoredDocument } from '@freguesia/domain/documents/collections';
import type { Write } from '@freguesia/domain/writes/write';
import { patchMap } from '../patchedMap';
import { COLLECTION_NAMES, mapCollectionNames, type DocumentCache } from './documentCache';
import { isJsonEqual } from './jsonEquality';
import { buildKeyPath } from './mutationDependencies';
import type { ApplyWrite } from './syncContext';
import type { QueuedMutation } from './syncState';

type DocumentMaps = Record<CollectionName, ReadonlyMap<string, StoredDocument>>;

interface WriteResult {
  collection: CollectionName;
  document: StoredDocument;
}

/** The documents that screens show: the cache with the queued mutations applied over it. */
interface Overlay {
  /** Records that the cache entry may have changed since the last `buildCollections`. */
  invalidateDocument(collection: CollectionName, id: string): void;
  /** Unchanged documents and maps, and the result itself, keep their identity from the previous call. */
  buildCollections(mutations: readonly QueuedMutation[]): Collections;
  /** Throws the error of `applyWrite` unless all `writes` fit the latest collections. */
  checkWrites(writes: readonly Write[]): void;
}

/** `cache` must be loaded before the first call of any method. */
export function createOverlay(cache: DocumentCache, applyWrite: ApplyWrite): Overlay {
  const memoizedWrites = new WeakMap<Write, { input: StoredDocument | undefined; output: StoredDocument }>();
  const staleIds = mapCollectionNames(() => new Set<string>());
  let latestMaps: DocumentMaps | undefined;

  function getLatestMaps(): DocumentMaps {
    latestMaps ??= mapCollectionNames((name) => cache.collections[name].buildDocumentMap());
    return latestMaps;
  }

  /** Memoized, because every change replays the whole queue. */
  function applyMemoizedWrite(input: StoredDocument | undefined, write: Write): StoredDocument {
    const memo = memoizedWrites.get(write);
    const output =
      memo && isJsonEqual(memo.input, input) ? memo.output : { id: write.documentId, ...applyWrite(input, write) };
    memoizedWrites.set(write, { input, output });
    return output;
  }

  function applyWrites(
    writes: readonly Write[],
    getDocument: (write: Write) => StoredDocument | undefined,
    { skipsMissingDocuments = false } = {},
  ): Map<string, WriteResult> {
    const results = new Map<string, WriteResult>();
    for (const write of writes) {
      const path = buildKeyPath(write);
      try {
        const document = applyMemoizedWrite(results.get(path)?.document ?? getDocument(write), write);
        results.set(path, { collection: write.collection, document });
      } catch (error) {
        if (!skipsMissingDocuments || getErrorCode(error) !== 'documentMissing') throw error;
      }
    }
    return results;
  }

  function replayMutations(mutations: readonly QueuedMutation[]): DocumentMaps {
    const writtenMaps = mapCollectionNames(() => new Map<string, StoredDocument>());
    const queueIndexes = new Map<string | undefined, number>(mutations.map(({ id }, index) => [id, index]));
    const getDocument = ({ collection, documentId }: Write): StoredDocument | undefined =>
      writtenMaps[collection].get(documentId) ?? cache.collections[collection].getEntry(documentId)?.document;
    // A document's mutations reach the server in order, so it contains its `lastMutationId` and all earlier ones.
    const getLastCachedIndex = ({ collection, documentId }: Write): number =>
      queueIndexes.get(cache.collections[collection].getEntry(documentId)?.lastMutationId) ?? -1;

    mutations.forEach(({ writes, failure }, queueIndex) => {
      const uncachedWrites = writes.filter((write) => getLastCachedIndex(write) < queueIndex);
      try {
        // A restart loses a pulled document that was not saved yet. The mutation's other writes must still show.
        const results = applyWrites(uncachedWrites, getDocument, { skipsMissingDocuments: !failure });
        results.forEach(({ collection, document }) => writtenMaps[collection].set(document.id, document));
      } catch {
        // The mutation no longer fits, so none of its writes show. Its push reports the reason.
      }
    });
    return writtenMaps;
  }

  function updateMap(name: CollectionName, writtenDocuments: ReadonlyMap<string, StoredDocument>): void {
    const previousMap = getLatestMaps()[name];
    const patch = new Map<string, StoredDocument | undefined>();
    writtenDocuments.forEach((_, id) => staleIds[name].add(id));
    for (const id of staleIds[name]) {
      const document = writtenDocuments.get(id) ?? cache.collections[name].getEntry(id)?.document;
      if (!isJsonEqual(previousMap.get(id), document)) patch.set(id, document);
    }
    // A written document is checked again next time, since its mutation may have left the queue.
    staleIds[name] = new Set(writtenDocuments.keys());
    if (patch.size > 0) latestMaps = { ...getLatestMaps(), [name]: patchMap(previousMap, patch) };
  }

  return {
    invalidateDocument(collection, id) {
      staleIds[collection].add(id);
    },
    buildCollections(mutations) {
      const writtenMaps = replayMutations(mutations);
      for (const name of COLLECTION_NAMES) updateMap(name, writtenMaps[name]);
      return getLatestMaps() as Collections;
    },
    checkWrites(writes) {
      applyWrites(writes, ({ collection, documentId }) => getLatestMaps()[collection].get(documentId));
    },
  };
}
