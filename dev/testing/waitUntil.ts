import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `readValue` and returns its first truthy result. `description` names that result in the timeout error. */
export async function waitUntil<Value>(
  readValue: () => Promise<Value | undefined>,
  { description, timeoutMs }: { description: string; timeoutMs: number },
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
