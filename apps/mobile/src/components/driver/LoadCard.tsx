import { useNavigation } from '@react-navigation/native';
import { hasEnded } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { BookingPill } from '../booking/BookingPill';
import { CallButton } from '../booking/CallButton';
import { contactName } from '../booking/contact-name';
import { EndNotice } from '../booking/EndNotice';
import { fareOf } from '../booking/headline-amount';
import { Journey } from '../booking/Journey';
import { usePickupTime } from '../booking/usePickupTime';
import { produceName } from '../items/produce';
import { PendingNotice } from '../offline/PendingNotice';
import { Card, Fact, Icon, Row, Stack, Text, Touchable } from '../ui';
import { ReleaseButton } from './ReleaseButton';
import { StageButton } from './StageButton';

interface Props {
  booking: BookingView;
  /** Its place along the route. */
  number?: number;
  /** The load to deal with next, whose button is the screen's main one. */
  isNext?: boolean;
}

export function LoadCard({ booking, number, isNext }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const when = usePickupTime(booking);
  const { customer, expectedStatus, pendingStages } = booking;
  const drives = booking.driverId === useUser().id;
  const name = contactName(customer, t);
  const amount = fareOf(booking);
  const ended = hasEnded(expectedStatus);
  const unsentStage = pendingStages.at(-1)?.stage;

  return (
    <Card testID="load" pending={booking.pending.length > 0} tone={isNext ? 'accent' : undefined}>
      <Touchable
        namedByContent
        label={`${name}, ${t('driver.runSheet.details')}`}
        onPress={() => navigation.navigate('DriverJob', { bookingId: booking.id })}
      >
        <Stack gap="sm">
          <Row>
            <Text grow variant="subheading">
              {number ? `${number}. ${name}` : name}
            </Text>
            <Icon name="chevron-right" color="secondary" />
          </Row>
          <Row wrap justify="between">
            <BookingPill booking={booking} />
            {amount !== undefined && (
              <Text variant="heading" color="price">
                {format.rupees(amount)}
              </Text>
            )}
          </Row>
        </Stack>
      </Touchable>
      {!ended && (
        <>
          <Journey from={booking.pickup} to={booking.drop} />
          <Stack gap="xs">
            {expectedStatus === 'confirmed' && <Fact icon="clock" text={when} />}
            {booking.items.map(({ id, name: item, unit, quantity }) => (
              <Fact
                key={id}
                icon="bag"
                color="text"
                text={`${produceName(item)} · ${t(`common.quantity.${unit}`, { count: quantity })}`}
              />
            ))}
            <Fact icon="weight" color="text" text={format.kg(booking.weightKg)} />
            {booking.note ? <Fact icon="note" text={booking.note} /> : null}
          </Stack>
        </>
      )}
      {unsentStage && (
        <Fact
          icon="clock"
          text={t('driver.runSheet.unsent', { stage: t(`common.bookingStatus.${unsentStage}`) })}
        />
      )}
      {booking.refusals.length > 0 && <PendingNotice kind="booking" id={booking.id} />}
      <EndNotice booking={booking}>
        <CallButton compact variant="secondary" contact={customer} />
      </EndNotice>
      {!ended && (
        <Stack gap="sm">
          <Row>
            <CallButton grow compact variant="secondary" contact={customer} />
            <ReleaseButton small booking={booking} />
          </Row>
          {drives && <StageButton booking={booking} variant={isNext ? 'primary' : 'tinted'} />}
        </Stack>
      )}
    </Card>
  );
}
