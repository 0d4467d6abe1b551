export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function shifted(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}
