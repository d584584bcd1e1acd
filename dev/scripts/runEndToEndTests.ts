import { DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { EMULATOR_ENVIRONMENT } from '../testing/emulatorEnvironment';
import { startBackend } from './support/backend';
import { runProcess } from './support/childProcess';
import { findChromium } from './support/chromium';
import { resolveFromRoot } from './support/paths';
import { assertPortsAvailable } from './support/prerequisites';
import { exportPreview, servePreview } from './support/previewExport';
import { runScript } from './support/runScript';

const SKIP_EXPORT_OPTION = '--skip-export';
const EXPORT_ONLY_OPTION = '--export-only';

runScript(async () => {
  const args = process.argv.slice(2);
  if (args.includes(EXPORT_ONLY_OPTION)) return exportPreview();

  const { executablePath } = findChromium();
  await assertPortsAvailable(LOOPBACK_HOST, ['app']);
  await startBackend();
  if (!args.includes(SKIP_EXPORT_OPTION)) await exportPreview();
  await servePreview({ port: DEV_PORTS.app });
  await runProcess({
    name: 'Playwright',
    command: resolveFromRoot('node_modules/.bin/playwright'),
    args: ['test', ...args.filter((arg) => arg !== SKIP_EXPORT_OPTION)],
    env: { ...EMULATOR_ENVIRONMENT, CHROMIUM_PATH: executablePath },
  });
});
