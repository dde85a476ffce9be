const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const UI_LIBRARIES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*', 'node:*'];
const NATIVE_MODULES = ['expo-file-system*', 'expo-document-picker', 'expo-clipboard', '@react-native-async-storage/*'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const engineOnly = {
  group: [...UI_LIBRARIES, 'zustand/middleware'],
  message: 'The engine runs without React Native or Node.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'android', '.expo', 'test-results'] },
  expo,
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: 'The app never uses the network.' })),
      ],
    },
  },
  {
    files: ['src/*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: NATIVE_MODULES, message: 'Go through src/device.' }],
          paths: [
            {
              name: 'react-native',
              importNames: ['Platform', 'Linking'],
              message: 'Only src/device may differ by platform.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/formats/**'],
    rules: forbid(engineOnly, { group: ['../*'], message: 'formats depends on nothing else in src.' }),
  },
  {
    files: ['src/inspect/**'],
    rules: forbid(engineOnly, { regex: '^\\.\\./(?!formats/)', message: 'inspect depends only on formats.' }),
  },
]);
