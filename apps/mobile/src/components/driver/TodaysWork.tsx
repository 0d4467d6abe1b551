import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { Section } from '../ui';
import { dueToday, type Work } from './work';
import { WorkCard } from './WorkCard';

/** On a free day it shows the next piece of work instead. */
export function TodaysWork({ upcoming }: { upcoming: Work[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = dueToday(upcoming, useServerNow());
  const shown = today.length > 0 ? today : upcoming.slice(0, 1);
  if (shown.length === 0) return null;
  return (
    <Section
      title={t(today.length > 0 ? 'driver.home.today' : 'driver.home.next')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('DriverJobs') }}
    >
      {shown.map((work) => (
        <WorkCard key={work.id} work={work} />
      ))}
    </Section>
  );
}
