import { parseRemoteDocument } from './parseRemoteDocument';
import type { CacheEntry } from './shardedCollection';
import type { SyncContext } from './syncContext';
import type { PageSource } from './syncTransport';

export const PAGE_SIZE = 300;

export interface PagedLoad {
  source: PageSource;
  sinceMicros: number;
  /** The pages received so far. They enter the cache together, since each page alone would rewrite every shard. */
  entries: CacheEntry[];
}

/** Appends the remaining pages to `load.entries`. After a rejection, a call with the same `load` resumes it. */
export async function fetchRemainingPages(
  { transport, queue }: SyncContext,
  { source, sinceMicros, entries }: PagedLoad,
  onPage?: (documentCount: number) => void,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const startAfter = entries[entries.length - 1] ?? null;
    const documents = await transport.fetchPage({ source, sinceMicros, startAfter, pageSize: PAGE_SIZE });
    entries.push(...documents.map((document) => parseRemoteDocument(source.collection, document, queue)));
    onPage?.(documents.length);
    isComplete = documents.length < PAGE_SIZE;
  }
}
