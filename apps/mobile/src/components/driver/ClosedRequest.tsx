import { isOpenRequest } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingView } from '../../offline/views';
import { Banner } from '../ui';

export function ClosedRequest({ booking }: { booking: BookingView }): ReactElement {
  const { t } = useTranslation();
  const { status, declining, request } = booking;
  const why = (): string => {
    if (declining || request?.forDriver?.declined) return t('driver.request.rejected');
    if (status === 'cancelled') return t('driver.closed.cancelled');
    if (status === 'expired') return t('driver.closed.expired');
    if (!isOpenRequest(status)) return t('driver.closed.taken');
    return t(request?.forDriver ? 'driver.closed.expired' : 'driver.closed.notYours');
  };
  return <Banner tone="neutral" icon="lock" title={t('driver.closed.title')} message={why()} />;
}
