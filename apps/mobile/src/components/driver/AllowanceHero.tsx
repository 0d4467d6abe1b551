import type { Allowance } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, Meter, Text } from '../ui';
import { useAllowance } from './useAllowance';

export function AllowanceHero({ allowance }: { allowance: Allowance }): ReactElement {
  const { t } = useTranslation();
  const { figure, plan, meter } = useAllowance(allowance);
  return (
    <Hero icon="plan" title={plan} figure={figure} figureLabel={t('driver.allowance.used')}>
      <Meter {...meter} />
      <Text variant="caption" color="neutral">
        {t('driver.subscription.rule', { free: meter.max })}
      </Text>
    </Hero>
  );
}
