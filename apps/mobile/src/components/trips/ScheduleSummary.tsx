import type { WeeklySchedule } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ScheduleView } from '../../offline/views';
import { Pill } from '../ui';
import { OfferingSummary } from './OfferingSummary';

/** "Mon, Thu · 6:00 am". */
export function useScheduleTimes({ weekdays, departTime }: WeeklySchedule): string {
  const { t } = useTranslation();
  const format = useFormat();
  const days =
    weekdays.length === 7
      ? t('owner.schedule.everyDay')
      : weekdays.map((day) => format.weekday(day)).join(', ');
  return `${days} · ${format.clock(departTime)}`;
}

export function ScheduleSummary({ schedule }: { schedule: ScheduleView }): ReactElement {
  const { t } = useTranslation();
  const state = schedule.active ? (
    <Pill tone="success" icon="repeat" label={t('owner.schedule.running')} />
  ) : (
    <Pill icon="pause" label={t('owner.schedule.paused')} />
  );
  return (
    <OfferingSummary
      offering={schedule}
      when={useScheduleTimes(schedule)}
      pill={schedule.pending.length > 0 ? <Pill pending label={t('common.pending')} /> : state}
    />
  );
}
