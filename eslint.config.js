const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/*.screens.ts', '**/tests/**', 'e2e/**'];

/** Each zone forbids `target` to import `from`. */
const IMPORT_ZONES = [
  { target: './domain', from: ['./mobile', './web', './functions'] },
  { target: './web', from: ['./mobile', './functions'] },
  { target: './functions', from: './mobile' },
  { target: './mobile', from: ['./web', './functions'] },
  { target: './mobile/lib', from: ['./mobile/components', './mobile/app'] },
  { target: './mobile/components', from: './mobile/app' },
  { target: ['./mobile/app', './mobile/components', './mobile/lib'], from: './mobile/adapters' },
  { target: './functions/src/!(adapters)/**', from: './functions/src/adapters' },
  { target: ['./domain', './mobile', './web', './functions'], from: ['./dev', './e2e', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-nested-ternary': 'error',
      // tsc checks the same things, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
]);
