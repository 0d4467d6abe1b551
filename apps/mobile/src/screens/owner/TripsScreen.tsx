import type { When } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenTabs } from '../../components/booking/WhenTabs';
import { TripCard } from '../../components/trips/TripCard';
import { Button, EmptyState, ListScreen } from '../../components/ui';
import { useTrips } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/routes';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const { t } = useTranslation();
  const [when, setWhen] = useState<When>('upcoming');
  return (
    <ListScreen
      title={t('owner.trips.title')}
      query={useTrips({ as: 'owner', when })}
      renderItem={(trip) => (
        <TripCard
          trip={trip}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
      empty={
        <EmptyState
          icon="route"
          title={t(`owner.trips.none.${when}`)}
          message={t(`owner.trips.next.${when}`)}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('owner.trips.publish')}
          onPress={() => navigation.navigate('TripForm')}
        />
      }
    >
      <WhenTabs value={when} onChange={setWhen} />
    </ListScreen>
  );
}
