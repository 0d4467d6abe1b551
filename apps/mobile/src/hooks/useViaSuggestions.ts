import { encodePolyline, type LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { request } from '../services/client';
import { placesService } from '../services/places.service';

/** Towns on the way, in travel order. The last ones stay while a slow network fetches the next. */
export function useViaSuggestions(stops: readonly LatLng[]): Place[] {
  const { data } = useQuery({
    queryKey: ['places', 'along', encodePolyline(stops)],
    queryFn: () => request(placesService.along(stops)),
    enabled: stops.length > 1,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return data?.towns ?? [];
}
