import { DEV_PORTS, LOOPBACK_HOST } from '../../devSettings';
import { buildExpoCommand } from './expoCli';
import type { Hosts } from './hosts';
import { startService } from './serviceProcess';

/** Resolves once Metro serves the dev entry, to browsers and to development builds on phones. */
export function startMetro({ bindHost, publicHost }: Hosts): Promise<void> {
  console.log('Starting Metro...');
  const hostOption = bindHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  return startService({
    ...buildExpoCommand('dev', ['start', '--dev-client', hostOption, '--port', String(DEV_PORTS.app)]),
    name: 'Metro',
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      // Turns off Bonjour announcements, DHCP discovery and the download of the DevTools shell.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    readyPattern: /Logs for your project will appear below/,
  });
}
