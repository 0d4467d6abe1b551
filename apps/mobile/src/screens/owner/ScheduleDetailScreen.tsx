import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBeingDeleted } from '../../components/fleet/being-deleted';
import { DeletedScreen } from '../../components/fleet/DeletedScreen';
import { findIn } from '../../components/fleet/find-in';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { DeleteSchedule } from '../../components/trips/DeleteSchedule';
import { ScheduleOverview } from '../../components/trips/ScheduleOverview';
import { TripCard } from '../../components/trips/TripCard';
import { EmptyState, ListScreen, Screen } from '../../components/ui';
import { useNeverMade } from '../../hooks/useNeverMade';
import { useSchedules } from '../../hooks/useSchedules';
import { useTrips } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/routes';

export function ScheduleDetailScreen(props: ScreenProps<'ScheduleDetail'>): ReactElement {
  const { navigation, route } = props;
  const { scheduleId } = route.params;
  const { t } = useTranslation();
  const found = findIn(useSchedules(), scheduleId);
  const trips = useTrips({ as: 'owner', when: 'upcoming', scheduleId });
  const neverMade = useNeverMade(scheduleId);
  const schedule = found.data;
  const title = t('owner.schedule.title');
  const notice = <PendingNotice kind="schedule" id={scheduleId} />;
  const toList = (): void => navigation.popTo('Schedules');
  if (neverMade) return <Screen title={title}>{notice}</Screen>;
  if (found.error?.code === 'not_found')
    return <DeletedScreen kind="schedule" onSeeOthers={toList} />;

  const listed = schedule?.unsent ? { ...trips, data: [] } : trips;
  const why = schedule?.unsent ? 'owner.schedule.noTripsUnsent' : 'owner.schedule.noTripsPaused';
  return (
    <ListScreen
      title={title}
      query={schedule ? listed : { ...found, data: undefined }}
      renderItem={(trip) => (
        <TripCard
          trip={trip}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
      after={
        schedule &&
        !isBeingDeleted(schedule) && <DeleteSchedule scheduleId={scheduleId} onDeleted={toList} />
      }
      empty={
        <EmptyState
          icon="route"
          title={t('owner.schedule.noTrips')}
          message={schedule?.unsent || !schedule?.active ? t(why) : undefined}
        />
      }
    >
      {notice}
      {schedule && <ScheduleOverview schedule={schedule} />}
    </ListScreen>
  );
}
