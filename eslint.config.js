import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const BASE = ['core', 'src/constants', 'src/i18n'];
const STATE = ['src/contexts', 'src/hooks'];

/** Which folders each folder may import, besides itself. */
const LAYERS = {
  core: [],
  server: ['core'],
  'src/constants': BASE,
  'src/i18n': BASE,
  'src/services': BASE,
  'src/components': BASE,
  'src/contexts': [...BASE, ...STATE, 'src/services'],
  'src/hooks': [...BASE, ...STATE, 'src/services'],
  'src/screens': [...BASE, 'src/hooks', 'src/components'],
  'src/navigation': [...BASE, ...STATE, 'src/components', 'src/screens'],
};

const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: folder,
  from: Object.keys(LAYERS).filter((other) => other !== folder && !allowed.includes(other)),
}));

const FROM_REACT_NATIVE = { process: false, requestAnimationFrame: false, cancelAnimationFrame: false };

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default [
  { ignores: ['dist', 'data', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { import: imports, react },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-duplicates': 'error',
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
    },
  },
  { ignores: ['core/**', 'src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['App.js', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals['shared-node-browser'], ...FROM_REACT_NATIVE } },
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['core/**'], rules: forbid('node:*', 'react*', 'expo*') },
  { files: ['src/services/**'], rules: forbid('react', 'react-*', 'expo*') },
  { files: ['src/services/device/**'], rules: forbid('react') },
  {
    files: ['src/screens/**', 'src/components/**'],
    rules: { ...forbid('expo-sqlite', 'expo-secure-store'), 'no-restricted-globals': ['error', 'fetch'] },
  },
  {
    files: ['**/*.web.js', 'tests/browser/**', 'tests/support/browser.js', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
];
