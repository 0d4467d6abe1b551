import type { Allowance } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Meter, Stack, Text } from '../ui';
import { useAllowance } from './useAllowance';

export function AllowanceMeter({ allowance }: { allowance: Allowance }): ReactElement {
  const { t } = useTranslation();
  const { standing, tone, plan, meter } = useAllowance(allowance);
  const status = allowance.requestedPlanId ? `${plan} · ${t('driver.allowance.planAsked')}` : plan;
  return (
    <Stack gap="sm">
      <Text variant="caption" weight="semibold">
        {meter.label}
      </Text>
      <Meter {...meter} />
      <Fact icon="plan" text={status} color={standing === 'free' ? 'secondary' : tone} />
    </Stack>
  );
}
