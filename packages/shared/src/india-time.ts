export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has one zone and no summer time, so no rule needs a phone's zone data. */
export const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

type Instant = Date | number;

function indiaWallClock(instant: Instant): Date {
  return new Date(Number(instant) + INDIA_OFFSET_MS);
}

/** The calendar date in India, as YYYY-MM-DD. */
export function indiaDate(instant: Instant): string {
  return indiaWallClock(instant).toISOString().slice(0, 10);
}

/** The time of day in India, as HH:mm. */
export function indiaTime(instant: Instant): string {
  return indiaWallClock(instant).toISOString().slice(11, 16);
}

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export function indiaWeekday(instant: Instant): number {
  return indiaWallClock(instant).getUTCDay() || 7;
}

export function indiaInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+05:30`);
}

export function addIndiaDays(date: string, days: number): string {
  return indiaDate(indiaInstant(date).getTime() + days * DAY_MS);
}

/** A YYYY-MM-DD date as DD/MM/YY, which reads the same in every language. */
export function shortDate(date: string): string {
  return date.slice(2).split('-').reverse().join('/');
}
