import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { buildCustomerDraft } from '@freguesia/dev/testing/mutationDrafts';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';

const FIRST_MUTATION_KEY = `sync/${ACCOUNT_ID}/v1/queue/1`;

/** Queues two customers, replaces the first one's stored value with `corruptValue`, and restarts online. */
async function startWithCorruptMutation(context: TestContext, corruptValue = 'corrupt') {
  const harness = createSyncHarness(context);
  const firstSync = await harness.startSync();
  await harness.setOnline(false);
  await firstSync.enqueueMutation(buildCustomerDraft('customer-2'));
  await firstSync.enqueueMutation(buildCustomerDraft('customer-3'));
  await firstSync.stop();
  const originalValue = harness.storedItems.get(FIRST_MUTATION_KEY)!;
  harness.storedItems.set(FIRST_MUTATION_KEY, corruptValue);
  await harness.setOnline(true);
  const sync = await harness.startSync();
  return { ...harness, sync, originalValue, failedId: sync.store.getState().unsentMutations[0]!.id };
}

for (const corruptValue of ['{"id":"mutation-1","wri', 'null', '{"id":"mutation-1"}']) {
  test(`a queue entry that holds '${corruptValue}' shows as failed, and the next one is sent`, async (context) => {
    const { sync, server } = await startWithCorruptMutation(context, corruptValue);

    assert.deepEqual(listQueueStatuses(sync), ['unreadableMutation']);
    assert.ok(server.readDocument(ACCOUNT_ID, 'customers', 'customer-3'));
  });
}

test('retryMutation reads an unreadable entry again', async (context) => {
  const { sync, server, storedItems, originalValue, failedId, advanceTime } = await startWithCorruptMutation(context);
  storedItems.set(FIRST_MUTATION_KEY, originalValue);

  await sync.retryMutation(failedId);
  await advanceTime();

  assert.ok(server.readDocument(ACCOUNT_ID, 'customers', 'customer-2'));
});

test('discardMutation removes an unreadable entry from storage', async (context) => {
  const { sync, storedItems, failedId } = await startWithCorruptMutation(context);

  await sync.discardMutation(failedId);

  assert.equal(storedItems.has(FIRST_MUTATION_KEY), false);
});

test('enqueueMutation rejects as storageFailed and changes nothing when storage is full', async (context) => {
  const storage = createMemoryStorage();
  const sync = await createSyncHarness(context).startSync({ storage });
  const initialState = sync.store.getState();
  context.mock.method(storage, 'setItem', () => Promise.reject(new Error('database or disk is full')));

  await assert.rejects(sync.enqueueMutation(buildCustomerDraft('customer-2')), { errorCode: 'storageFailed' });

  assert.equal(sync.store.getState(), initialState);
});
