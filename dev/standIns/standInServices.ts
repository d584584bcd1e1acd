import type { Services } from '@freguesia/mobile/lib/services';
import { version as appVersion } from '@freguesia/mobile/package.json';
import type { AccountData } from '../demo/accountData';
import { DEV_SUPPORT_EMAIL } from '../devSettings';
import { createFailureInjector, type FailureInjector } from './failureInjector';
import { createMemoryAuth } from './memoryAuth';
import { createDemoPhoto, createMemoryMediaStore } from './memoryMediaStore';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemoryServer, type MemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';
import { SCENARIOS, STAND_IN_DEFAULTS, type ScenarioName } from './scenarios';
import { createStandInFunctions, type FunctionControls } from './standInFunctions';
import { createStandInHandlers } from './standInHandlers';
import { createStandInPhone, type PhoneControls, type PhoneOptions } from './standInPhone';

const ACCOUNT_ID = 'demo-account';
const STORE_BASE_URL = 'https://loja.example.com';

export interface StandInOptions extends Partial<PhoneOptions> {
  /** Defaults to `demo`. */
  scenario?: ScenarioName;
  /** Each collection given replaces the scenario's. */
  accountData?: Partial<AccountData>;
  /** The clock stays at this time until `setNow`. */
  now?: number;
  photoBaseUrl?: string;
}

export interface StandInControls extends PhoneControls, FunctionControls {
  server: MemoryServer;
  accountId: string;
  /** Switches connectivity, the server, the functions and uploads together. */
  setOnline(isOnline: boolean): void;
  setNow(now: number): void;
  listMediaKeys(): string[];
}

function createFailableStorage(failures: FailureInjector): Services['storage'] {
  const storage = createMemoryStorage();
  return {
    ...storage,
    async setItem(key, value) {
      failures.throwIfFailing('storage');
      await storage.setItem(key, value);
    },
  };
}

/** Returns complete in-memory services, and the controls that configure and observe them. */
export function createStandInServices(options: StandInOptions = {}): { services: Services; controls: StandInControls } {
  const scenario = SCENARIOS[options.scenario ?? 'demo'];
  const photoBaseUrl = options.photoBaseUrl ?? STAND_IN_DEFAULTS.photoBaseUrl;
  const choosePhoto = options.choosePhoto ?? (async () => createDemoPhoto(photoBaseUrl));
  let now = options.now ?? STAND_IN_DEFAULTS.now;
  let idCount = 0;

  const clock = { now: () => now };
  const failures = createFailureInjector();
  const network = createMemoryNetwork();
  const server = createMemoryServer({ clock });
  const mediaStore = createMemoryMediaStore(photoBaseUrl, network, failures);
  const functions = createStandInFunctions(createStandInHandlers(server, ACCOUNT_ID, clock), network);
  const phone = createStandInPhone({ ...options, choosePhoto }, clock, failures);

  server.loadAccount(ACCOUNT_ID, { ...scenario.buildAccount({ now, photoBaseUrl }), ...options.accountData });
  if (scenario.isServerStalled) server.setMode('stalled');

  const services: Services = {
    ...phone.services,
    settings: { storeBaseUrl: STORE_BASE_URL, supportEmail: DEV_SUPPORT_EMAIL, appVersion },
    clock,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    storage: createFailableStorage(failures),
    connectivity: network,
    auth: createMemoryAuth(scenario.isSignedOut ? null : ACCOUNT_ID, network),
    callFunction: functions.callFunction,
    createSyncTransport: (accountId) => server.createTransport(accountId),
    createMediaStore: () => mediaStore,
  };

  const controls: StandInControls = {
    ...phone.controls,
    ...functions.controls,
    server,
    accountId: ACCOUNT_ID,
    setOnline(isOnline) {
      server.setMode(isOnline ? 'online' : 'unreachable');
      network.setOnline(isOnline);
    },
    setNow(newNow) {
      now = newNow;
    },
    listMediaKeys: mediaStore.listKeys,
  };
  return { services, controls };
}
