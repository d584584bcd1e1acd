import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomerDraft, buildPaymentDraft } from '@freguesia/dev/testing/mutationDrafts';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';

test('loadStatus stays firstSync, with a pull error, until the server is reached', async (context) => {
  const { startSync, setOnline } = createSyncHarness(context);
  await setOnline(false);
  const { store } = await startSync();
  assert.deepEqual([store.getState().loadStatus, store.getState().hasPullError], ['firstSync', true]);

  await setOnline(true);

  assert.deepEqual([store.getState().loadStatus, store.getState().hasPullError], ['ready', false]);
});

test('loadStatus becomes ready from the cache on a stalled network', async (context) => {
  const { startSync, server } = createSyncHarness(context);
  const firstSync = await startSync();
  await firstSync.stop();
  server.setMode('stalled');

  const { store } = await startSync();

  assert.equal(store.getState().loadStatus, 'ready');
  assert.deepEqual(store.getState().collections, firstSync.store.getState().collections);
});

test('enqueueMutation shows the document as pending while offline', async (context) => {
  const { startSync, setOnline } = createSyncHarness(context);
  const sync = await startSync();
  await setOnline(false);

  await sync.enqueueMutation(buildCustomerDraft('customer-2'));

  assert.ok(sync.store.getState().collections.customers.has('customer-2'));
  assert.deepEqual([...sync.store.getState().documentStatuses], [['customers/customer-2', 'pending']]);
});

test('enqueueMutation checks the second of two concurrent drafts against the first', async (context) => {
  const sync = await createSyncHarness(context).startSync();

  void sync.enqueueMutation(buildPaymentDraft('sale-1', 6000, 'payment-1'));
  const secondSave = sync.enqueueMutation(buildPaymentDraft('sale-1', 6000, 'payment-2'));

  await assert.rejects(secondSave, { errorCode: 'paymentExceedsBalance', details: { balanceCents: 4000 } });
});

test('enqueueMutation changes nothing when one of its writes does not fit', async (context) => {
  const sync = await createSyncHarness(context).startSync();
  const initialState = sync.store.getState();
  const writes = [...buildCustomerDraft('customer-2').writes, ...buildPaymentDraft('missing-sale', 100).writes];

  await assert.rejects(sync.enqueueMutation({ description: 'both', writes }), { errorCode: 'documentMissing' });

  assert.equal(sync.store.getState(), initialState);
});

test('enqueueMutation rejects more than 100 writes', async (context) => {
  const sync = await createSyncHarness(context).startSync();
  const writes = Array.from({ length: 101 }, (_, index) => buildCustomerDraft(`new-${index}`).writes).flat();

  await assert.rejects(sync.enqueueMutation({ description: 'bulk', writes }), RangeError);
});

test('enqueueMutation leaves a field unchanged when its value is undefined', async (context) => {
  const sync = await createSyncHarness(context).startSync();
  const { collections } = sync.store.getState();

  await sync.enqueueMutation({
    description: 'no change',
    writes: [{ type: 'merge', collection: 'customers', documentId: 'customer-1', fields: { phone: undefined } }],
  });

  assert.equal(sync.store.getState().collections, collections);
});

test('syncNow ends the backoff delay', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  server.setMode('unreachable');
  await sync.enqueueMutation(buildCustomerDraft('customer-2'));
  await advanceTime(20_000);
  server.setMode('online');

  sync.syncNow();
  await advanceTime();

  assert.deepEqual(listQueueStatuses(sync), []);
});

test('stop keeps a stalled push from committing later', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  server.setMode('stalled');
  await sync.enqueueMutation(buildCustomerDraft('customer-2'));
  await advanceTime();

  await sync.stop();
  server.setMode('online');
  await advanceTime(120_000);

  assert.equal(server.readDocument(ACCOUNT_ID, 'customers', 'customer-2'), undefined);
});

test("clearStorage removes the account's cache and queue, and no other key", async (context) => {
  const { startSync, setOnline, storedItems } = createSyncHarness(context);
  await startSync({ accountId: 'account-10' });
  const otherKeys = [...storedItems.keys()];
  const sync = await startSync();
  await setOnline(false);
  await sync.enqueueMutation(buildCustomerDraft('customer-2'));

  await sync.clearStorage();
  await setOnline(true);

  assert.deepEqual([...storedItems.keys()], otherKeys);
});

test('enqueueMutations stores none of the drafts when one does not fit', async (context) => {
  const { startSync, setOnline } = createSyncHarness(context);
  const sync = await startSync();
  await setOnline(false);
  const drafts = [buildPaymentDraft('sale-1', 6000, 'payment-1'), buildPaymentDraft('sale-1', 6000, 'payment-2')];

  await assert.rejects(sync.enqueueMutations(drafts), { errorCode: 'paymentExceedsBalance' });

  assert.deepEqual(sync.store.getState().unsentMutations, []);
});
