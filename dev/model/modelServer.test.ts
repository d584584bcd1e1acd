import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChatModel } from '@freguesia/functions/src/adapters/chatModel';
import { startModelServer } from './modelServer';

const PROMPT = { instructions: 'Write a message.', data: { kind: 'message', firstName: 'Ana', purchases: [] } };

async function startServer(context) {
  const { url, close } = await startModelServer({ host: '127.0.0.1', port: 0 });
  context.after(close);
  return { url, completeChat: createChatModel({ url, apiKey: 'test-key', modelName: 'test', timeoutMs: 30_000 }) };
}

test("startModelServer answers the chat adapter with the request's first name", async (context) => {
  const { completeChat } = await startServer(context);

  assert.match(await completeChat(PROMPT), /^Oi, Ana! /);
});

test('startModelServer lists the received bodies at GET /requests', async (context) => {
  const { url, completeChat } = await startServer(context);
  await completeChat(PROMPT);

  const requestBodies = await (await fetch(new URL('/requests', url))).json();

  assert.deepEqual(
    requestBodies.map(({ messages }) => JSON.parse(messages[1].content)),
    [PROMPT.data],
  );
});

test('startModelServer answers a malformed body with HTTP status 400', async (context) => {
  const { url } = await startServer(context);

  assert.equal((await fetch(url, { method: 'POST', body: '{' })).status, 400);
});
