import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBeingDeleted } from '../../components/fleet/being-deleted';
import { DeletedScreen } from '../../components/fleet/DeletedScreen';
import { findIn } from '../../components/fleet/find-in';
import { isReady } from '../../components/fleet/vehicle-state';
import { VehicleActions } from '../../components/fleet/VehicleActions';
import { VehicleHeading } from '../../components/fleet/VehicleHeading';
import { VehiclePill } from '../../components/fleet/VehiclePill';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { Button, Hero, QueryState, Screen } from '../../components/ui';
import { useNeverMade } from '../../hooks/useNeverMade';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function VehicleDetailScreen(props: ScreenProps<'VehicleDetail'>): ReactElement {
  const { navigation, route } = props;
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const query = findIn(useVehicles(), vehicleId);
  const neverMade = useNeverMade(vehicleId);
  const ready = query.data && isReady(query.data);
  if (query.error?.code === 'not_found' && !neverMade) {
    return <DeletedScreen kind="vehicle" onSeeOthers={() => navigation.popTo('Vehicles')} />;
  }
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
      {!neverMade && (
        <QueryState query={query}>
          {(vehicle) => (
            <>
              <Hero>
                <VehicleHeading vehicle={vehicle} />
                <VehiclePill vehicle={vehicle} />
              </Hero>
              {!isBeingDeleted(vehicle) && (
                <VehicleActions vehicle={vehicle} onDeleted={navigation.goBack} />
              )}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
