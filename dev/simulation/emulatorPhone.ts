import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import type { KeyValueStorage } from '@freguesia/mobile/lib/services';
import { createAccountSync } from '@freguesia/mobile/lib/sync/createAccountSync';
import type { AccountSync } from '@freguesia/mobile/lib/sync/syncState';
import { createMemoryNetwork } from '../standIns/memoryNetwork';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { waitUntil } from './delay';
import type { PhoneNetwork, SimulationBackend } from './simulationBackend';
import { listQueueStatuses } from './syncObservers';

export interface EmulatorPhone {
  sync: AccountSync;
  network: PhoneNetwork;
  storage: KeyValueStorage;
  /** Resolves once `count` of this process's transactions have settled. */
  waitForTransactions(count: number): Promise<void>;
  /** Resolves once every mutation is confirmed or has failed. */
  waitForPush(): Promise<void>;
}

/** Starts an engine that ends with the test, and resolves once it is ready. Pass a stopped phone to restart it. */
export async function startEmulatorPhone(
  context: TestContext,
  backend: SimulationBackend,
  device: Partial<Pick<EmulatorPhone, 'network' | 'storage'>> = {},
): Promise<EmulatorPhone> {
  const { network = await backend.createNetwork(), storage = createMemoryStorage() } = device;
  const transport = network.createTransport();
  let settledTransactionCount = 0;
  const sync = createAccountSync({
    accountId: backend.accountId,
    storage,
    transport: {
      ...transport,
      runTransaction: (update) => transport.runTransaction(update).finally(() => settledTransactionCount++),
    },
    clock: { now: Date.now },
    createId: randomUUID,
    connectivity: createMemoryNetwork(),
    applyWrite,
  });
  context.after(sync.stop);
  await waitUntil(() => sync.store.getState().loadStatus === 'ready');
  return {
    sync,
    network,
    storage,
    waitForTransactions: (count) => waitUntil(() => settledTransactionCount >= count),
    waitForPush: () => waitUntil(() => !listQueueStatuses(sync).includes('pending')),
  };
}
