import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import type { BookingView } from '../../offline/views';
import { Pill } from '../ui';
import { isAnswerable, obstacleToOffer } from './request-state';

interface Props {
  booking: BookingView;
  offered: boolean;
}

export function RequestPill({ booking, offered }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  if (booking.pending.length > 0) return <Pill pending label={t('common.pending')} />;
  if (!isAnswerable(booking, now)) return <Pill icon="lock" label={t('driver.request.closed')} />;
  if (offered) return <Pill tone="info" icon="send" label={t('driver.request.offered')} />;
  if (obstacleToOffer(booking) === 'vehicle_busy') {
    return <Pill icon="clock" label={t('driver.request.busy')} />;
  }
  return booking.request?.direct ? (
    <Pill tone="accent" icon="flash" label={t('driver.request.direct')} />
  ) : (
    <Pill tone="warning" icon="broadcast" label={t('driver.request.isNew')} />
  );
}
