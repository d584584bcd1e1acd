import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { readSettings } from './settings';

const VALID_ENVIRONMENT = {
  HASH_SECRET: 'a'.repeat(32),
  SMTP_PASSWORD: 'password',
  MODEL_API_KEY: 'key',
  STORE_BASE_URL: 'https://example.com/loja',
  SMTP_HOST: 'smtp.example.com',
  SMTP_PORT: '587',
  SMTP_USER: 'user',
  SMTP_FROM_ADDRESS: 'contato@example.com',
  MODEL_URL: 'https://example.com/v1/chat/completions',
  MODEL_NAME: 'model',
  MODEL_PROVIDER_NAME: 'Provider',
};

beforeEach(() => {
  Object.assign(process.env, VALID_ENVIRONMENT);
});

test('readSettings returns every setting', () => {
  assert.deepEqual(readSettings(), { ...VALID_ENVIRONMENT, SMTP_PORT: 587 });
});

for (const name of Object.keys(VALID_ENVIRONMENT)) {
  test(`readSettings names ${name} when it is missing`, () => {
    delete process.env[name];

    assert.throws(readSettings, { message: `Invalid settings: ${name} is not set` });
  });
}

test('readSettings removes the trailing slash of STORE_BASE_URL', () => {
  process.env.STORE_BASE_URL = 'https://example.com/loja/';

  assert.equal(readSettings().STORE_BASE_URL, 'https://example.com/loja');
});

test('readSettings refuses a MODEL_URL without TLS', () => {
  process.env.MODEL_URL = 'http://example.com/v1/chat/completions';

  assert.throws(readSettings, /MODEL_URL must be an https URL/);
});

test('readSettings refuses a short HASH_SECRET without quoting it', () => {
  process.env.HASH_SECRET = 'short';

  assert.throws(readSettings, { message: 'Invalid settings: HASH_SECRET must have at least 32 characters' });
});
