import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { toServerTime } from '../../store/clock.store';
import { useConnection } from '../../store/connection.store';
import { useQueue } from '../../store/queue.store';
import { radius, size, space, tint } from '../../theme';
import { Icon, Row, Stack, Text, Touchable } from '../ui';
import { ClockWarning } from './ClockWarning';
import { useDelayedActions } from './useDelayedActions';
import { useShownSince } from './useShownSince';

function DataAge(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const since = useShownSince();
  const now = useServerNow();
  return (
    <Text variant="caption">
      {since === null
        ? t('offline.banner.nothingShown')
        : t('offline.banner.age', { age: format.age(Math.min(now, toServerTime(since))) })}
    </Text>
  );
}

function StatusStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listIsOpen = useRoute().name === 'WaitingToSend';
  const online = useConnection((connection) => connection.online);
  const waiting = useDelayedActions().length;
  const refused = useQueue(({ refusals, unreadable }) => refusals.length + unreadable.length);

  const counts = [
    refused > 0 && t('offline.banner.refused', { total: refused }),
    waiting > 0 && t('offline.banner.waiting', { total: waiting }),
  ].filter(Boolean);
  const summary = listIsOpen ? '' : counts.join(' · ');
  if (online && !summary) return null;

  const tone = online && refused > 0 ? 'error' : 'warning';
  const strip = (
    <Row role="status" gap="md" testID="offline-banner" style={[styles.strip, tint(tone)]}>
      <Icon name={online ? (refused > 0 ? 'error' : 'clock') : 'offline'} color={tone} size={22} />
      <Stack gap="none" grow>
        <Text variant="label" color={tone}>
          {online ? summary : t('offline.banner.offline')}
        </Text>
        {!online && <DataAge />}
        {!online && summary ? (
          <Text variant="caption" weight="semibold">
            {summary}
          </Text>
        ) : null}
      </Stack>
      {summary ? <Icon name="chevron-right" color={tone} /> : null}
    </Row>
  );
  if (!summary) return strip;
  return (
    <Touchable namedByContent label={summary} onPress={() => navigation.navigate('WaitingToSend')}>
      {strip}
    </Touchable>
  );
}

/** Says that the phone is offline and how old the screen is, and leads to what is unsent. */
export function OfflineBanner(): ReactElement {
  const online = useConnection((connection) => connection.online);
  return (
    <>
      <StatusStrip />
      {!online && <ClockWarning />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
});
