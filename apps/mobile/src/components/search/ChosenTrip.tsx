import type { Place, TripMatch } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Journey } from '../booking/Journey';
import { usePickupTime } from '../booking/usePickupTime';
import { VehicleArt } from '../booking/VehicleArt';
import { Fact, Hero, Row, Stack } from '../ui';

export interface TripChoice {
  match: TripMatch;
  pickup: Place;
  drop: Place;
}

export function ChosenTrip({
  match,
  pickup,
  drop,
  onSale,
}: TripChoice & { onSale: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = usePickupTime({ hireType: 'shared', pickupAt: match.pickupAt, events: [] });
  const free = t('load.match.free', { weight: format.kg(match.freeKg) });
  const rate = t('common.perKg', { amount: format.rupees(match.ratePerKg) });
  return (
    <Hero>
      <Row>
        <Stack grow>
          <Journey from={pickup} to={drop} />
        </Stack>
        <VehicleArt type={match.vehicleType} />
      </Row>
      <Row wrap>
        <Fact icon="clock" color="neutral" text={when} />
        {onSale && <Fact icon="weight" color="neutral" text={free} />}
        {onSale && <Fact icon="tag" color="price" text={rate} />}
      </Row>
    </Hero>
  );
}
