import { findSendableMutation } from './mutationDependencies';
import { parseRemoteDocument } from './parseRemoteDocument';
import { pushMutation } from './pushMutation';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import type { SyncContext } from './syncContext';

/** Returns the task that sends the queue, one mutation at a time and in order. */
export function createPushTask(context: SyncContext): RetryingTask {
  const { queue, stopSignal } = context;
  const task = createRetryingTask({ run: pushNextMutation, stopSignal });

  async function pushNextMutation(): Promise<void> {
    const mutation = findSendableMutation(queue.listMutations());
    if (!mutation) return;

    const outcome = await pushMutation(context, mutation);
    if ('failure' in outcome) {
      await queue.markFailed(mutation.id, outcome.failure);
    } else {
      for (const { key, document } of outcome.results) {
        if (document) context.putEntries(key.collection, [parseRemoteDocument(key.collection, document, queue)]);
      }
      queue.markConfirmed(mutation.id);
    }
    context.commitChanges();
    task.requestRun();
  }

  return task;
}
