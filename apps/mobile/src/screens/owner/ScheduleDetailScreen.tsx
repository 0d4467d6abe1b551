import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findIn } from '../../components/fleet/find-in';
import { useWasRefused } from '../../components/fleet/useWasRefused';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { ScheduleOverview } from '../../components/trips/ScheduleOverview';
import { TripCard } from '../../components/trips/TripCard';
import { EmptyState, ListScreen, Screen } from '../../components/ui';
import { useSchedules } from '../../hooks/useSchedules';
import { useTrips } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/routes';

export function ScheduleDetailScreen(props: ScreenProps<'ScheduleDetail'>): ReactElement {
  const { navigation, route } = props;
  const { scheduleId } = route.params;
  const { t } = useTranslation();
  const found = findIn(useSchedules(), scheduleId);
  const trips = useTrips({ as: 'owner', when: 'upcoming', scheduleId });
  const refused = useWasRefused(scheduleId);
  const schedule = found.data;
  const title = t('owner.schedule.title');
  const notice = <PendingNotice kind="schedule" id={scheduleId} />;
  if (refused) return <Screen title={title}>{notice}</Screen>;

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
