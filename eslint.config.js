const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  lib: [],
  theme: ['lib'],
  db: ['lib'],
  services: ['lib', 'db'],
  stores: ['lib', 'db', 'services'],
  components: ['lib', 'theme'],
  widgets: ['lib', 'theme', 'services'],
  screens: ['lib', 'theme', 'components', 'stores', 'navigation'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/services/generated']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
