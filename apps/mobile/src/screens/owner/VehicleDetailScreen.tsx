import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteVehicle } from '../../components/fleet/DeleteVehicle';
import { DriverSection } from '../../components/fleet/DriverSection';
import { findIn } from '../../components/fleet/find-in';
import { useWasRefused } from '../../components/fleet/useWasRefused';
import { isBeingDeleted, isReady } from '../../components/fleet/vehicle-state';
import { VehicleHeading } from '../../components/fleet/VehicleHeading';
import { VehiclePill } from '../../components/fleet/VehiclePill';
import { VehicleSettings } from '../../components/fleet/VehicleSettings';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { Button, Hero, QueryState, Screen } from '../../components/ui';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function VehicleDetailScreen(props: ScreenProps<'VehicleDetail'>): ReactElement {
  const { navigation, route } = props;
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const query = findIn(useVehicles(), vehicleId);
  const refused = useWasRefused(vehicleId);
  const ready = query.data && isReady(query.data) && !isBeingDeleted(query.data);
  return (
    <Screen
      title={t('owner.vehicle.title')}
      onRefresh={query.refresh}
      footer={
        ready && (
          <Button
            icon="route"
            label={t('owner.trips.publish')}
            onPress={() => navigation.navigate('TripForm', { vehicleId })}
          />
        )
      }
    >
      <PendingNotice kind="vehicle" id={vehicleId} />
      {!refused && (
        <QueryState query={query}>
          {(vehicle) => (
            <>
              <Hero>
                <VehicleHeading vehicle={vehicle} />
                <VehiclePill vehicle={vehicle} />
              </Hero>
              <DriverSection vehicle={vehicle} />
              <VehicleSettings vehicle={vehicle} />
              <DeleteVehicle vehicle={vehicle} onDeleted={navigation.goBack} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
