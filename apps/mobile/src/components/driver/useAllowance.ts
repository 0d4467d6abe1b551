import type { Allowance } from '@rural-cargo/shared/wire';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import type { Tone } from '../../theme';
import { freeBookings, STANDING_TONES, standingOf, type Standing } from './allowance';

interface AllowanceWords {
  standing: Standing;
  tone: Tone;
  left: number;
  /** 12 of 100 */
  figure: string;
  plan: string;
  meter: { label: string; value: number; max: number; tone: Tone };
}

export function useAllowance(allowance: Allowance): AllowanceWords {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = standingOf(allowance, useServerNow());
  const tone = STANDING_TONES[standing];
  const { used, free } = freeBookings(allowance);
  const figure = t('driver.allowance.figure', { used, free });

  const plan = (): string => {
    if (!allowance.subscriptionUntil) return t('driver.allowance.noPlan');
    const date = format.date(allowance.subscriptionUntil);
    return t(`driver.allowance.${standing === 'subscribed' ? 'planUntil' : 'planEnded'}`, { date });
  };
  const label = `${figure} ${t('driver.allowance.used')}`;
  const meter = { label, value: used, max: free, tone };
  return { standing, tone, left: free - used, figure, plan: plan(), meter };
}
