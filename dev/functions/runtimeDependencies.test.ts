import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { dependencies } from '@freguesia/functions/package.json';
import { resolveFromRoot } from '../scripts/support/paths';

// The dev bundle loads its external packages from the root node_modules. A package that npm nests under
// functions/ would load in another version: list it in devDependencies, which are bundled.
test('the dev functions resolve each runtime dependency to the same copy as the production functions', () => {
  const nestedPackageNames = Object.keys(dependencies).filter((packageName) =>
    existsSync(resolveFromRoot('functions/node_modules', packageName)),
  );

  assert.deepEqual(nestedPackageNames, []);
});
