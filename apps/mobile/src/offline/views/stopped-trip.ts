import type { Trip } from '@rural-cargo/shared/wire';

/** As on the server, a trip that stops taking loads has left once its time has come or its loads are delivered. */
export function stopsForGood({ departAt, bookedKg, liveBookings }: Trip, now: number): boolean {
  return now >= Date.parse(departAt) || (bookedKg > 0 && liveBookings === 0);
}
