import { DAY_MS } from '@rural-cargo/shared';
import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { request } from '../services/client';
import { placesService } from '../services/places.service';
import { personalStore } from './persisted';
import { useSession } from './session.store';

const MOST_RECENT = 8;
const SAME_AREA_KM = 10;
const AREA_LIFE_MS = 30 * DAY_MS;

export type PlacePurpose = 'pickup' | 'destination' | 'stop';

interface KeptPlaces {
  /** Newest first. */
  recent: Record<PlacePurpose, ListedPlace[]>;
  /** The places round the person's last pickup. */
  area: { centre: LatLng; savedAt: number; places: ListedPlace[] } | null;
}

export const useKeptPlaces = personalStore<KeptPlaces>('places', {
  recent: { pickup: [], destination: [], stop: [] },
  area: null,
});

export function rememberPlace(purpose: PlacePurpose, place: ListedPlace): void {
  const { recent } = useKeptPlaces.getState();
  const others = recent[purpose].filter(
    (known) => known.label !== place.label || distanceKm(known, place) > 1,
  );
  useKeptPlaces.setState({
    recent: { ...recent, [purpose]: [place, ...others].slice(0, MOST_RECENT) },
  });
}

/** Saves the places round a point for use with no network. If it fails, the next pickup tries again. */
export async function keepPlacesAround({ lat, lng }: LatLng): Promise<void> {
  const centre = { lat, lng };
  const { area } = useKeptPlaces.getState();
  const isFresh = area && Date.now() - area.savedAt < AREA_LIFE_MS;
  if (isFresh && distanceKm(area.centre, centre) < SAME_AREA_KM) return;
  const asker = useSession.getState().session?.token;
  const around = await request(placesService.around(centre)).catch(() => null);
  if (around && asker === useSession.getState().session?.token) {
    useKeptPlaces.setState({ area: { centre, savedAt: Date.now(), places: around.places } });
  }
}
