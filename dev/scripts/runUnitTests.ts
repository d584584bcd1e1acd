import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

// Node 20's test runner does not expand globs.
const testFiles = globSync('**/*.test.ts', {
  ignore: ['**/node_modules', '**/*.emulator.test.ts', 'mobile/tests'],
});

const { status } = spawnSync(process.execPath, ['--import', 'tsx', '--test', '--test-reporter=spec', ...testFiles], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
