import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import {
  countConcurrentOutcomes,
  createManualClock,
  createUniqueEmail,
  receiveCode,
  seedEmptyAccount,
  signInByCode,
} from '../../tests/testSupport';
import { verifyCode } from './verifyCode';

async function createContextWithCode() {
  const clock = createManualClock();
  const dependencies = createTestDependencies({ clock });
  const email = createUniqueEmail();
  const code = await receiveCode(dependencies, email);
  const submitCode = (submittedCode) => verifyCode(dependencies, { email, code: submittedCode });
  const submitWrongCode = () => submitCode(code === '000000' ? '000001' : '000000');
  return { clock, dependencies, email, code, submitCode, submitWrongCode };
}

test('verifyCode creates a verified Auth user on the first sign-in', async () => {
  const dependencies = createTestDependencies();
  const email = createUniqueEmail();

  const user = await dependencies.auth.getUser(await signInByCode(dependencies, email));

  assert.deepEqual([user.email, user.emailVerified], [email, true]);
});

for (const status of ['active', 'suspended']) {
  test(`verifyCode signs an address in to its ${status} account`, async () => {
    const { accountId, email } = await seedEmptyAccount({ status });

    assert.equal(await signInByCode(createTestDependencies(), email), accountId);
  });
}

test('verifyCode gives a new user to an address whose deleted account still has its Auth user', async () => {
  const dependencies = createTestDependencies();
  const { accountId, email, storeSlug } = await seedEmptyAccount();
  await dependencies.firestore.doc(`accounts/${accountId}`).set({ status: 'deleted', storeSlug });

  assert.notEqual(await signInByCode(dependencies, email), accountId);
});

test('verifyCode returns a suspended address to its account after its Auth user is deleted', async () => {
  const dependencies = createTestDependencies();
  const { accountId, email } = await seedEmptyAccount({ status: 'suspended' });
  await dependencies.auth.deleteUser(accountId);

  assert.equal(await signInByCode(dependencies, email), accountId);
});

test('verifyCode returns an address without an account to its Auth user', async () => {
  const dependencies = createTestDependencies();
  const { uid, email } = await dependencies.auth.createUser({ email: createUniqueEmail(), emailVerified: true });

  assert.equal(await signInByCode(dependencies, email), uid);
});

test('verifyCode does not sign in to a user who holds the address unverified', async () => {
  const dependencies = createTestDependencies();
  const email = createUniqueEmail();
  const unverifiedUser = await dependencies.auth.createUser({ email, password: 'another-person' });

  assert.notEqual(await signInByCode(dependencies, email), unverifiedUser.uid);
});

test('verifyCode accepts a code just under 10 minutes old', async () => {
  const { clock, code, submitCode } = await createContextWithCode();
  clock.advanceTime(10 * 60_000 - 1);

  await assert.doesNotReject(submitCode(code));
});

test('verifyCode refuses a code that is 10 minutes old', async () => {
  const { clock, code, submitCode } = await createContextWithCode();
  clock.advanceTime(10 * 60_000);

  await assert.rejects(submitCode(code), { errorCode: 'codeExpired' });
});

test('verifyCode accepts a code once among 20 concurrent calls', async () => {
  const { code, submitCode } = await createContextWithCode();

  assert.deepEqual(await countConcurrentOutcomes(20, () => submitCode(code)), { fulfilled: 1, codeExpired: 19 });
});

test("verifyCode refuses another address's code in the same way with and without an account", async () => {
  const { dependencies, code } = await createContextWithCode();
  const account = await seedEmptyAccount();

  for (const email of [account.email, createUniqueEmail()]) {
    await assert.rejects(verifyCode(dependencies, { email, code }), { errorCode: 'codeExpired', details: {} });
  }
});

test('verifyCode refuses a code that a resend replaced', async () => {
  const { clock, dependencies, email, code, submitCode } = await createContextWithCode();
  clock.advanceTime(60_000);
  await receiveCode(dependencies, email);

  await assert.rejects(submitCode(code), { errorCode: 'codeIncorrect' });
});

test('verifyCode reports the remaining tries after each wrong code', async () => {
  const { submitWrongCode } = await createContextWithCode();

  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await assert.rejects(submitWrongCode(), { errorCode: 'codeIncorrect', details: { remainingAttemptCount } });
  }
});

test('verifyCode accepts the correct code after four wrong tries', async () => {
  const { code, submitCode, submitWrongCode } = await createContextWithCode();
  await countConcurrentOutcomes(4, submitWrongCode);

  await assert.doesNotReject(submitCode(code));
});

test('verifyCode refuses the correct code after five wrong tries', async () => {
  const { code, submitCode, submitWrongCode } = await createContextWithCode();
  await countConcurrentOutcomes(5, submitWrongCode);

  await assert.rejects(submitCode(code), { errorCode: 'codeLocked' });
});

test('verifyCode locks on the fifth of 50 concurrent wrong tries', async () => {
  const { submitWrongCode } = await createContextWithCode();

  assert.deepEqual(await countConcurrentOutcomes(50, submitWrongCode), { codeIncorrect: 4, codeLocked: 46 });
});

test('verifyCode accepts a new code after a lock', async () => {
  const { clock, dependencies, email, submitCode, submitWrongCode } = await createContextWithCode();
  await countConcurrentOutcomes(5, submitWrongCode);
  clock.advanceTime(60_000);

  await assert.doesNotReject(submitCode(await receiveCode(dependencies, email)));
});
