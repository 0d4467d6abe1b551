import type { Booking } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** The real time once it is known. Until then a passing vehicle's is only "about". */
export function usePickupTime({
  hireType,
  pickupAt,
  events,
}: Pick<Booking, 'hireType' | 'pickupAt' | 'events'>): string {
  const { t } = useTranslation();
  const format = useFormat();
  const pickedUp = events.find(({ stage }) => stage === 'picked_up');
  if (pickedUp || hireType === 'fixed') return format.dayTime(pickedUp?.at ?? pickupAt);
  return `${format.day(pickupAt)}, ${t('booking.about', { value: format.time(pickupAt) })}`;
}
