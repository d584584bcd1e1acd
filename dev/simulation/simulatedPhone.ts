import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import type { KeyValueStorage } from '@freguesia/mobile/lib/services';
import { createAccountSync } from '@freguesia/mobile/lib/sync/createAccountSync';
import type { AccountSync, MutationDraft, SyncState } from '@freguesia/mobile/lib/sync/syncState';
import type { Random } from '../demo/random';
import { createMemoryNetwork } from '../standIns/memoryNetwork';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { waitForDelay, waitForever } from './delay';
import type { NetworkMode, PhoneNetwork } from './simulationBackend';
import { START_TIME } from './virtualTime';

const MAX_CLOCK_ERROR_MS = 400 * 24 * 60 * 60 * 1000;

interface SimulatedPhoneOptions {
  accountId: string;
  network: PhoneNetwork;
  random: Random;
  maxStorageLatencyMs: number;
  /** Called with every state that the screen would show. */
  onState(state: SyncState): void;
}

/** The real sync engine on faulty storage, in an app process that restarts whenever it is killed. */
export interface SimulatedPhone {
  getSync(): AccountSync;
  /** Never settles if the process is killed while it is storing the mutations. */
  enqueueMutations(mutations: (MutationDraft & { id: string })[]): Promise<void>;
  isSaving(): boolean;
  setNetworkMode(mode: NetworkMode): void;
  setStorageFailureProbability(probability: number): void;
  /** Kills the process once `writeCount` more storage writes have taken effect. */
  scheduleKill(writeCount: number): void;
  restartProcess(): void;
}

export function createSimulatedPhone(options: SimulatedPhoneOptions): SimulatedPhone {
  const { accountId, network, random, maxStorageLatencyMs, onState } = options;
  const storage = createMemoryStorage();
  const connectivity = createMemoryNetwork();
  let storageFailureProbability = 0;
  let writeCountUntilKill = Infinity;
  let currentProcessId = 0;
  /** The ids that the save in progress has yet to take, or null between saves. */
  let unusedMutationIds: string[] | null = null;
  let sync = startProcess();

  function createProcessStorage(processId: number): KeyValueStorage {
    async function runWrite(write: () => Promise<void>): Promise<void> {
      await waitForDelay(random.nextInteger(0, maxStorageLatencyMs));
      if (processId !== currentProcessId) return waitForever();
      if (random.nextBoolean(storageFailureProbability)) throw new Error('The storage is full');
      await write();
      writeCountUntilKill -= 1;
      if (writeCountUntilKill === 0) restartProcess();
      if (processId !== currentProcessId) return waitForever();
    }
    return {
      ...storage,
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItem: (key) => runWrite(() => storage.removeItem(key)),
    };
  }

  function startProcess(): AccountSync {
    const accountSync = createAccountSync({
      accountId,
      applyWrite,
      storage: createProcessStorage(currentProcessId),
      transport: network.createTransport(),
      clock: { now: () => START_TIME + random.nextInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS) },
      createId: () => unusedMutationIds?.shift() as string,
      connectivity,
    });
    accountSync.store.subscribe((state) => accountSync === sync && onState(state));
    return accountSync;
  }

  function restartProcess(): void {
    currentProcessId += 1;
    unusedMutationIds = null;
    // This only ends its timers and listeners: its storage no longer accepts writes, and a sent commit still applies.
    void sync.stop();
    sync = startProcess();
  }

  return {
    getSync: () => sync,
    enqueueMutations(mutations) {
      unusedMutationIds = mutations.map(({ id }) => id);
      return sync.enqueueMutations(mutations).finally(() => (unusedMutationIds = null));
    },
    isSaving: () => unusedMutationIds !== null,
    setNetworkMode(mode) {
      network.setMode(mode);
      connectivity.setOnline(mode !== 'offline');
    },
    setStorageFailureProbability(probability) {
      storageFailureProbability = probability;
    },
    scheduleKill(writeCount) {
      writeCountUntilKill = writeCount;
    },
    restartProcess,
  };
}
