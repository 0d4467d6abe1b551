import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import type { BookingView } from '../../offline/views';
import { useConnection } from '../../store/connection.store';
import { askToSharePosition, usePosition } from '../../store/position.store';
import { Button, Card, ListRow } from '../ui';
import { isUnderWay } from './work';

const LOOKS = {
  shared: { icon: 'navigation', tone: 'success' },
  paused: { icon: 'offline', tone: 'neutral' },
  searching: { icon: 'locate', tone: 'warning' },
  off: { icon: 'pin-off', tone: 'neutral' },
} as const;

export function PositionStatus({ bookings }: { bookings: BookingView[] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow();
  const { fix, permission } = usePosition();
  const online = useConnection((connection) => connection.online);
  if (!bookings.some((booking) => isUnderWay(booking, now))) return null;

  const withoutFix = permission === 'granted' ? 'searching' : 'off';
  const withFix = online ? 'shared' : 'paused';
  const state = fix ? withFix : withoutFix;
  return (
    <Card inset gap="sm" testID="position-status">
      <ListRow
        {...LOOKS[state]}
        title={t(`driver.position.${state}`)}
        subtitle={t(`driver.position.${permission === 'denied' ? 'denied' : state}Detail`)}
      />
      {state === 'off' && (
        <Button
          compact
          variant="secondary"
          icon="locate"
          label={t('driver.position.share')}
          onPress={() => void askToSharePosition()}
        />
      )}
    </Card>
  );
}
