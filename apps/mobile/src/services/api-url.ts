import { DEFAULT_API_PORT } from '@rural-cargo/shared';
import Constants from 'expo-constants';

interface Extra {
  apiUrl?: string;
  apiPort?: number | string;
}

function findApiUrl(): string {
  const { apiUrl, apiPort } = (Constants.expoConfig?.extra ?? {}) as Extra;
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return devHost ? `http://${devHost}:${apiPort || DEFAULT_API_PORT}` : '';
}

/** Empty in the web build, which the API itself serves. */
export const API_URL = findApiUrl();
