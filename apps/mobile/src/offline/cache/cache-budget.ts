import { hasEnded } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import type { DehydratedState } from '@tanstack/react-query';

/**
 * Android holds about 2 MB in one key and 6 MB in all. A character takes at most 3 bytes, so even
 * a cache of nothing but Devanagari stays within 1.5 MB.
 */
export const CACHE_CHARACTERS = 500_000;

/** How many of a kind are worth keeping. Kinds that are not listed have no limit of their own. */
const MOST_KEPT: Record<string, number> = { places: 0, search: 3, nearby: 1, preview: 1, route: 5 };

type Stored = DehydratedState['queries'][number];

function isHistory({ queryKey: [kind], state }: Stored): boolean {
  return kind === 'booking' && hasEnded((state.data as Booking).status);
}

/** What fits, with ended bookings the first to go, and then the oldest of the rest. */
export function withinBudget(queries: Stored[]): Stored[] {
  const ranked = [...queries].sort(
    (a, b) =>
      Number(isHistory(a)) - Number(isHistory(b)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const counts = new Map<string, number>();
  let room = CACHE_CHARACTERS;
  return ranked.filter((query) => {
    const kind = String(query.queryKey[0]);
    const count = (counts.get(kind) ?? 0) + 1;
    if (count > (MOST_KEPT[kind] ?? Infinity)) return false;
    const size = JSON.stringify(query).length + 1;
    if (size > room) return false;
    counts.set(kind, count);
    room -= size;
    return true;
  });
}
