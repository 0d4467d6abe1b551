import { MINUTE_MS } from '@rural-cargo/shared';
import { decodePolyline, distanceKm } from '@rural-cargo/shared/geo';
import type { Booking, Position } from '@rural-cargo/shared/wire';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingRoute } from '../../hooks/useBookingRoute';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Button, Card, DetailRow, ListRow, Section } from '../ui';
import { RouteMap } from './RouteMap';

/** An older position no longer tells where the vehicle is. */
const FRESH_MS = 15 * MINUTE_MS;

function useWhereabouts({ status, pickup, drop }: Booking): (position: Position) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const label = usePlaceLabel();
  const goal = status === 'confirmed' ? pickup : drop;
  return (position) =>
    position.near
      ? t('customer.tracking.near', { place: label(position.near) })
      : t('customer.tracking.away', {
          place: label(goal),
          distance: format.km(distanceKm(position, goal)),
        });
}

/** Mounted only when asked for, because the route and the tiles cost data. */
function MapAndAddresses({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const label = usePlaceLabel();
  const whereabouts = useWhereabouts(booking);
  const { pickup, drop, position } = booking;
  const polyline = useBookingRoute(booking.id).data?.polyline;
  const line = useMemo(
    () => (polyline ? decodePolyline(polyline) : [pickup, drop]),
    [polyline, pickup, drop],
  );
  return (
    <>
      <RouteMap line={line} pickup={pickup} drop={drop} vehicle={position} />
      <DetailRow label={t('customer.journey.pickup')} value={label(pickup)} />
      {position && (
        <DetailRow label={t('customer.tracking.vehicle')} value={whereabouts(position)} />
      )}
      <DetailRow label={t('customer.journey.drop')} value={label(drop)} />
    </>
  );
}

export function VehiclePosition({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const whereabouts = useWhereabouts(booking);
  const [mapShown, setMapShown] = useState(false);
  const { position } = booking;
  return (
    <Section title={t('customer.tracking.title')}>
      <Card testID="position">
        {position ? (
          <ListRow
            icon="navigation"
            tone={now - Date.parse(position.at) < FRESH_MS ? 'info' : 'neutral'}
            title={whereabouts(position)}
            subtitle={t('customer.tracking.seen', { age: format.age(position.at) })}
          />
        ) : (
          <ListRow
            icon="pin-off"
            tone="neutral"
            title={t('customer.tracking.none')}
            subtitle={t('customer.tracking.noneNext')}
          />
        )}
        {mapShown && <MapAndAddresses booking={booking} />}
        <Button
          variant="secondary"
          icon="map"
          label={t(mapShown ? 'customer.tracking.hide' : 'customer.tracking.show')}
          onPress={() => setMapShown(!mapShown)}
        />
      </Card>
    </Section>
  );
}
