import { constants } from 'node:os';

type Cleanup = () => unknown;

/** A failure whose message tells the user what to do. It is printed without a stack trace. */
export class ScriptError extends Error {}

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run when the script ends for any reason. Cleanups run in reverse order. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Prints `error`, runs the cleanups and exits with code 1. */
export function failScript(error: unknown): Promise<void> {
  // Stopping a child process rejects the step that was waiting for it, which is no new failure.
  if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
  return exitScript(1);
}

/** Runs `main`, then the registered cleanups, also after a failure or a termination signal. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(0), failScript);
}
