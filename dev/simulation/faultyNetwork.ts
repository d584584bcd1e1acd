import { CodedError } from '@freguesia/domain/codedError';
import type { Unsubscribe } from '@freguesia/mobile/lib/services';
import type { ListenRequest, SyncTransaction, SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import type { Random } from '../demo/random';
import { waitForDelay, waitForever } from './delay';
import type { NetworkMode, PhoneNetwork } from './simulationBackend';

const MAX_LATENCY_MS = 400;
const RECONNECT_INTERVAL_MS = 2000;
const LISTENER_ERROR_PROBABILITY = 0.03;

/** Puts latency, outages, stalls, lost replies and listener errors between a phone and `transport`. */
export function createFaultyNetwork(transport: SyncTransport, random: Random): PhoneNetwork {
  let mode: NetworkMode = 'online';

  async function transmitMessage(): Promise<void> {
    await waitForDelay(random.nextInteger(1, MAX_LATENCY_MS));
    while (mode === 'stalled') await waitForDelay(RECONNECT_INTERVAL_MS);
    if (mode === 'offline') throw new Error('The network is offline');
  }

  async function sendRequest<Result>(handleRequest: () => Promise<Result>): Promise<Result> {
    await transmitMessage();
    return handleRequest().finally(transmitMessage);
  }

  async function runTransaction<Result>(update: (transaction: SyncTransaction) => Promise<Result>): Promise<Result> {
    const result = await transport.runTransaction((transaction) =>
      update({
        ...transaction,
        isMutationApplied: (mutationId) => sendRequest(() => transaction.isMutationApplied(mutationId)),
        readDocument: (key) => sendRequest(() => transaction.readDocument(key)),
      }).finally(transmitMessage),
    );
    await transmitMessage();
    if (mode !== 'losingReplies') return result;
    // An HTTP client may resend a commit whose reply was lost, and the rules deny the second copy.
    if (random.nextBoolean(0.4)) throw new CodedError('permissionDenied', 'The commit was sent twice');
    if (random.nextBoolean(0.8)) throw new Error('The connection was reset');
    return waitForever();
  }

  function listen(request: ListenRequest): Unsubscribe {
    let lastDelivery = Promise.resolve();
    let isListening = true;
    const unsubscribe = transport.listen({
      ...request,
      onDocuments(documents) {
        lastDelivery = lastDelivery.then(async () => {
          await waitForDelay(random.nextInteger(1, MAX_LATENCY_MS * 3));
          while (isListening && (mode === 'offline' || mode === 'stalled')) await waitForDelay(RECONNECT_INTERVAL_MS);
          if (!isListening) return;
          if (!random.nextBoolean(LISTENER_ERROR_PROBABILITY)) return request.onDocuments(documents);
          stopListening();
          request.onError(new Error('The listener was ended'));
        });
      },
    });

    function stopListening(): void {
      isListening = false;
      unsubscribe();
    }
    return stopListening;
  }

  return {
    createTransport: () => ({
      ...transport,
      runTransaction,
      listen,
      fetchPage: (request) => sendRequest(() => transport.fetchPage(request)),
    }),
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
