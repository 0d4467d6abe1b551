import type { BookingStatus } from '@rural-cargo/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingView } from '../../offline/views';
import type { Tone } from '../../theme';
import { Pill } from '../ui';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  quoted: 'warning',
  confirmed: 'accent',
  picked_up: 'info',
  in_transit: 'info',
  arrived: 'info',
  delivered: 'success',
  cancelled: 'error',
  expired: 'neutral',
};

export function statusWords(booking: BookingView, t: TFunction): string {
  return t(
    booking.pending.length > 0 ? 'common.pending' : `common.bookingStatus.${booking.status}`,
  );
}

export function BookingPill({ booking }: { booking: BookingView }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={statusWords(booking, t)}
      tone={STATUS_TONES[booking.status]}
      pending={booking.pending.length > 0}
    />
  );
}
