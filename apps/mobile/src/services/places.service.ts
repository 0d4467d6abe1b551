import { encodePolyline, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace, Page, PlacesAround, ViaSuggestions } from '@rural-cargo/shared/wire';
import { apiGet } from './client';

export async function fetchPlaces(q: string, near: LatLng | null): Promise<ListedPlace[]> {
  return (await apiGet<Page<ListedPlace>>('/places', { q, lat: near?.lat, lng: near?.lng })).items;
}

export async function fetchPlacesAround({ lat, lng }: LatLng): Promise<ListedPlace[]> {
  return (await apiGet<PlacesAround>('/places/around', { lat, lng })).places;
}

export function fetchViaSuggestions(stops: readonly LatLng[]): Promise<ViaSuggestions> {
  return apiGet('/places/along', { stops: encodePolyline(stops) });
}
