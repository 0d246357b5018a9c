import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const DEVELOPMENT_MODULES = ['**/dev/**', '**/test/**', '@waypurse/dev', '@waypurse/dev/**'];
const NATIVE_ADAPTERS = ['**/native/**'];
const REACT_MODULES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

/** Forbids `files` to import development code or any module that matches `patterns`. */
function restrictImports(files, patterns) {
  const pattern = { group: [...DEVELOPMENT_MODULES, ...patterns], message: 'See docs/architecture.md.' };
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
}

/** Forbids an app layer to import the native adapters and the layers above it. */
function restrictLayer(layer, upperLayers, otherPatterns = []) {
  const layerPatterns = upperLayers.map((upperLayer) => `**/${upperLayer}/**`);
  return restrictImports([`app/src/${layer}/**`], [...NATIVE_ADAPTERS, ...layerPatterns, ...otherPatterns]);
}

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'dev/public/vendor/',
    'test-results/',
    'app/android/',
    'app/ios/',
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      // The type checker and the test runners already resolve every import, and these rules are slow.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptConfigs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,core,dev,server}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.tsx'],
    // On a phone, an empty string or a zero rendered outside <Text> is a crash.
    rules: { 'react/jsx-no-leaked-render': 'error' },
  },
  restrictImports(['core/**'], [...REACT_MODULES, 'node:*', '@waypurse/*']),
  restrictImports(['server/**'], ['@waypurse/app/**']),
  restrictImports(['app/**'], ['@waypurse/server/**']),
  restrictImports(['app/src/**'], NATIVE_ADAPTERS),
  restrictLayer('components', ['screens', 'db']),
  restrictLayer('stores', ['screens', 'components']),
  restrictLayer('services', ['screens', 'components', 'stores'], REACT_MODULES),
  restrictLayer('db', ['screens', 'components', 'stores', 'services'], REACT_MODULES),
  restrictImports(
    ['app/src/platform/**'],
    ['**/screens/**', '**/components/**', '**/stores/**', '**/services/**'],
  ),
]);
