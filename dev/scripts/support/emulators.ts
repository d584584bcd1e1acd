import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../devSettings';
import type { Hosts } from './hosts';
import { resolveFromRoot } from './paths';
import { registerCleanup } from './runScript';
import { startService } from './serviceProcess';

/** The CLI's default of 10 s is too short on a busy computer. */
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 120;

/** Returns the path of a configuration that binds `bindHost`. The CLI has no option for it. */
function prepareConfigFile(bindHost: string): string {
  const devConfigPath = resolveFromRoot('firebase.dev.json');
  if (bindHost === LOOPBACK_HOST) return devConfigPath;

  // The CLI reads rules and functions only from below the configuration's directory.
  const lanConfigPath = resolveFromRoot('firebase.lan.json');
  const config = JSON.parse(readFileSync(devConfigPath, 'utf8'));
  for (const emulatorName of ['auth', 'firestore', 'functions']) config.emulators[emulatorName].host = bindHost;
  writeFileSync(lanConfigPath, JSON.stringify(config));
  registerCleanup(() => rmSync(lanConfigPath));
  return lanConfigPath;
}

/** Resolves once the emulators accept requests. Their full output is in firebase-debug.log while they run. */
export function startEmulators(emulatorNames: string[], { bindHost, publicHost }: Hosts): Promise<void> {
  console.log(`Starting the Firebase emulators (${emulatorNames.join(', ')})...`);
  return startService({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      `--config=${prepareConfigFile(bindHost)}`,
      `--project=${DEV_PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
    ],
    env: { DEV_PUBLIC_HOST: publicHost, FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS) },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
    // Leaves the CLI's warnings and errors, and the functions' own logs (">") above debug level.
    ignoredPattern: /^(?![⚠⬢>]|Error|\s+at )|"severity":"DEBUG"/,
  });
}
