import { formatRupees, groupDigits, type ErrorParams } from '@rural-cargo/shared';
import { i18n } from './index';
import { en } from './locales/errors/en';

type KnownCode = keyof typeof en;

function isKnown(code: unknown): code is KnownCode {
  return typeof code === 'string' && Object.hasOwn(en, code);
}

/** Says why a call failed and what to do next. Takes anything with a `code`, and any thrown value. */
export function errorMessage(failure: unknown): string {
  const { code, params } = (failure ?? {}) as { code?: unknown; params?: ErrorParams };
  if (!isKnown(code)) return i18n.t('errors.unexpected');
  if (code === 'capacity_exceeded' && typeof params?.freeKg === 'number') {
    return i18n.t('errors.capacityLeft', { kg: groupDigits(String(params.freeKg)) });
  }
  if (code === 'price_changed' && typeof params?.amount === 'number') {
    return i18n.t('errors.newPrice', { amount: formatRupees(params.amount) });
  }
  return i18n.t(`errors.${code}`);
}
