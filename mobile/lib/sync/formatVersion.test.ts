import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { listQueueStatuses } from '@freguesia/dev/simulation/syncObservers';
import { createCollectionsFixture } from '@freguesia/domain/fixtures/documentFixtures';
import expectedCollections from './fixtures/version1/expectedCollections.json';
import firestoreDocuments from './fixtures/version1/firestoreDocuments.json';
import storedItems from './fixtures/version1/storedItems.json';

// The fixture is what installed apps and the database hold. If a change fails these tests, write a migration.

async function openStoredItemsOffline(context: TestContext) {
  const harness = createSyncHarness(context);
  for (const [key, value] of Object.entries(storedItems)) harness.storedItems.set(key, JSON.stringify(value));
  await harness.setOnline(false);
  return harness.startSync();
}

test('a version 1 cache opens offline with its queue applied', async (context) => {
  const { loadStatus, collections } = (await openStoredItemsOffline(context)).store.getState();

  assert.equal(loadStatus, 'ready');
  assert.deepEqual(collections, createCollectionsFixture(expectedCollections));
});

test('every mutation of a version 1 queue is readable', async (context) => {
  assert.deepEqual(listQueueStatuses(await openStoredItemsOffline(context)), Array(21).fill('pending'));
});

test('version 1 Firestore documents pass the schemas on pull', async (context) => {
  const { store } = await createSyncHarness(context, firestoreDocuments).startSync();

  assert.deepEqual(store.getState().invalidDocumentPaths, []);
  assert.ok(Object.values(store.getState().collections).every((documents) => documents.size > 0));
});
