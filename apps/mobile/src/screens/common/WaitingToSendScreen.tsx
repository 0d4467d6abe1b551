import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '../../components/offline/RefusalNotice';
import { WaitingAction } from '../../components/offline/WaitingAction';
import { Button, EmptyState, Screen, Section, toast } from '../../components/ui';
import { useUserData } from '../../hooks/useUserData';
import { isShownAsPending } from '../../offline/actions';
import { heldActions } from '../../offline/queue/queue-state';
import { probe } from '../../offline/reachability';
import { useQueue } from '../../store/queue.store';

function RetryButton(): ReactElement {
  const { t } = useTranslation();
  const { queue } = useUserData();
  const [trying, setTrying] = useState(false);
  const retry = async (): Promise<void> => {
    setTrying(true);
    const [up] = await Promise.all([probe(), queue.retry()]);
    setTrying(false);
    if (!up) toast.info(t('offline.stillOffline'));
  };
  return (
    <Button
      icon="upload"
      label={t('offline.retryNow')}
      loading={trying}
      onPress={() => void retry()}
    />
  );
}

export function WaitingToSendScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions, refusals } = useQueue();
  const waiting = actions.filter(isShownAsPending);
  const held = heldActions(actions);

  return (
    <Screen title={t('offline.title')} footer={waiting.length > 0 ? <RetryButton /> : undefined}>
      {refusals.length > 0 && (
        <Section title={t('offline.refusedSection')}>
          {refusals.map((refusal) => (
            <RefusalNotice key={refusal.action.id} refusal={refusal} withSubject />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t('offline.waitingSection')}>
          {waiting.map((action) => (
            <WaitingAction key={action.id} action={action} held={held.includes(action)} />
          ))}
        </Section>
      )}
      {refusals.length + waiting.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
        />
      )}
    </Screen>
  );
}
