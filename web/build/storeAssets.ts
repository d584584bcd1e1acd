import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import {
  FAVICON_FILE_NAME,
  FONT_FILES,
  PUBLIC_DIRECTORY_NAME,
  SCRIPT_NAMES,
  STYLESHEET_FILE_NAME,
} from '../assetFiles';

const WEB_DIRECTORY = path.join(__dirname, '..');
const BROWSER_TARGETS = ['chrome88', 'safari15', 'firefox90'];

/** Writes the store's minified stylesheet and scripts, its fonts and its favicon to `outputDirectory`. */
export async function buildStoreAssets(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: WEB_DIRECTORY,
    entryPoints: [`styles/${STYLESHEET_FILE_NAME}`, ...SCRIPT_NAMES.map((scriptName) => `browser/${scriptName}.ts`)],
    entryNames: '[name]',
    outdir: path.resolve(outputDirectory),
    bundle: true,
    minify: true,
    charset: 'utf8',
    loader: { '.svg': 'dataurl' },
    target: BROWSER_TARGETS,
  });

  const publicDirectory = path.join(outputDirectory, PUBLIC_DIRECTORY_NAME);
  const sourcePaths = [
    path.join(WEB_DIRECTORY, 'assets', FAVICON_FILE_NAME),
    ...FONT_FILES.map(({ packageName, fileName }) => require.resolve(`@fontsource/${packageName}/files/${fileName}`)),
  ];
  await mkdir(publicDirectory, { recursive: true });
  for (const sourcePath of sourcePaths) {
    await copyFile(sourcePath, path.join(publicDirectory, path.basename(sourcePath)));
  }
}
