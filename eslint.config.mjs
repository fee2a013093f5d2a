import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const expoReactRules = expo.filter(
  ({ plugins = {}, rules = {} }) => ('react' in plugins || 'expo' in plugins) && !('import/first' in rules),
);

const banned = {
  apps: { regex: '^@ffm/(server|mobile)|/apps/', message: 'Apps import packages, never the reverse or each other.' },
  node: { regex: '^node:', message: 'This code also runs on the phone.' },
  engines: { regex: '^(better-sqlite3|pg)$', message: 'Only database/ knows the engine.' },
  zones: { regex: '^dayjs/plugin/timezone', message: 'Hermes rejects the dates it builds. Shift by the UTC offset.' },
  http: { regex: '^axios$', message: 'Only services/ talks to the server.' },
  services: { regex: '(^@|\\.)/services/', allowTypeImports: true, message: 'A screen calls a hook.' },
  screens: { regex: '(^@|\\.)/(app|components|hooks)/', message: 'Services know nothing of screens.' },
};

function forbidImports(files, ...patterns) {
  return { files, ignores: tests, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/expo-env.d.ts', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: expoReactRules },
  { files: ['apps/mobile/{app,components}/**/*.tsx'], ignores: tests, extends: [i18next.configs['flat/recommended']] },
  forbidImports(['packages/**'], banned.apps, banned.node),
  forbidImports(['apps/server/**'], banned.apps, banned.engines),
  forbidImports(['apps/server/src/database/**'], banned.apps),
  forbidImports(['apps/mobile/**/*.{ts,tsx}'], banned.apps, banned.node, banned.zones, banned.http),
  forbidImports(
    ['apps/mobile/{app,components}/**'],
    banned.apps,
    banned.node,
    banned.zones,
    banned.http,
    banned.services,
  ),
  forbidImports(['apps/mobile/services/**'], banned.apps, banned.node, banned.zones, banned.screens),
  {
    files: [...tests, 'apps/mobile/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
