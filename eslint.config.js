import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const HERMES_LACKS = 'Hermes, the JavaScript engine on phones, lacks this.';

export default defineConfig([
  { ignores: ['**/node_modules/**', '**/dist/**', '**/.expo/**', '**/.cache/**', '.data/**'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: {} }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Expo's settings follow an import to its .web sibling, which hides a cycle that only phones have.
    ignores: ['**/*.web.{ts,tsx}'],
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  },
  {
    // Only Metro needs settings to be read in a form that it can replace.
    ignores: ['apps/mobile/src/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{apps/mobile,packages/shared}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: HERMES_LACKS,
        })),
        { object: 'crypto', property: 'randomUUID', message: HERMES_LACKS },
        { object: 'Intl', message: 'Its results depend on the locale data of the phone.' },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages/shared}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'history', 'localStorage'].map(
          (name) => ({ name, message: 'Only a browser has this. Use it in a .web sibling.' }),
        ),
      ],
    },
  },
]);
