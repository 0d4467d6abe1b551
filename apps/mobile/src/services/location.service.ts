import { isInIndia, type LatLng } from '@rural-cargo/shared/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';

const FIX_WAIT_MS = 8000;
const WATCH = { accuracy: Accuracy.Balanced, timeInterval: 30_000, distanceInterval: 0 };

export type FixFailure = 'denied' | 'no_fix' | 'outside_india';
export type Fix = { ok: true; point: LatLng } | { ok: false; reason: FixFailure };

/** Five decimals are about a metre. */
function pointOf({ coords }: LocationObject): LatLng {
  return { lat: Number(coords.latitude.toFixed(5)), lng: Number(coords.longitude.toFixed(5)) };
}

export function askLocationPermission(): Promise<boolean> {
  return requestForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}

/** Asks for permission if need be. A position request can hang, so the wait is cut short. */
export async function currentFix(): Promise<Fix> {
  if (!(await askLocationPermission())) return { ok: false, reason: 'denied' };
  const point = await new Promise<LatLng | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_WAIT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(pointOf, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
  if (!point) return { ok: false, reason: 'no_fix' };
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
