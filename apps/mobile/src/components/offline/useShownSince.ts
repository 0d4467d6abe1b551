import { useCacheValue } from '../../hooks/useCacheValue';

/** Every screen reads these, or they never change, so their age says nothing about the screen. */
const AGELESS = ['me', 'info', 'inbox', 'route', 'places'];

/** When the oldest data on screen was fetched, by the phone's clock. Null if there is none. */
export function useShownSince(): number | null {
  return useCacheValue((cache) => {
    const times = cache
      .findAll({ type: 'active' })
      .filter(
        ({ queryKey, state }) => state.data !== undefined && !AGELESS.includes(String(queryKey[0])),
      )
      .map(({ state }) => state.dataUpdatedAt);
    return times.length > 0 ? Math.min(...times) : null;
  });
}
