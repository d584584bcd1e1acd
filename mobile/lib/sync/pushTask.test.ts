import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { waitForever } from '@freguesia/dev/simulation/delay';
import {
  buildCustomerDraft,
  buildDeleteDraft,
  buildPaymentDraft,
  buildRenameDraft,
  buildSaleDraft,
} from '@freguesia/dev/testing/mutationDrafts';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { getPaidCents, listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import { CodedError } from '@freguesia/domain/codedError';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import type { MutationDraft } from './syncState';

const HOUR_MS = 60 * 60 * 1000;

/** Saves `draft` offline, and sends it after another phone's `otherDraft` has reached the server. */
async function pushAfterOtherPhone(context: TestContext, draft: MutationDraft, otherDraft: MutationDraft) {
  const { startSync, setOnline, advanceTime } = createSyncHarness(context);
  const [sync, otherSync] = [await startSync(), await startSync({ storage: createMemoryStorage() })];
  await setOnline(false);
  await sync.enqueueMutation(draft);
  await sync.stop();
  await setOnline(true);
  await otherSync.enqueueMutation(otherDraft);
  await advanceTime();
  return startSync();
}

/** The rules deny `mutation-1`, a new customer. Her sale and its payment follow it in the queue. */
async function startWithFailedCustomer(context: TestContext) {
  const harness = createSyncHarness(context);
  const sync = await harness.startSync();
  harness.server.setMode('refusingWrites');
  await sync.enqueueMutation(buildCustomerDraft('customer-2'));
  await harness.advanceTime();
  harness.server.setMode('online');
  await sync.enqueueMutation(buildSaleDraft({ id: 'sale-2', customerId: 'customer-2' }));
  await sync.enqueueMutation(buildPaymentDraft('sale-2', 3000));
  await harness.advanceTime();
  return { ...harness, sync };
}

test("a payment keeps another phone's payment", async (context) => {
  const sync = await pushAfterOtherPhone(
    context,
    buildPaymentDraft('sale-1', 3000),
    buildPaymentDraft('sale-1', 2000, 'payment-2'),
  );

  assert.equal(getPaidCents(sync.store.getState().collections.sales.get('sale-1')), 5000);
  assert.deepEqual(listQueueStatuses(sync), []);
});

test('a payment that no longer fits fails with the remaining balance', async (context) => {
  const sync = await pushAfterOtherPhone(
    context,
    buildPaymentDraft('sale-1', 3000),
    buildPaymentDraft('sale-1', 9000, 'payment-2'),
  );

  assert.deepEqual(sync.store.getState().unsentMutations[0]?.failure, {
    errorCode: 'paymentExceedsBalance',
    details: { balanceCents: 1000 },
  });
});

test('an edit does not bring back a customer that another phone deleted', async (context) => {
  const sync = await pushAfterOtherPhone(
    context,
    buildRenameDraft('customer-1', 'Bia'),
    buildDeleteDraft('customers', 'customer-1'),
  );

  assert.deepEqual(sync.store.getState().collections.customers.get('customer-1'), { id: 'customer-1', deleted: true });
  assert.deepEqual(listQueueStatuses(sync), ['documentDeleted']);
});

test('a failed mutation holds back its dependents, and no other', async (context) => {
  const { sync, advanceTime } = await startWithFailedCustomer(context);

  await sync.enqueueMutation(buildCustomerDraft('customer-3'));
  await advanceTime();

  assert.deepEqual(listQueueStatuses(sync), ['permissionDenied', 'pending', 'pending']);
  assert.deepEqual(
    sync.listDependentMutations('mutation-1').map(({ id }) => id),
    ['mutation-2', 'mutation-3'],
  );
});

test('a failed mutation still shows, marked as failed, after a restart', async (context) => {
  const { sync, startSync } = await startWithFailedCustomer(context);
  await sync.stop();

  const { collections, documentStatuses } = (await startSync()).store.getState();

  assert.ok(collections.customers.has('customer-2'));
  assert.equal(documentStatuses.get('customers/customer-2'), 'failed');
});

test('retryMutation sends the failed mutation and then its dependents', async (context) => {
  const { sync, server, advanceTime } = await startWithFailedCustomer(context);

  await sync.retryMutation('mutation-1');
  await advanceTime();

  assert.ok(server.readDocument(ACCOUNT_ID, 'customers', 'customer-2'));
  assert.equal(getPaidCents(server.readDocument(ACCOUNT_ID, 'sales', 'sale-2')), 3000);
});

test('discardMutation removes the failed mutation and sends its dependents', async (context) => {
  const { sync, server, advanceTime } = await startWithFailedCustomer(context);

  await sync.discardMutation('mutation-1');
  await advanceTime();

  assert.equal(sync.store.getState().collections.customers.has('customer-2'), false);
  assert.equal(getPaidCents(server.readDocument(ACCOUNT_ID, 'sales', 'sale-2')), 3000);
});

test('discardMutation ignores a pending mutation', async (context) => {
  const { sync } = await startWithFailedCustomer(context);

  await sync.discardMutation('mutation-2');

  assert.equal(sync.store.getState().unsentMutations.length, 3);
});

test('a committed mutation that reports permissionDenied is confirmed', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const runTransaction = context.mock.fn(transport.runTransaction);
  runTransaction.mock.mockImplementationOnce(async (update) => {
    await transport.runTransaction(update);
    throw new CodedError('permissionDenied', 'The commit was sent twice');
  });
  const sync = await startSync({ transport: { ...transport, runTransaction } });

  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(1000);

  assert.deepEqual(listQueueStatuses(sync), []);
});

test('a transaction that hangs is sent again after its timeout', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const runTransaction = context.mock.fn(transport.runTransaction);
  runTransaction.mock.mockImplementationOnce(waitForever);
  const sync = await startSync({ transport: { ...transport, runTransaction } });

  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(30_000);

  assert.deepEqual(listQueueStatuses(sync), []);
});

test('a mutation is sent even when connectivity wrongly reports being offline', async (context) => {
  const { startSync, server, setOnline, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  await setOnline(false);
  server.setMode('online');

  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(30_000);

  assert.deepEqual(listQueueStatuses(sync), []);
});

test('a mutation waits while the token is expired, and is sent after its refresh', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const runTransaction = context.mock.fn(transport.runTransaction, () =>
    Promise.reject(new CodedError('permissionDenied', 'The token has expired')),
  );
  const sync = await startSync({ transport: { ...transport, runTransaction } });
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(HOUR_MS);
  assert.deepEqual(listQueueStatuses(sync), ['pending']);

  runTransaction.mock.restore();
  await advanceTime(30_000);

  assert.deepEqual(listQueueStatuses(sync), []);
});

test('a mutation waits during a suspension, and is sent as soon as the account is active', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  server.writeDocument(ACCOUNT_ID, 'account', ACCOUNT_DOCUMENT_ID, { status: 'suspended' });
  await sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await advanceTime(HOUR_MS);
  assert.deepEqual(listQueueStatuses(sync), ['pending']);

  server.writeDocument(ACCOUNT_ID, 'account', ACCOUNT_DOCUMENT_ID, { status: 'active' });
  await advanceTime();

  assert.equal(getPaidCents(server.readDocument(ACCOUNT_ID, 'sales', 'sale-1')), 3000);
});

test('1,000 mutations saved during a month offline all reach the server once', async (context) => {
  const { startSync, server, setOnline, advanceTime, storedItems } = createSyncHarness(context, { sales: [] });
  let sync = await startSync();
  await setOnline(false);
  for (let saleNumber = 1; saleNumber <= 500; saleNumber++) {
    await sync.enqueueMutation(buildSaleDraft({ id: `sale-${saleNumber}` }));
    await sync.enqueueMutation(buildPaymentDraft(`sale-${saleNumber}`, 3000));
    if (saleNumber % 100 !== 0) continue;
    await sync.stop();
    await advanceTime(6 * 24 * HOUR_MS);
    sync = await startSync();
  }

  await setOnline(true);

  assert.deepEqual(server.listDocuments(ACCOUNT_ID, 'sales').map(getPaidCents), Array(500).fill(3000));
  assert.deepEqual(
    [...storedItems.keys()].filter((key) => key.includes('/queue/')),
    [],
  );
});
