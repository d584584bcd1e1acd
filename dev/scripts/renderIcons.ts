import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './support/chromium';
import { resolveFromRoot } from './support/paths';
import { registerCleanup, runScript } from './support/runScript';

const ICONS_DIRECTORY = resolveFromRoot('mobile/assets/icons');

/** `scale` is the mark's share of the side. An adaptive icon's mark must fit a circle of 61% of it. */
const ICONS = [
  { name: 'icon', source: 'mark', sidePx: 1024, scale: 0.72, background: 'linear-gradient(#0E6049, #0B3D31)' },
  { name: 'adaptive-foreground', source: 'mark', sidePx: 1024, scale: 0.47 },
  { name: 'adaptive-monochrome', source: 'mark-monochrome', sidePx: 1024, scale: 0.47 },
  { name: 'notification', source: 'mark-monochrome', sidePx: 96, scale: 1 },
  { name: 'splash', source: 'mark', sidePx: 1024, scale: 1 },
];

runScript(async () => {
  const browser = await chromium.launch(findChromium());
  registerCleanup(() => browser.close());
  const page = await browser.newPage();

  for (const { name, source, sidePx, scale, background = 'none' } of ICONS) {
    await page.setViewportSize({ width: sidePx, height: sidePx });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${scale * sidePx}px }
      </style>
      ${readFileSync(path.join(ICONS_DIRECTORY, `${source}.svg`), 'utf8')}`);
    await page.screenshot({ path: path.join(ICONS_DIRECTORY, `${name}.png`), omitBackground: background === 'none' });
  }
});
