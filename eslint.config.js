import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'
import { boundaries } from './scripts/lint-boundaries.js'

const SOURCE = ['{packages/*/src,apps/*/src,scripts}/**/*.{ts,tsx}']
const TESTS = ['**/*.test.*']

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    '**/.cache',
    'apps/mobile/{android,ios}',
    'test-results',
  ]),
  js.configs.recommended,
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc checks imports already, and these rules parse every dependency again to do it.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/array-type': 'off',
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.serviceworker } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'max-lines': ['error', 300],
    },
  },
  // Metro finds assets through require(), and jest's mock factories cannot import.
  { files: ['apps/mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: [...TESTS, 'tests/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  boundaries.map((boundary) => ({ ...boundary, ignores: [...TESTS, ...(boundary.ignores ?? [])] })),
)
