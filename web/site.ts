import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT_FILES, PUBLIC_DIRECTORY_NAME, STYLESHEET_FILE_NAME, type ScriptName } from './assetFiles';
import { buildAssetPath, getBasePath } from './storePaths';

/** What every page of every store shares. */
export interface Site {
  /** For links that leave the page, such as Open Graph tags. */
  baseUrl: string;
  /** For links inside the page, which must stay on the origin that holds the cart. */
  basePath: string;
  stylesheet: string;
  scripts: Record<ScriptName, string>;
  publicDirectory: string;
}

/** Reads the output of `buildStoreAssets` from `assetsDirectory`. */
export function loadSite(storeBaseUrl: string, assetsDirectory: string): Site {
  const basePath = getBasePath(storeBaseUrl);
  const readAsset = (fileName: string): string => readFileSync(path.join(assetsDirectory, fileName), 'utf8');
  return {
    baseUrl: storeBaseUrl,
    basePath,
    stylesheet: buildFontFaceRules(basePath) + readAsset(STYLESHEET_FILE_NAME),
    scripts: {
      catalogPage: readAsset('catalogPage.js'),
      productPage: readAsset('productPage.js'),
      checkoutPage: readAsset('checkoutPage.js'),
      orderSentPage: readAsset('orderSentPage.js'),
    },
    publicDirectory: path.join(assetsDirectory, PUBLIC_DIRECTORY_NAME),
  };
}

/** With `font-display: optional`, a font that arrives late is kept for the next page, so text never moves. */
function buildFontFaceRules(basePath: string): string {
  return FONT_FILES.map(
    ({ family, weight, fileName }) =>
      `@font-face{font-family:"${family}";font-weight:${weight};font-display:optional;` +
      `src:url("${buildAssetPath(basePath, fileName)}")}`,
  ).join('');
}
