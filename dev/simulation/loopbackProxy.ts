import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../devSettings';

type ProxyMode = 'online' | 'offline' | 'stalled' | 'holdingReplies';

interface LoopbackProxy {
  port: number;
  /** `offline` closes every connection, with whatever it was holding. */
  setMode(mode: ProxyMode): void;
  close(): void;
}

/** Starts a TCP proxy from a free loopback port to `targetPort` on loopback. */
export async function startLoopbackProxy(targetPort: number): Promise<LoopbackProxy> {
  const connections = new Set<{ client: Socket; upstream: Socket }>();
  let mode: ProxyMode = 'online';

  function setPaused(socket: Socket, isPaused: boolean): void {
    if (isPaused) socket.pause();
    else socket.resume();
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    for (const { client, upstream } of connections) {
      setPaused(client, mode === 'stalled');
      setPaused(upstream, mode !== 'online');
      if (mode === 'offline') client.destroy();
    }
  }

  function forwardData(source: Socket, destination: Socket): void {
    source.setNoDelay();
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((client) => {
    const connection = { client, upstream: connect(targetPort, LOOPBACK_HOST) };
    connections.add(connection);
    client.on('close', () => connections.delete(connection));
    forwardData(client, connection.upstream);
    forwardData(connection.upstream, client);
    setMode(mode);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    close() {
      setMode('offline');
      server.close();
    },
  };
}
