import { DAY_MS, INDIA_OFFSET_MS } from '@rural-cargo/shared';

/** A date in India, as the number of days since 1970. */
export function dayOf(instant: number): number {
  return Math.floor((instant + INDIA_OFFSET_MS) / DAY_MS);
}

export function startOfDay(day: number): number {
  return day * DAY_MS - INDIA_OFFSET_MS;
}
