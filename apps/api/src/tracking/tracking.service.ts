import { DAY_MS } from '@rural-cargo/shared';
import { encodePolyline } from '@rural-cargo/shared/geo';
import type { BookingRoute, PositionReport } from '@rural-cargo/shared/wire';
import { partiesOf } from '../bookings/booking-rules';
import { toPosition } from '../bookings/booking-view';
import { getBooking, liveBookings, requireParty } from '../bookings/bookings.service';
import { savePosition } from '../fleet/drivers.service';
import { nearestPlace } from '../places/places.service';
import { shifted } from '../platform/clock';
import type { Context } from '../platform/context';
import { bookingRoom } from '../platform/realtime';
import { polylineOf } from '../roads/roads.service';
import { getTrip } from '../trips/trips.service';

/** Nothing is kept of a driver who has no live job. */
export async function reportPosition(
  ctx: Context,
  driverId: string,
  report: PositionReport,
): Promise<void> {
  const jobs = await liveBookings(ctx, 'driverId', driverId);
  if (jobs.length === 0 || report.ageMs > DAY_MS) return;
  const { lat, lng } = report;
  const at = shifted(ctx.clock.now(), -report.ageMs);
  const position = { id: driverId, lat, lng, at, near: await nearestPlace(ctx, report) };
  if (!(await savePosition(ctx, position))) return;
  for (const job of jobs) {
    const rooms = partiesOf(job).map((userId) => bookingRoom(job.id, userId));
    ctx.realtime.to(rooms).emit('driver:position', { bookingId: job.id, ...toPosition(position) });
  }
}

export async function bookingRoute(
  ctx: Context,
  userId: string,
  id: string,
): Promise<BookingRoute> {
  const { tripId, pickup, dropOff } = requireParty(await getBooking(ctx, id), userId);
  if (!tripId) return { polyline: encodePolyline([pickup, dropOff]) };
  return { polyline: await polylineOf(ctx, (await getTrip(ctx, tripId)).routeId) };
}
