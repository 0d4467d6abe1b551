import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session';

export function readSecret(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeSecret(value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(KEY) : setItemAsync(KEY, value);
}
