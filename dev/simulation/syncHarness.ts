import type { TestContext } from 'node:test';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import { createAccountSync, type AccountSyncOptions } from '@freguesia/mobile/lib/sync/createAccountSync';
import type { AccountSync } from '@freguesia/mobile/lib/sync/syncState';
import type { SyncTransport } from '@freguesia/mobile/lib/sync/syncTransport';
import type { AccountData } from '../demo/accountData';
import { createMemoryNetwork } from '../standIns/memoryNetwork';
import { createMemoryServer, type MemoryServer } from '../standIns/memoryServer';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { INITIAL_ACCOUNT_DATA } from './simulationBackend';
import { installVirtualTime } from './virtualTime';

export const ACCOUNT_ID = 'account-1';

/** One phone and the memory server in virtual time, for the engine's unit tests. */
interface SyncHarness {
  server: MemoryServer;
  transport: SyncTransport;
  /** The phone's storage. */
  storedItems: Map<string, string>;
  /** Starts an engine, and resolves once it is idle. */
  startSync(overrides?: Partial<AccountSyncOptions>): Promise<AccountSync>;
  /** Sets both what the phone reports and whether it reaches the server. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Runs everything that is due within `durationMs`. */
  advanceTime(durationMs?: number): Promise<void>;
}

export function createSyncHarness(context: TestContext, accountData: Partial<AccountData> = {}): SyncHarness {
  const fakeClock = installVirtualTime();
  const clock = { now: (): number => fakeClock.now };
  const server = createMemoryServer({ clock });
  const transport = server.createTransport(ACCOUNT_ID);
  const storedItems = new Map<string, string>();
  const connectivity = createMemoryNetwork();
  let mutationCount = 0;
  server.loadAccount(ACCOUNT_ID, { ...INITIAL_ACCOUNT_DATA, ...accountData });
  context.after(() => fakeClock.uninstall());

  async function advanceTime(durationMs = 0): Promise<void> {
    await fakeClock.tickAsync(durationMs);
  }

  return {
    server,
    transport,
    storedItems,
    advanceTime,
    async startSync(overrides) {
      const sync = createAccountSync({
        accountId: ACCOUNT_ID,
        storage: createMemoryStorage(storedItems),
        transport,
        clock,
        createId: () => `mutation-${++mutationCount}`,
        connectivity,
        applyWrite,
        ...overrides,
      });
      await advanceTime();
      return sync;
    },
    setOnline(isOnline) {
      server.setMode(isOnline ? 'online' : 'unreachable');
      connectivity.setOnline(isOnline);
      return advanceTime();
    },
  };
}
