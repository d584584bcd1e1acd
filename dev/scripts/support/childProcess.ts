import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './paths';
import { listProcessTree, sendSignal } from './processTree';
import { registerCleanup, ScriptError } from './runScript';

const STOP_TIMEOUT_MS = 8_000;

/** Keeps firebase-admin, the Firebase CLI and the Expo CLI off the network. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export interface ProcessOptions {
  /** Names the process in error messages. */
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Receives stdout and stderr by line. Without it, the process writes to this script's own streams. */
  onOutputLine?: (line: string) => void;
}

/**
 * Runs a process until it exits, and rejects unless its exit code is 0.
 * If the script ends first, the process and its descendants are stopped.
 */
export async function runProcess({ name, command, args, cwd, env, onOutputLine }: ProcessOptions): Promise<void> {
  const outputMode = onOutputLine ? 'pipe' : 'inherit';
  const child = spawn(command, args, {
    cwd: cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio: ['ignore', outputMode, outputMode],
    // In its own process group, the child gets one SIGINT from us and none from the terminal.
    // A second SIGINT makes the Firebase CLI skip its clean shutdown.
    detached: true,
  });
  for (const stream of [child.stdout, child.stderr]) {
    if (stream && onOutputLine) createInterface({ input: stream }).on('line', onOutputLine);
  }
  const exited = once(child, 'exit');

  registerCleanup(async () => {
    if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
    // The Firestore emulator and Chromium have process groups of their own, and can outlive their parent.
    const treePids = listProcessTree(child.pid);
    sendSignal(-child.pid, 'SIGINT');
    await Promise.race([exited, delay(STOP_TIMEOUT_MS)]);
    for (const pid of treePids) sendSignal(pid, 'SIGKILL');
  });

  const [exitCode, signal] = await exited;
  if (exitCode !== 0) throw new ScriptError(`${name} ended with ${signal ?? `exit code ${exitCode}`}.`);
}
