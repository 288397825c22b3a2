import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/** Layers are listed top first. A file may import only from its own layer and those after it. */
function layered(root, layers) {
  const zones = layers.map((layer, index) => ({
    target: `${root}/${layer}`,
    from: root,
    except: layers.slice(index),
    message: `Imports point down only: ${layers.join(' > ')}.`,
  }));
  return {
    files: [`${root}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The search for strongly connected components would parse every dependency.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  };
}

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
  layered(APP, ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib', 'constants']),
  layered(SERVER, ['operator', 'areas', 'platform']),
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
