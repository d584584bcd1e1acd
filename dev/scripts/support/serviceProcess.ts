import { stripVTControlCharacters } from 'node:util';
import { runProcess, type ProcessOptions } from './childProcess';
import { failScript, ScriptError } from './runScript';

/** Covers the Firebase CLI's download of the Firestore emulator on its first run. */
const START_TIMEOUT_MS = 600_000;

interface ServiceOptions extends Omit<ProcessOptions, 'onOutputLine'> {
  /** Matches the output line that the service prints once it accepts requests. */
  readyPattern: RegExp;
  /** Matches a start-up failure after which the service keeps running. */
  failurePattern?: RegExp;
  /** Matches the lines not to print once the service is ready. */
  ignoredPattern?: RegExp;
}

/**
 * Starts a long-running process, and resolves once it is ready. Its start-up output is printed only on failure.
 * The script fails if the process exits at any time.
 */
export function startService({
  readyPattern,
  failurePattern,
  ignoredPattern,
  ...options
}: ServiceOptions): Promise<void> {
  const startupLines: string[] = [];
  let isReady = false;

  function failService(): void {
    const lines = isReady
      ? [`${options.name} stopped unexpectedly.`]
      : [...startupLines, `${options.name} did not start.`];
    void failScript(new ScriptError(lines.join('\n')));
  }

  return new Promise((resolve) => {
    const startTimer = setTimeout(failService, START_TIMEOUT_MS);

    function handleOutputLine(outputLine: string): void {
      const line = stripVTControlCharacters(outputLine);
      if (isReady) {
        if (line.trim() && !ignoredPattern?.test(line)) console.log(line);
        return;
      }
      startupLines.push(line);
      if (failurePattern?.test(line)) failService();
      if (readyPattern.test(line)) {
        isReady = true;
        clearTimeout(startTimer);
        resolve();
      }
    }

    runProcess({ ...options, onOutputLine: handleOutputLine }).then(failService, failService);
  });
}
