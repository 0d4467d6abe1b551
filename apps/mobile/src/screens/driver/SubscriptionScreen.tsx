import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowanceHero } from '../../components/driver/AllowanceHero';
import { AllowanceWarning } from '../../components/driver/AllowanceWarning';
import { PendingNotice } from '../../components/offline/PendingNotice';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Fact,
  ListRow,
  QueryState,
  Screen,
  Section,
  Stack,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useFormat } from '../../i18n/useFormat';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDriverProfile();
  const request = useAction('requestPlan');
  const [pickedId, setPickedId] = useState<string>();

  const plans = query.data?.plans ?? [];
  const asked = plans.find(({ id }) => id === query.data?.requestedPlanId);
  const chosen = plans.find(({ id }) => id === pickedId) ?? asked ?? plans[0];
  const unsent = query.data?.pending.some(({ type }) => type === 'requestPlan');
  const ask = chosen && chosen !== asked && (
    <Button
      icon="send"
      label={t('driver.subscription.ask')}
      loading={request.busy}
      onPress={() => void request.run({ planId: chosen.id })}
    />
  );

  return (
    <Screen title={t('driver.subscription.title')} onRefresh={query.refresh} footer={ask}>
      <QueryState query={query}>
        {(profile) => (
          <>
            <PendingNotice kind="driver" />
            {asked && !unsent ? (
              <Banner
                icon="timer"
                title={t('driver.subscription.asked', { days: asked.days })}
                message={t('driver.subscription.howToPay')}
              />
            ) : (
              <AllowanceWarning allowance={profile} />
            )}
            <AllowanceHero allowance={profile} />
            {plans.length === 0 ? (
              <EmptyState
                icon="plan"
                title={t('driver.subscription.noPlans')}
                message={t('driver.subscription.noPlansNext')}
              />
            ) : (
              <Section title={t('driver.subscription.plans')}>
                <Stack role="radiogroup" aria-label={t('driver.subscription.plans')}>
                  {plans.map((plan) => (
                    <Card key={plan.id} tone={plan === chosen ? 'accent' : undefined}>
                      <ListRow
                        icon="calendar-check"
                        title={`${t('driver.subscription.days', { count: plan.days })} · ${format.rupees(plan.price)}`}
                        subtitle={t('driver.subscription.unlimited')}
                        selected={plan === chosen}
                        onPress={() => setPickedId(plan.id)}
                      />
                    </Card>
                  ))}
                </Stack>
                {!asked && <Fact icon="cash" text={t('driver.subscription.howToPay')} />}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
