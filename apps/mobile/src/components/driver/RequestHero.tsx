import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { Journey } from '../booking/Journey';
import { Fact, Hero, Row, Stack, Text } from '../ui';

interface Props {
  booking: BookingView;
  pill?: ReactNode;
}

export function RequestHero({ booking, pill }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { request } = booking;
  const away = request?.forDriver?.distanceKm ?? null;
  return (
    <Hero>
      <Row wrap justify="between">
        {pill}
        <Text variant="title">{format.kg(booking.weightKg)}</Text>
      </Row>
      <Journey large from={booking.pickup} to={booking.drop} />
      <Stack gap="xs">
        <Fact icon="clock" color="text" text={format.dayTime(booking.pickupAt)} />
        {request && (
          <Fact
            icon="road"
            color="neutral"
            text={t('driver.request.road', { km: format.km(request.roadKm) })}
          />
        )}
        {away !== null && (
          <Fact
            icon="distance"
            color="neutral"
            text={t('driver.request.pickupAway', { km: format.km(away) })}
          />
        )}
      </Stack>
    </Hero>
  );
}
