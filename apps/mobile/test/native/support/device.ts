import { jest } from '@jest/globals';

// The phone's native parts, each from its makers' own mock where there is one.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});
jest.mock('../../../src/services/api-url', () => ({
  API_URL: JSON.parse(process.env.SEEDED_API ?? '').url,
}));

// Hermes lacks these.
Reflect.deleteProperty(Intl, 'PluralRules');
for (const name of ['toSorted', 'toReversed', 'toSpliced'])
  Reflect.deleteProperty(Array.prototype, name);
