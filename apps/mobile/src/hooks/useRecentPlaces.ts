import { toPlace } from '@rural-cargo/shared/places';
import type { Place } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { useKeptPlaces, type PlacePurpose } from '../store/places.store';

/** The person's last picks, newest first. */
export function useRecentPlaces(purpose: PlacePurpose): Place[] {
  const places = useKeptPlaces(({ recent }) => recent[purpose]);
  return useMemo(() => places.map(toPlace), [places]);
}
