import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripView } from '../../offline/views';
import { CloseTripButton } from '../driver/CloseTripButton';
import { Card, ListRow } from '../ui';
import { CancelTrip } from './CancelTrip';
import { isFrozen } from './trip-state';
import { useTripState } from './useTripState';

export function TripActions({ trip }: { trip: TripView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: tripId, scheduleId } = trip;
  const { changeable } = useTripState(trip);

  return (
    <>
      <Card gap="sm">
        {changeable && (
          <ListRow
            icon="edit"
            title={t(isFrozen(trip) ? 'owner.trip.editSpace' : 'owner.trip.edit')}
            subtitle={t(isFrozen(trip) ? 'owner.trip.editFrozenHint' : 'owner.trip.editHint')}
            onPress={() => navigation.navigate('TripForm', { tripId })}
          />
        )}
        <ListRow
          icon="swap"
          title={t('owner.trip.back')}
          subtitle={t('owner.trip.backHint')}
          onPress={() => navigation.navigate('TripForm', { tripId, reuse: 'reversed' })}
        />
        <ListRow
          icon="repeat"
          title={t('owner.trip.again')}
          subtitle={t('owner.trip.againHint')}
          onPress={() => navigation.navigate('TripForm', { tripId, reuse: 'same' })}
        />
        {scheduleId ? (
          <ListRow
            icon="calendar-repeat"
            title={t('owner.schedule.title')}
            subtitle={t('owner.trip.weeklyHint')}
            onPress={() => navigation.navigate('ScheduleDetail', { scheduleId }, { pop: true })}
          />
        ) : null}
      </Card>
      {changeable && <CloseTripButton trip={trip} />}
      <CancelTrip trip={trip} />
    </>
  );
}
