import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../devSettings';
import { runProcess } from './childProcess';
import { assertEmulatorToolsInstalled, assertPortsAvailable } from './prerequisites';
import { ScriptError } from './runScript';

/** Covers the CLI's download of the Firestore emulator on its first run. */
const START_TIMEOUT_MS = 300_000;

interface EmulatorOptions {
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
}

/** Resolves once the emulators accept requests. They stop when the script ends. */
export async function startEmulators({ emulatorNames }: EmulatorOptions): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsAvailable(LOOPBACK_HOST, [...emulatorNames, 'firestoreWebSocket', 'emulatorHub']);
  console.log(`Starting the Firebase emulators (${emulatorNames.join(', ')})...`);

  const startupLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    const rejectStartup = (): void =>
      reject(new ScriptError(`${startupLines.join('\n')}\nThe Firebase emulators did not start.`));
    runProcess({
      name: 'The Firebase CLI',
      command: 'firebase',
      args: [
        'emulators:start',
        '--config',
        'firebase.dev.json',
        '--project',
        DEV_PROJECT_ID,
        '--only',
        emulatorNames.join(','),
      ],
      onOutputLine: (line) => {
        startupLines.push(stripVTControlCharacters(line));
        if (line.includes('All emulators ready')) resolve();
      },
    }).then(rejectStartup, rejectStartup);
    delay(START_TIMEOUT_MS).then(rejectStartup);
  });
}
