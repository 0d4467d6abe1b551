import type { When } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenTabs } from '../../components/booking/WhenTabs';
import { WorkCard } from '../../components/driver/WorkCard';
import { EmptyState, ListScreen } from '../../components/ui';
import { useDriverWork } from '../../hooks/useDriverWork';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY = { upcoming: 'noUpcoming', past: 'noPast' } as const;

export function DriverJobsScreen({ navigation }: ScreenProps<'DriverJobs'>): ReactElement {
  const { t } = useTranslation();
  const [when, setWhen] = useState<When>('upcoming');
  return (
    <ListScreen
      title={t('driver.jobs.title')}
      query={useDriverWork(when)}
      renderItem={(work) => <WorkCard work={work} />}
      empty={
        <EmptyState
          icon="briefcase"
          title={t(`driver.jobs.${EMPTY[when]}`)}
          message={t(`driver.jobs.${EMPTY[when]}Next`)}
          action={{
            label: t('driver.jobs.seeRequests'),
            onPress: () => navigation.popTo('DriverHome'),
          }}
        />
      }
    >
      <WhenTabs value={when} onChange={setWhen} />
    </ListScreen>
  );
}
