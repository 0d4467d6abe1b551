import type { Booking } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** A passing vehicle's time is worked out from its route, so it is only "about". */
export function usePickupTime({
  hireType,
  pickupAt,
}: Pick<Booking, 'hireType' | 'pickupAt'>): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (hireType === 'fixed') return format.dayTime(pickupAt);
  return `${format.day(pickupAt)}, ${t('booking.about', { value: format.time(pickupAt) })}`;
}
