import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeverMade } from '../../hooks/useNeverMade';
import { isShownAsPending, linksOf } from '../../offline/actions';
import { recordName, type RecordKind } from '../../offline/actions/declaration';
import type { Action } from '../../offline/queue/types';
import { useQueue } from '../../store/queue.store';
import { Card, EmptyState, Icon, Row, Stack, Text } from '../ui';
import { actionTitle } from './action-text';
import { RefusalNotice } from './RefusalNotice';
import { useDelayedActions } from './useDelayedActions';
import { useSeenOnLeaving } from './useSeenOnLeaving';

function NeverMade(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = {
    icon: 'back',
    label: t('offline.neverMade.back'),
    onPress: navigation.goBack,
  } as const;
  return (
    <EmptyState
      icon="cancel"
      title={t('offline.neverMade.title')}
      message={t('offline.neverMade.message')}
      action={navigation.canGoBack() ? back : undefined}
    />
  );
}

/** What waits to be sent for one record, and what was refused. Draws nothing if there is neither. */
export function PendingNotice({ kind, id }: { kind: RecordKind; id?: string }): ReactElement {
  const { t } = useTranslation();
  const touches = (action: Action): boolean =>
    linksOf(action).touches.includes(recordName(kind, id));
  const pending = useDelayedActions().filter(touches).filter(isShownAsPending);
  // One notice says why; the steps that fell with it are listed under Waiting to send.
  const refusals = useQueue((queue) => queue.refusals).filter(({ action }) => touches(action));
  const causes = refusals.filter(({ followed }) => !followed);
  useSeenOnLeaving(refusals);
  if (useNeverMade(id) && refusals.length === 0) return <NeverMade />;

  return (
    <>
      {(causes.length > 0 ? causes : refusals).map((refusal) => (
        <RefusalNotice key={refusal.action.id} refusal={refusal} />
      ))}
      {pending.length > 0 && (
        <Card pending gap="sm" testID="pending-notice">
          <Row>
            <Icon name="clock" />
            <Text variant="label" grow>
              {t('offline.pendingTitle')}
            </Text>
          </Row>
          <Stack gap="none">
            {pending.map((action) => (
              <Text key={action.id}>{actionTitle(action)}</Text>
            ))}
          </Stack>
          <Text variant="caption" color="secondary">
            {t('offline.pendingMessage')}
          </Text>
        </Card>
      )}
    </>
  );
}
