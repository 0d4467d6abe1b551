import { authFeature } from './auth/auth.routes';
import { bookingsFeature } from './bookings/bookings.routes';
import { invoicesFeature } from './bookings/invoices.routes';
import { changesFeature } from './changes/changes.routes';
import { demoFeature } from './demo/demo.routes';
import { erasureFeature } from './erasure/erasure.routes';
import { fleetFeature } from './fleet/fleet.routes';
import { hiringFeature } from './hiring/hiring.routes';
import { offersFeature } from './hiring/offers.routes';
import { matchingFeature } from './matching/matching.routes';
import { notificationsFeature } from './notifications/notifications.routes';
import { operationsFeature } from './operations/operations.routes';
import { placesFeature } from './places/places.routes';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform.routes';
import { schedulesFeature } from './schedules/schedules.routes';
import { trackingFeature } from './tracking/tracking.routes';
import { tripsFeature } from './trips/trips.routes';

/** A feature calls only the services of those above it. */
export const FEATURES: Feature[] = [
  platformFeature,
  authFeature,
  notificationsFeature,
  placesFeature,
  fleetFeature,
  tripsFeature,
  schedulesFeature,
  matchingFeature,
  bookingsFeature,
  invoicesFeature,
  hiringFeature,
  offersFeature,
  operationsFeature,
  trackingFeature,
  erasureFeature,
  changesFeature,
  demoFeature,
];
