/** Uses the global `setTimeout`, which fake timers replace. */
export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Polls `isMet`, and rejects if it is still false after `timeoutMs`. */
export async function waitUntil(isMet: () => unknown, { timeoutMs = 60_000, intervalMs = 20 } = {}): Promise<void> {
  for (let elapsedMs = 0; !(await isMet()); elapsedMs += intervalMs) {
    if (elapsedMs >= timeoutMs) throw new Error(`Not met within timeoutMs ${timeoutMs}: ${String(isMet)}`);
    await waitForDelay(intervalMs);
  }
}
