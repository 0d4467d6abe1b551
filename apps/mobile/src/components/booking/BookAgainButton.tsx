import { hasEnded } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { useUser } from '../../hooks/useUser';
import { Button } from '../ui';

interface Props {
  booking: Booking;
  /** For a list, where there is one on every card. */
  quiet?: boolean;
}

/** The next step after a booking has ended, in the words that fit how it ended. */
export function BookAgainButton({ booking, quiet }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { again } = useBookAgain();
  const { deletionRequestedAt } = useUser();
  if (!hasEnded(booking.status) || deletionRequestedAt) return null;

  const released = !!booking.cancellation && booking.cancellation.by !== 'customer';
  const usual =
    booking.status === 'expired' ? 'customer.offers.askAgain' : 'customer.detail.bookAgain';
  return (
    <Button
      compact={quiet}
      variant={quiet ? 'tinted' : 'primary'}
      icon={released ? 'search' : 'repeat'}
      label={t(released ? 'customer.detail.searchAgain' : usual)}
      onPress={() => again(booking)}
    />
  );
}
