import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicleJobs } from '../../hooks/useVehicleJobs';
import type { VehicleView } from '../../offline/views';
import { Banner } from '../ui';
import { DeleteVehicle } from './DeleteVehicle';
import { DriverSection } from './DriverSection';
import { VehicleSettings } from './VehicleSettings';

interface Props {
  vehicle: VehicleView;
  onDeleted: () => void;
}

/** A booked vehicle keeps its driver and cannot be deleted. Offline with no list, the server decides. */
export function VehicleActions({ vehicle, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useVehicleJobs(vehicle);
  const booked = !!jobs.data?.length;
  const free = !booked && !jobs.loading;
  return (
    <>
      <DriverSection vehicle={vehicle} removable={free} />
      <VehicleSettings vehicle={vehicle} />
      {free && <DeleteVehicle vehicle={vehicle} onDeleted={onDeleted} />}
      {booked && (
        <Banner
          tone="neutral"
          icon="lock"
          title={t('owner.vehicle.booked')}
          message={t('owner.vehicle.bookedEffect')}
          action={{
            label: t('owner.vehicle.seeJobs'),
            onPress: () => navigation.navigate('OwnerWork'),
          }}
        />
      )}
    </>
  );
}
