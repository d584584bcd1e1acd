import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNoDevModules } from './bundleContents';
import { resolveFromRoot } from './paths';

function createBundleFixture(relativePaths) {
  const modulePaths = relativePaths.map((relativePath) => resolveFromRoot(relativePath));
  return { name: 'android', entryPath: 'mobile/index.ts', modulePaths };
}

test('assertNoDevModules names a bundled module from dev/', () => {
  const bundle = createBundleFixture(['mobile/index.ts', 'dev/demo/demoLogin.ts']);

  assert.throws(() => assertNoDevModules(bundle), /dev\/demo\/demoLogin\.ts/);
});

test("assertNoDevModules accepts a package's own dev directory", () => {
  const bundle = createBundleFixture(['mobile/index.ts', 'node_modules/library/dev/index.js']);

  assert.doesNotThrow(() => assertNoDevModules(bundle));
});

test('assertNoDevModules rejects a module list without the entry point', () => {
  assert.throws(() => assertNoDevModules(createBundleFixture([])), /does not list mobile\/index\.ts/);
});
