import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitForever } from '@freguesia/dev/simulation/delay';
import { buildCustomerDraft, buildPaymentDraft, buildSaleDraft } from '@freguesia/dev/testing/mutationDrafts';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { getPaidCents, listQueueStatuses, recordValues } from '@freguesia/dev/simulation/syncObservers';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import type { SyncState } from './syncState';
import type { SyncTransport } from './syncTransport';

const getShownPaidCents = ({ collections }: SyncState) => getPaidCents(collections.sales.get('sale-1'));

function dropReplies(transport: SyncTransport): SyncTransport {
  return { ...transport, runTransaction: (update) => transport.runTransaction(update).then(waitForever) };
}

function holdSnapshots(transport: SyncTransport, heldDeliveries: (() => void)[]): SyncTransport {
  return {
    ...transport,
    listen: (request) =>
      transport.listen({
        ...request,
        onDocuments: (documents) => heldDeliveries.push(() => request.onDocuments(documents)),
      }),
  };
}

test('a payment shows once when the listener delivers it before the reply', async (context) => {
  const { startSync, transport, server, advanceTime } = createSyncHarness(context);
  const sync = await startSync({ transport: dropReplies(transport) });
  const shownCents = recordValues(sync, getShownPaidCents);

  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(120_000);

  assert.equal(getPaidCents(server.readDocument(ACCOUNT_ID, 'sales', 'sale-1')), 3000);
  assert.deepEqual([...shownCents], [0, 3000]);
});

test('a payment shows once after a lost reply and a restart while offline', async (context) => {
  const { startSync, transport, advanceTime, setOnline } = createSyncHarness(context);
  const sync = await startSync({ transport: dropReplies(transport) });
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime();
  await sync.stop();
  await setOnline(false);

  const restartedSync = await startSync();

  assert.deepEqual(listQueueStatuses(restartedSync), ['pending']);
  assert.equal(getShownPaidCents(restartedSync.store.getState()), 3000);
});

test('a payment with a lost reply shows once after another phone writes the sale 25 times', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const sync = await startSync({ transport: dropReplies(holdSnapshots(transport, [])) });
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime();
  await sync.stop();
  const otherSync = await startSync({ storage: createMemoryStorage() });
  for (let index = 0; index < 25; index++)
    await otherSync.enqueueMutation(buildPaymentDraft('sale-1', 1, `cent-${index}`));
  await advanceTime();

  const restartedSync = await startSync({ transport: dropReplies(transport) });

  assert.equal(getShownPaidCents(restartedSync.store.getState()), 3025);
});

test('a confirmed payment stays on screen when an older snapshot arrives after the reply', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const heldDeliveries: (() => void)[] = [];
  const sync = await startSync({ transport: holdSnapshots(transport, heldDeliveries) });
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  const shownCents = recordValues(sync, getShownPaidCents);

  await advanceTime();
  heldDeliveries.forEach((deliverSnapshot) => deliverSnapshot());

  assert.deepEqual(listQueueStatuses(sync), []);
  assert.deepEqual([...shownCents], [3000]);
});

test('a new sale leaves the other maps and documents with their identity', async (context) => {
  const sync = await createSyncHarness(context).startSync();
  const { customers, sales } = sync.store.getState().collections;

  await sync.enqueueMutation(buildSaleDraft({ id: 'sale-2' }));

  assert.equal(sync.store.getState().collections.customers, customers);
  assert.equal(sync.store.getState().collections.sales.get('sale-1'), sales.get('sale-1'));
  assert.equal(sales.size, 1);
});

test('collections keeps its identity when the server confirms a mutation', async (context) => {
  const { startSync, setOnline } = createSyncHarness(context);
  const sync = await startSync();
  await setOnline(false);
  await sync.enqueueMutation(buildSaleDraft({ id: 'sale-2' }));
  await sync.enqueueMutation(buildPaymentDraft('sale-2', 3000));
  const { collections } = sync.store.getState();

  await setOnline(true);

  assert.deepEqual(listQueueStatuses(sync), []);
  assert.equal(sync.store.getState().collections, collections);
});

test('enqueueMutation runs applyWrite for the new writes only', async (context) => {
  const { startSync, setOnline } = createSyncHarness(context);
  const applyWriteMock = context.mock.fn(applyWrite);
  const sync = await startSync({ applyWrite: applyWriteMock });
  await setOnline(false);

  for (let index = 0; index < 50; index++) await sync.enqueueMutation(buildCustomerDraft(`new-${index}`));

  assert.equal(applyWriteMock.mock.callCount(), 50);
});
