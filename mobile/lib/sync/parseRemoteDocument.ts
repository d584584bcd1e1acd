import { COLLECTION_SCHEMAS, type CollectionName } from '@freguesia/domain/documents/collections';
import type { MutationQueue } from './mutationQueue';
import type { CacheEntry } from './shardedCollection';
import type { RemoteDocument } from './syncTransport';

/** Checks a server document against its schema, and records the latest mutation of `queue` that it contains. */
export function parseRemoteDocument(
  collection: CollectionName,
  { id, fields, updatedAtMicros, recentMutationIds }: RemoteDocument,
  queue: MutationQueue,
): CacheEntry {
  const result = COLLECTION_SCHEMAS[collection].safeParse(fields);
  if (!result.success) return { id, updatedAtMicros, isInvalid: true };
  const lastMutationId = recentMutationIds.filter((mutationId) => queue.getMutation(mutationId)).pop();
  return { id, updatedAtMicros, document: { id, ...result.data }, lastMutationId };
}
