import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// The app's layers, top first. A layer may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib', 'constants'];
const APP = 'apps/mobile/src';

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data*', 'test-results', 'playwright-report']),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    // The type checker covers these, and they parse every dependency to do it.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: [`${APP}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `${APP}/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `${APP}/${above}`),
            message: `Imports point down only: ${LAYERS.join(' > ')}.`,
          })),
        },
      ],
    },
  },
  {
    files: [`${APP}/lib/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { name: 'react', message: 'lib holds no React.' }],
    },
  },
  {
    // Jest's mocks load lazily, through require.
    files: ['apps/mobile/test/**', '**/*.test.tsx'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Test fixtures call a function named `use`, which is not React's.
    ignores: ['apps/mobile/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
