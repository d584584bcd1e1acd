import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { createFunctions } from '../src/createFunctions';
import { createUniqueEmail, createUniqueName, receiveCode } from './testSupport';

const CALLER_IP = '203.0.113.7';

/** Returns a function that gives everything written to standard output and standard error since. */
function captureLogs(context) {
  const writeMocks = [process.stdout, process.stderr].map((stream) => context.mock.method(stream, 'write'));
  return () => writeMocks.flatMap(({ mock }) => mock.calls.map((call) => String(call.arguments[0]))).join('');
}

/** Runs a callable in-process, with its validation and error handling. */
function runFunction(dependencies, functionName, data, userId?) {
  const rawRequest = { headers: { 'x-forwarded-for': CALLER_IP } };
  return createFunctions(() => dependencies)[functionName].run({ data, rawRequest, auth: userId && { uid: userId } });
}

test('the callables log no code, token, e-mail address, IP address or name from sign-up to deletion', async (context) => {
  const readLogs = captureLogs(context);
  const dependencies = createTestDependencies();
  const email = createUniqueEmail();

  await runFunction(dependencies, 'requestCode', { email });
  const [code] = dependencies.sentEmails[0].text.match(/\d{6}/);
  const { token } = await runFunction(dependencies, 'verifyCode', { email, code });
  await assert.rejects(runFunction(dependencies, 'verifyCode', { email, code }));
  const { uid } = await dependencies.auth.getUserByEmail(email);
  await runFunction(dependencies, 'createAccount', { displayName: 'Márcia', storeSlug: createUniqueName() }, uid);
  await runFunction(dependencies, 'deleteAccount', {}, uid);

  assert.deepEqual(
    [code, token, email, CALLER_IP, 'Márcia'].filter((value) => readLogs().includes(value)),
    [],
  );
});

test('requestCode logs the code of an SMTP failure, but not the address or the sign-in code in its message', async (context) => {
  const readLogs = captureLogs(context);
  const email = createUniqueEmail();
  const sendEmail = async ({ to, subject }) => {
    throw Object.assign(new Error(`Refused "${subject}" for ${to}`), { code: 'EENVELOPE', rejected: [to] });
  };

  await assert.rejects(runFunction(createTestDependencies({ sendEmail }), 'requestCode', { email }));

  assert.match(readLogs(), /EENVELOPE/);
  assert.doesNotMatch(readLogs(), new RegExp(`${email}|seu código`));
});

test('defineCallable keeps the message of an unexpected error out of the log and the reply', async (context) => {
  const readLogs = captureLogs(context);
  const dependencies = createTestDependencies();
  const email = createUniqueEmail();
  const code = await receiveCode(dependencies, email);
  context.mock.method(dependencies.auth, 'createUser', () => Promise.reject(new TypeError(`Cannot create ${email}`)));

  await assert.rejects(runFunction(dependencies, 'verifyCode', { email, code }), { message: 'Internal error' });

  assert.match(readLogs(), /TypeError/);
  assert.doesNotMatch(readLogs(), new RegExp(email));
});
