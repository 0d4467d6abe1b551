import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingView } from '../../offline/views';
import { Pill } from '../ui';

interface Props {
  booking: BookingView;
  offered: boolean;
}

export function RequestPill({ booking, offered }: Props): ReactElement {
  const { t } = useTranslation();
  if (booking.pending.length > 0) return <Pill pending label={t('common.pending')} />;
  if (offered) return <Pill tone="info" icon="send" label={t('driver.request.offered')} />;
  return booking.request?.direct ? (
    <Pill tone="accent" icon="flash" label={t('driver.request.direct')} />
  ) : (
    <Pill tone="warning" icon="broadcast" label={t('driver.request.isNew')} />
  );
}
