import { COLLECTION_NAMES } from './documentCache';
import { createListenTask } from './listenTask';
import { fetchRemainingPages, type PagedLoad } from './pagedLoad';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import type { SyncContext } from './syncContext';

const PAGED_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'account' && name !== 'networkProducts');

/** Pulls every collection but the networks' products: a paged first load, then a listener. */
interface CollectionPull {
  tasks: RetryingTask[];
  start(): void;
  /** Returns whether the cache holds every collection in full, as of some server time. */
  isCacheComplete(): boolean;
  getPulledDocumentCount(): number;
}

export function createCollectionPull(context: SyncContext): CollectionPull {
  const { cache, stopSignal, commitChanges } = context;
  const accountTask = createListenTask(context, 'account');
  const listenTasks = PAGED_COLLECTIONS.map((collection) => createListenTask(context, collection));
  const firstLoadTasks = PAGED_COLLECTIONS.map(createFirstLoadTask);
  const areFirstLoadsComplete = (): boolean => PAGED_COLLECTIONS.every((collection) => cache.getCursor(collection));
  let pulledDocumentCount = 0;

  /** Listeners attach together, so that each one knows the newest server time of all collections. */
  function startListenersIfLoaded(): void {
    if (areFirstLoadsComplete()) listenTasks.forEach((task) => task.requestRun());
  }

  function reportProgress(documentCount: number): void {
    pulledDocumentCount += documentCount;
    commitChanges();
  }

  function createFirstLoadTask(collection: (typeof PAGED_COLLECTIONS)[number]): RetryingTask {
    const load: PagedLoad = { source: { collection }, sinceMicros: 0, entries: [] };
    async function loadCollection(): Promise<void> {
      if (cache.getCursor(collection)) return;
      await fetchRemainingPages(context, load, reportProgress);
      const entries = load.entries.splice(0);
      context.putEntries(collection, entries);
      cache.setCursor(collection, { updatedAtMicros: entries[entries.length - 1]?.updatedAtMicros ?? 0 });
      startListenersIfLoaded();
    }
    return createRetryingTask({ run: loadCollection, onSettled: commitChanges, stopSignal });
  }

  return {
    tasks: [accountTask, ...firstLoadTasks, ...listenTasks],
    start() {
      [accountTask, ...firstLoadTasks].forEach((task) => task.requestRun());
      startListenersIfLoaded();
    },
    isCacheComplete: () => areFirstLoadsComplete() && cache.getCursor('account') !== undefined,
    getPulledDocumentCount: () => pulledDocumentCount,
  };
}
