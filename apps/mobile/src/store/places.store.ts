import { DAY_MS } from '@rural-cargo/shared';
import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { userKey } from '../offline/user-storage';
import { fetchPlacesAround } from '../services/places.service';
import { persistedAs } from './persisted';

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

const NOTHING_KEPT: KeptPlaces = { recent: { pickup: [], destination: [], stop: [] }, area: null };

export const useKeptPlaces = create(
  persist(() => NOTHING_KEPT, {
    ...persistedAs<KeptPlaces>('places'),
    merge: (stored) => (stored as KeptPlaces | undefined) ?? NOTHING_KEPT,
  }),
);

export async function openKeptPlaces(userId: string): Promise<void> {
  useKeptPlaces.persist.setOptions({ name: userKey(userId, 'places') });
  await useKeptPlaces.persist.rehydrate();
  // Unreadable storage must not leave the last person's places in view.
  if (!useKeptPlaces.persist.hasHydrated()) useKeptPlaces.setState(NOTHING_KEPT);
}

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
  const owner = useKeptPlaces.persist.getOptions().name;
  const places = await fetchPlacesAround(centre).catch(() => null);
  if (places && owner === useKeptPlaces.persist.getOptions().name) {
    useKeptPlaces.setState({ area: { centre, savedAt: Date.now(), places } });
  }
}
