import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { createProductFixture } from './catalogFixtures';
import { buildVisibilityMutations } from './storeMutations';
import { PUBLICATION_TIMEOUT_MS, waitForPublication } from './waitForPublication';

async function publishProduct(context, serverMode) {
  const { server, startSync, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  const product = createProductFixture();
  server.setMode(serverMode);
  await sync.enqueueMutation(buildVisibilityMutations([product], true, randomUUID)[0]);
  const result = waitForPublication(sync, product.productRef);
  await advanceTime(PUBLICATION_TIMEOUT_MS);
  return result;
}

test('waitForPublication resolves to true once the server has the change', async (context) => {
  assert.equal(await publishProduct(context, 'online'), true);
});

test('waitForPublication resolves to false when the connection stalls', async (context) => {
  assert.equal(await publishProduct(context, 'stalled'), false);
});
