import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

const standIn = (name: string) =>
  fileURLToPath(new URL(`test/unit/stand-ins/${name}.ts`, import.meta.url));

export default defineProject({
  resolve: {
    alias: {
      '@react-native-async-storage/async-storage': standIn('async-storage'),
      '@react-native-community/netinfo': standIn('netinfo'),
      'expo-constants': standIn('expo'),
      'expo-crypto': standIn('expo'),
      'expo-secure-store': standIn('expo'),
      'react-native': standIn('react-native'),
    },
  },
  test: {
    name: 'mobile',
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**'],
    globalSetup: '../api/test/support/setup-pglite.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
