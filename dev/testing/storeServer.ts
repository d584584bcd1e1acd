import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildStoreAssets } from '@freguesia/web/build/storeAssets';
import express, { type RequestHandler } from 'express';
import { LOOPBACK_HOST } from '../devSettings';
import { resolveFromRoot } from '../scripts/support/paths';

const BASE_PATH = '/loja';

export interface StoreServer {
  storeBaseUrl: string;
  photoBaseUrl: string;
  close(): Promise<void>;
}

/** Builds the store's assets, and serves the result of `createHandler` and the demo photos on a free loopback port. */
export async function startStoreServer(
  createHandler: (storeBaseUrl: string, assetsDirectory: string) => RequestHandler,
): Promise<StoreServer> {
  const assetsDirectory = await mkdtemp(path.join(tmpdir(), 'freguesia-store-assets-'));
  await buildStoreAssets(assetsDirectory);

  const app = express();
  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const storeBaseUrl = origin + BASE_PATH;
  app.use(BASE_PATH, createHandler(storeBaseUrl, assetsDirectory));
  app.use(express.static(resolveFromRoot('dev/public')));

  return {
    storeBaseUrl,
    photoBaseUrl: `${origin}/demo-photos`,
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(assetsDirectory, { recursive: true });
    },
  };
}
