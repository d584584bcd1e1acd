import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { createManualClock, createUniqueName } from '../../tests/testSupport';
import { computeKeyedHash } from './keyedHash';
import { consumeRateLimit, releaseRateLimit } from './rateLimit';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

function createLimiter({ maxCount = 1, window = { type: 'sliding', durationMs: HOUR_MS }, nowMs = Date.now() } = {}) {
  const clock = createManualClock(nowMs);
  const dependencies = createTestDependencies({ clock });
  const rateLimit = { key: ['test', createUniqueName()], maxCount, window };
  const documentId = computeKeyedHash(dependencies.settings.hashSecret, rateLimit.key);
  return {
    clock,
    consumeEntry: (entryId?: string) => consumeRateLimit(dependencies, rateLimit, entryId),
    releaseEntry: (entryId: string) => releaseRateLimit(dependencies, rateLimit, entryId),
    readDocument: () => dependencies.firestore.doc(`rateLimits/${documentId}`).get(),
  };
}

async function countAllowedCalls(callCount, call) {
  const results = await Promise.all(Array.from({ length: callCount }, () => call()));
  return results.filter(({ isAllowed }) => isAllowed).length;
}

for (const [callCount, maxCount] of [
  [50, 10],
  [60, 50],
]) {
  test(`consumeRateLimit allows exactly ${maxCount} of ${callCount} concurrent calls`, async () => {
    const { consumeEntry } = createLimiter({ maxCount });

    assert.equal(await countAllowedCalls(callCount, consumeEntry), maxCount);
  });
}

test('consumeRateLimit allows and counts all of 100 concurrent calls under the limit', async () => {
  const { consumeEntry, readDocument } = createLimiter({ maxCount: 200 });

  assert.equal(await countAllowedCalls(100, consumeEntry), 100);
  assert.equal((await readDocument()).get('entries').length, 100);
});

test('consumeRateLimit reports the time until the oldest entry expires', async () => {
  const { clock, consumeEntry } = createLimiter({ maxCount: 2 });
  await consumeEntry();
  clock.advanceTime(40 * MINUTE_MS);
  await consumeEntry();

  assert.deepEqual(await consumeEntry(), { isAllowed: false, retryAfterSeconds: 20 * 60 });
});

test('consumeRateLimit frees one entry at a time in a sliding window', async () => {
  const { clock, consumeEntry } = createLimiter({ maxCount: 2 });
  await consumeEntry();
  clock.advanceTime(40 * MINUTE_MS);
  await consumeEntry();
  clock.advanceTime(20 * MINUTE_MS);

  assert.equal(await countAllowedCalls(2, consumeEntry), 1);
});

test('consumeRateLimit keeps a day window closed past midnight UTC', async () => {
  const { clock, consumeEntry } = createLimiter({ window: { type: 'day' }, nowMs: Date.parse('2027-01-12T23:00:00Z') });
  await consumeEntry();
  clock.advanceTime(3 * HOUR_MS);

  assert.deepEqual(await consumeEntry(), { isAllowed: false, retryAfterSeconds: 3600 });
});

test('consumeRateLimit resets a day window at midnight in São Paulo', async () => {
  const { clock, consumeEntry } = createLimiter({ window: { type: 'day' }, nowMs: Date.parse('2027-01-13T02:59:00Z') });
  await consumeEntry();
  clock.advanceTime(MINUTE_MS);

  assert.equal((await consumeEntry()).isAllowed, true);
});

test('consumeRateLimit allows a counted entryId again at the limit', async () => {
  const { consumeEntry } = createLimiter();

  assert.equal(await countAllowedCalls(10, () => consumeEntry('order-1')), 10);
});

test('consumeRateLimit counts a repeated entryId once', async () => {
  const { consumeEntry } = createLimiter({ maxCount: 2 });
  await consumeEntry('order-1');
  await consumeEntry('order-1');

  assert.equal((await consumeEntry('order-2')).isAllowed, true);
});

test('consumeRateLimit sets expiresAt to the expiry of the newest entry', async () => {
  const { clock, consumeEntry, readDocument } = createLimiter({ maxCount: 2 });
  await consumeEntry();
  clock.advanceTime(MINUTE_MS);
  await consumeEntry();

  assert.equal((await readDocument()).get('expiresAt').toMillis(), clock.now() + HOUR_MS);
});

test('releaseRateLimit frees only its own entry, however often it is called', async () => {
  const { consumeEntry, releaseEntry } = createLimiter({ maxCount: 2 });
  await consumeEntry();
  const { entryId } = await consumeEntry();

  await Promise.all([releaseEntry(entryId), releaseEntry(entryId)]);

  assert.equal(await countAllowedCalls(2, consumeEntry), 1);
});

test('releaseRateLimit creates no document for an unused limit', async () => {
  const { releaseEntry, readDocument } = createLimiter();

  await releaseEntry('unknown');

  assert.equal((await readDocument()).exists, false);
});
