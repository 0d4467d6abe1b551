import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { Banner, Button, Text } from '../ui';
import { PlaceList, type PlaceListProps } from './PlaceList';

interface Props extends PlaceListProps {
  typed: string;
  marketsFirst: boolean;
  /** Missing where only a listed place will do. */
  onAddress?: (address: string) => void;
}

/** Memoised, so that a key draws the search box first and the rows after it. */
export const PlaceResults = memo(function PlaceResults({
  typed,
  marketsFirst,
  onAddress,
  ...list
}: Props): ReactElement {
  const { t } = useTranslation();
  const { places, status, retry } = usePlaceSearch(typed, list.centre, marketsFirst);
  const isUnknown = status === 'done' && places.length === 0;
  return (
    <>
      {places.length > 0 && <PlaceList places={places} {...list} />}
      {(status === 'searching' || status === 'too_short') && (
        <Text role="status" color="secondary">
          {t(status === 'searching' ? 'places.searching' : 'places.typeMore')}
        </Text>
      )}
      {status === 'failed' && (
        <Banner
          tone="warning"
          message={t('places.savedOnly')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {isUnknown && <Banner title={t('places.notListed')} message={t('places.tryNearest')} />}
      {onAddress && status !== 'too_short' && (
        <Button
          variant={isUnknown ? 'primary' : 'secondary'}
          label={t('places.useAddress', { address: typed })}
          onPress={() => onAddress(typed)}
        />
      )}
    </>
  );
});
