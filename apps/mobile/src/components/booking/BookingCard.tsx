import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { useRouteName } from '../trips/useRouteName';
import { Card, Divider, Fact, Icon, Row, Stack, Text, Touchable } from '../ui';
import { BookingPill, statusWords } from './BookingPill';
import { contactName } from './contact-name';
import { headlineAmount } from './headline-amount';
import { Journey } from './Journey';
import { useLoadText } from './useLoadText';
import { usePickupTime } from './usePickupTime';

interface Props {
  booking: BookingView;
  onPress: () => void;
  /** Whose name the footer shows. */
  party: 'driver' | 'customer';
  pill?: ReactNode;
  /** Null hides the price. */
  amount?: number | null;
  /** Takes the place of the name. It must hold no control. */
  footer?: ReactNode;
  /** A button of its own, at the foot. */
  action?: ReactNode;
}

export function BookingCard({ booking, onPress, party, pill, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const routeName = useRouteName();
  const loadText = useLoadText();
  const when = usePickupTime(booking);

  const amount = props.amount === undefined ? headlineAmount(booking)?.rupees : props.amount;
  const price = amount ? format.rupees(amount) : null;
  const route = routeName(booking.pickup, booking.drop);
  const person = booking[party];
  const who = [t(`common.hireType.${booking.hireType}`), person && contactName(person, t)].filter(
    Boolean,
  );
  const press = {
    label: [route, statusWords(booking, t), when, price].filter(Boolean).join(', '),
    onPress,
  };
  const look = {
    testID: 'booking-card',
    pending: booking.pending.length > 0,
    tone: booking.refusals.length > 0 ? 'error' : undefined,
  } as const;
  const content = (
    <Stack>
      <Row wrap justify="between">
        <Row wrap>
          {pill ?? <BookingPill booking={booking} />}
          <Text variant="caption" color="secondary">
            {booking.ref}
          </Text>
        </Row>
        {price && (
          <Text variant="heading" color="price">
            {price}
          </Text>
        )}
      </Row>
      <Journey from={booking.pickup} to={booking.drop} />
      <Row wrap>
        <Fact icon="clock" text={when} />
        <Fact icon="bag" text={loadText(booking)} />
      </Row>
      <Divider />
      <Row justify="between">
        {props.footer ?? (
          <Fact icon={booking.hireType === 'shared' ? 'people' : 'truck'} text={who.join(' · ')} />
        )}

        <Icon name="chevron-right" color="secondary" />
      </Row>
    </Stack>
  );
  if (!props.action)
    return (
      <Card {...look} {...press}>
        {content}
      </Card>
    );
  return (
    <Card {...look}>
      <Touchable namedByContent {...press}>
        {content}
      </Touchable>
      {props.action}
    </Card>
  );
}
