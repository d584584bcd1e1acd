import { randomBytes } from 'node:crypto';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { requestCode } from '../src/auth/requestCode';
import { verifyCode } from '../src/auth/verifyCode';

export const DEMO_OPTIONS = { now: Date.now(), photoBaseUrl: 'http://127.0.0.1:8081/demo-photos' };

export function createUniqueName() {
  return `teste-${randomBytes(8).toString('hex')}`;
}

export function createUniqueEmail() {
  return `${createUniqueName()}@example.com`;
}

export function createManualClock(nowMs = Date.now()) {
  return { now: () => nowMs, advanceTime: (durationMs: number) => (nowMs += durationMs) };
}

export function seedEmptyAccount(accountOverrides = {}) {
  const accountData = buildEmptyAccount(DEMO_OPTIONS);
  const account = [{ ...accountData.account[0], ...accountOverrides }];
  return seedAccount({ ...accountData, account, networks: [], networkProducts: [] });
}

/** Starts `callCount` calls at once, and counts them by their `errorCode`, or as `fulfilled`. */
export async function countConcurrentOutcomes(callCount: number, call: (index: number) => Promise<unknown>) {
  const results = await Promise.allSettled(Array.from({ length: callCount }, (_, index) => call(index)));
  const counts: Record<string, number> = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'fulfilled' : (result.reason.errorCode ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Requests a code with dependencies from `createTestDependencies`, and reads it from the e-mail. */
export async function receiveCode(dependencies, email: string): Promise<string> {
  await requestCode(dependencies, { email }, createUniqueName());
  return dependencies.sentEmails.at(-1).text.match(/\d{6}/)[0];
}

/** Returns the user id in the custom token that `email` receives. */
export async function signInByCode(dependencies, email: string): Promise<string> {
  const { token } = await verifyCode(dependencies, { email, code: await receiveCode(dependencies, email) });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}
