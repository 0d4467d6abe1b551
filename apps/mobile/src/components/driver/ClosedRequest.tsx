import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import type { BookingView } from '../../offline/views';
import { Banner } from '../ui';
import { whyClosed } from './request-state';

export function ClosedRequest({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const { id, roles } = useUser();
  const reason = whyClosed(booking, id);
  // An owner who does not drive is only looking on at a request that is still open.
  if (reason === 'notYours' && !roles.includes('driver')) return null;
  const why = t(`driver.closed.${reason}`);
  return <Banner tone="neutral" icon="lock" title={t('driver.closed.title')} message={why} />;
}
