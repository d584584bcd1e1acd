import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil } from '@freguesia/dev/simulation/delay';
import { createEmulatorBackend } from '@freguesia/dev/simulation/emulatorBackend';
import { createEmulatorNetwork } from '@freguesia/dev/simulation/emulatorNetwork';
import { startEmulatorPhone } from '@freguesia/dev/simulation/emulatorPhone';
import { buildDeleteDraft, buildPaymentDraft, buildSaleDraft } from '@freguesia/dev/testing/mutationDrafts';
import { INITIAL_ACCOUNT_DATA } from '@freguesia/dev/simulation/simulationBackend';
import { getPaidCents, listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import {
  createCustomerFixture,
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
  createOrderFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import type { SyncState } from '../lib/sync/syncState';

const getAccountStatus = ({ collections }: SyncState) => collections.account.get(ACCOUNT_DOCUMENT_ID)?.status;

test('fetchPage pages through documents that share one updatedAt', async (context) => {
  const customers = Array.from({ length: 3 }, (_, index) => createCustomerFixture({ id: `customer-${index}` }));
  const backend = await createEmulatorBackend(context, { ...INITIAL_ACCOUNT_DATA, customers, sales: [], orders: [] });
  const transport = (await backend.createNetwork()).createTransport();
  const request = { source: { collection: 'customers' }, sinceMicros: 0, pageSize: 2 };

  const firstPage = await transport.fetchPage({ ...request, startAfter: null });
  const secondPage = await transport.fetchPage({ ...request, startAfter: firstPage.at(-1) });

  assert.deepEqual(
    [...firstPage, ...secondPage].map(({ id }) => id),
    ['customer-0', 'customer-1', 'customer-2'],
  );
});

test("fetchPage returns a linked network's products", async (context) => {
  const networkId = randomUUID();
  const product = createNetworkProductFixture({ id: `${networkId}_1`, networkId });
  const backend = await createEmulatorBackend(context, {
    ...INITIAL_ACCOUNT_DATA,
    networks: [createNetworkFixture({ id: networkId })],
    networkLinks: [createNetworkLinkFixture({ id: networkId })],
    networkProducts: [product],
  });

  const { sync } = await startEmulatorPhone(context, backend);
  await waitUntil(() => sync.store.getState().loadingNetworkIds.length === 0);

  assert.deepEqual([...sync.store.getState().collections.networkProducts.values()], [product]);
});

test('listen delivers an order that was placed during an outage', async (context) => {
  const backend = await createEmulatorBackend(context);
  const { sync, network } = await startEmulatorPhone(context, backend);
  const { id, ...fields } = createOrderFixture({ id: 'order-2' });

  network.setMode('offline');
  await backend.writeDocument('orders', id, fields);
  network.setMode('online');
  sync.syncNow();
  await waitUntil(() => sync.store.getState().collections.orders.has(id));

  assert.deepEqual(sync.store.getState().collections.orders.get(id), { id, ...fields });
});

// It has no other listener: the emulator can send their snapshots ahead of the creation, which the SDK then ignores.
test('listen delivers a missing account, and then its creation', async (context) => {
  const accountId = randomUUID();
  const transport = (await createEmulatorNetwork(context, accountId)).createTransport();
  const documentCounts = new Set<number>();
  const unsubscribe = transport.listen({
    collection: 'account',
    sinceMicros: 0,
    onDocuments: (documents) => documentCounts.add(documents.length),
    onError: (error) => context.diagnostic(String(error)),
  });
  await waitUntil(() => documentCounts.size === 1);

  await seedAccount(INITIAL_ACCOUNT_DATA, { accountId });
  await waitUntil(() => documentCounts.size === 2);
  unsubscribe();

  assert.deepEqual([...documentCounts], [0, 1]);
});

test('a mutation of 100 writes passes the rules', async (context) => {
  const backend = await createEmulatorBackend(context);
  const phone = await startEmulatorPhone(context, backend);
  const drafts = Array.from({ length: MAX_WRITES_PER_MUTATION }, () => buildSaleDraft({ id: randomUUID() }));

  await phone.sync.enqueueMutation({ description: 'bulk', writes: drafts.flatMap(({ writes }) => writes) });
  await phone.waitForPush();

  assert.equal((await backend.listDocuments('sales')).length, 101);
});

test('a write that the rules deny fails as permissionDenied', async (context) => {
  const phone = await startEmulatorPhone(context, await createEmulatorBackend(context));

  await phone.sync.enqueueMutation(buildSaleDraft({ id: 'order-1', orderId: 'order-1' }));
  await phone.waitForPush();

  assert.deepEqual(listQueueStatuses(phone.sync), ['permissionDenied']);
});

test('deleting a deleted sale succeeds', async (context) => {
  const phone = await startEmulatorPhone(context, await createEmulatorBackend(context));

  await phone.sync.enqueueMutation(buildDeleteDraft('sales', 'sale-1'));
  await phone.sync.enqueueMutation(buildDeleteDraft('sales', 'sale-1'));
  await phone.waitForPush();

  assert.deepEqual(listQueueStatuses(phone.sync), []);
});

test('a payment made while suspended goes through after reactivation', async (context) => {
  const backend = await createEmulatorBackend(context);
  const phone = await startEmulatorPhone(context, backend);
  await backend.writeDocument('account', ACCOUNT_DOCUMENT_ID, { status: 'suspended' });
  await waitUntil(() => getAccountStatus(phone.sync.store.getState()) === 'suspended');
  await phone.sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await phone.waitForTransactions(4);

  await backend.writeDocument('account', ACCOUNT_DOCUMENT_ID, { status: 'active' });
  await phone.waitForPush();

  assert.deepEqual((await backend.listDocuments('sales')).map(getPaidCents), [3000]);
});

test('a payment made without a valid token goes through after the next sign-in', async (context) => {
  const backend = await createEmulatorBackend(context);
  const { sync, storage } = await startEmulatorPhone(context, backend);
  await sync.stop();
  const network = await createEmulatorNetwork(context, backend.accountId, { isSignedIn: false });
  const signedOutPhone = await startEmulatorPhone(context, backend, { storage, network });
  await signedOutPhone.sync.enqueueMutation(buildPaymentDraft('sale-1', 3000));
  await signedOutPhone.waitForTransactions(4);
  await signedOutPhone.sync.stop();

  const signedInPhone = await startEmulatorPhone(context, backend, { storage });
  await signedInPhone.waitForPush();

  assert.deepEqual((await backend.listDocuments('sales')).map(getPaidCents), [3000]);
});
