import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmulatorBackend } from '@freguesia/dev/simulation/emulatorBackend';
import { startEmulatorPhone } from '@freguesia/dev/simulation/emulatorPhone';
import { listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import expectedCollections from './fixtures/version1/expectedCollections.json';
import firestoreDocuments from './fixtures/version1/firestoreDocuments.json';
import storedItems from './fixtures/version1/storedItems.json';

test('a version 1 queue with every kind of write passes the rules', async (context) => {
  const backend = await createEmulatorBackend(context, firestoreDocuments);
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(storedItems)) {
    await storage.setItem(key.replace('account-1', backend.accountId), JSON.stringify(value));
  }

  const phone = await startEmulatorPhone(context, backend, { storage });
  await phone.waitForPush();

  assert.deepEqual(listQueueStatuses(phone.sync), []);
  assert.deepEqual(new Set(await backend.listDocuments('sales')), new Set(expectedCollections.sales));
});
