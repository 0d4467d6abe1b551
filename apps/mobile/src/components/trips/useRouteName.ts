import type { Place } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';

/** "Niphad to Vashi APMC". */
export function useRouteName(): (from: Place, to: Place) => string {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  return (from, to) => t('booking.fromTo', { from: nameOf(from), to: nameOf(to) });
}
