import { authFeature } from './auth/auth.routes';
import { matchingFeature } from './matching/matching.routes';
import { placesFeature } from './places/places.routes';
import { notificationsFeature } from './notifications/notifications.routes';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform.routes';

/** A feature calls only the services of those above it. */
export const FEATURES: Feature[] = [
  platformFeature,
  authFeature,
  notificationsFeature,
  placesFeature,
  matchingFeature,
];
