import { parseArgs } from 'node:util';
import { globSync } from 'tinyglobby';
import { EMULATOR_ENVIRONMENT } from '../testing/emulatorEnvironment';
import { runProcess } from './support/childProcess';
import { startEmulators } from './support/emulators';
import { runScript, ScriptError } from './support/runScript';

runScript(async () => {
  const { positionals } = parseArgs({
    options: { 'without-functions': { type: 'boolean' } },
    allowPositionals: true,
  });
  const testFiles =
    positionals.length > 0 ? positionals : globSync('**/*.emulator.test.ts', { ignore: '**/node_modules' });
  if (testFiles.length === 0) throw new ScriptError('No *.emulator.test.ts file was found.');

  await startEmulators({ emulatorNames: ['auth', 'firestore'] });
  await runProcess({
    name: 'The emulator tests',
    command: process.execPath,
    args: ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-force-exit', ...testFiles],
    env: EMULATOR_ENVIRONMENT,
  });
});
