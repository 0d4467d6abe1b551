import { formatPhone } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../store/sign-in.store';
import { Banner } from '../ui';

/** Says why someone who did not sign out is at sign-in. */
export function EndingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const ending = useSignIn((state) => state.ending);
  if (!ending) return null;
  if (ending.reason === 'erased') {
    return (
      <Banner
        icon="person-remove"
        title={t('account.ended.erased')}
        message={t('account.ended.erasedNext')}
      />
    );
  }
  const phone = formatPhone(ending.phone).replaceAll(' ', '\u00a0');
  const kept = ending.unsent > 0 ? [t('account.ended.kept', { total: ending.unsent, phone })] : [];
  return (
    <Banner
      tone="warning"
      icon="sign-out"
      title={t('account.ended.expired')}
      message={[t('account.ended.expiredNext'), ...kept].join(' ')}
    />
  );
}
