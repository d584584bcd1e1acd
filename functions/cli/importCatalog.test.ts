import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

const FILE_ARGUMENTS = [join(__dirname, 'fixtures/demoCatalog.csv'), '--network', 'Aurora'];

function runCommand(commandArguments) {
  const nodeArguments = ['--import', 'tsx', join(__dirname, 'importCatalog.ts'), ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { env: {}, encoding: 'utf8' });
}

test('catalog:import --dry-run prints products on stdout and rejected rows on stderr, without settings', () => {
  const { status, stdout, stderr } = runCommand([...FILE_ARGUMENTS, '--dry-run']);

  assert.deepEqual(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).listPriceCents),
    [4990, 13_900],
  );
  assert.match(stderr, /^Row 5: price "Produto indisponível" is not an amount$/m);
  assert.equal(status, 0);
});

test('catalog:import fails with the names of the missing settings', () => {
  const { status, stderr } = runCommand(FILE_ARGUMENTS);

  assert.match(stderr, /CURATOR_EMAIL, FIREBASE_API_KEY, FUNCTIONS_BASE_URL, AUTH_BASE_URL/);
  assert.equal(status, 1);
});

test('catalog:import fails with its usage on an unknown option', () => {
  const { status, stderr } = runCommand([...FILE_ARGUMENTS, '--dryrun']);

  assert.match(stderr, /^Usage: /m);
  assert.equal(status, 1);
});
