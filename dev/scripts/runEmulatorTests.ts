import { parseArgs } from 'node:util';
import { globSync } from 'tinyglobby';
import { EMULATOR_ENVIRONMENT } from '../testing/emulatorEnvironment';
import { startBackend } from './support/backend';
import { runProcess } from './support/childProcess';
import { runScript } from './support/runScript';

const TEST_RUNNER_OPTIONS = [
  '--test-reporter=spec',
  // The Firebase SDKs keep connections open after the last test.
  '--test-force-exit',
  // Every phone listens to `networks`, and the emulator fails a write whose listener disconnects during the commit.
  '--test-concurrency=1',
];

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'without-functions': { type: 'boolean' } },
    allowPositionals: true,
  });
  const testFiles =
    positionals.length > 0 ? positionals : globSync('**/*.emulator.test.ts', { ignore: '**/node_modules' });

  await startBackend({ withoutFunctions: values['without-functions'] });
  await runProcess({
    name: 'The emulator tests',
    command: process.execPath,
    args: ['--import', 'tsx', '--test', ...TEST_RUNNER_OPTIONS, ...testFiles],
    env: EMULATOR_ENVIRONMENT,
  });
});
