import { FIXED_HIRE, isOpenRequest, OFFER_KINDS } from '@rural-cargo/shared';
import type { Offer } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAction } from '../../hooks/useRequestAction';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { contactName } from '../booking/contact-name';
import { Button, confirm, Fact, Section, Stack, Text } from '../ui';
import { liveOffers, offerStatusAt, offersToShow } from './offer-status';
import { OfferBox } from './OfferBox';

interface Props {
  booking: BookingView;
  now: number;
}

export function OfferLists({ booking, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const accept = useRequestAction('acceptOffer', booking);
  if (booking.offers.length === 0) return null;

  const open = isOpenRequest(booking.expectedStatus);
  const live = liveOffers(booking, now);
  const cheapest = Math.min(...live.map(({ amount }) => amount));
  const wordsFor = ({ driver, amount }: Offer): { name: string; amount: string } => ({
    name: contactName(driver, t),
    amount: format.rupees(amount),
  });

  const choose = async (offer: Offer): Promise<void> => {
    const agreed = await confirm({
      icon: 'handshake',
      title: t('customer.offers.confirm', wordsFor(offer)),
      message: t('customer.offers.confirmDetail', { when: format.dayTime(booking.pickupAt) }),
      confirmLabel: t('common.confirm'),
    });
    if (agreed)
      await accept.run({ bookingId: booking.id, offerId: offer.id, expectedAmount: offer.amount });
  };

  const lists = OFFER_KINDS.map((kind) => {
    const offers = offersToShow(booking.offers, kind, now);
    const expectsMore = open && !booking.request?.direct;
    if (offers.length === 0 && !expectsMore) return null;
    const count = live.filter((offer) => offer.kind === kind).length;
    return (
      <Stack key={kind} testID={`offers-${kind}`}>
        <Section
          title={t(`customer.offers.${kind}`)}
          right={
            expectsMore && (
              <Text variant="caption" color="secondary">
                {t('customer.offers.outOf', { count, most: FIXED_HIRE.offersPerKind })}
              </Text>
            )
          }
        >
          {offers.length === 0 && <Text color="secondary">{t('customer.offers.noneOfKind')}</Text>}
          {offers.map((offer) => (
            <OfferBox key={offer.id} offer={offer} pending={booking.acceptingOfferId === offer.id}>
              {offer.endReason && (
                <Fact icon="info" text={t(`customer.offers.ended.${offer.endReason}`)} />
              )}
              {offerStatusAt(offer, now) === 'pending' && !live.includes(offer) && (
                <Fact icon="blocked" color="error" text={t('customer.offers.refused')} />
              )}
              {open && live.includes(offer) && (
                <Button
                  variant={offer.amount === cheapest ? 'primary' : 'tinted'}
                  icon="check"
                  label={t('common.accept')}
                  accessibilityLabel={t('customer.offers.acceptWho', wordsFor(offer))}
                  disabled={accept.busy}
                  onPress={() => void choose(offer)}
                />
              )}
            </OfferBox>
          ))}
        </Section>
      </Stack>
    );
  });
  return <>{lists}</>;
}
