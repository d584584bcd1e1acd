import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '@freguesia/dev/simulation/delay';
import { createEmulatorBackend } from '@freguesia/dev/simulation/emulatorBackend';
import { startEmulatorPhone, type EmulatorPhone } from '@freguesia/dev/simulation/emulatorPhone';
import { buildConversionDraft, buildPaymentDraft, buildSaleDraft } from '@freguesia/dev/testing/mutationDrafts';
import type { SimulatedCollection, SimulationBackend } from '@freguesia/dev/simulation/simulationBackend';
import { getPaidCents, listQueueStatuses, recordValues } from '@freguesia/dev/simulation/syncObservers';

async function listServerIds(backend: SimulationBackend, collection: SimulatedCollection) {
  return (await backend.listDocuments(collection)).map(({ id }) => id);
}

async function reconnectAndPush(phone: EmulatorPhone) {
  phone.network.setMode('online');
  phone.sync.syncNow();
  await phone.waitForPush();
}

test('acceptance 12: a sale saved offline shows at once and reaches the server once', async (context) => {
  const backend = await createEmulatorBackend(context);
  const phone = await startEmulatorPhone(context, backend);
  phone.network.setMode('offline');

  await phone.sync.enqueueMutation(buildSaleDraft({ id: 'sale-2' }));
  const isShownValues = recordValues(phone.sync, ({ collections }) => collections.sales.has('sale-2'));
  await phone.waitForTransactions(1);
  assert.deepEqual(listQueueStatuses(phone.sync), ['pending']);
  await reconnectAndPush(phone);

  assert.deepEqual([...isShownValues], [true]);
  assert.deepEqual(listQueueStatuses(phone.sync), []);
  assert.deepEqual(await listServerIds(backend, 'sales'), ['sale-1', 'sale-2']);
});

test('acceptance 12: a sale saved offline survives a restart while offline', async (context) => {
  const backend = await createEmulatorBackend(context);
  const phone = await startEmulatorPhone(context, backend);
  phone.network.setMode('offline');
  await phone.sync.enqueueMutation(buildSaleDraft({ id: 'sale-2' }));
  await phone.sync.stop();

  const restartedPhone = await startEmulatorPhone(context, backend, phone);
  assert.deepEqual([...restartedPhone.sync.store.getState().collections.sales.keys()], ['sale-1', 'sale-2']);
  await reconnectAndPush(restartedPhone);

  assert.deepEqual(listQueueStatuses(restartedPhone.sync), []);
  assert.deepEqual(await listServerIds(backend, 'sales'), ['sale-1', 'sale-2']);
});

test("acceptance 12: a sale whose reply is lost is not written again over another phone's payment", async (context) => {
  const backend = await createEmulatorBackend(context);
  const [phone, otherPhone] = [await startEmulatorPhone(context, backend), await startEmulatorPhone(context, backend)];
  phone.network.setMode('losingReplies');
  await phone.sync.enqueueMutation(buildSaleDraft({ id: 'sale-2' }));
  await waitUntil(() => otherPhone.sync.store.getState().collections.sales.has('sale-2'));
  await otherPhone.sync.enqueueMutation(buildPaymentDraft('sale-2', 3000));
  await otherPhone.waitForPush();
  assert.deepEqual(listQueueStatuses(phone.sync), ['pending']);

  await reconnectAndPush(phone);

  assert.deepEqual(listQueueStatuses(phone.sync), []);
  assert.deepEqual((await backend.listDocuments('sales')).map(getPaidCents), [0, 3000]);
});

test('acceptance 9: a second conversion from a second phone is refused and leaves no extra customer', async (context) => {
  const backend = await createEmulatorBackend(context);
  const [phone, otherPhone] = [await startEmulatorPhone(context, backend), await startEmulatorPhone(context, backend)];
  otherPhone.network.setMode('offline');
  await otherPhone.sync.enqueueMutation(buildConversionDraft('order-1', 'customer-3'));
  await phone.sync.enqueueMutation(buildConversionDraft('order-1', 'customer-2'));
  await phone.waitForPush();

  await reconnectAndPush(otherPhone);
  await waitUntil(() => !otherPhone.sync.store.getState().collections.customers.has('customer-3'));

  assert.deepEqual(listQueueStatuses(otherPhone.sync), ['orderAlreadyResolved']);
  assert.deepEqual(await listServerIds(backend, 'customers'), ['customer-1', 'customer-2']);
  assert.deepEqual(await listServerIds(backend, 'sales'), ['order-1', 'sale-1']);
});

test('acceptance 9: of two simultaneous conversions exactly one succeeds', async (context) => {
  const backend = await createEmulatorBackend(context);
  const phones = [await startEmulatorPhone(context, backend), await startEmulatorPhone(context, backend)];

  await Promise.all(
    phones.map(({ sync }, index) => sync.enqueueMutation(buildConversionDraft('order-1', `new-${index}`))),
  );
  await Promise.all(phones.map((phone) => phone.waitForPush()));

  assert.deepEqual(
    phones.flatMap(({ sync }) => listQueueStatuses(sync)),
    ['orderAlreadyResolved'],
  );
  assert.equal((await backend.listDocuments('customers')).length, 2);
});
