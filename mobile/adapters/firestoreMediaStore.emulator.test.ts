import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { createEmulatorServices } from '@freguesia/dev/emulatorServices';
import { createFileMediaStore } from '@freguesia/dev/standIns/fileMediaStore';
import { STAND_IN_DEFAULTS } from '@freguesia/dev/standIns/scenarios';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { MAX_PHOTO_BYTES } from '@freguesia/domain/limits';
import { initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { createFirestoreMediaStore } from './firestoreMediaStore';

const PHOTO_BYTES = Buffer.alloc(MAX_PHOTO_BYTES - 1, 'ffd8ffe000', 'hex');
const PHOTO_FILE = { uri: 'file:///photo.jpg', readBytes: async () => PHOTO_BYTES };

const services = createEmulatorServices(LOOPBACK_HOST, inMemoryPersistence);

async function createFirestoreFixture() {
  const { accountId } = await seedAccount(buildEmptyAccount(STAND_IN_DEFAULTS));
  await services.auth.signInWithToken(await getAdminServices().auth.createCustomToken(accountId));
  return services.createMediaStore(accountId);
}

async function createFileFixture(context: TestContext) {
  const directory = await mkdtemp(path.join(tmpdir(), 'media-'));
  context.after(() => rm(directory, { recursive: true }));
  return createFileMediaStore(directory);
}

/** Returns null when nothing is stored at `url`. */
async function readUrl(url: string) {
  if (url.startsWith('file:')) return existsSync(new URL(url)) ? readFile(new URL(url)) : null;
  const response = await fetch(url);
  return response.status === 404 ? null : Buffer.from(await response.arrayBuffer());
}

for (const [storeName, createFixture] of Object.entries({
  Firestore: createFirestoreFixture,
  File: createFileFixture,
})) {
  test(`${storeName} MediaStore: put returns a URL that serves the bytes`, async (context) => {
    const mediaStore = await createFixture(context);

    const url = await mediaStore.put('photo', PHOTO_FILE);

    assert.ok((await readUrl(url))?.equals(PHOTO_BYTES));
  });

  test(`${storeName} MediaStore: url returns the same URL as put`, async (context) => {
    const mediaStore = await createFixture(context);

    assert.equal(await mediaStore.put('photo', PHOTO_FILE), mediaStore.url('photo'));
  });

  test(`${storeName} MediaStore: put rejects a key that is already stored`, async (context) => {
    const mediaStore = await createFixture(context);
    await mediaStore.put('photo', PHOTO_FILE);

    await assert.rejects(mediaStore.put('photo', PHOTO_FILE));
  });

  test(`${storeName} MediaStore: remove deletes the file`, async (context) => {
    const mediaStore = await createFixture(context);
    const url = await mediaStore.put('photo', PHOTO_FILE);

    await mediaStore.remove('photo');

    assert.equal(await readUrl(url), null);
  });

  test(`${storeName} MediaStore: remove accepts a key that is not stored`, async (context) => {
    const mediaStore = await createFixture(context);

    await assert.doesNotReject(mediaStore.remove('photo'));
  });
}

test('Firestore MediaStore: put rejects without waiting for its timeout when the connection fails', async (context) => {
  const server = createServer((socket) => socket.destroy()).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  context.after(() => server.close());
  const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, 'offline'));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, (server.address() as AddressInfo).port);
  const mediaStore = createFirestoreMediaStore(firestore, 'account', services.settings.storeBaseUrl);

  await assert.rejects(mediaStore.put('photo', PHOTO_FILE), { code: /^(unavailable|cancelled)$/ });
});
