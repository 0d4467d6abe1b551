import { presetFarePaise, toGrams, toPaise, toRupees } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DetailRow } from '../ui';

const EXAMPLE_KM = 50;

interface Props {
  perKm: number;
  perKg: number;
  kg: number;
}

/** A worked price, so that a slip such as ₹20 a kg for ₹20 a km stands out. */
export function PresetRateExample({ perKm, perKg, kg }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const rates = { paisePerKm: toPaise(perKm), paisePerKg: toPaise(perKg) };
  const paise = presetFarePaise(rates, EXAMPLE_KM, toGrams(kg));
  if (paise === 0 || kg === 0) return null;
  return (
    <DetailRow
      label={t('owner.vehicle.rateExample', { km: format.km(EXAMPLE_KM), kg: format.kg(kg) })}
      value={format.rupees(toRupees(paise))}
      color="price"
    />
  );
}
