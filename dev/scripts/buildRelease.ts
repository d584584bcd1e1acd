import { readFileSync } from 'node:fs';
import { bundleFunctions, PRODUCTION_TARGET } from '@freguesia/functions/build/bundleFunctions';
import { globSync } from 'tinyglobby';
import { assertNoDevModules } from './support/bundleContents';
import { runProcess } from './support/childProcess';
import { buildExpoCommand } from './support/expoCli';
import { resolveFromRoot } from './support/paths';
import { runScript } from './support/runScript';

const PLATFORMS = ['android', 'ios'];

function exportPhoneBundles(): Promise<void> {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  return runProcess(buildExpoCommand('mobile', args));
}

/** Metro's source maps list each module relative to the workspace root. */
function listPhoneModulePaths(platform: string): string[] {
  const bundleDirectory = resolveFromRoot('mobile/dist/_expo/static/js', platform);
  return globSync('*.map', { cwd: bundleDirectory, absolute: true })
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .map((sourcePath) => resolveFromRoot(sourcePath));
}

runScript(async () => {
  const functionModulePaths = await bundleFunctions(PRODUCTION_TARGET);
  assertNoDevModules({ name: 'functions', entryPath: 'functions/src/index.ts', modulePaths: functionModulePaths });

  await exportPhoneBundles();
  for (const platform of PLATFORMS) {
    assertNoDevModules({ name: platform, entryPath: 'mobile/index.ts', modulePaths: listPhoneModulePaths(platform) });
  }
  console.log('Built functions/dist and mobile/dist. No bundle holds a module from dev/.');
});
