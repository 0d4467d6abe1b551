import { LIMITS, MINUTE_MS } from '@rural-cargo/shared';
import { id, positionReportSchema } from '@rural-cargo/shared/wire';
import { isParty } from '../bookings/booking-rules';
import { bookingsById } from '../bookings/bookings.service';
import type { Context } from '../platform/context';
import { bookingRoom, type ClientSocket } from '../platform/realtime';
import { reportPosition } from './tracking.service';

function limitEvents(socket: ClientSocket, ctx: Context): void {
  let counted = { minute: 0, events: 0 };
  socket.use((_event, next) => {
    const minute = Math.floor(ctx.clock.now().getTime() / MINUTE_MS);
    counted = { minute, events: minute === counted.minute ? counted.events + 1 : 1 };
    if (counted.events <= LIMITS.callsPerMinute) next();
  });
}

/** A socket can send anything, so each event is parsed whatever its type says. */
export function serveTracking(socket: ClientSocket, ctx: Context): void {
  const { userId } = socket.data;
  const logFailure = (err: unknown): void => ctx.log.error({ err }, 'socket event failed');
  limitEvents(socket, ctx);

  async function join(given: unknown): Promise<boolean> {
    const { data: bookingId } = id.safeParse(given);
    const booking = bookingId && (await bookingsById(ctx, [bookingId])).get(bookingId);
    if (!booking || !isParty(booking, userId)) return false;
    await socket.join(bookingRoom(booking.id, userId));
    return true;
  }

  socket.on('booking:join', async (bookingId, acknowledge) => {
    const ok = (await join(bookingId).catch(logFailure)) === true;
    if (typeof acknowledge === 'function') acknowledge({ ok });
  });

  socket.on('booking:leave', (given) => {
    const { data: bookingId } = id.safeParse(given);
    if (bookingId) void socket.leave(bookingRoom(bookingId, userId));
  });

  socket.on('driver:position', (given) => {
    const { data: report } = positionReportSchema.safeParse(given);
    if (report) reportPosition(ctx, userId, report).catch(logFailure);
  });
}
