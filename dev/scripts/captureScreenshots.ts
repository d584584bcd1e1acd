import { runProcess } from './support/childProcess';
import { findChromium } from './support/chromium';
import { resolveFromRoot } from './support/paths';
import { exportPreview, servePreview } from './support/previewExport';
import { registerCleanup, runScript } from './support/runScript';

const SKIP_EXPORT_FLAG = '--skip-export';

runScript(async () => {
  const scriptArguments = process.argv.slice(2);
  const playwrightArguments = scriptArguments.filter((argument) => argument !== SKIP_EXPORT_FLAG);
  findChromium();
  if (!scriptArguments.includes(SKIP_EXPORT_FLAG)) await exportPreview();

  const previewServer = await servePreview({ port: 0 });
  registerCleanup(previewServer.close);
  await runProcess({
    name: 'Playwright',
    command: resolveFromRoot('node_modules/.bin/playwright'),
    args: ['test', '--config', 'dev/screenshots/support/playwright.config.ts', ...playwrightArguments],
    // TZ gives data built in a screenshot file the same dates as data built in the page.
    env: { PREVIEW_ORIGIN: previewServer.origin, TZ: 'America/Sao_Paulo' },
  });
});
