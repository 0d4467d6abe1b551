import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import type { DriverView } from '../../offline/views';
import { Card, Hero, SwitchRow } from '../ui';

interface Props {
  profile: DriverView;
  newRequests: number;
  onAvailable: (available: boolean) => void;
}

export function HomeHero({ profile, newRequests, onAvailable }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = useUser();
  const { available, vehicles } = profile;
  const pending = profile.pending.some(({ type }) => type === 'updateDriver');
  const state = available ? 'driver.home.availableOn' : 'driver.home.availableOff';
  return (
    <Hero
      icon="driver"
      title={t('driver.home.greeting', { name })}
      subtitle={
        vehicles.length > 1
          ? t('driver.home.vehicles', { count: vehicles.length })
          : vehicles[0] && formatRegNo(vehicles[0].regNo)
      }
      figure={newRequests > 0 ? String(newRequests) : undefined}
      figureLabel={t('driver.home.newRequests', { count: newRequests })}
    >
      <Card inset pending={pending}>
        <SwitchRow
          label={t('driver.home.available')}
          subtitle={t(pending ? 'common.pending' : state)}
          value={available}
          onChange={onAvailable}
        />
      </Card>
    </Hero>
  );
}
