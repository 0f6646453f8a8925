const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'lib', 'locales', 'domain'];
const CLIENT_LAYERS = APP_LAYERS.filter((layer) => layer !== 'domain');
const PRODUCTION_PATHS = [...APP_LAYERS, 'functions', 'index.tsx', 'app-root.tsx'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: APP_LAYERS, from: 'functions' },
  { target: 'functions', from: CLIENT_LAYERS },
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'bench', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.output', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mts'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [require('typescript-eslint').configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: CLIENT_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      // Metro does not remove unused exports, so each of these adds 0.3 to 5 MB to the bundle.
      'no-restricted-imports': ['error', 'phosphor-react-native', 'validator', 'zod'],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['validator', 'zod'], patterns: ['react*', 'expo*', 'firebase*', 'node:*'] },
      ],
    },
  },
  { files: ['test/**'], extends: [jestPlugin.configs['flat/recommended']] },
]);
