import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const fromApp = {
  regex: '(^|\\.\\./)app/|^@/',
  message: 'Only the app imports the app. Move it to shared/.',
};
const fromServer = {
  regex: '\\.\\./server/',
  message: 'Only the server imports the server. Move it to shared/.',
};
const fromDemo = { regex: '(\\./|\\.\\./)demo/', message: 'Only the command line imports the demo.' };
const zodValues = {
  regex: '^zod|^@shared/api/|\\.\\./api/',
  allowTypeImports: true,
  message: 'Take only types from the schemas, so that zod stays out of the app’s bundle.',
};
const tests = ['tests/**', '**/*.test.{ts,tsx}', 'app/tests/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'drizzle']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type check, the bundlers and the test runners each resolve imports more exactly than these rules.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{server,scripts,bench}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: ['server/**/*.ts'], rules: forbidImports(fromApp, fromDemo) },
  { files: ['server/{cli,demo}/**/*.ts'], rules: forbidImports(fromApp) },
  { files: ['app/**/*.{ts,tsx}'], ignores: tests, rules: forbidImports(fromServer, zodValues) },
  { files: ['shared/**/*.ts'], rules: forbidImports(fromApp, fromServer, zodValues) },
  { files: ['shared/api/**/*.ts'], rules: forbidImports(fromApp, fromServer) },
]);
