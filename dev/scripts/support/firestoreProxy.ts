import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createProxyServer } from 'httpxy';
import { LOOPBACK_HOST } from '../../devSettings';

interface FirestoreProxyOptions {
  host: string;
  port: number;
  emulatorPort: number;
}

/**
 * Forwards each HTTP/1.1 request to the Firestore emulator on a new connection. The emulator closes a connection after
 * one response without sending `Connection: close`. A browser that reuses it in that moment sends its request twice,
 * and the listener then misses the messages that went to the first one.
 */
export async function startFirestoreProxy({ host, port, emulatorPort }: FirestoreProxyOptions): Promise<Server> {
  const proxy = createProxyServer({ target: `http://${LOOPBACK_HOST}:${emulatorPort}`, agent: false });
  const server = createServer((request, response) => proxy.web(request, response).catch(() => response.destroy()));
  await once(server.listen(port, host), 'listening');
  return server;
}
