import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../ui';
import type { Loadable } from '../ui/QueryState';

interface Props {
  title: string;
  vehicles: Loadable<Vehicle[]>;
  /** The record that the form starts from, if any. */
  source?: Loadable<unknown>;
}

/** Stands in for a trip or schedule form that is loading, or has no vehicle to offer. */
export function FormNotReady({ title, vehicles, source }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownsAny = !!vehicles.data?.length;
  return (
    <Screen title={title}>
      <QueryState query={source && !source.data ? source : vehicles}>
        {() => (
          <EmptyState
            icon={ownsAny ? 'truck-off' : 'truck-add'}
            title={t(ownsAny ? 'owner.form.noneReady' : 'owner.form.needVehicle')}
            message={t('owner.form.needReady')}
            action={{
              label: t(ownsAny ? 'owner.form.openVehicles' : 'owner.vehicles.add'),
              onPress: () => navigation.navigate(ownsAny ? 'Vehicles' : 'VehicleForm'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
