import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = '(^|/)(dev|test|bench)/';
const APP = '(\\.\\./app/|^@foldline/app)';
const SERVER = '(\\.\\./server/|^@foldline/server)';
const HTTP_AND_SQL =
  '^(express|sequelize|pg|pg-boss|node:https?)$|\\.\\./(db|jobs|middleware|routes|services)/';
const RECOGNITION = '\\.\\./(services/)?recognition(/|$)';
const MODELS = '\\.\\./db/models';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: patterns.map(regex => ({
            regex,
            message: 'See the dependency rules in docs/architecture.md.',
          })),
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '.data/', 'test-results/', 'app/{ios,android}/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {
          argsIgnorePattern: '^_',
          ignoreRestSiblings: true,
          ignoreUsingDeclarations: true,
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{app,contract,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': [
        'error',
        { ignoreExternal: true, includeTypes: true },
      ],
    },
  },
  restrictImports(['app/**/*.{js,ts,tsx}'], [TOOLING, SERVER]),
  restrictImports(['server/**/*.ts'], [TOOLING, APP]),
  restrictImports(['contract/**/*.ts'], [TOOLING, APP, SERVER]),
  restrictImports(
    ['server/src/{catalog,recognition}/**/*.ts'],
    [TOOLING, APP, HTTP_AND_SQL],
  ),
  restrictImports(
    ['server/src/valuation/**/*.ts'],
    [TOOLING, APP, HTTP_AND_SQL, RECOGNITION],
  ),
  restrictImports(['server/src/imports/**/*.ts'], [TOOLING, APP, RECOGNITION]),
  restrictImports(['server/src/jobs/**/*.ts'], [TOOLING, APP, MODELS]),
);
