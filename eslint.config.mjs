import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'test/**', 'mobile/jest/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function listMobileDirectories(...names) {
  return names.map((name) => `./mobile/src/${name}`);
}

/** `target` must not import from `from`. */
const IMPORT_ZONES = [
  { target: './core', from: ['./mobile', './server', './dev', './test'] },
  { target: './mobile', from: ['./server', './dev', './test', './core/src/testing'] },
  { target: './server', from: ['./mobile', './dev', './test', './core/src/testing'] },
  { target: './mobile/src/features', from: listMobileDirectories('navigation', 'root') },
  {
    target: listMobileDirectories(
      'api',
      'components',
      'config',
      'i18n',
      'services',
      'store',
      'theme',
    ),
    from: listMobileDirectories('features', 'navigation', 'root'),
  },
  { target: './mobile/src/components', from: listMobileDirectories('api', 'store') },
  {
    target: './server/src/repositories',
    from: ['./server/src/routes', './server/src/controllers', './server/src/services'],
  },
  { target: './server/src/services', from: ['./server/src/routes', './server/src/controllers'] },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{mobile,dev}/{ios,android}/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: IMPORT_ZONES, basePath: import.meta.dirname },
      ],
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['{mobile,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
