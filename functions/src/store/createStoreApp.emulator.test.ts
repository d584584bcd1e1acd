import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { countFirestoreReads } from '@freguesia/dev/testing/countFirestoreReads';
import { saveStoreItem } from '@freguesia/dev/testing/saveStoreItem';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import {
  CANDLE,
  CANDLE_LINE,
  createOrderRequestFixture,
  createStoreFixture,
  postOrder,
} from '@freguesia/dev/testing/storeFixtures';
import { startStoreServer } from '@freguesia/dev/testing/storeServer';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { orderSchema } from '@freguesia/domain/documents/order';
import { buildMediaUrl } from '@freguesia/domain/storeUrls';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createStoreApp } from './createStoreApp';

const HOUR_MS = 3_600_000;
const dependencies = createTestDependencies();
const { firestore } = dependencies;

let server;
before(async () => {
  server = await startStoreServer((storeBaseUrl, assetsDirectory) =>
    createStoreApp(() => ({ ...dependencies, settings: { ...dependencies.settings, storeBaseUrl } }), assetsDirectory),
  );
});
after(() => server.close());

async function seedStore({ networkCount = 1, ...overrides } = {}) {
  const networkIds = Array.from({ length: networkCount }, () => randomUUID());
  const { accountId, storeSlug } = await seedAccount(createStoreFixture(overrides, networkIds));
  const sendOrder = (request) => postOrder(server.storeBaseUrl, storeSlug, createOrderRequestFixture(request));
  return {
    accountId,
    networkId: networkIds[0],
    sendOrder,
    sendOrders: (count, buildRequest = () => ({})) =>
      Promise.all(Array.from({ length: count }, (_, index) => sendOrder(buildRequest(index)))),
    loadPage: async () => (await fetch(`${server.storeBaseUrl}/${storeSlug}`)).text(),
    listOrders: async () =>
      (await firestore.collection(`accounts/${accountId}/orders`).get()).docs.map((order) => order.data()),
  };
}

test('createStoreApp serves a warm page in 2 reads with 12 networks', async () => {
  const store = await seedStore({ networkCount: 12 });
  await store.loadPage();

  assert.equal(await countFirestoreReads(store.loadPage), 2);
});

test('createStoreApp shows a price set in the app on the next load', async () => {
  const store = await seedStore();
  await store.loadPage();

  await saveStoreItem(store.accountId, CANDLE.id, { priceOverrideCents: 3333 });

  assert.match(await store.loadPage(), /R\$\s33,33/);
});

test('createStoreApp omits a product hidden in the app on the next load', async () => {
  const store = await seedStore();
  assert.match(await store.loadPage(), /Hidratante/);

  await saveStoreItem(store.accountId, `${store.networkId}_lotion`, { inStore: false });

  assert.doesNotMatch(await store.loadPage(), /Hidratante/);
});

test('createStoreApp shows products added in the app on the next load', async () => {
  const store = await seedStore({ storeItems: [] });
  await store.loadPage();

  await saveStoreItem(store.accountId, `${store.networkId}_lotion`, { inStore: true });
  await saveStoreItem(store.accountId, CANDLE.id, { inStore: true });

  assert.match(await store.loadPage(), /Hidratante Castanha.*Vela de Baunilha/s);
});

test('createStoreApp keeps an item written long ago after a change to another item', async () => {
  const store = await seedStore();
  await firestore.doc(`accounts/${store.accountId}/storeItems/candle`).update({ updatedAt: Timestamp.fromMillis(0) });
  await store.loadPage();

  await saveStoreItem(store.accountId, `${store.networkId}_lotion`, { inStore: false });

  assert.match(await store.loadPage(), /Vela de Baunilha/);
});

test('createStoreApp omits an own product deleted in the app on the next load', async () => {
  const store = await seedStore();
  assert.match(await store.loadPage(), /Vela/);

  await firestore
    .doc(`accounts/${store.accountId}/ownProducts/candle`)
    .set({ deleted: true, updatedAt: FieldValue.serverTimestamp() });
  await saveStoreItem(store.accountId, CANDLE.id, {});

  assert.doesNotMatch(await store.loadPage(), /Vela/);
});

test('createStoreApp shows a catalog import on the next load', async () => {
  const { networkId, loadPage } = await seedStore();
  await loadPage();

  await firestore.doc(`networks/${networkId}/products/${networkId}_lotion`).update({ listPriceCents: 12_345 });
  await firestore.doc(`networks/${networkId}`).update({ catalogVersion: 2 });

  assert.match(await loadPage(), /R\$\s123,45/);
});

test('createStoreApp shows a suspension on the next load', async () => {
  const store = await seedStore();
  await store.loadPage();

  await firestore.doc(`accounts/${store.accountId}`).update({ status: 'suspended' });

  assert.match(await store.loadPage(), /Loja indisponível/);
});

test('createStoreApp serves a media document as an immutable JPEG', async () => {
  const { accountId } = await seedStore();
  const bytes = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
  await firestore.doc(`accounts/${accountId}/media/photo-1`).set({ bytes });

  const response = await fetch(buildMediaUrl(server.storeBaseUrl, accountId, 'photo-1'));

  assert.deepEqual(Buffer.from(await response.arrayBuffer()), bytes);
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.match(response.headers.get('cache-control'), /immutable/);
});

test("createOrder stores an order in the app's schema, with a server timestamp", async () => {
  const store = await seedStore();

  await store.sendOrder({ note: 'Para presente' });

  const [{ updatedAt, ...order }] = await store.listOrders();
  assert.deepEqual(orderSchema.parse(order), order);
  assert.ok(updatedAt instanceof Timestamp);
});

test('createOrder answers 409 to an old price and accepts the new one', async () => {
  const store = await seedStore();
  await store.loadPage();
  await saveStoreItem(store.accountId, CANDLE.id, { priceOverrideCents: 4200 });

  const response = await store.sendOrder();
  await store.sendOrder({ lines: [{ ...CANDLE_LINE, unitPriceCents: 4200 }] });

  assert.equal(response.status, 409);
  assert.deepEqual(
    (await store.listOrders()).map((order) => order.totalCents),
    [4200],
  );
});

test('createOrder returns one order to 20 concurrent requests with one idempotency key', async () => {
  const store = await seedStore();
  const request = createOrderRequestFixture();

  const responses = await store.sendOrders(20, () => request);

  const receipts = await Promise.all(responses.map((response) => response.json()));
  const storedNumbers = (await store.listOrders()).map((order) => order.confirmationNumber);
  assert.equal(storedNumbers.length, 1);
  assert.deepEqual([...new Set(receipts.map((receipt) => receipt.confirmationNumber))], storedNumbers);
});

test('createOrder does not count repeated requests toward the limit', async () => {
  const store = await seedStore();
  const request = createOrderRequestFixture();

  await store.sendOrders(12, () => request);
  await store.sendOrders(9);

  assert.equal((await store.listOrders()).length, 10);
});

test('createOrder accepts exactly 10 of 50 concurrent orders from one phone', async () => {
  const store = await seedStore();

  const responses = await store.sendOrders(50);

  assert.deepEqual(responses.map((response) => response.status).sort(), [
    ...Array(10).fill(200),
    ...Array(40).fill(429),
  ]);
  assert.equal((await store.listOrders()).length, 10);
});

test('createOrder accepts 100 concurrent orders from different phones', async () => {
  const store = await seedStore();

  const responses = await store.sendOrders(100, (index) => ({ shopperPhone: `1190000${1000 + index}` }));

  assert.deepEqual(
    responses.map((response) => response.status),
    Array(100).fill(200),
  );
  assert.equal((await store.listOrders()).length, 100);
});

test('createOrder accepts a phone again an hour after its limit', async (context) => {
  const store = await seedStore();
  await store.sendOrders(10);

  context.mock.method(dependencies.clock, 'now', () => Date.now() + HOUR_MS);

  assert.equal((await store.sendOrder()).status, 200);
});
