import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { recordPulls, recordValues } from '@freguesia/dev/simulation/syncObservers';
import { START_TIME } from '@freguesia/dev/simulation/virtualTime';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import {
  createAccountFixture,
  createCustomerFixture,
  createOrderFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { PAGE_SIZE } from './pagedLoad';
import type { PageRequest } from './syncTransport';

const MINUTE_MS = 60_000;
const MANY_CUSTOMERS = Array.from({ length: PAGE_SIZE * 2 + 1 }, (_, index) =>
  createCustomerFixture({ id: `customer-${index}` }),
);

test('the first load pages through documents that share one updatedAt', async (context) => {
  const { startSync } = createSyncHarness(context, { customers: MANY_CUSTOMERS, sales: [], orders: [] });

  const { collections, pulledDocumentCount } = (await startSync()).store.getState();

  assert.equal(collections.customers.size, MANY_CUSTOMERS.length);
  assert.equal(pulledDocumentCount, MANY_CUSTOMERS.length);
});

test('the first load reports progress, and resumes after the last page that it received', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context, {
    customers: MANY_CUSTOMERS,
    sales: [],
    orders: [],
  });
  const fetchPage = context.mock.fn(transport.fetchPage, (request: PageRequest) =>
    request.startAfter ? Promise.reject(new Error('offline')) : transport.fetchPage(request),
  );
  const sync = await startSync({ transport: { ...transport, fetchPage } });
  const progress = recordValues(sync, ({ pulledDocumentCount }) => pulledDocumentCount);

  fetchPage.mock.restore();
  await advanceTime(1000);

  assert.deepEqual([...progress], [PAGE_SIZE, PAGE_SIZE * 2, PAGE_SIZE * 2 + 1]);
});

test('the first sync completes without an account document', async (context) => {
  const { store } = await createSyncHarness(context, { account: [] }).startSync();

  assert.equal(store.getState().loadStatus, 'ready');
  assert.equal(store.getState().collections.account.size, 0);
});

test("the account's creation, suspension and deletion arrive live", async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context, { account: [] });
  const statuses = recordValues(
    await startSync(),
    ({ collections }) => collections.account.get(ACCOUNT_DOCUMENT_ID)?.status,
  );

  for (const status of ['active', 'suspended', 'deleted']) {
    server.writeDocument(ACCOUNT_ID, 'account', ACCOUNT_DOCUMENT_ID, { ...createAccountFixture(), status });
    await advanceTime();
  }

  assert.deepEqual([...statuses], [undefined, 'active', 'suspended', 'deleted']);
});

test('a new order arrives live', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context);
  const { store } = await startSync();
  const order = createOrderFixture({ id: 'order-2' });

  server.writeDocument(ACCOUNT_ID, 'orders', order.id, order);
  await advanceTime();

  assert.deepEqual(store.getState().collections.orders.get(order.id), order);
});

test('a listener starts five minutes before its cursor', async (context) => {
  const { startSync, transport } = createSyncHarness(context);
  const listen = context.mock.fn(transport.listen);

  await startSync({ transport: { ...transport, listen } });

  const requests = listen.mock.calls.map((call) => call.arguments[0]);
  assert.equal(
    requests.find(({ collection }) => collection === 'sales')?.sinceMicros,
    (START_TIME - 5 * MINUTE_MS) * 1000,
  );
});

test('reopening does not read an old bulk write again', async (context) => {
  const { startSync, server, transport, advanceTime } = createSyncHarness(context, { customers: MANY_CUSTOMERS });
  await advanceTime(6 * MINUTE_MS);
  server.writeDocument(ACCOUNT_ID, 'orders', 'order-1', { status: 'rejected' });
  await (await startSync()).stop();
  const pulledIds: string[] = [];

  await startSync({ transport: recordPulls(transport, pulledIds) });

  assert.deepEqual(pulledIds, [ACCOUNT_DOCUMENT_ID, 'order-1']);
});

test('a failed listener sets hasPullError until it is attached again', async (context) => {
  const { startSync, transport, advanceTime } = createSyncHarness(context);
  const listen = context.mock.fn(transport.listen, (request) =>
    transport.listen({ ...request, onDocuments: () => request.onError(new Error('The token has expired')) }),
  );
  const { store } = await startSync({ transport: { ...transport, listen } });
  assert.equal(store.getState().hasPullError, true);

  listen.mock.restore();
  await advanceTime(1000);

  assert.equal(store.getState().hasPullError, false);
});

test('an invalid document is reported, and the others are still pulled', async (context) => {
  const sales = [createSaleFixture({ totalCents: 1 }), createSaleFixture({ id: 'sale-2' })];

  const { store } = await createSyncHarness(context, { sales }).startSync();

  assert.deepEqual([...store.getState().collections.sales.keys()], ['sale-2']);
  assert.deepEqual(store.getState().invalidDocumentPaths, ['sales/sale-1']);
});

test('a document that becomes invalid keeps its last valid version and its report across a restart', async (context) => {
  const { startSync, server, setOnline, advanceTime } = createSyncHarness(context);
  const sync = await startSync();
  server.writeDocument(ACCOUNT_ID, 'sales', 'sale-1', { totalCents: 1 });
  await advanceTime();
  await sync.stop();
  await setOnline(false);

  const { store } = await startSync();

  assert.deepEqual(store.getState().collections.sales.get('sale-1'), createSaleFixture());
  assert.deepEqual(store.getState().invalidDocumentPaths, ['sales/sale-1']);
});

test('a repaired document is no longer reported', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context, {
    sales: [createSaleFixture({ totalCents: 1 })],
  });
  const { store } = await startSync();

  server.writeDocument(ACCOUNT_ID, 'sales', 'sale-1', { totalCents: 10_000 });
  await advanceTime();

  assert.deepEqual(store.getState().invalidDocumentPaths, []);
});
