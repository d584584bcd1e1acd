import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCatalogImport } from '@freguesia/dev/testing/runCatalogImport';

const CATALOG_PATH = join(__dirname, 'fixtures/demoCatalog.csv');

test('catalog:import signs a curator in with the e-mailed code and prints the counts', async () => {
  const networkId = randomUUID();

  const stdout = await runCatalogImport([CATALOG_PATH, '--network', networkId]);

  assert.equal(stdout, `Network ${networkId}: 2 added, 0 changed, 0 unchanged, 0 retired, 1 rejected\n`);
});

test('catalog:import fails for a user without the curator claim', async () => {
  await assert.rejects(runCatalogImport([CATALOG_PATH, '--network', randomUUID()], { isCurator: false }), {
    stderr: /HTTP status 403: .*curator claim/,
  });
});
