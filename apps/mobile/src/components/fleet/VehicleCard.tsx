import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleView } from '../../offline/views';
import { Card, Divider, Fact, Icon, Row } from '../ui';
import { useDriverName } from './useDriverName';
import { usePresetRates } from './usePresetRates';
import { hindrance } from './vehicle-state';
import { VehicleHeading } from './VehicleHeading';
import { VehiclePill } from './VehiclePill';

interface Props {
  vehicle: VehicleView;
  onPress: () => void;
}

export function VehicleCard({ vehicle, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const driver = useDriverName(vehicle);
  const why = hindrance(vehicle);
  const rates = usePresetRates(vehicle);
  const label = [formatRegNo(vehicle.regNo), driver, why && t(why)].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={onPress} pending={vehicle.unsent} testID="vehicle-card">
      <VehicleHeading vehicle={vehicle} right={<Icon name="chevron-right" color="secondary" />} />
      <Divider />
      <Row wrap justify="between">
        <VehiclePill vehicle={vehicle} />
        {driver && <Fact icon="driver" color="neutral" text={driver} />}
        <Fact
          icon="tag"
          color={rates ? 'price' : 'secondary'}
          text={rates ?? t('owner.vehicle.noRates')}
        />
      </Row>
    </Card>
  );
}
