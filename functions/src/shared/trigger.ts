import type { CloudEvent } from 'firebase-functions/core';
import { logError } from './logError';

/** Runs the body of a trigger that has `retry` set. A failure is delivered again until `event` is `maxEventAgeMs` old. */
export async function runRetriedTrigger(
  event: Pick<CloudEvent<unknown>, 'id' | 'time'>,
  handleEvent: () => Promise<void>,
  maxEventAgeMs = Infinity,
): Promise<void> {
  try {
    await handleEvent();
  } catch (error) {
    logError('Trigger failed', error);
    // The platform logs what is thrown, and the original message can quote personal data.
    if (Date.now() - Date.parse(event.time) < maxEventAgeMs) throw new Error(`Event ${event.id} will be retried`);
  }
}
