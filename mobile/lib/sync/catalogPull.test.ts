import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { listQueueStatuses, recordPulls } from '@freguesia/dev/simulation/syncObservers';
import { getProductNetworkId } from '@freguesia/domain/documents/catalog';
import {
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
} from '@freguesia/domain/fixtures/documentFixtures';

const CATALOGS = {
  networks: [createNetworkFixture(), createNetworkFixture({ id: 'brisa' })],
  networkProducts: [
    createNetworkProductFixture({ id: 'aurora_1' }),
    createNetworkProductFixture({ id: 'aurora_2' }),
    createNetworkProductFixture({ id: 'brisa_1', networkId: 'brisa' }),
  ],
  networkLinks: [createNetworkLinkFixture(), createNetworkLinkFixture({ id: 'brisa', enabled: false })],
};

test('every network is pulled', async (context) => {
  const { collections } = (await createSyncHarness(context, CATALOGS).startSync()).store.getState();

  assert.deepEqual([...collections.networks.keys()], ['aurora', 'brisa']);
});

test('only the products of a network with an enabled link are pulled', async (context) => {
  const { collections } = (await createSyncHarness(context, CATALOGS).startSync()).store.getState();

  assert.deepEqual([...collections.networkProducts.keys()], ['aurora_1', 'aurora_2']);
});

test('a pending link lists its network as loading until the products arrive', async (context) => {
  const { startSync, server, setOnline, advanceTime } = createSyncHarness(context, CATALOGS);
  const sync = await startSync();
  await setOnline(false);
  await sync.enqueueMutation({
    description: 'link network',
    writes: [{ type: 'merge', collection: 'networkLinks', documentId: 'brisa', fields: { enabled: true } }],
  });
  assert.deepEqual(sync.store.getState().loadingNetworkIds, ['brisa']);

  server.setMode('online');
  await advanceTime(1000);

  assert.deepEqual(listQueueStatuses(sync), ['pending']);
  assert.deepEqual(sync.store.getState().loadingNetworkIds, []);
  assert.ok(sync.store.getState().collections.networkProducts.has('brisa_1'));
});

test('reopening fetches no product while catalogVersion is unchanged', async (context) => {
  const { startSync, server, transport } = createSyncHarness(context, CATALOGS);
  await (await startSync()).stop();
  server.writeDocument(ACCOUNT_ID, 'networkProducts', 'aurora_2', { retired: true });
  const pulledIds: string[] = [];

  await startSync({ transport: recordPulls(transport, pulledIds) });

  assert.deepEqual(pulledIds.filter(getProductNetworkId), []);
});

test('a new catalogVersion fetches only the changed products', async (context) => {
  const { startSync, server, transport, advanceTime } = createSyncHarness(context, CATALOGS);
  const pulledIds: string[] = [];
  const { store } = await startSync({ transport: recordPulls(transport, pulledIds) });
  pulledIds.length = 0;

  server.writeDocument(ACCOUNT_ID, 'networkProducts', 'aurora_2', { retired: true });
  server.writeDocument(ACCOUNT_ID, 'networks', 'aurora', { catalogVersion: 2 });
  await advanceTime();

  assert.deepEqual(pulledIds, ['aurora', 'aurora_2']);
  assert.equal(store.getState().collections.networkProducts.get('aurora_2')?.retired, true);
});

test('the first sync is not ready before the linked products have arrived', async (context) => {
  const { startSync, server, advanceTime } = createSyncHarness(context, CATALOGS);
  server.setMode('unreachable');
  const sync = await startSync();
  const productCountsWhenReady = [];
  sync.store.subscribe(({ loadStatus, collections }) => {
    if (loadStatus === 'ready') productCountsWhenReady.push(collections.networkProducts.size);
  });

  server.setMode('online');
  await advanceTime(60_000);

  assert.equal(productCountsWhenReady[0], 2);
});
