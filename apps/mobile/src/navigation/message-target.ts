import type { Role } from '@rural-cargo/shared';
import type { Booking, Notification } from '@rural-cargo/shared/wire';

export type MessageTarget =
  | { name: 'BookingDetail' | 'RequestDetail' | 'DriverJob'; params: { bookingId: string } }
  | { name: 'RunSheet'; params: { tripId: string } }
  | { name: 'DriverJobs' | 'Vehicles' | 'Subscription' | 'Inbox'; params?: undefined }
  | 'home';

/** Each leads on to the screen that the booking's state calls for. */
const BOOKING_SCREENS = {
  customer: 'BookingDetail',
  driver: 'RequestDetail',
  owner: 'DriverJob',
} as const;

/** The screen for a message, when its reader's part in it is `role`. */
export function targetOf({ topic, bookingId, tripId }: Notification, role: Role): MessageTarget {
  if (bookingId) return { name: BOOKING_SCREENS[role], params: { bookingId } };
  if (tripId) return { name: 'RunSheet', params: { tripId } };
  switch (topic) {
    case 'schedule':
      return { name: 'DriverJobs' };
    case 'vehicle':
      return role === 'owner' ? { name: 'Vehicles' } : 'home';
    case 'invitation':
      return 'home';
    case 'plan':
      return { name: 'Subscription' };
    default:
      return { name: 'Inbox' };
  }
}

/** For a message that was stored without its reader's part. */
export function partIn({ customerId, driverId }: Booking, userId: string): Role {
  if (customerId === userId) return 'customer';
  return driverId && driverId !== userId ? 'owner' : 'driver';
}
