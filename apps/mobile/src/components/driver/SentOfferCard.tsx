import { useNavigation } from '@react-navigation/native';
import type { SentOffer } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Journey } from '../booking/Journey';
import { OfferBox } from '../offers/OfferBox';
import { useRouteName } from '../trips/useRouteName';
import { Card, Fact, Icon, Row } from '../ui';
import { OfferOutcome } from './OfferOutcome';
import { hadWon, outcomeOf } from './request-state';

interface Props {
  offer: SentOffer;
  as: 'owner' | 'driver';
}

export function SentOfferCard({ offer, as }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const outcome = outcomeOf(offer, useServerNow());
  const when = format.dayTime(offer.pickupAt);
  const label = [
    useRouteName()(offer.pickup, offer.drop),
    when,
    format.rupees(offer.amount),
    t(`driver.offer.outcome.${outcome}`),
  ].join(', ');

  // A request is its drivers' to read; an owner has a record to open once it is his vehicle's job.
  const opens = as === 'driver' || hadWon(offer);
  const open = (): void =>
    navigation.navigate(as === 'driver' ? 'RequestDetail' : 'DriverJob', {
      bookingId: offer.bookingId,
    });
  const press = opens ? { label, onPress: open } : {};
  return (
    <Card testID="sent-offer" {...press}>
      <Journey from={offer.pickup} to={offer.drop} />
      <Row justify="between">
        <Fact icon="clock" text={when} />
        {opens && <Icon name="chevron-right" color="secondary" />}
      </Row>
      <OfferBox
        offer={offer}
        title={as === 'driver' ? t(`driver.offer.kind.${offer.kind}`) : undefined}
      >
        {offer.endReason && <OfferOutcome offer={offer} />}
      </OfferBox>
    </Card>
  );
}
