import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '../../components/offline/RefusalNotice';
import { UnreadableNotice } from '../../components/offline/UnreadableNotice';
import { useSeenOnLeaving } from '../../components/offline/useSeenOnLeaving';
import { WaitingAction } from '../../components/offline/WaitingAction';
import { Banner, Button, EmptyState, Screen, Section, toast } from '../../components/ui';
import { useUserData } from '../../hooks/useUserData';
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
  const { actions, refusals, unreadable, outOfReach } = useQueue();
  const held = heldActions(actions);
  const canRetry = actions.length > 0 || outOfReach;
  useSeenOnLeaving(refusals);

  return (
    <Screen title={t('offline.title')} footer={canRetry ? <RetryButton /> : undefined}>
      {outOfReach && <Banner tone="error" message={t('offline.outOfReach')} />}
      {unreadable.length > 0 && (
        <Section title={t('offline.unreadable.section')}>
          {unreadable.map((text) => (
            <UnreadableNotice key={text} text={text} />
          ))}
        </Section>
      )}
      {refusals.length > 0 && (
        <Section title={t('offline.refusedSection')}>
          {refusals.map((refusal) => (
            <RefusalNotice key={refusal.action.id} refusal={refusal} withSubject />
          ))}
        </Section>
      )}
      {actions.length > 0 && (
        <Section title={t('offline.waitingSection')}>
          {actions.map((action) => (
            <WaitingAction key={action.id} action={action} held={held.includes(action)} />
          ))}
        </Section>
      )}
      {!canRetry && refusals.length + unreadable.length === 0 && (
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
