import type { Rating } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../ui';

export function RatingFact({ rating }: { rating: Rating | null }): ReactElement {
  const { t } = useTranslation();
  if (!rating) return <Fact icon="star" text={t('booking.unrated')} />;
  const mean = rating.mean.toFixed(1);
  return (
    <View accessible role="img" aria-label={t('booking.rating', { mean, count: rating.count })}>
      <Fact icon="star-filled" color="warning" text={`${mean} (${rating.count})`} />
    </View>
  );
}
