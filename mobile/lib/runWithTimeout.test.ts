import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWithTimeout } from './runWithTimeout';

test('runWithTimeout resolves with the result of the promise', async () => {
  assert.equal(await runWithTimeout(Promise.resolve(7), 60_000), 7);
});

test('runWithTimeout rejects with the error of the promise', async () => {
  await assert.rejects(runWithTimeout(Promise.reject(new RangeError('invalid')), 60_000), RangeError);
});

test('runWithTimeout rejects as unreachable after timeoutMs', async () => {
  await assert.rejects(runWithTimeout(new Promise(() => {}), 1), { errorCode: 'unreachable' });
});
