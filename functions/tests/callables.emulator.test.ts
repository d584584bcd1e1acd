import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDevFunctionUrl, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { waitForSignInCode } from '@freguesia/dev/inbox/inboxClient';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import {
  createIdToken,
  exchangeCustomToken,
  invokeCallable,
  postToCallable,
} from '@freguesia/dev/testing/callableClient';
import { waitForErasure } from '@freguesia/dev/testing/waitForErasure';
import { CALLABLE_REQUEST_SCHEMAS } from '@freguesia/domain/callableApi';
import { MAX_IMPORT_REQUEST_BYTES } from '../src/catalog/importCatalogApi';
import { getAccountReference } from '../src/shared/accountDocuments';
import { createUniqueEmail, createUniqueName, seedEmptyAccount } from './testSupport';

const PUBLIC_CALLABLE_NAMES = ['requestCode', 'verifyCode'];
const MALFORMED_FIELDS = {
  requestCode: [{}, { email: 'marcia' }, { email: ['a@example.com'] }, { email: 'a@example.com,b@example.com' }],
  verifyCode: [123456, '12345', '12345a'].map((code) => ({ email: 'a@example.com', code })),
  createAccount: ['ab', 'a/b/c', '_media'].map((storeSlug) => ({ displayName: 'Márcia', storeSlug })),
  assist: [{ kind: 'poem' }, { kind: 'message' }, { kind: 'message', customerId: '../other' }],
  importCatalog: [{}, { networkName: 'Aurora', products: [{}], rejectedCodes: [], retireMissing: false }],
};

const { firestore } = getAdminServices();

async function fetchRefusal(functionName, data, idToken?) {
  const response = await postToCallable(functionName, JSON.stringify({ data }), idToken);
  const { error } = await response.json();
  return { status: response.status, errorCode: error?.details?.errorCode, message: error?.message };
}

for (const functionName of [...Object.keys(CALLABLE_REQUEST_SCHEMAS), 'importCatalog']) {
  const createCallerToken = () => createIdToken(createUniqueName(), { curator: functionName === 'importCatalog' });

  test(`${functionName} refuses malformed data with 400 and the path at fault`, async () => {
    const idToken = await createCallerToken();

    for (const data of [null, 'text', [], ...(MALFORMED_FIELDS[functionName] ?? [])]) {
      const { status, errorCode, message } = await fetchRefusal(functionName, data, idToken);
      assert.deepEqual({ status, errorCode }, { status: 400, errorCode: 'invalidRequest' });
      assert.match(message, /^data[\w.]*: /);
    }
  });

  test(`${functionName} refuses an oversized request with 400 and the limit`, async () => {
    const padding = 'a'.repeat(functionName === 'importCatalog' ? MAX_IMPORT_REQUEST_BYTES : 100_000);

    const { status, message } = await fetchRefusal(functionName, { padding }, await createCallerToken());

    assert.equal(status, 400);
    assert.match(message, /^Request must be at most \d+ bytes/);
  });

  if (PUBLIC_CALLABLE_NAMES.includes(functionName)) continue;

  test(`${functionName} refuses a missing or unreadable ID token with 401`, async () => {
    for (const idToken of [undefined, 'not-a-token']) {
      assert.equal((await fetchRefusal(functionName, {}, idToken)).status, 401);
    }
  });
}

test('requestCode refuses a body outside the callable protocol with 400', async () => {
  for (const bodyText of ['{"data":', '{}']) {
    assert.equal((await postToCallable('requestCode', bodyText)).status, 400);
  }
});

const UNDECODABLE_REQUESTS = {
  'an unknown @type': ['requestCode', '{"email":{"@type":"unknown"}}'],
  'an @type key with a Unicode escape': ['requestCode', '{"email":{"\\u0040type":"unknown"}}'],
  'a __proto__ key': ['requestCode', '{"email":{"__proto__":{"constructor":{"name":{"toString":1}}}}}'],
  'an unpaired surrogate': ['createAccount', '{"displayName":"Ana \\ud83d","storeSlug":"ana"}'],
  '100,000 nested arrays': ['importCatalog', '['.repeat(100_000) + ']'.repeat(100_000)],
};

for (const [description, [functionName, dataText]] of Object.entries(UNDECODABLE_REQUESTS)) {
  test(`${functionName} refuses data with ${description} with 400`, async () => {
    const idToken = await createIdToken(createUniqueName(), { curator: true });

    const response = await postToCallable(functionName, `{"data":${dataText}}`, idToken);

    const { error } = await response.json();
    assert.deepEqual([response.status, error.details?.errorCode], [400, 'invalidRequest']);
  });
}

test('requestCode refuses an unknown @type in a UTF-16 body with 400', async () => {
  const response = await fetch(buildDevFunctionUrl(LOOPBACK_HOST, 'requestCode'), {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-16le' },
    body: Buffer.from('{"data":{"@type":"unknown"}}', 'utf16le'),
  });

  assert.equal(response.status, 400);
});

test('requestCode answers a CORS preflight, which has no body', async () => {
  const response = await fetch(buildDevFunctionUrl(LOOPBACK_HOST, 'requestCode'), { method: 'OPTIONS' });

  assert.equal(response.status, 204);
});

test('importCatalog refuses a caller without the curator claim with 403', async () => {
  const { status, errorCode } = await fetchRefusal('importCatalog', {}, await createIdToken(createUniqueName()));

  assert.deepEqual({ status, errorCode }, { status: 403, errorCode: 'permissionDenied' });
});

test('requestCode sends the details of a refusal to the client', async () => {
  const email = createUniqueEmail();
  await invokeCallable('requestCode', { email });

  const response = await postToCallable('requestCode', JSON.stringify({ data: { email } }));

  const { errorCode, retryAfterSeconds } = (await response.json()).error.details;
  assert.deepEqual([response.status, errorCode], [429, 'resendTooSoon']);
  assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 60);
});

test('requestCode, verifyCode and createAccount sign up an address typed with capitals and spaces', async () => {
  const email = createUniqueEmail();
  const storeSlug = createUniqueName();

  await invokeCallable('requestCode', { email: ` ${email.toUpperCase()} ` });
  const code = await waitForSignInCode(email);
  const { token } = await invokeCallable('verifyCode', { email: email.replace('.', '. '), code });
  await invokeCallable('createAccount', { displayName: 'Márcia', storeSlug }, await exchangeCustomToken(token));

  const { docs } = await firestore.collection('accounts').where('storeSlug', '==', storeSlug).get();
  assert.deepEqual(
    docs.map((account) => account.get('email')),
    [email],
  );
});

test('deleteAccount has the records erased by its trigger, with no further call', async () => {
  const { accountId } = await seedEmptyAccount();
  const accountReference = getAccountReference(firestore, accountId);
  await accountReference.collection('customers').add({ name: 'Ana' });

  await invokeCallable('deleteAccount', {}, await createIdToken(accountId));
  await waitForErasure(accountId);

  assert.deepEqual(await accountReference.listCollections(), []);
});
