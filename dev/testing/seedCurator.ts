import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readCuratorSettings, type CuratorSettings } from '@freguesia/functions/cli/curatorClient';
import { setCuratorClaim } from '@freguesia/functions/src/account/operatorActions';
import { getAdminServices } from './adminServices';

const DEMO_SETTINGS_PATH = path.resolve(__dirname, '../demoCurator.env');

export function readDemoCuratorSettings(): CuratorSettings {
  return readCuratorSettings(parseEnv(readFileSync(DEMO_SETTINGS_PATH, 'utf8')));
}

/** Creates an Auth user who has no account, with the `curator` claim set to `isCurator`. */
export async function seedCurator(email: string, isCurator = true): Promise<void> {
  const services = getAdminServices();
  const { uid } = await services.auth.createUser({ email, emailVerified: true });
  await setCuratorClaim(services, uid, isCurator);
}
