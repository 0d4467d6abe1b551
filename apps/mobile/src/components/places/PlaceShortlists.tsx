import { nearestFirst } from '@rural-cargo/shared/geo';
import { MARKETS } from '@rural-cargo/shared/places';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptPlaces, type PlacePurpose } from '../../store/places.store';
import { Section, Text } from '../ui';
import { PlaceList, type PlaceListProps } from './PlaceList';

const MOST_RECENT_SHOWN = 4;
const MOST_OFFERED = 20;
const NEARBY_KM = 40;

interface Props extends PlaceListProps {
  purpose: PlacePurpose;
  marketsFirst: boolean;
}

/** What the picker offers before anything is typed. */
export const PlaceShortlists = memo(function PlaceShortlists({
  purpose,
  marketsFirst,
  ...list
}: Props): ReactElement {
  const { t } = useTranslation();
  const kept = useKeptPlaces();
  const { centre } = list;
  const recent = kept.recent[purpose].slice(0, MOST_RECENT_SHOWN);
  const markets = centre ? nearestFirst(MARKETS, centre, Infinity) : MARKETS;
  const nearby = centre ? nearestFirst(kept.area?.places ?? [], centre, NEARBY_KM) : [];
  const offered = (marketsFirst ? markets : nearby)
    .filter((place) => !recent.some(({ label }) => label === place.label))
    .slice(0, MOST_OFFERED);
  const section = (title: string, places: ListedPlace[]): ReactElement | false =>
    places.length > 0 && (
      <Section title={title}>
        <PlaceList places={places} {...list} />
      </Section>
    );
  return (
    <>
      {section(t('places.recent'), recent)}
      {section(t(marketsFirst ? 'places.markets' : 'places.nearby'), offered)}
      <Text color="secondary">{t('places.hint')}</Text>
    </>
  );
});
