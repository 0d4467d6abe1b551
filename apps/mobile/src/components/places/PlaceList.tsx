import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, Stack } from '../ui';

export interface PlaceListProps {
  /** Distances are shown from here. */
  centre: LatLng | null;
  onPick: (place: ListedPlace) => void;
}

export function PlaceList({
  places,
  centre,
  onPick,
}: PlaceListProps & { places: ListedPlace[] }): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const format = useFormat();
  const whereIs = (place: ListedPlace): string => {
    const km = centre ? Math.round(distanceKm(centre, place)) : 0;
    return [
      nameOf({ label: place.area, devanagari: place.areaDevanagari }),
      place.nearTown && t('places.near', { place: nameOf(place.nearTown) }),
      km > 0 && format.km(km).replace(' ', '\u00a0'),
    ]
      .filter(Boolean)
      .join(' · ');
  };
  return (
    <Stack gap="xs">
      {places.map((place) => (
        <ListRow
          key={`${place.label}|${place.area}|${place.lat}|${place.lng}`}
          icon={place.marketId ? 'market' : 'pin'}
          tone={place.marketId ? 'accent' : 'neutral'}
          title={nameOf(place)}
          subtitle={whereIs(place)}
          right={false}
          onPress={() => onPick(place)}
        />
      ))}
    </Stack>
  );
}
