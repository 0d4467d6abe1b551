import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, Stack } from '../ui';

export interface PlaceListProps {
  /** Distances are shown from here. */
  centre: LatLng | null;
  onPick: (place: ListedPlace) => void;
}

const PlaceRow = memo(function PlaceRow({
  place,
  centre,
  onPick,
}: PlaceListProps & { place: ListedPlace }): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const format = useFormat();
  const km = centre ? Math.round(distanceKm(centre, place)) : 0;
  const facts = [
    km > 0 && format.km(km),
    nameOf({ label: place.area, devanagari: place.areaDevanagari }),
    place.nearTown && t('places.near', { place: nameOf(place.nearTown) }),
  ];
  return (
    <ListRow
      icon={place.marketId ? 'market' : 'pin'}
      tone={place.marketId ? 'accent' : 'neutral'}
      title={nameOf(place)}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={false}
      onPress={() => onPick(place)}
    />
  );
});

export function PlaceList({
  places,
  ...list
}: PlaceListProps & { places: ListedPlace[] }): ReactElement {
  return (
    <Stack gap="xs">
      {places.map((place) => (
        <PlaceRow
          key={`${place.label}|${place.area}|${place.lat}|${place.lng}`}
          place={place}
          {...list}
        />
      ))}
    </Stack>
  );
}
