import { DAY_MS, HOUR_MS, MINUTE_MS } from './india-time';

export const PAGE_SIZE = 20;

/** A box round India. A point outside it is a mistake, such as 0,0 or swapped coordinates. */
export const SERVICE_AREA = { minLat: 6, maxLat: 38, minLng: 68, maxLng: 98 } as const;

export const LIMITS = {
  bodyBytes: 256 * 1024,
  routePoints: 5000,
  routeKm: 4000,
  viaPlaces: 20,
  itemRows: 50,
  itemNameChars: 40,
  itemQuantity: 100_000,
  minItemKg: 0.1,
  maxItemKg: 20_000,
  personNameChars: 60,
  noteChars: 500,
  labelChars: 200,
  capacityKg: 40_000,
  ratePerKg: 200,
  ratePerKm: 500,
  amount: 20_000_000,
  minCoverageKm: 5,
  maxCoverageKm: 100,
  daysAhead: 366,
  callsPerMinute: 600,
  readsPerPoll: 12,
  peoplePerPhone: 50,
  invitationsPerDay: 100,
} as const;

export const SIGN_IN = {
  codeDigits: 6,
  codeLifeMs: 10 * MINUTE_MS,
  wrongTriesPerHour: 5,
  codesPerNumberPerHour: 5,
  codesPerAddressPerHour: 300,
  resendAfterMs: MINUTE_MS,
} as const;

export const SHARED_HIRE = {
  corridorKm: 10,
  backtrackKm: 2,
  lateGraceMs: 30 * MINUTE_MS,
  /** A pickup time that has moved by more since it was seen must be agreed to again. */
  pickupShiftMs: 15 * MINUTE_MS,
  scheduleAheadMs: 14 * DAY_MS,
} as const;

export const FIXED_HIRE = {
  offersPerKind: 5,
  offerLifeMs: 2 * HOUR_MS,
  requestGraceMs: 2 * HOUR_MS,
  directAnswerMs: 15 * MINUTE_MS,
  askAgainAfterMs: 15 * MINUTE_MS,
  turnaroundMs: 2 * HOUR_MS,
  openRequests: 20,
  directRequestsPerDay: 20,
  textedDrivers: 20,
  /** A village and its own market are listed at one point, and are still a drive apart. */
  leastRoadKm: 2,
  afterBreakdownMs: DAY_MS,
} as const;

export const ALLOWANCE = { freeBookings: 100, warnAt: [80, 95], planWarningDays: 3 } as const;

export const ERASURE_DELAY_MS = 7 * DAY_MS;

const ROAD_SPEED_KMH = 30;

export function travelMs(km: number): number {
  return Math.round((km / ROAD_SPEED_KMH) * HOUR_MS);
}
