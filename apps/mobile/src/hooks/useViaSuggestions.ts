import { encodePolyline, type LatLng } from '@rural-cargo/shared/geo';
import type { ViaSuggestions } from '@rural-cargo/shared/wire';
import { useQuery } from '@tanstack/react-query';
import { fetchViaSuggestions } from '../services/places.service';

/** Towns on the way, in travel order. One goes into a route with `via.splice(leg, 0, place)`. */
export function useViaSuggestions(stops: readonly LatLng[]): ViaSuggestions['towns'] {
  const { data } = useQuery({
    queryKey: ['places', 'along', encodePolyline(stops)],
    queryFn: () => fetchViaSuggestions(stops),
    enabled: stops.length > 1,
    staleTime: Infinity,
  });
  return data?.towns ?? [];
}
