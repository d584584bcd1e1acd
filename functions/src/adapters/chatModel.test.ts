import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createChatModel } from './chatModel';

const PROMPT = { instructions: 'Write a greeting.', data: { firstName: 'Ana' } };

async function startEndpoint(context, handleRequest, timeoutMs = 30_000) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/v1/chat/completions`;
  return createChatModel({ url, apiKey: 'test-key', modelName: 'test-model', timeoutMs });
}

function buildCompletion(content, finishReason = 'stop') {
  return JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] });
}

test('completeChat returns the trimmed reply', async (context) => {
  const completeChat = await startEndpoint(context, (_, response) => response.end(buildCompletion(' Olá, Ana!\n')));

  assert.equal(await completeChat(PROMPT), 'Olá, Ana!');
});

test('completeChat sends instructions and data as separate messages', async (context) => {
  let requestBody;
  const completeChat = await startEndpoint(context, async (request, response) => {
    requestBody = await json(request);
    response.end(buildCompletion('Oi'));
  });

  await completeChat(PROMPT);

  assert.deepEqual(requestBody, {
    model: 'test-model',
    messages: [
      { role: 'system', content: 'Write a greeting.' },
      { role: 'user', content: '{"firstName":"Ana"}' },
    ],
  });
});

test('completeChat sends apiKey as a bearer token', async (context) => {
  const completeChat = await startEndpoint(context, (request, response) =>
    response.end(buildCompletion(request.headers.authorization)),
  );

  assert.equal(await completeChat(PROMPT), 'Bearer test-key');
});

for (const status of [401, 429, 500, 503]) {
  test(`completeChat rejects with assistantFailed on HTTP status ${status}`, async (context) => {
    const completeChat = await startEndpoint(context, (_, response) => response.writeHead(status).end('{}'));

    await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed', message: new RegExp(`${status}`) });
  });
}

const INVALID_RESPONSE_BODIES = {
  'an empty body': '',
  'an HTML body': '<html>Bad gateway</html>',
  'truncated JSON': buildCompletion('Oi, Ana!').slice(0, 40),
  'no choices': '{"choices":[]}',
  'null content': buildCompletion(null),
  'blank content': buildCompletion(' \n'),
  'a reply cut off by length': buildCompletion('Oi, A', 'length'),
  'a reply cut off by a content filter': buildCompletion('Oi, A', 'content_filter'),
};

for (const [description, responseBody] of Object.entries(INVALID_RESPONSE_BODIES)) {
  test(`completeChat rejects with assistantFailed on ${description}`, async (context) => {
    const completeChat = await startEndpoint(context, (_, response) => response.end(responseBody));

    await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed' });
  });
}

test('completeChat rejects with assistantFailed when the connection drops', async (context) => {
  const completeChat = await startEndpoint(context, (request) => request.socket.destroy());

  await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed' });
});

test('completeChat times out when the endpoint sends no headers', async (context) => {
  const completeChat = await startEndpoint(context, () => {}, 50);

  await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed', message: /TimeoutError/ });
});

test('completeChat times out when the response body stalls', async (context) => {
  const completeChat = await startEndpoint(context, (_, response) => response.write('{"choices":'), 200);

  await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed' });
});

test('completeChat does not follow a redirect', async (context) => {
  const completeChat = await startEndpoint(context, (request, response) => {
    if (request.url === '/moved') response.end(buildCompletion('Oi'));
    else response.writeHead(307, { location: '/moved' }).end();
  });

  await assert.rejects(completeChat(PROMPT), { errorCode: 'assistantFailed' });
});
