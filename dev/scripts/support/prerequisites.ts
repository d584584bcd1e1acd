import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { DEV_PORTS } from '../../devSettings';
import { ScriptError } from './runScript';

export type PortName = keyof typeof DEV_PORTS;

/** Returns the full path of `commandName` on PATH. */
export function findExecutable(commandName: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, commandName))
    .find((candidatePath) => existsSync(candidatePath));
}

export function assertEmulatorToolsInstalled(): void {
  // macOS has a `java` on PATH that fails until a runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java was not found: the Firestore emulator needs Java 17 or newer on PATH.');
  }
  if (!findExecutable('firebase')) {
    throw new ScriptError('The Firebase CLI was not found: run `npm install --global firebase-tools@14`.');
  }
}

export async function assertPortsAvailable(host: string, portNames: PortName[]): Promise<void> {
  for (const portName of portNames) {
    const server = createServer().listen(DEV_PORTS[portName], host);
    try {
      await once(server, 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      throw new ScriptError(
        `Port ${DEV_PORTS[portName]} (${portName}) is in use: stop the program that holds it, such as another \`npm run dev\`.`,
      );
    }
    await once(server.close(), 'close');
  }
}
