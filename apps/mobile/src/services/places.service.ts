import { encodePolyline, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace, Page, PlacesAround, ViaSuggestions } from '@rural-cargo/shared/wire';
import { get, type ApiCall } from './api-call';

export const placesService = {
  search: (q: string, near: LatLng | null): ApiCall<Page<ListedPlace>> =>
    get('/places', { q, lat: near?.lat, lng: near?.lng }),
  around: ({ lat, lng }: LatLng): ApiCall<PlacesAround> => get('/places/around', { lat, lng }),
  along: (stops: readonly LatLng[]): ApiCall<ViaSuggestions> =>
    get('/places/along', { stops: encodePolyline(stops) }),
};
