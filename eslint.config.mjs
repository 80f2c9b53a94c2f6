import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const PHONE_FILES = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'];

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'contexts'],
  ['services'],
  ['types', 'constants', 'utils', 'styles'],
];

const DEVELOPMENT_IMPORT = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench|scripts)/',
  message: 'Phone code must not import development or test code.',
};
const DEVICE_IMPORT = {
  regex: '^\\..*/device/',
  message: 'Only an entry point may import a device adapter. Use AppServices.',
};
const REACT_IMPORT = {
  regex: '^(react|react-native|expo)(-|/|$)',
  message: 'Services outside services/device must load in Node without React Native.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function getRestrictedPatterns(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const higherLayerImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherDirectory) => ({
      regex: `^(\\.\\./)+${higherDirectory}/`,
      message: `src/${directory} must not import from src/${higherDirectory}.`,
    }));
  return [DEVELOPMENT_IMPORT, DEVICE_IMPORT, ...higherLayerImports];
}

const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { property: 'throwIfAborted' },
].map((api) => ({ ...api, message: 'This API is absent on Hermes in React Native.' }));

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', '**/.expo', 'dev/public']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', 'fetch'],
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: 'Compact number notation is unreliable on Hermes. Use formatCount.',
        },
      ],
    },
  },
  restrictImports(['index.js'], [DEVELOPMENT_IMPORT]),
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [DEVELOPMENT_IMPORT, DEVICE_IMPORT]),
  LAYERS.flat().map((directory) =>
    restrictImports([`src/${directory}/**/*.{ts,tsx}`], getRestrictedPatterns(directory)),
  ),
  restrictImports(
    ['src/services/**/*.ts'],
    [...getRestrictedPatterns('services'), REACT_IMPORT],
    ['src/services/device/**'],
  ),
  {
    files: ['**/*.config.js', 'test/support/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', jest: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
