import type { Booking } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';
import { obstacleToOffer } from './request-state';

/** Why this driver cannot make an offer on an open request. */
export function OfferObstacle({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const obstacle = obstacleToOffer(booking);
  if (!obstacle) return null;
  const message = t(
    obstacle === 'vehicle_busy' ? 'driver.request.busyDetail' : `errors.${obstacle}`,
  );
  return <Banner tone="warning" message={message} />;
}
