import { formatRegNo } from '@rural-cargo/shared';
import type { VehicleBrief } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { VehicleArt } from '../booking/VehicleArt';
import { Row, Stack, Text } from '../ui';

interface Props {
  vehicle: VehicleBrief;
  /** Takes the place of the type and capacity. */
  detail?: string;
  right?: ReactNode;
}

export function VehicleHeading({ vehicle, detail, right }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md">
      <VehicleArt type={vehicle.type} width={56} />
      <Stack gap="none" grow>
        <Text variant="subheading">{formatRegNo(vehicle.regNo)}</Text>
        <Text variant="caption" color="neutral">
          {detail ??
            `${t(`common.vehicleType.${vehicle.type}`)} · ${format.kg(vehicle.capacityKg)}`}
        </Text>
      </Stack>
      {right}
    </Row>
  );
}
