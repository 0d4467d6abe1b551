import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleView } from '../../offline/views';
import { Card, Divider, Fact } from '../ui';
import { ScheduleSummary, useScheduleTimes } from './ScheduleSummary';
import { useRouteName } from './useRouteName';

interface Props {
  schedule: ScheduleView;
  onPress: () => void;
}

export function ScheduleCard({ schedule, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const state = schedule.active ? 'owner.schedule.running' : 'owner.schedule.paused';
  const label = [
    useRouteName()(schedule.origin, schedule.destination),
    useScheduleTimes(schedule),
    t(schedule.pending.length > 0 ? 'common.pending' : state),
  ].join(', ');
  const count = schedule.skipped.length;
  return (
    <Card
      label={label}
      onPress={onPress}
      pending={schedule.unsent}
      tone={schedule.refusals.length > 0 ? 'error' : undefined}
      testID="schedule-card"
    >
      <ScheduleSummary schedule={schedule} />
      {count > 0 && (
        <>
          <Divider />
          <Fact icon="warning" color="warning" text={t('owner.schedule.skipped', { count })} />
        </>
      )}
    </Card>
  );
}
