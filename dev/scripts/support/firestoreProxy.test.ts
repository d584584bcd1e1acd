import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { LOOPBACK_HOST } from '../../devSettings';
import { startFirestoreProxy } from './firestoreProxy';

/** Returns the URL of a proxy to a server that answers with `handleRequest`. */
async function startProxiedServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const proxy = await startFirestoreProxy({ host: LOOPBACK_HOST, port: 0, emulatorPort: server.address().port });
  context.after(() => [proxy, server].forEach((httpServer) => httpServer.close().closeAllConnections()));
  return `http://${LOOPBACK_HOST}:${proxy.address().port}`;
}

test('startFirestoreProxy sends each request on a new connection', async (context) => {
  const sockets = new Set();
  const url = await startProxiedServer(context, (request, response) => {
    sockets.add(request.socket);
    response.end();
  });

  await (await fetch(url)).text();
  await (await fetch(url)).text();

  assert.equal(sockets.size, 2);
});

test('startFirestoreProxy delivers a chunk before the response ends', async (context) => {
  const url = await startProxiedServer(context, (_request, response) => response.write('chunk'));

  const { value } = await (await fetch(url)).body.getReader().read();

  assert.equal(new TextDecoder().decode(value), 'chunk');
});

test('startFirestoreProxy fails a request whose emulator connection fails', async (context) => {
  const url = await startProxiedServer(context, (request) => request.socket.destroy());

  await assert.rejects(fetch(url), { message: 'fetch failed' });
});
