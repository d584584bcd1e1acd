// This is no real model. It speaks the chat-completions protocol, ignores the instructions, and fills fixed templates
// with the request's data, so it shows that the screens work and says nothing about a real model's replies.

import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { buildTemplateReply } from './templateReplies';

interface ChatRequestBody {
  model: string;
  messages: { role: string; content: string }[];
}

interface ModelServer {
  /** The chat-completions URL. */
  url: string;
  /** Oldest first. `GET /requests` returns the same list. */
  requestBodies: readonly ChatRequestBody[];
  close(): Promise<void>;
}

/** Answers `POST .../chat/completions`. A `port` of 0 picks a free one. */
export async function startModelServer({ host, port }: { host: string; port: number }): Promise<ModelServer> {
  const requestBodies: ChatRequestBody[] = [];

  async function routeRequest(request: IncomingMessage): Promise<{ status: number; body: object }> {
    if (request.method === 'GET' && request.url === '/requests') return { status: 200, body: requestBodies };
    if (request.method === 'POST' && request.url?.endsWith('/chat/completions')) {
      const requestBody = (await json(request)) as ChatRequestBody;
      requestBodies.push(requestBody);
      return { status: 200, body: buildCompletion(requestBody) };
    }
    return { status: 404, body: { error: { message: `No route for ${request.method} ${request.url}` } } };
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await routeRequest(request).catch((error: Error) => ({
      status: 400,
      body: { error: { message: error.message } },
    }));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}/v1/chat/completions`,
    requestBodies,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function buildCompletion({ model, messages }: ChatRequestBody): object {
  const dataMessage = messages.find((message) => message.role === 'user');
  if (!dataMessage) throw new Error('messages has no item with role "user"');
  const content = buildTemplateReply(JSON.parse(dataMessage.content));
  return {
    object: 'chat.completion',
    model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  };
}
