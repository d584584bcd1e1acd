import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPaymentDraft } from '@freguesia/dev/testing/mutationDrafts';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { getPaidCents } from '@freguesia/dev/simulation/syncObservers';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';

function overwriteItems(storedItems: Map<string, string>, keyPart: string, value: string) {
  for (const key of storedItems.keys()) if (key.includes(keyPart)) storedItems.set(key, value);
}

const rejectAsFull = () => Promise.reject(new Error('database or disk is full'));

for (const corruptValue of ['[{"id":"sale-1","docu', '', '{}', '[null]', '[1]']) {
  test(`a shard that holds '${corruptValue}' is pulled again`, async (context) => {
    const { startSync, storedItems } = createSyncHarness(context);
    const sync = await startSync();
    await sync.stop();
    overwriteItems(storedItems, '/cache/sales/', corruptValue);

    const { collections, pulledDocumentCount } = (await startSync()).store.getState();

    assert.equal(pulledDocumentCount, 1);
    assert.deepEqual(collections, sync.store.getState().collections);
  });
}

for (const keyPart of ['/cache/sales/', '/cache/cursors']) {
  test(`a corrupt ${keyPart} keeps loadStatus at firstSync across restarts while offline`, async (context) => {
    const { startSync, storedItems, setOnline } = createSyncHarness(context);
    await (await startSync()).stop();
    overwriteItems(storedItems, keyPart, 'corrupt');
    await setOnline(false);

    await (await startSync()).stop();
    const { store } = await startSync();

    assert.equal(store.getState().loadStatus, 'firstSync');
  });
}

test('a queued payment survives the corruption of its sale', async (context) => {
  const { startSync, storedItems, setOnline } = createSyncHarness(context);
  const sync = await startSync();
  await setOnline(false);
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await sync.stop();
  overwriteItems(storedItems, '/cache/sales/', 'corrupt');

  const { store } = await startSync();
  await setOnline(true);

  assert.equal(getPaidCents(store.getState().collections.sales.get('sale-1')), 3000);
});

test('full storage sets hasStorageError until the cache is saved', async (context) => {
  const { startSync, advanceTime } = createSyncHarness(context);
  const storage = createMemoryStorage();
  const setItem = context.mock.method(storage, 'setItem', rejectAsFull);
  const { store } = await startSync({ storage });
  assert.deepEqual([store.getState().loadStatus, store.getState().hasStorageError], ['ready', true]);

  setItem.mock.restore();
  await advanceTime(1000);

  assert.equal(store.getState().hasStorageError, false);
});

test('a confirmed payment survives a restart when full storage kept it out of the cache', async (context) => {
  const { startSync, server, setOnline } = createSyncHarness(context);
  const storage = createMemoryStorage();
  const sync = await startSync({ storage });
  await setOnline(false);
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  context.mock.method(storage, 'setItem', rejectAsFull);
  await setOnline(true);
  await sync.stop();
  await setOnline(false);

  const { store } = await startSync({ storage });

  assert.equal(getPaidCents(server.readDocument(ACCOUNT_ID, 'sales', 'sale-1')), 3000);
  assert.equal(getPaidCents(store.getState().collections.sales.get('sale-1')), 3000);
});

test('storage that cannot be listed sets hasStorageError and is opened again', async (context) => {
  const { startSync, advanceTime } = createSyncHarness(context);
  const storage = createMemoryStorage();
  context.mock.method(storage, 'getAllKeys', rejectAsFull, { times: 1 });
  const { store } = await startSync({ storage });
  assert.deepEqual([store.getState().loadStatus, store.getState().hasStorageError], ['loadingCache', true]);

  await advanceTime(1000);

  assert.deepEqual([store.getState().loadStatus, store.getState().hasStorageError], ['ready', false]);
});

test('a payment rewrites one shard once', async (context) => {
  const { startSync, advanceTime } = createSyncHarness(context);
  const storage = createMemoryStorage();
  const sync = await startSync({ storage });
  const setItem = context.mock.method(storage, 'setItem');

  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime();

  assert.equal(setItem.mock.calls.filter((call) => /cache\/\w+\/\d+$/.test(call.arguments[0])).length, 1);
});

test('a change whose shard could not be saved is pulled again after a restart', async (context) => {
  const { startSync, server, storedItems, advanceTime } = createSyncHarness(context);
  await (await startSync()).stop();
  const storage = createMemoryStorage(storedItems);
  const setItem = (key: string, value: string) =>
    key.includes('/orders/') ? rejectAsFull() : storage.setItem(key, value);
  const sync = await startSync({ storage: { ...storage, setItem } });
  server.writeDocument(ACCOUNT_ID, 'orders', 'order-1', { deleted: true });
  await advanceTime(10 * 60_000);
  server.writeDocument(ACCOUNT_ID, 'orders', 'order-2', { deleted: true });
  await advanceTime();
  await sync.stop();

  const { store } = await startSync();

  assert.deepEqual(store.getState().collections.orders.get('order-1'), { id: 'order-1', deleted: true });
});
