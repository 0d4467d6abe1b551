import type { Allowance } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';
import { useAllowance } from './useAllowance';

interface Props {
  allowance: Allowance;
  onSeePlans?: () => void;
}

export function AllowanceWarning({ allowance, onSeePlans }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { standing, tone, left } = useAllowance(allowance);
  if (standing === 'free' || standing === 'subscribed') return null;
  const blocked = standing === 'blocked';
  return (
    <Banner
      tone={tone}
      icon={blocked ? 'lock' : 'warning'}
      title={blocked ? t('driver.allowance.blocked') : t('driver.allowance.left', { count: left })}
      message={t(blocked ? 'driver.allowance.blockedNext' : 'driver.allowance.lowNext')}
      action={
        onSeePlans && { label: t('driver.allowance.seePlans'), icon: 'plan', onPress: onSeePlans }
      }
    />
  );
}
