import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SentOfferCard } from '../../components/driver/SentOfferCard';
import { EmptyState, ListScreen } from '../../components/ui';
import { useSentOffers } from '../../hooks/useSentOffers';
import type { ScreenProps } from '../../navigation/routes';

export function SentOffersScreen({ navigation }: ScreenProps<'SentOffers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('driver.offer.title')}
      query={useSentOffers('driver')}
      renderItem={(offer) => <SentOfferCard offer={offer} as="driver" />}
      empty={
        <EmptyState
          icon="tag"
          title={t('driver.offer.none')}
          message={t('driver.offer.noneNext')}
          action={{
            label: t('driver.jobs.seeRequests'),
            onPress: () => navigation.popTo('DriverHome'),
          }}
        />
      }
    />
  );
}
