import type { CollectionName, DocumentFields } from '@freguesia/domain/documents/collections';
import type { Write } from '@freguesia/domain/writes/write';
import type { BoundedTransport } from './boundedTransport';
import type { DocumentCache } from './documentCache';
import type { MutationQueue } from './mutationQueue';
import type { CacheEntry } from './shardedCollection';
import type { StopSignal } from './stopSignal';

/** Returns the document's fields after `write`, or throws a `CodedError` when it does not fit. Must be pure. */
export type ApplyWrite = (currentDocument: DocumentFields | undefined, write: Write) => DocumentFields;

/** What push and pull share. */
export interface SyncContext {
  cache: DocumentCache;
  queue: MutationQueue;
  transport: BoundedTransport;
  applyWrite: ApplyWrite;
  stopSignal: StopSignal;
  /** Puts `entries` in the cache. They show and are saved on the next `commitChanges`. */
  putEntries(collection: CollectionName, entries: readonly CacheEntry[]): void;
  /** Publishes the state, and starts saving the cache. */
  commitChanges(): void;
}
