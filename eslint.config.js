const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Restricts `src/<directory>` to imports from itself and from `allowedDirectories`. */
function createLayerZone(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((allowed) => `./${allowed}`),
  };
}

const BASE_LAYERS = ['engine', 'lib', 'platform'];
const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './e2e', './scripts'] },
  { target: './src', from: './src/**/testing/**' },
  createLayerZone('engine', ['lib']),
  createLayerZone('lib', []),
  createLayerZone('platform', []),
  createLayerZone('stores', BASE_LAYERS),
  createLayerZone('shared', [...BASE_LAYERS, 'stores']),
  ...readdirSync('src/features').map((feature) =>
    createLayerZone(`features/${feature}`, [...BASE_LAYERS, 'stores', 'shared']),
  ),
];

module.exports = defineConfig([
  globalIgnores(['build', 'server', '**/.expo', 'src/lib/generated']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // tsc checks imported names, and these rules parse every dependency to repeat that.
  { rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The package index bundles every icon font.' },
      ],
    },
  },
  {
    files: ['src/engine/**'],
    ignores: [...TEST_FILES, '**/*.json'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@/lib/*'], allowTypeImports: true },
            { regex: '^(react|@?expo)', message: 'The engine has no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);
