import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { userKey } from '../offline/user-storage';

/** For conveniences: if storage fails, the value still holds until the app closes. */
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

type PersonalStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Replaces what it holds with what was kept for this person. */
  open: (userId: string) => Promise<void>;
};

/** Keeps something for the signed-in person, until they sign out. */
export function personalStore<State extends object>(
  name: string,
  empty: State,
): PersonalStore<State> {
  const store = create(
    persist(() => empty, {
      ...persistedAs<State>(name),
      merge: (stored) => (stored as State | undefined) ?? empty,
    }),
  );
  const open = async (userId: string): Promise<void> => {
    store.persist.setOptions({ name: userKey(userId, name) });
    await store.persist.rehydrate();
    // Unreadable storage must not leave the last person's values in place.
    if (!store.persist.hasHydrated()) store.setState(empty);
  };
  return Object.assign(store, { open });
}
