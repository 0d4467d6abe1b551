import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleCard } from '../../components/trips/ScheduleCard';
import { Button, EmptyState, ListScreen } from '../../components/ui';
import { useSchedules } from '../../hooks/useSchedules';
import type { ScreenProps } from '../../navigation/routes';

export function SchedulesScreen({ navigation }: ScreenProps<'Schedules'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('owner.schedules.title')}
      query={useSchedules()}
      renderItem={(schedule) => (
        <ScheduleCard
          schedule={schedule}
          onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-repeat"
          title={t('owner.schedules.empty')}
          message={t('owner.schedules.emptyNext')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('owner.schedules.add')}
          onPress={() => navigation.navigate('ScheduleForm')}
        />
      }
    />
  );
}
