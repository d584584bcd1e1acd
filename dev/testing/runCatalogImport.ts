import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { buildDevFunctionUrl, DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { waitForSignInCode } from '../inbox/inboxClient';
import { getAdminServices } from './adminServices';

const COMMAND_PATH = resolve(__dirname, '../../functions/cli/importCatalog.ts');

/**
 * Runs `catalog:import` against the emulators as a new user with `claims`, and types the e-mailed code.
 * Returns its standard output, or rejects with an error that has `stderr`.
 */
export async function runCatalogImport(
  commandArguments: readonly string[],
  claims: object = { curator: true },
): Promise<string> {
  const { auth } = getAdminServices();
  const email = `curator-${randomUUID()}@example.com`;
  const { uid } = await auth.createUser({ email, emailVerified: true });
  await auth.setCustomUserClaims(uid, claims);

  const command = promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: {
      ...process.env,
      CURATOR_EMAIL: email,
      FIREBASE_API_KEY: 'demo-key',
      FUNCTIONS_BASE_URL: buildDevFunctionUrl(LOOPBACK_HOST, ''),
      AUTH_BASE_URL: `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com`,
    },
  });
  const codeEntry = waitForSignInCode(email)
    .then((code) => command.child.stdin?.write(`${code}\n`))
    .finally(() => command.child.stdin?.end());
  const [{ stdout }] = await Promise.all([command, codeEntry]);
  return stdout;
}
