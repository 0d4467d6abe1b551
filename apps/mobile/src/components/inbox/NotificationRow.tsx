import type { Notification } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { Card, Icon, IconTile, Pill, Row, Stack, Text } from '../ui';

interface Props {
  notification: Notification;
  fresh: boolean;
}

export function NotificationRow({ notification, fresh }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification();
  const { text, channel, sentAt, status, bookingId } = notification;
  const when = format.dayTime(sentAt);
  const press = bookingId ? { label: `${text} ${when}`, onPress: () => open(notification) } : {};
  return (
    <Card {...press} tone={fresh ? 'accent' : undefined}>
      <Row gap="md">
        <IconTile
          name={channel === 'sms' ? 'sms' : 'bell'}
          tone={fresh ? 'accent' : 'neutral'}
          size={40}
        />
        <Stack gap="xs" grow>
          <Text weight={fresh ? 'semibold' : 'regular'}>{text}</Text>
          <Text variant="caption" color="secondary">
            {when}
          </Text>
          {status === 'failed' && <Pill tone="error" label={t('account.inbox.failed')} />}
        </Stack>
        {bookingId ? <Icon name="chevron-right" color="secondary" /> : null}
      </Row>
    </Card>
  );
}
