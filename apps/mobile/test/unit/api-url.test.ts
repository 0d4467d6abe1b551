import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

const EXPO_ON_LAN = '192.168.1.7:8081';

test.each([
  [{}, EXPO_ON_LAN, 'http://192.168.1.7:4000'],
  [{ PORT: '5000' }, EXPO_ON_LAN, 'http://192.168.1.7:5000'],
  [{ API_URL: 'https://cargo.example.org/' }, undefined, 'https://cargo.example.org'],
  [{}, undefined, ''],
])('with settings %j and Expo at %s the API is at "%s"', async (settings, hostUri, address) => {
  vi.resetModules();
  for (const [name, value] of Object.entries({ PORT: undefined, API_URL: undefined, ...settings }))
    vi.stubEnv(name, value);
  const { default: config } = await import('../../app.config');
  vi.doMock('expo-constants', () => ({ default: { expoConfig: { ...config, hostUri } } }));

  const { API_URL } = await import('../../src/services/api-url');
  expect(API_URL).toBe(address);
});
