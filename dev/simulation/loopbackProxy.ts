import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../devSettings';

type ProxyMode = 'online' | 'offline' | 'stalled' | 'holdingReplies';

interface LoopbackProxy {
  port: number;
  /**
   * `offline` closes the client's side of every connection, with whatever it was holding. The target's side stays open
   * until `close`, because the Firestore emulator fails a write whose listener disconnects during the commit.
   */
  setMode(mode: ProxyMode): void;
  close(): void;
}

/** Starts a TCP proxy from a free loopback port to `targetPort` on loopback. */
export async function startLoopbackProxy(targetPort: number): Promise<LoopbackProxy> {
  const connections: { client: Socket; upstream: Socket }[] = [];
  let mode: ProxyMode = 'online';

  function setPaused(socket: Socket, isPaused: boolean): void {
    if (isPaused) socket.pause();
    else socket.resume();
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    for (const { client, upstream } of connections) {
      setPaused(client, mode === 'stalled' || mode === 'offline');
      setPaused(upstream, mode !== 'online');
      if (mode === 'offline') client.destroy();
    }
  }

  function forwardData(source: Socket, destination: Socket): void {
    source.setNoDelay();
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => source.destroy());
  }

  const server = createServer((client) => {
    const upstream = connect(targetPort, LOOPBACK_HOST);
    connections.push({ client, upstream });
    forwardData(client, upstream);
    forwardData(upstream, client);
    upstream.on('close', () => client.destroy());
    setMode(mode);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    close() {
      connections.forEach(({ upstream }) => upstream.destroy());
      server.close();
    },
  };
}
