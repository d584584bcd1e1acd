import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryStoreRepository } from '@freguesia/dev/standIns/memoryStoreRepository';
import {
  CANDLE,
  CANDLE_LINE,
  createOrderRequestFixture,
  createStoreFixture,
} from '@freguesia/dev/testing/storeFixtures';
import { createStoreItemFixture, createTombstoneFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { createOrder } from './createOrder';
import { createStoreServices } from './storeServices';

const NOW = Date.parse('2027-01-12T12:00:00Z');

function createOrderingFixture(overrides) {
  const accountData = createStoreFixture(overrides);
  const repository = createMemoryStoreRepository(
    new Map([
      ['marcia', accountData],
      ['outra', createStoreFixture()],
    ]),
  );
  const services = createStoreServices(repository, { now: () => NOW }, 'https://example.com');
  const sendOrder = (request, storeSlug = 'marcia') =>
    createOrder(services, storeSlug, createOrderRequestFixture(request));
  const sendOrders = (count, buildRequest = () => ({})) =>
    Promise.all(Array.from({ length: count }, (_, index) => sendOrder(buildRequest(index))));
  return { accountData, repository, sendOrder, sendOrders };
}

test('createOrder stores a new order with normalized fields and the names in the store', async () => {
  const { accountData, sendOrder } = createOrderingFixture();

  const receipt = await sendOrder({
    shopperName: ' Renata  Farias ',
    lines: [{ ...CANDLE_LINE, quantity: 2, name: 'Outro' }],
  });

  assert.deepEqual(accountData.orders, [
    {
      id: receipt.orderId,
      confirmationNumber: receipt.confirmationNumber,
      shopperName: 'Renata Farias',
      shopperPhone: '5511900000177',
      note: null,
      lines: [{ productRef: 'candle', name: 'Vela de Baunilha', quantity: 2, unitPriceCents: 3800 }],
      totalCents: 7600,
      status: 'new',
      createdAt: NOW,
    },
  ]);
});

test('createOrder accepts 50 lines of 99 units', async () => {
  const ownProducts = Array.from({ length: 50 }, (_, index) => ({ ...CANDLE, id: `candle-${index}` }));
  const { accountData, sendOrder } = createOrderingFixture({ ownProducts });

  await sendOrder({ lines: ownProducts.map(({ id }) => ({ ...CANDLE_LINE, productRef: id, quantity: 99 })) });

  assert.equal(accountData.orders[0].totalCents, 50 * 99 * 3800);
});

for (const [description, request] of Object.entries({
  'no lines': { lines: [] },
  '51 lines': { lines: Array.from({ length: 51 }, (_, index) => ({ ...CANDLE_LINE, productRef: `candle-${index}` })) },
  'a repeated product': { lines: [CANDLE_LINE, CANDLE_LINE] },
  'quantity 0': { lines: [{ ...CANDLE_LINE, quantity: 0 }] },
  'quantity 100': { lines: [{ ...CANDLE_LINE, quantity: 100 }] },
  'quantity 1.5': { lines: [{ ...CANDLE_LINE, quantity: 1.5 }] },
  'a path as productRef': { lines: [{ ...CANDLE_LINE, productRef: 'a/b' }] },
  'a blank name': { shopperName: ' ' },
  'a name of 81 characters': { shopperName: 'a'.repeat(81) },
  'a phone without an area code': { shopperPhone: '90000-0177' },
  'a note of 501 characters': { note: 'a'.repeat(501) },
  'a short idempotencyKey': { idempotencyKey: '1' },
})) {
  test(`createOrder refuses ${description}`, async () => {
    await assert.rejects(createOrderingFixture().sendOrder(request), /invalidRequest/);
  });
}

test('createOrder refuses a total that the app could not store', async () => {
  const { sendOrder } = createOrderingFixture({ ownProducts: [{ ...CANDLE, priceCents: 999_999_999 }] });

  await assert.rejects(
    sendOrder({ lines: [{ ...CANDLE_LINE, quantity: 2, unitPriceCents: 999_999_999 }] }),
    /totalTooLarge/,
  );
});

test('createOrder reports a changed price instead of creating an order', async () => {
  const { accountData, sendOrder } = createOrderingFixture();

  await assert.rejects(sendOrder({ lines: [{ ...CANDLE_LINE, unitPriceCents: 1 }] }), {
    failure: { errorCode: 'cartChanged', changes: [{ productRef: 'candle', currentPriceCents: 3800 }] },
  });
  assert.deepEqual(accountData.orders, []);
});

test('createOrder reports a hidden product without its price', async () => {
  const { sendOrder } = createOrderingFixture({
    storeItems: [createStoreItemFixture({ id: 'candle', inStore: false })],
  });

  await assert.rejects(sendOrder(), {
    failure: { errorCode: 'cartChanged', changes: [{ productRef: 'candle', currentPriceCents: null }] },
  });
});

test('createOrder returns the first receipt for a retry after the product left the store', async () => {
  const { accountData, sendOrder } = createOrderingFixture();
  const request = createOrderRequestFixture();
  const receipt = await sendOrder(request);
  accountData.storeItems = [];
  accountData.account[0].storeVersion = 'changed';

  assert.deepEqual(await sendOrder(request), receipt);
});

for (const [fieldName, value] of Object.entries({
  shopperName: 'Outra Pessoa',
  shopperPhone: '(21) 98888-7777',
  note: 'Pix',
  lines: [{ ...CANDLE_LINE, quantity: 2 }],
})) {
  test(`createOrder flags the first receipt when its key is repeated with an edit to ${fieldName}`, async () => {
    const { sendOrder } = createOrderingFixture();
    const request = createOrderRequestFixture();
    const receipt = await sendOrder(request);

    assert.deepEqual(await sendOrder({ ...request, [fieldName]: value }), { ...receipt, hasDifferentContent: true });
  });
}

test('createOrder does not recreate a deleted order', async () => {
  const { accountData, sendOrder } = createOrderingFixture();
  const request = createOrderRequestFixture();
  const { orderId } = await sendOrder(request);
  accountData.orders = [createTombstoneFixture({ id: orderId })];

  await assert.rejects(sendOrder(request), /orderDeleted/);
});

test('createOrder counts every spelling of a phone against one limit', async () => {
  const { sendOrder, sendOrders } = createOrderingFixture();
  await sendOrders(10);

  await assert.rejects(sendOrder({ shopperPhone: '+55 11 9 0000 0177' }), /tooManyOrders/);
});

test('createOrder limits a phone in each store separately', async () => {
  const { sendOrder, sendOrders } = createOrderingFixture();
  await sendOrders(10);

  assert.match((await sendOrder({}, 'outra')).confirmationNumber, /^\d{6}$/);
});

test('createOrder refuses orders past 300 in a store without counting them against the phone', async () => {
  const { sendOrder, sendOrders } = createOrderingFixture();
  await sendOrders(300, (index) => ({ shopperPhone: `1190000${1000 + index}` }));

  for (let attemptIndex = 0; attemptIndex < 11; attemptIndex += 1) await assert.rejects(sendOrder(), /storeBusy/);
});

test('createOrder refuses a suspended store', async () => {
  const { accountData, sendOrder } = createOrderingFixture();
  accountData.account[0].status = 'suspended';

  await assert.rejects(sendOrder(), /storeUnavailable/);
});

test('createOrder leaves no order in an account that is deleted during the request', async () => {
  const { accountData, repository, sendOrder } = createOrderingFixture();
  const { insertOrder } = repository;
  repository.insertOrder = (...parameters) => {
    accountData.account[0].status = 'deleted';
    return insertOrder(...parameters);
  };

  await assert.rejects(sendOrder(), /storeUnavailable/);
  assert.deepEqual(accountData.orders, []);
});
