import { formatRegNo } from '@rural-cargo/shared';
import type { DriverContact, VehicleBrief } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { contactName } from '../booking/contact-name';
import { VehicleArt } from '../booking/VehicleArt';
import { Row, Stack, Text } from '../ui';
import { RatingFact } from './RatingFact';

interface Props {
  driver: DriverContact;
  vehicle: Pick<VehicleBrief, 'type' | 'capacityKg'> & { regNo?: string };
  /** Takes the place of the driver's name. */
  title?: string;
  amount?: number;
  /** Greys the amount. */
  closed?: boolean;
}

/** Who would come, with what, and for how much. */
export function DriverSummary({ driver, vehicle, title, amount, closed }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <Row gap="md" align="baseline">
        <Text grow variant="subheading">
          {title ?? contactName(driver, t)}
        </Text>
        {amount !== undefined && (
          <Text variant="heading" color={closed ? 'secondary' : 'price'}>
            {format.rupees(amount)}
          </Text>
        )}
      </Row>
      <Row gap="md">
        <VehicleArt type={vehicle.type} />
        <Stack grow gap="none">
          <Text variant="caption" color="neutral">
            {t(`common.vehicleType.${vehicle.type}`)} · {format.kg(vehicle.capacityKg)}
          </Text>
          <Row wrap>
            {vehicle.regNo ? (
              <Text variant="caption" weight="semibold">
                {formatRegNo(vehicle.regNo)}
              </Text>
            ) : null}
            {driver.name !== '' && <RatingFact rating={driver.rating} />}
          </Row>
        </Stack>
      </Row>
    </Stack>
  );
}
