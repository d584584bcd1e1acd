import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import {
  countConcurrentOutcomes,
  createManualClock,
  createUniqueEmail,
  createUniqueName,
  receiveCode,
  seedEmptyAccount,
} from '../../tests/testSupport';
import { findUser } from './authUsers';
import { MAX_HOURLY_CODES_PER_SUBNET, requestCode } from './requestCode';
import { getSignInCodeReference } from './signInCodes';
import { verifyCode } from './verifyCode';

function createContext() {
  const clock = createManualClock();
  const dependencies = createTestDependencies({ clock });
  const failingDependencies = { ...dependencies, sendEmail: () => Promise.reject(new Error('Connection refused')) };
  return { clock, dependencies, failingDependencies, email: createUniqueEmail(), callerSubnet: createUniqueName() };
}

async function requestCodeEachMinute({ clock, dependencies, email, callerSubnet }, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(dependencies, { email }, callerSubnet);
    clock.advanceTime(60_000);
  }
}

async function requestCodesForNewEmails({ dependencies, callerSubnet }, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(dependencies, { email: createUniqueEmail() }, callerSubnet);
  }
}

test('requestCode e-mails one six-digit code in the subject and both bodies', async () => {
  const { dependencies, email } = createContext();

  const code = await receiveCode(dependencies, email);

  const [{ to, subject, html }] = dependencies.sentEmails;
  assert.deepEqual({ to, subject }, { to: email, subject: `${code} é o seu código do Freguesia` });
  assert.ok(html.includes(`>${code}<`));
});

test('requestCode stores neither the code nor the address', async () => {
  const { dependencies, email } = createContext();

  const code = await receiveCode(dependencies, email);

  const snapshot = await getSignInCodeReference(dependencies, email).get();
  assert.ok(snapshot.exists);
  assert.doesNotMatch(JSON.stringify([snapshot.id, snapshot.data()]), new RegExp(`\\b${code}\\b|${email}`));
});

test('requestCode replies the same with and without an account', async () => {
  const { dependencies, email, callerSubnet } = createContext();
  const account = await seedEmptyAccount();

  assert.deepEqual(await requestCode(dependencies, { email: account.email }, callerSubnet), { resendAfterSeconds: 60 });
  assert.deepEqual(await requestCode(dependencies, { email }, callerSubnet), { resendAfterSeconds: 60 });
});

test('requestCode creates no Auth user', async () => {
  const { dependencies, email, callerSubnet } = createContext();

  await requestCode(dependencies, { email }, callerSubnet);

  assert.equal(await findUser(dependencies.auth, { email }), undefined);
});

test('requestCode refuses a resend within 60 seconds, with the remaining wait', async () => {
  const { clock, dependencies, email, callerSubnet } = createContext();
  await requestCode(dependencies, { email }, callerSubnet);
  clock.advanceTime(45_000);

  await assert.rejects(requestCode(dependencies, { email }, callerSubnet), {
    errorCode: 'resendTooSoon',
    details: { retryAfterSeconds: 15 },
  });
});

test('requestCode sends one e-mail for 50 concurrent calls', async () => {
  const { dependencies, email } = createContext();

  const outcomes = await countConcurrentOutcomes(50, () => requestCode(dependencies, { email }, createUniqueName()));

  assert.deepEqual(outcomes, { fulfilled: 1, resendTooSoon: 49 });
  assert.equal(dependencies.sentEmails.length, 1);
});

test('requestCode refuses the sixth code in an hour, with the remaining wait', async () => {
  const context = createContext();
  await requestCodeEachMinute(context, 5);

  await assert.rejects(requestCodeEachMinute(context, 1), {
    errorCode: 'tooManyCodes',
    details: { retryAfterSeconds: 55 * 60 },
  });
});

test('requestCode sends a code as soon as the wait that it reported is over', async () => {
  const context = createContext();
  await requestCodeEachMinute(context, 5);
  context.clock.advanceTime(55 * 60_000 - 10_000);
  await assert.rejects(requestCodeEachMinute(context, 1), { details: { retryAfterSeconds: 10 } });
  context.clock.advanceTime(10_000);

  await requestCodeEachMinute(context, 1);

  assert.equal(context.dependencies.sentEmails.length, 6);
});

test('requestCode counts no failed send against the limits of the e-mail address', async () => {
  const { dependencies, failingDependencies, email, callerSubnet } = createContext();
  for (let index = 0; index < 5; index += 1) {
    await assert.rejects(requestCode(failingDependencies, { email }, callerSubnet), { errorCode: 'emailNotSent' });
  }

  await requestCode(dependencies, { email }, callerSubnet);

  assert.equal(dependencies.sentEmails.length, 1);
});

test('requestCode keeps the previous code valid after a failed send', async () => {
  const { clock, dependencies, failingDependencies, email, callerSubnet } = createContext();
  const code = await receiveCode(dependencies, email);
  clock.advanceTime(60_000);

  await assert.rejects(requestCode(failingDependencies, { email }, callerSubnet), { errorCode: 'emailNotSent' });

  await assert.doesNotReject(verifyCode(dependencies, { email, code }));
});

test('requestCode at the hourly limit of one subnet', async (testContext) => {
  const context = createContext();
  const { clock, dependencies, email, callerSubnet } = context;
  await requestCodesForNewEmails(context, MAX_HOURLY_CODES_PER_SUBNET);
  clock.advanceTime(20 * 60_000);

  await testContext.test('refuses a new e-mail address, with the remaining wait', async () => {
    await assert.rejects(requestCode(dependencies, { email }, callerSubnet), {
      errorCode: 'tooManyCodes',
      details: { retryAfterSeconds: 40 * 60 },
    });
  });

  await testContext.test('accepts that e-mail address from another subnet', async () => {
    await assert.doesNotReject(requestCode(dependencies, { email }, createUniqueName()));
  });
});

test('requestCode counts only sent codes against the limit of the subnet', async () => {
  const context = createContext();
  const { dependencies, failingDependencies, email, callerSubnet } = context;
  await assert.rejects(requestCode(failingDependencies, { email }, callerSubnet), { errorCode: 'emailNotSent' });
  await requestCode(dependencies, { email }, callerSubnet);
  await assert.rejects(requestCode(dependencies, { email }, callerSubnet), { errorCode: 'resendTooSoon' });

  await requestCodesForNewEmails(context, MAX_HOURLY_CODES_PER_SUBNET - 1);

  assert.equal(dependencies.sentEmails.length, MAX_HOURLY_CODES_PER_SUBNET);
});

test('requestCode stores no IP address', async () => {
  const { dependencies, email } = createContext();

  await requestCode(dependencies, { email }, '203.0.113.8');

  const { docs } = await dependencies.firestore.collection('rateLimits').get();
  assert.doesNotMatch(JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()])), /203\.0\.113\.8/);
});
