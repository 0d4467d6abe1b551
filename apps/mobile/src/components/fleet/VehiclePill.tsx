import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleView } from '../../offline/views';
import { Pill } from '../ui';
import { hindrance } from './vehicle-state';

/** Nothing for a vehicle that is ready for work, so that those which need the owner stand out. */
export function VehiclePill({ vehicle }: { vehicle: VehicleView }): ReactElement | null {
  const { t } = useTranslation();
  const why = hindrance(vehicle);
  if (vehicle.pending.length > 0) return <Pill pending label={t('common.pending')} />;
  if (vehicle.refusals.length > 0) {
    return <Pill tone="error" icon="error" label={t('owner.vehicle.refused')} />;
  }
  if (!why) return null;
  return vehicle.active ? (
    <Pill tone="warning" icon="person-add" label={t(why)} />
  ) : (
    <Pill icon="wrench" label={t(why)} />
  );
}
