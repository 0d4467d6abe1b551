import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../ui';

export const FIRST_STEPS = [
  { icon: 'truck-add', title: 'owner.vehicles.add', hint: 'owner.steps.vehicle' },
  { icon: 'driver', title: 'owner.driver.assign', hint: 'owner.steps.driver' },
  { icon: 'route', title: 'owner.trips.publish', hint: 'owner.steps.trip' },
] as const;

export function FirstSteps({ done }: { done: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {FIRST_STEPS.map(({ icon, title, hint }, step) => (
        <ListRow
          key={title}
          icon={step < done ? 'check' : icon}
          tone={step < done ? 'success' : step === done ? 'accent' : 'neutral'}
          title={`${step + 1}. ${t(title)}`}
          subtitle={t(step < done ? 'common.done' : hint)}
        />
      ))}
    </Card>
  );
}
