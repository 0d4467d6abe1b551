import { MINUTE_MS, PAGE_SIZE } from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import {
  indexPlaces,
  MARKETS,
  parsePlaceQuery,
  searchPlaces,
  type PlaceIndex,
} from '@rural-cargo/shared/places';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { request } from '../services/client';
import { placesService } from '../services/places.service';
import { useKeptPlaces } from '../store/places.store';

const TYPING_PAUSE_MS = 400;
const FEWEST_LETTERS = 3;

interface PlaceSearch {
  places: ListedPlace[];
  /** How far the server's part has come. The phone's own lists are searched at every key. */
  status: 'too_short' | 'searching' | 'failed' | 'done';
  retry: () => void;
}

let marketIndex: PlaceIndex | undefined;
const indexedMarkets = (): PlaceIndex => (marketIndex ??= indexPlaces(MARKETS));

/** Part of a PIN code, or a letter or two, is not worth a round trip on 2G. */
function isWorthAsking(typed: string): boolean {
  const { pin, readings } = parsePlaceQuery(typed);
  const spelling = readings[0]?.spelling ?? '';
  return pin !== null || (spelling.length >= FEWEST_LETTERS && /\D/.test(spelling));
}

export function usePlaceSearch(
  typed: string,
  near: LatLng | null,
  marketsFirst: boolean,
): PlaceSearch {
  const text = typed.trim().toLowerCase();
  // It starts empty: on a slow phone the first text that is drawn can be half a name.
  const [asked, setAsked] = useState('');
  const askSoon = useDebouncedCallback(setAsked, TYPING_PAUSE_MS);
  useEffect(() => void askSoon(text), [askSoon, text]);
  const server = useQuery({
    queryKey: ['places', 'search', asked, near?.lat, near?.lng],
    queryFn: () => request(placesService.search(asked, near)),
    enabled: isWorthAsking(asked),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 10 * MINUTE_MS,
  });
  const { recent, area } = useKeptPlaces();
  const kept = useMemo(
    () => [
      ...Object.values(recent).map((places) => indexPlaces(places)),
      indexedMarkets(),
      indexPlaces(area?.places ?? []),
    ],
    [recent, area],
  );
  const fetched = useMemo(() => indexPlaces(server.data?.items ?? []), [server.data]);
  const places = useMemo(() => {
    const options = { near, marketsFirst, limit: PAGE_SIZE };
    return searchPlaces([...kept, fetched], parsePlaceQuery(text), options);
  }, [kept, fetched, text, near, marketsFirst]);

  const settled = server.isError ? 'failed' : 'done';
  const progress = text !== asked || server.isFetching ? 'searching' : settled;
  return {
    places,
    status: isWorthAsking(text) ? progress : 'too_short',
    retry: () => void server.refetch(),
  };
}
