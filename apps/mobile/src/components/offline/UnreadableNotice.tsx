import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserData } from '../../hooks/useUserData';
import { useFormat } from '../../i18n/useFormat';
import { cluesIn } from '../../offline/queue/queue-format';
import { toServerTime } from '../../store/clock.store';
import { Banner, Text } from '../ui';
import { DiscardButton } from './DiscardButton';

/** Something stored that this version cannot read, with whatever can still be told of it. */
export function UnreadableNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { queue } = useUserData();
  const { type, queuedAt } = cluesIn(text);
  const title = type ? t(`offline.action.${type}`, { stage: '…' }) : t('offline.unreadable.title');

  return (
    <Banner tone="error" title={title} message={t('offline.unreadable.message')}>
      {queuedAt ? <Text variant="caption">{format.dayTime(toServerTime(queuedAt))}</Text> : null}
      <DiscardButton
        title={title}
        effect={t('offline.unreadable.discardMessage')}
        onDiscard={() => queue.removeUnreadable(text)}
      />
    </Banner>
  );
}
