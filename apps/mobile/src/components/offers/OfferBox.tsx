import type { OfferStatus } from '@rural-cargo/shared';
import type { Offer } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import type { Tone } from '../../theme';
import { Card, Fact, Pill } from '../ui';
import { Countdown } from './Countdown';
import { DriverSummary } from './DriverSummary';
import { isCancelled, offerStatusAt } from './offer-status';

const TONES: Record<OfferStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
  expired: 'neutral',
};

interface Props {
  offer: Offer;
  /** An action on it waits to be sent. */
  pending?: boolean;
  title?: string;
  children?: ReactNode;
}

export function OfferBox({ offer, pending, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const status = offerStatusAt(offer, useServerNow(1000));
  return (
    <Card
      inset
      testID="offer"
      pending={pending}
      tone={status === 'accepted' ? 'success' : undefined}
    >
      <DriverSummary
        driver={offer.driver}
        vehicle={offer.vehicle}
        title={title}
        amount={offer.amount}
        closed={status !== 'pending' && status !== 'accepted'}
      />
      {offer.note ? <Fact icon="quote" color="text" text={offer.note} /> : null}
      {pending ? (
        <Pill pending label={t('common.pending')} />
      ) : status === 'pending' ? (
        <Countdown until={offer.expiresAt} />
      ) : isCancelled(offer) ? (
        <Pill tone="error" label={t('common.bookingStatus.cancelled')} />
      ) : (
        <Pill tone={TONES[status]} label={t(`common.offerStatus.${status}`)} />
      )}
      {children}
    </Card>
  );
}
