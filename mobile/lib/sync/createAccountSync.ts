import { CodedError } from '@freguesia/domain/codedError';
import type { Clock, ConnectivityService, KeyValueStorage } from '../services';
import { createBoundedTransport } from './boundedTransport';
import { buildMutation } from './buildMutation';
import { createCatalogTask, listLoadingNetworkIds, listOutdatedNetworks } from './catalogPull';
import { createCollectionPull } from './collectionPull';
import { COLLECTION_NAMES, createDocumentCache } from './documentCache';
import { buildDocumentStatuses, listDependentMutations } from './mutationDependencies';
import { createMutationQueue } from './mutationQueue';
import { createOverlay } from './overlay';
import { createPushTask } from './pushTask';
import { createRetryingTask, MAX_BACKOFF_MS } from './retryingTask';
import { createStopSignal } from './stopSignal';
import { removeAccountKeys } from './storageKeys';
import type { ApplyWrite, SyncContext } from './syncContext';
import { buildDocumentPath, type AccountSync, type MutationDraft } from './syncState';
import { createSyncStore, setChangedFields } from './syncStore';
import type { SyncTransport } from './syncTransport';

export interface AccountSyncOptions {
  accountId: string;
  storage: KeyValueStorage;
  transport: SyncTransport;
  clock: Clock;
  createId(): string;
  connectivity: ConnectivityService;
  applyWrite: ApplyWrite;
}

/** Starts syncing at once. At most one instance may run for one account and storage. */
export function createAccountSync(options: AccountSyncOptions): AccountSync {
  const { accountId, storage, clock, createId, connectivity, applyWrite } = options;
  const stopSignal = createStopSignal();
  const store = createSyncStore();
  const cache = createDocumentCache(storage, accountId);
  const queue = createMutationQueue(storage, accountId);
  const overlay = createOverlay(cache, applyWrite);
  const context: SyncContext = {
    cache,
    queue,
    transport: createBoundedTransport(options.transport, stopSignal),
    applyWrite,
    stopSignal,
    commitChanges,
    putEntries(collection, entries) {
      for (const entry of entries) {
        cache.collections[collection].putEntry(entry);
        overlay.invalidateDocument(collection, entry.id);
      }
      // A reactivated account accepts the writes that were waiting.
      if (collection === 'account' && store.getState().isOnline) pushTask.skipDelay();
    },
  };
  const collectionPull = createCollectionPull(context);
  const catalogTask = createCatalogTask(context, () => store.getState().collections);
  const pullTasks = [...collectionPull.tasks, catalogTask];
  const pushTask = createPushTask(context);
  const loadTask = createRetryingTask({ run: loadStorage, onSettled: publishStorageError, stopSignal });
  const saveTask = createRetryingTask({ run: saveStorage, onSettled: publishStorageError, stopSignal });
  let isLoaded = false;
  let lastQueueChange: Promise<unknown> = Promise.resolve();
  let stopCompletion: Promise<unknown> | undefined;

  async function loadStorage(): Promise<void> {
    const storedKeys = await storage.getAllKeys();
    await Promise.all([cache.load(storedKeys), queue.load(storedKeys, clock.now())]);
    isLoaded = true;
    publishState();
    collectionPull.start();
    requestPush();
  }

  async function saveStorage(): Promise<void> {
    if (isLoaded) await queue.removeConfirmed(cache.save);
  }

  function publishStorageError(): void {
    setChangedFields(store, { hasStorageError: loadTask.hasFailed() || saveTask.hasFailed() });
  }

  function publishState(): void {
    if (stopSignal.isStopped()) return;
    const unsentMutations = queue.listMutations();
    const collections = overlay.buildCollections(unsentMutations);
    const loadingNetworkIds = listLoadingNetworkIds(collections, cache);
    // The first sync includes the catalogs, since costs and reminders depend on them.
    const isCatalogPending = store.getState().loadStatus === 'firstSync' && loadingNetworkIds.length > 0;
    setChangedFields(store, {
      collections,
      loadStatus: collectionPull.isCacheComplete() && !isCatalogPending ? 'ready' : 'firstSync',
      pulledDocumentCount: collectionPull.getPulledDocumentCount(),
      loadingNetworkIds,
      unsentMutations,
      documentStatuses: buildDocumentStatuses(unsentMutations),
      invalidDocumentPaths: COLLECTION_NAMES.flatMap((name) =>
        Array.from(cache.collections[name].invalidIds, (id) => buildDocumentPath(name, id)),
      ),
      hasPullError: pullTasks.some((task) => task.hasFailed()),
    });
    if (listOutdatedNetworks(collections, cache).length > 0) catalogTask.requestRun();
  }

  function commitChanges(): void {
    publishState();
    saveTask.requestRun();
  }

  /** Connectivity is only a hint, so a phone that reports being offline still tries, after the longest backoff. */
  function requestPush(): void {
    pushTask.requestRun(store.getState().isOnline ? 0 : MAX_BACKOFF_MS);
  }

  /** Runs `change` after all earlier ones, so that each is checked against their result. */
  function changeQueue(change: () => Promise<void>): Promise<void> {
    const result = lastQueueChange.then(async () => {
      await loadTask.waitForRun();
      if (!isLoaded || stopSignal.isStopped()) throw new CodedError('storageFailed', 'The mutation queue is not open');
      try {
        await change();
      } finally {
        publishState();
        requestPush();
      }
    });
    lastQueueChange = Promise.allSettled([result]);
    return result;
  }

  function enqueueMutations(drafts: readonly MutationDraft[]): Promise<void> {
    return changeQueue(async () => {
      const mutations = drafts.map((draft) => buildMutation(draft, createId(), clock.now()));
      overlay.checkWrites(mutations.flatMap((mutation) => mutation.writes));
      for (const mutation of mutations) await queue.appendMutation(mutation);
    });
  }

  function syncNow(): void {
    options.transport.reconnect();
    [loadTask, saveTask, pushTask, ...pullTasks].forEach((task) => task.skipDelay());
  }

  async function stop(): Promise<void> {
    stopSignal.stop();
    const storageUsers = [lastQueueChange, loadTask.waitForRun(), pushTask.waitForRun(), saveTask.waitForRun()];
    // If the last save fails, the next start pulls and confirms the same changes again.
    stopCompletion ??= Promise.all(storageUsers).then(() => Promise.allSettled([saveStorage()]));
    await stopCompletion;
  }

  stopSignal.onStop(
    connectivity.subscribe((isOnline) => {
      setChangedFields(store, { isOnline });
      if (isOnline) syncNow();
    }),
  );
  loadTask.requestRun();

  return {
    store,
    enqueueMutation: (draft) => enqueueMutations([draft]),
    enqueueMutations,
    retryMutation: (mutationId) => changeQueue(() => queue.clearFailure(mutationId)),
    listDependentMutations: (mutationId) => listDependentMutations(queue.listMutations(), mutationId),
    discardMutation: (mutationId) => changeQueue(() => queue.removeFailed(mutationId)),
    syncNow,
    stop,
    async clearStorage() {
      await stop();
      await removeAccountKeys(storage, accountId);
    },
  };
}
