import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const devImports = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const adapterImports = {
  group: ['**/adapters/**'],
  message: 'Only an entry point imports native adapters. Call useAdapters().',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'e2e/test-results', '**/*.gen.ts']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{frontend,portal}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{common,frontend,portal}/**/*.{ts,tsx}'],
    ignores: ['**/dev/**', '**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['frontend/{app,components,context,hooks,services,utils}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, adapterImports] }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
      ],
    },
  },
  prettier,
);
