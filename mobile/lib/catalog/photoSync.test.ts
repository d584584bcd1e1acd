import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ACCOUNT_ID, createSyncHarness } from '@freguesia/dev/simulation/syncHarness';
import { createMemoryStorage } from '@freguesia/dev/standIns/memoryStorage';
import { createOwnProductFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { buildThumbnailKey } from '@freguesia/domain/storeUrls';
import { MAX_BACKOFF_MS } from '../sync/retryingTask';
import { buildDeleteProductMutation } from './ownProductMutations';
import { createPhotoRemovals } from './photoRemovals';
import { createPhotoUploads } from './photoUploads';

const PRODUCT = createOwnProductFixture({ photoKey: 'old' });
const OLD_KEYS = listPhotoKeys('old');
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);

function listPhotoKeys(photoKey) {
  return [photoKey, buildThumbnailKey(photoKey)];
}

function createPhoto(bytes = PHOTO_BYTES) {
  const file = { uri: 'file:///photo.jpg', readBytes: async () => bytes };
  return { fullSize: file, thumbnail: file };
}

/** A phone with a product that has a photo. Its media store fails only for the keys that `isFailingKey` accepts. */
async function startPhone(context) {
  const harness = createSyncHarness(context, { ownProducts: [PRODUCT] });
  const media = new Map(OLD_KEYS.map((key) => [key, Uint8Array.of(1)]));
  const mediaStore = {
    async put(key, file) {
      if (phone.isFailingKey(key)) throw new Error(`injected failure of put ${key}`);
      media.set(key, await file.readBytes());
    },
    async remove(key) {
      if (phone.isFailingKey(key)) throw new Error(`injected failure of remove ${key}`);
      media.delete(key);
    },
  };
  const phone = {
    ...harness,
    media,
    isFailingKey: () => false,
    listMediaKeys: () => [...media.keys()],
    readPhotoKey: () => harness.server.readDocument(ACCOUNT_ID, 'ownProducts', PRODUCT.id).photoKey,
    restartApp,
  };
  let stopCallbacks = [];

  async function restartApp() {
    await Promise.all(stopCallbacks.map((stop) => stop()));
    const storage = createMemoryStorage(harness.storedItems);
    phone.sync = await harness.startSync();
    const account = { accountId: ACCOUNT_ID, sync: phone.sync, mediaStore };
    phone.removals = createPhotoRemovals(account, storage);
    phone.uploads = createPhotoUploads(account, { storage, createId: randomUUID }, phone.removals);
    stopCallbacks = [phone.removals.start(), phone.uploads.start(), phone.sync.stop];
    await harness.advanceTime();
  }

  await restartApp();
  return phone;
}

async function uploadPhoto(phone, photo = createPhoto()) {
  await phone.uploads.uploadPhoto(PRODUCT.id, photo);
  await phone.advanceTime();
}

async function deleteProduct(phone) {
  await phone.removals.scheduleCurrentPhotoRemoval(PRODUCT.id);
  await phone.sync.enqueueMutation(buildDeleteProductMutation({ productRef: PRODUCT.id, name: PRODUCT.name }, 'v2'));
  await phone.advanceTime();
}

test('uploadPhoto leaves only the new photo and its thumbnail in the media store', async (context) => {
  const phone = await startPhone(context);

  await uploadPhoto(phone);

  assert.notEqual(phone.readPhotoKey(), 'old');
  assert.deepEqual(phone.listMediaKeys(), listPhotoKeys(phone.readPhotoKey()));
});

test('uploadPhoto leaves nothing in storage once it has finished', async (context) => {
  const phone = await startPhone(context);

  await uploadPhoto(phone);

  assert.deepEqual(
    [...phone.storedItems.keys()].filter((key) => key.includes('/photos/')),
    [],
  );
});

test('uploadPhoto keeps the old photo when the thumbnail fails', async (context) => {
  const phone = await startPhone(context);
  phone.isFailingKey = (key) => key.endsWith(buildThumbnailKey(''));

  await uploadPhoto(phone);

  assert.equal(phone.readPhotoKey(), 'old');
  assert.deepEqual(phone.listMediaKeys(), OLD_KEYS);
});

test('uploadPhoto keeps the later of two concurrent photos', async (context) => {
  const phone = await startPhone(context);

  await Promise.all([uploadPhoto(phone, createPhoto(Uint8Array.of(7))), uploadPhoto(phone)]);

  assert.deepEqual([...phone.media.values()], [PHOTO_BYTES, PHOTO_BYTES]);
});

test('uploadPhoto leaves no media for a deleted product', async (context) => {
  const phone = await startPhone(context);
  await deleteProduct(phone);

  await uploadPhoto(phone);

  assert.deepEqual(phone.listMediaKeys(), []);
});

test('a photo picked offline survives a restart and uploads on reconnection', async (context) => {
  const phone = await startPhone(context);
  await phone.setOnline(false);
  await uploadPhoto(phone);

  await phone.restartApp();
  await phone.setOnline(true);

  assert.deepEqual(phone.media.get(phone.readPhotoKey()), PHOTO_BYTES);
});

test('discardPhoto cancels an upload in progress', async (context) => {
  const phone = await startPhone(context);

  await Promise.all([uploadPhoto(phone), phone.uploads.discardPhoto(PRODUCT.id)]);

  assert.deepEqual(phone.listMediaKeys(), OLD_KEYS);
});

test('a removal scheduled offline survives a restart and runs on reconnection', async (context) => {
  const phone = await startPhone(context);
  await phone.setOnline(false);
  await deleteProduct(phone);

  await phone.restartApp();
  await phone.setOnline(true);

  assert.deepEqual(phone.listMediaKeys(), []);
});

test('a removal waits while the deletion has not reached the server', async (context) => {
  const phone = await startPhone(context);
  phone.server.setMode('stalled');

  await deleteProduct(phone);
  await phone.advanceTime(MAX_BACKOFF_MS);

  assert.deepEqual(phone.listMediaKeys(), OLD_KEYS);
});

test('a removal does not run when the deletion is refused and discarded', async (context) => {
  const phone = await startPhone(context);
  phone.server.setMode('refusingWrites');
  await deleteProduct(phone);

  await phone.sync.discardMutation(phone.sync.store.getState().unsentMutations[0].id);
  await phone.advanceTime(MAX_BACKOFF_MS);

  assert.deepEqual(phone.listMediaKeys(), OLD_KEYS);
});

test('a failed removal is retried', async (context) => {
  const phone = await startPhone(context);
  phone.isFailingKey = () => true;
  await deleteProduct(phone);

  phone.isFailingKey = () => false;
  await phone.advanceTime(MAX_BACKOFF_MS);

  assert.deepEqual(phone.listMediaKeys(), []);
});
