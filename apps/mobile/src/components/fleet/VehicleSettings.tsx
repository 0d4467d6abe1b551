import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Card, ListRow, SwitchRow } from '../ui';
import { usePresetRates } from './usePresetRates';

export function VehicleSettings({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useAction('updateVehicle');
  const { id: vehicleId, active } = vehicle;
  const edit = (): void => navigation.navigate('VehicleForm', { vehicleId });
  return (
    <Card gap="sm">
      <SwitchRow
        icon={active ? 'road' : 'wrench'}
        tone={active ? 'success' : 'neutral'}
        label={t('owner.vehicle.onRoad')}
        subtitle={t(active ? 'owner.vehicle.onRoadHint' : 'owner.vehicle.offRoadHint')}
        value={active}
        disabled={update.busy}
        onChange={(next) => void update.run({ vehicleId, change: { active: next } })}
      />
      <ListRow
        icon="tag"
        title={t('owner.vehicle.rates')}
        subtitle={usePresetRates(vehicle) ?? t('owner.vehicle.noRates')}
        onPress={edit}
      />
      <ListRow
        icon="edit"
        title={t('owner.vehicle.edit')}
        subtitle={t('owner.vehicle.editHint')}
        onPress={edit}
      />
    </Card>
  );
}
