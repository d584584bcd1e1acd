import { existsSync } from 'node:fs';
import { findExecutable } from './prerequisites';
import { ScriptError } from './runScript';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Only loopback resolves: the Firestore SDK requests an outside image when its connection drops. */
const LAUNCH_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
  '--disable-quic',
];

/** Returns Playwright's launch options for the browser in CHROMIUM_PATH, or else the installed Chromium or Chrome. */
export function findChromium(): { executablePath: string; args: string[] } {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...COMMAND_NAMES.map(findExecutable), ...MACOS_PATHS];
  const executablePath = candidatePaths.find((candidatePath) => candidatePath && existsSync(candidatePath));
  if (!executablePath) {
    throw new ScriptError('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
