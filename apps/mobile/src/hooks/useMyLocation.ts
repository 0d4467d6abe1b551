import { nearestFirst } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { useEffect, useRef, useState } from 'react';
import { i18n } from '../i18n';
import { currentFix, type FixFailure } from '../services/location.service';
import { within } from '../services/time-limit';
import { keepPlacesAround, useKeptPlaces } from '../store/places.store';

const NAME_WAIT_MS = 4000;
const NAMING_KM = 15;

interface MyLocation {
  locate: () => void;
  locating: boolean;
  failure: FixFailure | null;
}

/** A fix is named after the nearest listed place, so that a driver can read where it is. */
async function findMe(): Promise<ListedPlace | FixFailure> {
  const fix = await currentFix();
  if (!fix.ok) return fix.reason;
  const { point } = fix;
  await within(NAME_WAIT_MS, keepPlacesAround(point));
  const [nearest] = nearestFirst(useKeptPlaces.getState().area?.places ?? [], point, NAMING_KM);
  const coordinates = `GPS ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  if (!nearest) return { ...point, kind: 'village', area: '', label: coordinates };
  return {
    ...point,
    kind: 'village',
    area: nearest.area,
    areaDevanagari: nearest.areaDevanagari,
    label: i18n.t('places.near', { place: nearest.label, lng: 'en' }),
    devanagari: `${nearest.devanagari ?? nearest.label} परिसर`,
  };
}

export function useMyLocation(onFound: (place: ListedPlace) => void): MyLocation {
  const [locating, setLocating] = useState(false);
  const [failure, setFailure] = useState<FixFailure | null>(null);
  // A fix that comes after the picker has closed must not replace what was picked meanwhile.
  const listener = useRef<typeof onFound | null>(null);
  useEffect(() => {
    listener.current = onFound;
    return () => void (listener.current = null);
  });
  const locate = (): void => {
    setLocating(true);
    setFailure(null);
    void findMe().then((found) => {
      setLocating(false);
      if (typeof found === 'string') setFailure(found);
      else listener.current?.(found);
    });
  };
  return { locate, locating, failure };
}
