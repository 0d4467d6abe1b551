import type { Booking } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { Banner } from '../ui';

interface Props {
  booking: Booking;
  children?: ReactNode;
}

/** Why a booking ended without a delivery. */
export function EndNotice({ booking, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  if (booking.status === 'expired') {
    return (
      <Banner tone="neutral" icon="timer" message={t('booking.ended.expired')}>
        {children}
      </Banner>
    );
  }
  if (!booking.cancellation) return null;

  const { by, reason } = booking.cancellation;
  const isOwnDoing = by === 'customer' && booking.customerId === user.id;
  const who = t(`booking.ended.${isOwnDoing ? 'you' : by}`);
  return (
    <Banner
      tone={isOwnDoing ? 'neutral' : 'error'}
      icon="cancel"
      title={reason ? who : undefined}
      message={reason ? t(`common.endReason.${reason}`) : who}
    >
      {children}
    </Banner>
  );
}
