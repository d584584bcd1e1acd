import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { waitForSignInCode } from '../inbox/inboxClient';
import { readDemoCuratorSettings, seedCurator } from './seedCurator';

const COMMAND_PATH = resolve(__dirname, '../../functions/cli/importCatalog.ts');

/**
 * Runs `catalog:import` against the emulators as a new user, and types the e-mailed code.
 * Returns its standard output, or rejects with an error that has `stderr`.
 */
export async function runCatalogImport(
  commandArguments: readonly string[],
  { isCurator = true } = {},
): Promise<string> {
  const email = `curator-${randomUUID()}@example.com`;
  await seedCurator(email, isCurator);

  const command = promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, ...readDemoCuratorSettings(), CURATOR_EMAIL: email },
  });
  const codeEntry = waitForSignInCode(email)
    .then((code) => command.child.stdin?.write(`${code}\n`))
    .finally(() => command.child.stdin?.end());
  const [{ stdout }] = await Promise.all([command, codeEntry]);
  return stdout;
}
