import type { Vehicle } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** "₹20/km + ₹0.50/kg", or null when the vehicle has none. */
export function usePresetRates(vehicle: Vehicle): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { presetRatePerKm: perKm, presetRatePerKg: perKg } = vehicle;
  const rates = [
    perKm > 0 && t('common.perKm', { amount: format.rupees(perKm) }),
    perKg > 0 && t('common.perKg', { amount: format.rupees(perKg) }),
  ];
  return rates.filter(Boolean).join(' + ') || null;
}
