import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { readSettings } from './settings';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
  EXPO_PUBLIC_STORE_BASE_URL: 'https://example.com/loja',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'suporte@example.com',
};

beforeEach(() => {
  Object.assign(process.env, VALID_ENVIRONMENT);
});

test('readSettings returns the Firebase options', () => {
  assert.deepEqual(readSettings().firebaseOptions, { projectId: 'example-project', apiKey: 'example-key' });
});

for (const name of Object.keys(VALID_ENVIRONMENT)) {
  test(`readSettings names ${name} when it is missing`, () => {
    delete process.env[name];

    assert.throws(readSettings, new RegExp(`${name} is missing`));
  });
}

test('readSettings treats a blank value as missing', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = ' ';

  assert.throws(readSettings, /EXPO_PUBLIC_FIREBASE_API_KEY is missing/);
});

test('readSettings removes a trailing slash from the store URL', () => {
  process.env.EXPO_PUBLIC_STORE_BASE_URL = 'https://example.com/loja/';

  assert.equal(readSettings().storeBaseUrl, 'https://example.com/loja');
});

test('readSettings rejects a store URL without https', () => {
  process.env.EXPO_PUBLIC_STORE_BASE_URL = 'example.com/loja';

  assert.throws(readSettings, /must start with https/);
});
