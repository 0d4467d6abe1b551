import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/useFormat';
import type { ScheduleView } from '../../offline/views';
import { isBeingDeleted } from '../fleet/being-deleted';
import { Banner, Button, confirm, Hero, Row, Section } from '../ui';
import { ScheduleSummary } from './ScheduleSummary';

/** All that stands above the list of a schedule's trips. */
export function ScheduleOverview({ schedule }: { schedule: ScheduleView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const update = useAction('updateSchedule');
  const { id: scheduleId, active, skipped } = schedule;

  const toggle = async (): Promise<void> => {
    const question = {
      icon: 'pause',
      title: t('owner.schedule.pauseAsk'),
      message: t('owner.schedule.pauseEffect'),
      confirmLabel: t('owner.schedule.pause'),
    } as const;
    if (active && !(await confirm(question))) return;
    await update.run({ scheduleId, change: { active: !active } });
  };
  const reasons = [...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
    const dates = skipped.filter((skip) => skip.reason === reason);
    const named = dates.map(({ date }) => format.date(date)).join(', ');
    return `${named} – ${t(`owner.schedule.skipReason.${reason}`)}`;
  });

  return (
    <>
      <Hero>
        <ScheduleSummary schedule={schedule} />
      </Hero>
      {!isBeingDeleted(schedule) && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ScheduleForm', { scheduleId })}
          />
          <Button
            grow
            variant={active ? 'secondary' : 'primary'}
            icon={active ? 'pause' : 'play'}
            label={t(active ? 'owner.schedule.pause' : 'owner.schedule.resume')}
            loading={update.busy}
            onPress={() => void toggle()}
          />
        </Row>
      )}
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          title={t('owner.schedule.skipped', { count: skipped.length })}
          message={reasons.join('\n')}
        />
      )}
      <Section title={t('owner.schedule.trips')} />
    </>
  );
}
