import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { offerStatusAt } from '../offers/offer-status';
import { OfferBox } from '../offers/OfferBox';
import { Card, DetailRow, Fact, Text } from '../ui';
import { offersBy } from './request-state';

/** The driver's newest offer on a request, and what became of it. */
export function OwnOffer({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const [offer] = offersBy(booking, useUser().id);
  const { pendingOffer: unsent } = booking;

  if (unsent) {
    return (
      <Card inset pending testID="unsent-offer">
        <DetailRow
          strong
          label={t(`driver.offer.kind.${unsent.kind}`)}
          value={format.rupees(unsent.amount)}
        />
        {unsent.note ? <Fact icon="quote" color="text" text={unsent.note} /> : null}
        <Fact icon="clock" text={t('driver.offer.notSent')} />
      </Card>
    );
  }
  if (!offer) return null;
  const withdrawing = booking.withdrawingOfferIds.includes(offer.id);
  return (
    <OfferBox offer={offer} title={t(`driver.offer.kind.${offer.kind}`)} pending={withdrawing}>
      {!withdrawing && <Text>{t(`driver.offer.outcome.${offerStatusAt(offer, now)}`)}</Text>}
    </OfferBox>
  );
}
