import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { createCallFunction } from './firebaseCallables';

async function startFunctionServer(context: TestContext, handleRequest?: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const functions = getFunctions(initializeApp({ projectId: 'demo-callables' }, context.name));
  connectFunctionsEmulator(functions, '127.0.0.1', (server.address() as AddressInfo).port);
  return { server, callFunction: createCallFunction(functions) };
}

function createJsonHandler(statusCode: number, body: object): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

test('callFunction returns the result', async (context) => {
  const result = { resendAfterSeconds: 60 };
  const { callFunction } = await startFunctionServer(context, createJsonHandler(200, { result }));

  assert.deepEqual(await callFunction('requestCode', { email: 'ana@example.com' }), result);
});

test('callFunction rejects with the errorCode and details of a refusal', async (context) => {
  const error = { status: 'RESOURCE_EXHAUSTED', details: { errorCode: 'resendTooSoon', retryAfterSeconds: 42 } };
  const { callFunction } = await startFunctionServer(context, createJsonHandler(429, { error }));

  await assert.rejects(callFunction('requestCode', { email: 'ana@example.com' }), {
    errorCode: 'resendTooSoon',
    details: { retryAfterSeconds: 42 },
  });
});

test('callFunction rejects with unreachable when a failure has no errorCode', async (context) => {
  const { callFunction } = await startFunctionServer(
    context,
    createJsonHandler(500, { error: { status: 'INTERNAL' } }),
  );

  await assert.rejects(callFunction('enableAssistant', {}), { errorCode: 'unreachable' });
});

test('callFunction rejects with unreachable when the connection drops', async (context) => {
  const { callFunction } = await startFunctionServer(context, (request) => request.socket.destroy());

  await assert.rejects(callFunction('enableAssistant', {}), { errorCode: 'unreachable' });
});

test('callFunction rejects with unreachable after 20 s without a reply', async (context) => {
  const { server, callFunction } = await startFunctionServer(context);
  context.mock.timers.enable({ apis: ['setTimeout'] });

  const call = callFunction('enableAssistant', {});
  await once(server, 'request');
  context.mock.timers.tick(20_000);

  await assert.rejects(call, { errorCode: 'unreachable' });
});

for (const name of ['assist', 'deleteAccount'] as const) {
  test(`callFunction accepts a reply to ${name} after 40 s`, async (context) => {
    const { server, callFunction } = await startFunctionServer(context);
    context.mock.timers.enable({ apis: ['setTimeout'] });

    const call = callFunction(name, {});
    const [, response] = await once(server, 'request');
    context.mock.timers.tick(40_000);
    response.end(JSON.stringify({ result: null }));

    assert.equal(await call, null);
  });
}
