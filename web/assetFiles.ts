// The layout of the directory that `buildStoreAssets` writes and `loadSite` reads.

export const STYLESHEET_FILE_NAME = 'store.css';

/** Each is an entry point in browser/, bundled to `${scriptName}.js`. */
export const SCRIPT_NAMES = ['catalogPage', 'productPage', 'checkoutPage', 'orderSentPage'] as const;
export type ScriptName = (typeof SCRIPT_NAMES)[number];

/** Holds the files that are served by URL. The stylesheet and the scripts are inlined instead. */
export const PUBLIC_DIRECTORY_NAME = 'public';
export const FAVICON_FILE_NAME = 'favicon.svg';

export const FONT_FILES = [
  { family: 'Hanken Grotesk', packageName: 'hanken-grotesk', weight: 400 },
  { family: 'Hanken Grotesk', packageName: 'hanken-grotesk', weight: 600 },
  { family: 'Newsreader', packageName: 'newsreader', weight: 500 },
].map((font) => ({ ...font, fileName: `${font.packageName}-latin-${font.weight}-normal.woff2` }));
