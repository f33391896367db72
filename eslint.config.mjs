import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.ts', '**/test/**', 'e2e/**'];
const WORKSPACES = ['mobile', 'server', 'reader', 'shared'];

/** Imports point one way, and reach another workspace only through its package name. */
function mayImport(workspace, allowed, alsoBanned = []) {
  const others = WORKSPACES.filter((name) => name !== workspace);
  const banned = others.filter((name) => !allowed.includes(name));
  const patterns = [
    { regex: `^(\\.\\./)+(${others.join('|')})/src/`, message: 'Import a workspace by its package name.' },
    ...banned.map((name) => ({
      group: [`@newsletter/${name}`],
      message: `${workspace} must not depend on ${name}.`,
    })),
    ...alsoBanned,
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  {
    files: ['mobile/**'],
    extends: [expo],
    // tsc and Metro already resolve every import, platform twins included.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [...TESTS, '**/*.config.js', '**/jest*.js'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    // Pixel and grid code indexes within known bounds, where a fallback value would only hide a mistake.
    files: ['reader/src/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  mayImport('mobile', ['shared']),
  mayImport('server', ['reader', 'shared']),
  mayImport(
    'reader',
    ['shared'],
    [{ group: ['express', 'mongoose'], message: 'The reader knows no HTTP or database.' }],
  ),
  mayImport('shared', []),
);
