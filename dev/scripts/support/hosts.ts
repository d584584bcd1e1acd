import { networkInterfaces } from 'node:os';
import { LOOPBACK_HOST } from '../../devSettings';
import { ScriptError } from './runScript';

export interface Hosts {
  /** The address that the emulators and Metro listen on. */
  bindHost: string;
  /** The address at which browsers and phones reach them. */
  publicHost: string;
}

export const LOOPBACK_HOSTS: Hosts = { bindHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST };

/** DEV_PUBLIC_HOST selects the address on a computer that has several networks. */
export function findLanHosts(): Hosts {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const publicHost = process.env.DEV_PUBLIC_HOST ?? lanInterface?.address;
  if (!publicHost)
    throw new ScriptError("No network address was found: --lan needs this computer on the phone's Wi-Fi.");
  return { bindHost: '0.0.0.0', publicHost };
}
