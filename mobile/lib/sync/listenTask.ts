import type { Unsubscribe } from '../services';
import { parseRemoteDocument } from './parseRemoteDocument';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import type { SyncContext } from './syncContext';
import type { ListenedCollection, RemoteDocument } from './syncTransport';

/** `updatedAt` is request time, so a commit can become visible after one with a later time. */
const CURSOR_OVERLAP_MICROS = 5 * 60 * 1_000_000;

/** Returns the task that keeps a listener on `collection`. A run succeeds on the first server snapshot. */
export function createListenTask(context: SyncContext, collection: ListenedCollection): RetryingTask {
  const { cache, queue, transport, stopSignal } = context;
  const task = createRetryingTask({ run: attachListener, onSettled: context.commitChanges, stopSignal });
  const getCursorMicros = (): number => cache.getCursor(collection)?.updatedAtMicros ?? 0;
  let unsubscribe: Unsubscribe | undefined;

  function receiveDocuments(documents: RemoteDocument[], attachedAtMicros: number): void {
    const entries = documents.map((document) => parseRemoteDocument(collection, document, queue));
    // Reaching `attachedAtMicros` keeps an old bulk write from staying in the overlap, to be read at every start.
    const updatedAtMicros = entries.reduce(
      (newestMicros, entry) => Math.max(newestMicros, entry.updatedAtMicros),
      Math.max(getCursorMicros(), attachedAtMicros),
    );
    context.putEntries(collection, entries);
    cache.setCursor(collection, { updatedAtMicros });
    context.commitChanges();
  }

  async function attachListener(): Promise<void> {
    if (stopSignal.isStopped()) return;
    const attachedAtMicros = cache.getNewestCursorMicros();
    await new Promise<void>((resolve, reject) => {
      unsubscribe = transport.listen({
        collection,
        sinceMicros: Math.max(0, getCursorMicros() - CURSOR_OVERLAP_MICROS),
        onDocuments(documents) {
          receiveDocuments(documents, attachedAtMicros);
          resolve();
        },
        onError(error) {
          // Before the first snapshot this fails the run. After it, a new run attaches a new listener.
          reject(error);
          task.requestRun();
        },
      });
    });
  }

  stopSignal.onStop(() => unsubscribe?.());
  return task;
}
