import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST } from '../../devSettings';
import { runProcess } from './childProcess';
import { buildExpoCommand } from './expoCli';
import { resolveFromRoot } from './paths';
import { ScriptError } from './runScript';

const PREVIEW_DIRECTORY = resolveFromRoot('dev/dist');

export interface PreviewServer {
  /** Such as `http://127.0.0.1:8081`. */
  origin: string;
  close(): Promise<void>;
}

/** Exports the dev entry as a static website, which loads several times faster than from Metro. */
export function exportPreview(): Promise<void> {
  return runProcess(buildExpoCommand('dev', ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]));
}

/** Serves the last export on loopback as a single-page app. With `port` 0, the system picks a free port. */
export async function servePreview({ port }: { port: number }): Promise<PreviewServer> {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new ScriptError(`${PREVIEW_DIRECTORY} holds no preview export: run once without --skip-export.`);
  }
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .get('/{*route}', (_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
