import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, Stack, Text } from '../ui';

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
  const whereIs = ({ area, areaDevanagari, nearTown }: ListedPlace): string =>
    [
      nameOf({ label: area, devanagari: areaDevanagari }),
      nearTown && t('places.near', { place: nameOf(nearTown) }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Stack gap="xs">
      {places.map((place) => {
        const km = centre ? Math.round(distanceKm(centre, place)) : 0;
        return (
          <ListRow
            key={`${place.label}|${place.area}|${place.lat}|${place.lng}`}
            icon={place.marketId ? 'market' : 'pin'}
            tone={place.marketId ? 'accent' : 'neutral'}
            title={nameOf(place)}
            subtitle={whereIs(place)}
            right={
              <Text variant="caption" color="secondary">
                {km > 0 && format.km(km)}
              </Text>
            }
            onPress={() => onPick(place)}
          />
        );
      })}
    </Stack>
  );
}
