import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserData } from '../../hooks/useUserData';
import { useFormat } from '../../i18n/useFormat';
import { tappedAt } from '../../offline/queue/tap-time';
import type { Action } from '../../offline/queue/types';
import { useClock } from '../../store/clock.store';
import { useQueue } from '../../store/queue.store';
import { Card, Pill, Row, Stack, Text, toast } from '../ui';
import { actionTitle } from './action-text';
import { DiscardButton } from './DiscardButton';
import { useActionSubject } from './useActionSubject';

interface Props {
  action: Action;
  /** It is set aside, or waits behind an action that is. */
  held: boolean;
}

export function WaitingAction({ action, held }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { queue } = useUserData();
  const { line } = useActionSubject(action);
  const stalled = useQueue((snapshot) => snapshot.stalled);
  const offsetMs = useClock((clock) => clock.offsetMs);
  const title = actionTitle(action);

  const discard = async (): Promise<void> => {
    const outcome = await queue.discard(action.id);
    toast[outcome === 'discarded' ? 'success' : 'info'](t(`offline.discardOutcome.${outcome}`));
  };

  return (
    <Card pending gap="sm" testID="waiting-action">
      <Stack gap="none">
        <Text variant="label">{title}</Text>
        {line ? <Text color="secondary">{line}</Text> : null}
        <Text variant="caption" color="secondary">
          {format.dayTime(tappedAt(action, offsetMs))}
        </Text>
      </Stack>
      {held && (
        <Text color="warning">
          {t(action.setAside ? 'offline.stuckMessage' : 'offline.heldMessage')}
        </Text>
      )}
      {!held && action.attempted && stalled && (
        <Text color="warning">{t('offline.unansweredMessage')}</Text>
      )}
      <Row wrap justify="between">
        <Stack>
          {action.setAside ? (
            <Pill tone="error" icon="warning" label={t('offline.stuck')} />
          ) : (
            <Pill pending label={t('common.pending')} />
          )}
        </Stack>
        <DiscardButton
          title={title}
          effect={t('offline.discardMessage', { action: title })}
          onDiscard={discard}
        />
      </Row>
    </Card>
  );
}
