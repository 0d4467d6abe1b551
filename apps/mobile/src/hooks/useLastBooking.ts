import type { NewSharedBooking } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import { userKey } from '../offline/user-storage';
import { persistedAs } from '../store/persisted';
import { useUserData } from './useUserData';
import type { UserData } from '../offline/user-data';

export type LastBooking = Pick<NewSharedBooking, 'pickup' | 'drop' | 'items'>;
type Memory = { last: LastBooking | null };

const memories = new WeakMap<UserData, StoreApi<Memory>>();

function memoryOf(signIn: UserData): StoreApi<Memory> {
  const memory =
    memories.get(signIn) ??
    createStore(
      persist((): Memory => ({ last: null }), {
        ...persistedAs(userKey(signIn.cache.userId, 'last-booking')),
        skipHydration: false,
      }),
    );
  memories.set(signIn, memory);
  return memory;
}

/** The journey and load that this person last booked from this phone. */
export function useLastBooking(): Memory & { remember: (last: LastBooking) => void } {
  const signIn = useUserData();
  const memory = useMemo(() => memoryOf(signIn), [signIn]);
  return {
    last: useStore(memory).last,
    remember: ({ pickup, drop, items }) => memory.setState({ last: { pickup, drop, items } }),
  };
}
