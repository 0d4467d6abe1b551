import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { OfferBox } from '../offers/OfferBox';
import { Card, DetailRow, Fact } from '../ui';
import { OfferOutcome } from './OfferOutcome';
import { newestFirst, offersBy } from './request-state';

/** The reader's newest offer on a request, or else his drivers', and what became of it. */
export function OwnOffer({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: userId } = useUser();
  const [offer = newestFirst(booking.offers)[0]] = offersBy(booking, userId);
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
    <OfferBox
      offer={offer}
      title={offer.driverId === userId ? t(`driver.offer.kind.${offer.kind}`) : undefined}
      pending={withdrawing}
    >
      {!withdrawing && <OfferOutcome offer={offer} />}
    </OfferBox>
  );
}
