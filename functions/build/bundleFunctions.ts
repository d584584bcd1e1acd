import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildStoreAssets } from '@freguesia/web/build/storeAssets';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

interface BundleTarget {
  entryPath: string;
  outputDirectory: string;
}

export const PRODUCTION_TARGET: BundleTarget = {
  entryPath: path.resolve(__dirname, '../src/index.ts'),
  outputDirectory: path.resolve(__dirname, '../dist'),
};

/**
 * Writes index.js and the store's assets to `outputDirectory`, and returns the absolute paths of the bundled modules.
 * A deploy installs only the dependencies of functions/package.json, so everything else goes into the bundle.
 */
export async function bundleFunctions({ entryPath, outputDirectory }: BundleTarget): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    metafile: true,
  });
  await buildStoreAssets(path.join(outputDirectory, 'store-assets'));
  return Object.keys(metafile.inputs).map((inputPath) => path.resolve(inputPath));
}
