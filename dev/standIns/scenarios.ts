import type { AccountData, DemoOptions } from '../demo/accountData';
import { buildDemoAccount } from '../demo/demoAccount';
import { buildEmptyAccount } from '../demo/emptyAccount';
import { ACCOUNT_SIZES, generateAccount } from '../demo/generatedAccount';
import { buildOverflowAccount } from '../demo/overflowAccount';

interface Scenario {
  buildAccount(options: DemoOptions): AccountData;
  isSignedOut?: boolean;
  isServerStalled?: boolean;
}

/** The time and photos of screen tests and screenshots: Tuesday, 12 January 2027, 9:41 in São Paulo. */
export const STAND_IN_DEFAULTS: DemoOptions = {
  now: Date.parse('2027-01-12T09:41:00-03:00'),
  photoBaseUrl: '/demo-photos',
};

export type ScenarioName = 'demo' | 'empty' | 'overflow' | 'usual' | 'large' | 'signedOut' | 'newUser' | 'loading';

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  demo: { buildAccount: buildDemoAccount },
  empty: { buildAccount: buildEmptyAccount },
  overflow: { buildAccount: buildOverflowAccount },
  usual: { buildAccount: (options) => generateAccount({ ...options, ...ACCOUNT_SIZES.usual, seed: 1 }) },
  large: { buildAccount: (options) => generateAccount({ ...options, ...ACCOUNT_SIZES.large, seed: 1 }) },
  signedOut: { buildAccount: buildDemoAccount, isSignedOut: true },
  newUser: { buildAccount: (options) => ({ ...buildEmptyAccount(options), account: [] }) },
  loading: { buildAccount: buildDemoAccount, isServerStalled: true },
};

export function parseScenarioName(text: string): ScenarioName {
  const scenarioNames = Object.keys(SCENARIOS);
  if (!scenarioNames.includes(text)) {
    throw new RangeError(`scenario must be one of ${scenarioNames.join(', ')}, received ${text}`);
  }
  return text as ScenarioName;
}
