import type { TripSearchResult } from '@rural-cargo/shared/wire';
import { useEffect, useState } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { useUserData } from '../../hooks/useUserData';
import type { Pages } from '../../offline/cache/keys';
import { queries } from '../../offline/cache/queries';
import type { Failure } from '../../services/api-error';
import { useConnection } from '../../store/connection.store';
import type { TripChoice } from './ChosenTrip';
import { afterCheck, afterRefusal, hasPassed, isAboutTrip, type TripToday } from './trip-today';

interface Known extends TripToday {
  refusal?: Failure;
}

export interface FollowedTrip extends Known {
  refused: (refusal: Failure) => void;
}

const withRefusal = (known: TripToday, refusal: Failure): Known => ({
  ...afterRefusal(known, refusal),
  refusal,
});

/**
 * Follows a chosen trip through refusals. What a refusal says is shown at once, even offline. The
 * server is then asked for the rest, because the refusal may be hours old.
 */
export function useTripToday(
  { match: seen, pickup, drop }: TripChoice,
  reopenedBy: Failure | undefined,
): FollowedTrip {
  const { cache } = useUserData();
  const online = useConnection((connection) => connection.online);
  const now = useServerNow();
  const [known, setKnown] = useState<Known>(() =>
    reopenedBy ? withRefusal({ match: seen }, reopenedBy) : { match: seen },
  );
  const { match, gone, refusal } = known;

  useEffect(() => {
    if (!refusal || !online) return;
    const asking = new AbortController();
    // Not through the cache, where an earlier answer could undo a later refusal.
    queries
      .tripCheck(seen.id, { pickup, drop })
      .queryFn(asking)
      .then((check) => setKnown((before) => ({ ...afterCheck(before, check.match), refusal })))
      .catch(() => undefined);
    return () => asking.abort();
  }, [refusal, online, seen.id, pickup, drop]);

  // The searches saved on the phone must not offer again what has just been refused.
  useEffect(() => {
    if (!refusal || !isAboutTrip(refusal)) return;
    const today = { freeKg: gone ? 0 : match.freeKg, ratePerKg: match.ratePerKg };
    cache.patch<Pages<TripSearchResult>>(['search'], (found) => ({
      ...found,
      pages: found.pages.map((page) => ({
        ...page,
        items: page.items.map((each) => (each.id === match.id ? { ...each, ...today } : each)),
      })),
    }));
  }, [cache, refusal, match, gone]);

  return {
    ...known,
    gone: gone ?? (hasPassed(match, now) ? 'passed' : undefined),
    refused: (failure) => setKnown((before) => withRefusal(before, failure)),
  };
}
