import { parseArgs } from 'node:util';
import { globSync } from 'tinyglobby';
import { EMULATOR_ENVIRONMENT } from '../testing/emulatorEnvironment';
import { startBackend } from './support/backend';
import { runProcess } from './support/childProcess';
import { runScript } from './support/runScript';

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
    // The Firebase SDKs keep connections open after the last test.
    args: ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-force-exit', ...testFiles],
    env: EMULATOR_ENVIRONMENT,
  });
});
