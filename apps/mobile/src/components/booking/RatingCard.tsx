import type { Booking } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { Button, Card, Fact, Icon, Row, Text, Touchable } from '../ui';

const STARS = [1, 2, 3, 4, 5];

/** A rating cannot be changed, so a star is chosen first and sent after. */
export function RatingCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const rate = useAction('rateBooking');
  const [chosen, setChosen] = useState(0);
  const isOwnVehicle = [booking.driverId, booking.ownerId].includes(booking.customerId);
  if (booking.status !== 'delivered' || !booking.driver?.name || isOwnVehicle) return null;

  if (booking.rating !== null) {
    const stars = t('customer.rate.stars', { count: booking.rating });
    return <Fact icon="star-filled" color="warning" text={t('customer.rate.given', { stars })} />;
  }
  const title = t('customer.rate.title', { name: booking.driver.name });
  return (
    <Card gap="sm">
      <Text variant="subheading" align="center">
        {title}
      </Text>
      <Row gap="xs" justify="center" role="radiogroup" aria-label={title}>
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === chosen}
            label={t('customer.rate.stars', { count })}
            onPress={() => setChosen(count)}
            style={styles.star}
          >
            <Icon
              size={38}
              name={count <= chosen ? 'star-filled' : 'star'}
              color={count <= chosen ? 'warning' : 'secondary'}
            />
          </Touchable>
        ))}
      </Row>
      {chosen > 0 && (
        <Button
          variant="tinted"
          label={t('customer.rate.send')}
          loading={rate.busy}
          onPress={() => void rate.run({ bookingId: booking.id, stars: chosen })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
