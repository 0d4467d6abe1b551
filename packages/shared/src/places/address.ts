import type { Place } from '../wire/common';
import type { ListedPlace } from '../wire/places';

/** Only what a booking or a trip stores of a place. */
export function toPlace({ label, lat, lng, marketId, devanagari }: Place): Place {
  return { label, lat, lng, ...(marketId && { marketId }), ...(devanagari && { devanagari }) };
}

/** A free address: the person's own words, at the point of a listed place or a position fix. */
export function addressAt(address: string, place: ListedPlace): ListedPlace {
  const { lat, lng, area, areaDevanagari } = place;
  const within = (name: string): string =>
    address.toLowerCase().includes(name.toLowerCase()) ? address : `${address}, ${name}`;
  const devanagari = place.devanagari && within(place.devanagari);
  return {
    kind: 'village',
    label: within(place.label),
    devanagari,
    lat,
    lng,
    area,
    areaDevanagari,
  };
}
