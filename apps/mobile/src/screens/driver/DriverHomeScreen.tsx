import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowanceWarning } from '../../components/driver/AllowanceWarning';
import { AreaSheet } from '../../components/driver/AreaSheet';
import { HomeHero } from '../../components/driver/HomeHero';
import { HomeTiles } from '../../components/driver/HomeTiles';
import { RequestCard } from '../../components/driver/RequestCard';
import { TodaysWork } from '../../components/driver/TodaysWork';
import { VehicleNotices } from '../../components/driver/VehicleNotices';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { EmptyState, ListScreen, LoadingScreen, Pill, Section } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useDriverWork } from '../../hooks/useDriverWork';
import { useRequests } from '../../hooks/useRequests';
import type { ScreenProps } from '../../navigation/routes';

export function DriverHomeScreen({ navigation }: ScreenProps<'DriverHome'>): ReactElement {
  const { t } = useTranslation();
  const driver = useDriverProfile();
  const requests = useRequests();
  const work = useDriverWork('upcoming');
  const update = useAction('updateDriver');
  const [sheet, setSheet] = useState<'edit' | 'goAvailable' | null>(null);

  const setAvailable = (available: boolean): void => {
    if (available && driver.data?.baseLat === null) setSheet('goAvailable');
    else if (!update.busy) void update.run({ available });
  };
  const seePlans = (): void => navigation.navigate('Subscription');
  const refresh = (): Promise<unknown> =>
    Promise.all([driver, requests, work].map((read) => read.refresh()));

  if (!driver.data) {
    return <LoadingScreen title={t('driver.home.title')} query={{ ...driver, refresh }} />;
  }
  const profile = driver.data;
  const hasRequests = !!requests.data?.length;
  const tiles = (
    <HomeTiles profile={profile} onCoverage={() => setSheet('edit')} onAllowance={seePlans} />
  );
  return (
    <ListScreen
      title={t('driver.home.title')}
      query={{ ...requests, refresh }}
      renderItem={(booking) => <RequestCard booking={booking} />}
      after={hasRequests && tiles}
      empty={
        !profile.available ? (
          <EmptyState
            icon="power"
            title={t('driver.home.notAvailable')}
            message={t('driver.home.notAvailableNext')}
          />
        ) : (
          <EmptyState
            icon="broadcast"
            title={t('driver.home.noRequests')}
            message={t('driver.home.noRequestsNext')}
          />
        )
      }
    >
      <HomeHero profile={profile} newRequests={requests.unanswered} onAvailable={setAvailable} />
      <PendingNotice kind="driver" />
      <VehicleNotices profile={profile} />
      <AllowanceWarning allowance={profile} onSeePlans={seePlans} />
      <TodaysWork upcoming={work.data ?? []} />
      {!hasRequests && tiles}
      {sheet && (
        <AreaSheet
          profile={profile}
          goAvailable={sheet === 'goAvailable'}
          onClose={() => setSheet(null)}
        />
      )}

      <Section
        title={t('driver.home.requests')}
        right={
          requests.unanswered > 0 && (
            <Pill tone="accent" label={t('driver.home.badge', { count: requests.unanswered })} />
          )
        }
      />
    </ListScreen>
  );
}
