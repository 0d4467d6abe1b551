import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** For conveniences: if storage is full, the value still holds until the app closes. */
export function persistedAs<State>(name: string): PersistOptions<State> {
  return {
    name,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    })),
  };
}
