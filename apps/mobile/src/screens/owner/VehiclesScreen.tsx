import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { Button, EmptyState, ListScreen } from '../../components/ui';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('owner.vehicles.title')}
      query={useVehicles()}
      renderItem={(vehicle) => (
        <VehicleCard
          vehicle={vehicle}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      )}
      empty={
        <EmptyState
          icon="truck"
          title={t('owner.vehicles.empty')}
          message={t('owner.vehicles.emptyNext')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('owner.vehicles.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    />
  );
}
