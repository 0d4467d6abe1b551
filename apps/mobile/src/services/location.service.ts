import { isInIndia, type LatLng } from '@rural-cargo/shared/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { within } from './time-limit';

const FIX_WAIT_MS = 8000;
/** A browser does not answer the question of permission until it has a fix. */
const PERMISSION_WAIT_MS = 20_000;
/** Without `maximumAge` a browser may give a fix of any age. */
const ONE_FIX = { accuracy: Accuracy.High, maximumAge: 60_000 };
const WATCH = { accuracy: Accuracy.Balanced, timeInterval: 30_000, distanceInterval: 0 };

export type FixFailure = 'denied' | 'no_fix' | 'outside_india';
type Fix = { ok: true; point: LatLng } | { ok: false; reason: FixFailure };

/** Five decimals are about a metre. */
function pointOf({ coords }: LocationObject): LatLng {
  return { lat: Number(coords.latitude.toFixed(5)), lng: Number(coords.longitude.toFixed(5)) };
}

export function askLocationPermission(): Promise<boolean> {
  return requestForegroundPermissionsAsync().then(
    // A browser that allows it but has no fix gives this status with `granted` false.
    ({ status }) => status === PermissionStatus.GRANTED,
    () => false,
  );
}

/** Asks for permission if need be. A position request can hang, so the wait is cut short. */
export async function currentFix(): Promise<Fix> {
  const allowed = await within(PERMISSION_WAIT_MS, askLocationPermission());
  if (allowed === false) return { ok: false, reason: 'denied' };
  const location = allowed && (await within(FIX_WAIT_MS, getCurrentPositionAsync(ONE_FIX)));
  if (!location) return { ok: false, reason: 'no_fix' };
  const point = pointOf(location);
  return isInIndia(point) ? { ok: true, point } : { ok: false, reason: 'outside_india' };
}

/** Reports positions in the foreground until it is stopped. It never asks for permission. */
export function watchPosition(onPoint: (point: LatLng) => void): () => void {
  let stopped = false;
  const report = (location: LocationObject): void => {
    const point = pointOf(location);
    if (!stopped && isInIndia(point)) onPoint(point);
  };
  const watch = getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? watchPositionAsync(WATCH, report) : null))
    .catch(() => null);
  return () => {
    stopped = true;
    void watch.then((subscription) => subscription?.remove());
  };
}
