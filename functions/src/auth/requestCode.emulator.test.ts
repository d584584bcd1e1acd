import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import {
  countConcurrentOutcomes,
  createManualClock,
  createUniqueEmail,
  receiveCode,
  seedEmptyAccount,
} from '../../tests/testSupport';
import { findUser } from './authUsers';
import { requestCode } from './requestCode';
import { getSignInCodeReference } from './signInCodes';
import { verifyCode } from './verifyCode';

function createContext() {
  const clock = createManualClock();
  const dependencies = createTestDependencies({ clock });
  const failingDependencies = { ...dependencies, sendEmail: () => Promise.reject(new Error('Connection refused')) };
  return { clock, dependencies, failingDependencies, email: createUniqueEmail() };
}

async function requestCodeEachMinute({ clock, dependencies, email }, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(dependencies, { email });
    clock.advanceTime(60_000);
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
  const { dependencies, email } = createContext();
  const account = await seedEmptyAccount();

  assert.deepEqual(await requestCode(dependencies, { email: account.email }), { resendAfterSeconds: 60 });
  assert.deepEqual(await requestCode(dependencies, { email }), { resendAfterSeconds: 60 });
});

test('requestCode creates no Auth user', async () => {
  const { dependencies, email } = createContext();

  await requestCode(dependencies, { email });

  assert.equal(await findUser(dependencies.auth, { email }), undefined);
});

test('requestCode refuses a resend within 60 seconds, with the remaining wait', async () => {
  const { clock, dependencies, email } = createContext();
  await requestCode(dependencies, { email });
  clock.advanceTime(45_000);

  await assert.rejects(requestCode(dependencies, { email }), {
    errorCode: 'resendTooSoon',
    details: { retryAfterSeconds: 15 },
  });
});

test('requestCode sends one e-mail for 50 concurrent calls', async () => {
  const { dependencies, email } = createContext();

  const outcomes = await countConcurrentOutcomes(50, () => requestCode(dependencies, { email }));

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

test('requestCode counts no failed send against either limit', async () => {
  const { dependencies, failingDependencies, email } = createContext();
  for (let index = 0; index < 5; index += 1) {
    await assert.rejects(requestCode(failingDependencies, { email }), { errorCode: 'emailNotSent' });
  }

  await requestCode(dependencies, { email });

  assert.equal(dependencies.sentEmails.length, 1);
});

test('requestCode keeps the previous code valid after a failed send', async () => {
  const { clock, dependencies, failingDependencies, email } = createContext();
  const code = await receiveCode(dependencies, email);
  clock.advanceTime(60_000);

  await assert.rejects(requestCode(failingDependencies, { email }), { errorCode: 'emailNotSent' });

  await assert.doesNotReject(verifyCode(dependencies, { email, code }));
});
