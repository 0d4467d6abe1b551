import { formatPhone } from '@rural-cargo/shared';
import type { Vehicle } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';

/** Null for a vehicle with no driver. */
export function useDriverName({ driver, ownerId }: Vehicle): string | null {
  const { t } = useTranslation();
  if (!driver) return null;
  if (driver.id === ownerId) return t('owner.driver.you');
  return driver.name || (driver.phone ? formatPhone(driver.phone) : t('booking.noName'));
}
