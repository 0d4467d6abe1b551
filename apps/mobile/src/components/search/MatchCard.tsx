import { indiaDate, sharedFare, toGrams } from '@rural-cargo/shared';
import type { TripMatch } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { VehicleArt } from '../booking/VehicleArt';
import { Card, Divider, Fact, Icon, Row, Stack, Text } from '../ui';

/** Nearer than this, the walk to the road is not worth a mention. */
const ON_ROUTE_KM = 0.5;
const FAR_DROP_KM = 2;

interface Props {
  match: TripMatch;
  /** The date that was searched for. A time on another date says which. */
  date: string;
  now: number;
  /** The weight for which the cost is shown. */
  weightKg: number;
  onPress: () => void;
}

export function MatchCard({ match, date, now, weightKg, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const passDate = indiaDate(Date.parse(match.pickupAt));
  const leavesSameDay = indiaDate(Date.parse(match.departAt)) === passDate;

  const type = t(`common.vehicleType.${match.vehicleType}`);
  const rate = t('common.perKg', { amount: format.rupees(match.ratePerKg) });
  const passes = t('load.match.passes', { time: format.time(match.pickupAt) });
  const hasLeft = Date.parse(match.departAt) <= now;
  const departs = t(`load.match.${hasLeft ? 'departed' : 'departs'}`, {
    time: leavesSameDay ? format.time(match.departAt) : format.dayTime(match.departAt),
  });
  const free = t('load.match.free', { weight: format.kg(match.freeKg) });
  const offRoute =
    match.pickupOffKm < ON_ROUTE_KM
      ? t('load.match.onRoute')
      : t('load.match.offRoute', { distance: format.km(match.pickupOffKm) });
  const fare = format.rupees(sharedFare(match.ratePerKg, toGrams(weightKg)));
  const forWeight = t('load.match.cost', { weight: format.kg(weightKg) });

  return (
    <Card
      testID="match"
      label={[type, passes, departs, free, offRoute, rate, `${fare} ${forWeight}`].join(', ')}
      onPress={onPress}
    >
      <Row gap="md">
        <VehicleArt type={match.vehicleType} width={72} />
        <Stack grow gap="none">
          {passDate !== date && (
            <Text variant="label" color="warning">
              {format.day(passDate)}
            </Text>
          )}
          <Text variant="subheading">{passes}</Text>
          <Text variant="caption" color="neutral">
            {type} · {departs}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Fact icon="weight" color="success" text={free} />
        <Fact icon="road" text={offRoute} />
        {match.dropOffKm >= FAR_DROP_KM && (
          <Fact
            icon="flag"
            text={t('load.match.dropOffRoute', { distance: format.km(match.dropOffKm) })}
          />
        )}
      </Row>
      <Divider />
      <Row>
        <Row grow wrap align="baseline">
          <Text variant="heading" color="price">
            {fare}
          </Text>
          <Text variant="caption" color="neutral">
            {forWeight} · {rate}
          </Text>
        </Row>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Card>
  );
}
