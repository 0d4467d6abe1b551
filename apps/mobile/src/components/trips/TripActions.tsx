import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { TripView } from '../../offline/views';
import { CloseTripButton } from '../driver/CloseTripButton';
import { Button, Card, confirm, ListRow } from '../ui';
import { takesLoads } from './trip-state';

export function TripActions({ trip }: { trip: TripView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancel = useAction('cancelTrip');
  const { id: tripId, expectedStatus: status, liveBookings: count, scheduleId } = trip;
  const open = takesLoads(trip);

  const askToCancel = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'cancel',
      title: t('owner.trip.cancelAsk'),
      message: count > 0 ? t('owner.trip.cancelEffect', { count }) : t('owner.trip.cancelEmpty'),
      confirmLabel: t('owner.trip.cancel'),
      danger: true,
    });
    if (sure) await cancel.run({ tripId });
  };

  return (
    <>
      <Card gap="sm">
        {open && (
          <ListRow
            icon="edit"
            title={t('owner.trip.edit')}
            subtitle={t(count > 0 ? 'owner.trip.editFrozenHint' : 'owner.trip.editHint')}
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
      {open && <CloseTripButton tripId={tripId} />}
      {(open || status === 'departed') && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('owner.trip.cancel')}
          loading={cancel.busy}
          onPress={() => void askToCancel()}
        />
      )}
    </>
  );
}
