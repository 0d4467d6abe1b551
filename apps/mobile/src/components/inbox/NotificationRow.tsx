import type { Notification } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingViews } from '../../hooks/useViewer';
import { useFormat } from '../../i18n/useFormat';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { useLoadText } from '../booking/useLoadText';
import { useRouteName } from '../trips/useRouteName';
import { Card, Icon, IconTile, Pill, Row, Stack, Text } from '../ui';

interface Props {
  notification: Notification;
  fresh: boolean;
}

/** A message names its booking by number only. What the phone has saved of it says which load that is. */
function useBookingSubject(bookingId: string | null): string | undefined {
  const [booking] = useBookingViews(bookingId ? [bookingId] : []);
  const routeName = useRouteName();
  const loadText = useLoadText();
  return booking && `${loadText(booking)}\n${routeName(booking.pickup, booking.drop)}`;
}

export function NotificationRow({ notification, fresh }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification();
  const { text, channel, sentAt, status, bookingId, topic } = notification;
  const when = format.dayTime(sentAt);
  const subject = useBookingSubject(bookingId);
  const label = [text, subject, when].filter(Boolean).join(' ');
  const opens = !!(bookingId ?? topic);
  const press = opens ? { label, onPress: () => open(notification) } : {};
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
          {subject && (
            <Text variant="caption" color="neutral">
              {subject}
            </Text>
          )}
          <Text variant="caption" color="secondary">
            {when}
          </Text>
          {status === 'failed' && <Pill tone="error" label={t('account.inbox.failed')} />}
        </Stack>
        {opens ? <Icon name="chevron-right" color="secondary" /> : null}
      </Row>
    </Card>
  );
}
