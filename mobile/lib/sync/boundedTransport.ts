import { CodedError } from '@freguesia/domain/codedError';
import { runWithTimeout } from '../runWithTimeout';
import type { StopSignal } from './stopSignal';
import type { SyncTransaction, SyncTransport } from './syncTransport';

const PAGE_TIMEOUT_MS = 90_000;

export interface BoundedTransport extends Pick<SyncTransport, 'fetchPage' | 'listen'> {
  runTransaction<Result>(update: (transaction: SyncTransaction) => Promise<Result>, timeoutMs: number): Promise<Result>;
}

/** Returns `transport` with requests that reject after a timeout, or as soon as the sync stops. */
export function createBoundedTransport(transport: SyncTransport, stopSignal: StopSignal): BoundedTransport {
  const pendingRejecters = new Set<(error: Error) => void>();
  const createAbandonedError = (): Error => new CodedError('unreachable', 'The request was abandoned');
  stopSignal.onStop(() => pendingRejecters.forEach((reject) => reject(createAbandonedError())));

  function sendRequest<Result>(send: () => Promise<Result>, timeoutMs: number): Promise<Result> {
    if (stopSignal.isStopped()) return Promise.reject(createAbandonedError());
    const reply = new Promise<Result>((resolve, reject) => {
      pendingRejecters.add(reject);
      send()
        .finally(() => pendingRejecters.delete(reject))
        .then(resolve, reject);
    });
    return runWithTimeout(reply, timeoutMs);
  }

  return {
    async runTransaction(update, timeoutMs) {
      let isAbandoned = false;
      const updateUnlessAbandoned: typeof update = async (transaction) => {
        const result = await update(transaction);
        // Reads that outlast the timeout must not lead to a commit: the mutation may have been discarded since.
        if (isAbandoned) throw createAbandonedError();
        return result;
      };
      try {
        return await sendRequest(() => transport.runTransaction(updateUnlessAbandoned), timeoutMs);
      } finally {
        isAbandoned = true;
      }
    },
    fetchPage: (request) => sendRequest(() => transport.fetchPage(request), PAGE_TIMEOUT_MS),
    listen: (request) => transport.listen(request),
  };
}
