import type { Position, PositionReport, StageEvent } from './bookings';
import type { Notification } from './notifications';
import type { Offer } from './offers';

/** Events can arrive late or out of order, so each carries the version that it produced. */
export interface BookingChange {
  bookingId: string;
  version: number;
}

export interface ServerEvents {
  'stage:update': (event: BookingChange & Pick<StageEvent, 'stage' | 'at' | 'lat' | 'lng'>) => void;
  'offer:new': (event: BookingChange & { offer: Offer }) => void;
  'offer:update': (event: BookingChange & { offerId: string; status: Offer['status'] }) => void;
  'request:new': (event: BookingChange) => void;
  /** Any other change, such as a decline, a new driver, or a request that has closed. */
  'booking:update': (event: BookingChange) => void;
  'driver:position': (event: Position & { bookingId: string }) => void;
  'notification:new': (notification: Notification) => void;
  /** The person's vehicles, invitations or plan have changed. */
  'fleet:update': () => void;
}

export interface ClientEvents {
  'booking:join': (bookingId: string, acknowledge?: (result: { ok: boolean }) => void) => void;
  'booking:leave': (bookingId: string) => void;
  'driver:position': (report: PositionReport) => void;
}
