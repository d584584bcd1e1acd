import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';
import { createFirestoreTransport, restartStreams } from '@freguesia/mobile/adapters/firestoreTransport';
import type { SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../devSettings';
import { waitForDelay } from './delay';
import { startLoopbackProxy } from './loopbackProxy';
import type { NetworkMode, PhoneNetwork } from './simulationBackend';

/** How long a commit has to reach the emulator before its connection is closed. */
const REPLY_HOLD_MS = 300;
/** The emulator can miss a commit that overlaps a listener's attachment. A new stream gets the current documents. */
const STREAM_RESTART_INTERVAL_MS = 20_000;

/** Connects the real SDK to the Firestore emulator through a proxy of its own. Both end with the test. */
export async function createEmulatorNetwork(
  context: TestContext,
  accountId: string,
  { isSignedIn = true } = {},
): Promise<PhoneNetwork> {
  const proxy = await startLoopbackProxy(DEV_PORTS.firestore);
  let mode: NetworkMode = 'online';
  context.after(proxy.close);
  // The SDK logs every dropped connection.
  setLogLevel('silent');

  function setMode(nextMode: NetworkMode): void {
    mode = nextMode;
    proxy.setMode(mode === 'losingReplies' ? 'online' : mode);
  }

  async function dropNextReply(): Promise<void> {
    proxy.setMode('holdingReplies');
    await waitForDelay(REPLY_HOLD_MS);
    proxy.setMode('offline');
    setMode(mode);
  }

  function createTransport(): SyncTransport {
    const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
    const firestore = getFirestore(app);
    connectFirestoreEmulator(
      firestore,
      LOOPBACK_HOST,
      proxy.port,
      isSignedIn ? { mockUserToken: { sub: accountId } } : {},
    );
    const restartTimer = setInterval(() => restartStreams(firestore), STREAM_RESTART_INTERVAL_MS);
    context.after(() => {
      clearInterval(restartTimer);
      return deleteApp(app);
    });
    const transport = createFirestoreTransport(firestore, accountId);
    return {
      ...transport,
      runTransaction: (update) =>
        transport.runTransaction(async (transaction) => {
          const result = await update(transaction);
          // The SDK sends the commit as soon as this callback returns.
          if (mode === 'losingReplies') void dropNextReply();
          return result;
        }),
    };
  }

  return { createTransport, setMode };
}
