import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { createEmulatorServices } from '@freguesia/dev/emulatorServices';
import { STAND_IN_DEFAULTS } from '@freguesia/dev/standIns/scenarios';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { inMemoryPersistence } from 'firebase/auth';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const { auth, callFunction } = createEmulatorServices(LOOPBACK_HOST, inMemoryPersistence);

async function createSignInToken() {
  const { accountId } = await seedAccount(buildEmptyAccount(STAND_IN_DEFAULTS));
  return { accountId, token: await getAdminServices().auth.createCustomToken(accountId) };
}

function readReportedAccountId() {
  return new Promise((resolve) => auth.subscribe(resolve));
}

test('signInWithToken returns the account id', async () => {
  const { accountId, token } = await createSignInToken();

  assert.equal(await auth.signInWithToken(token), accountId);
});

test('signInWithToken rejects with a CodedError when the token is refused', async () => {
  await assert.rejects(auth.signInWithToken('malformed'), { errorCode: 'unreachable' });
});

test('subscribe reports the signed-in account', async () => {
  const { accountId, token } = await createSignInToken();
  await auth.signInWithToken(token);

  assert.equal(await readReportedAccountId(), accountId);
});

test('subscribe reports null after signOut', async () => {
  await auth.signInWithToken((await createSignInToken()).token);

  await auth.signOut();

  assert.equal(await readReportedAccountId(), null);
});

test("callFunction rejects with the function's own errorCode", async () => {
  await auth.signOut();

  await assert.rejects(callFunction('deleteAccount', {}), { errorCode: 'unauthenticated' });
});
