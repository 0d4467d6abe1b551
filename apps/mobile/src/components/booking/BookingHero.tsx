import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { Fact, Hero, Row, Stack, Text } from '../ui';
import { BookingPill } from './BookingPill';
import { headlineAmount } from './headline-amount';
import { Journey } from './Journey';
import { usePickupTime } from './usePickupTime';

interface Props {
  booking: BookingView;
  children?: ReactNode;
}

export function BookingHero({ booking, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = usePickupTime(booking);
  const amount = headlineAmount(booking);
  return (
    <Hero>
      <Stack testID="booking-hero">
        <Row wrap justify="between" align="start">
          <BookingPill booking={booking} />
          {amount && (
            <Stack gap="none" align="end" style={{ marginLeft: 'auto' }}>
              <Text variant="title" color="price">
                {format.rupees(amount.rupees)}
              </Text>
              <Text variant="caption" color="neutral">
                {t(`booking.amount.${amount.kind}`)}
              </Text>
            </Stack>
          )}
        </Row>
        <Journey large from={booking.pickup} to={booking.drop} />
        <Row wrap>
          <Fact icon="clock" color="neutral" text={when} />
          <Fact icon="weight" color="neutral" text={format.kg(booking.weightKg)} />
        </Row>
      </Stack>
      {children}
    </Hero>
  );
}
