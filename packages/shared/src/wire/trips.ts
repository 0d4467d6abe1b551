import { z } from 'zod';
import { LIMITS } from '../limits';
import { TRIP_STATUSES } from '../vocabulary';
import {
  calendarDate,
  capacityInput,
  id,
  instant,
  instantInput,
  pageQuery,
  placeInput,
  placeSchema,
  rupees,
  vehicleBriefSchema,
  whenFilter,
} from './common';

const offeringSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  vehicle: vehicleBriefSchema,
  origin: placeSchema,
  via: z.array(placeSchema),
  destination: placeSchema,
  capacityKg: z.number(),
  ratePerKg: z.number(),
});

export const tripSchema = offeringSchema.extend({
  driverId: z.string(),
  ownerId: z.string().optional(),
  routePolyline: z.string().optional().describe('Left out of lists'),
  departAt: instant,
  arriveAt: instant,
  bookedKg: z.number(),
  freeKg: z.number(),
  liveBookings: z.number(),
  scheduleId: z.string().nullable(),
  status: z.enum(TRIP_STATUSES),
  pausedBy: z
    .enum([
      'vehicle_inactive',
      'driver_unavailable',
      'allowance_exhausted',
      'vehicle_busy',
      'breakdown',
      'loads_stopped',
    ])
    .optional()
    .describe('Why an open or full trip takes no bookings for now'),
});
export type Trip = z.infer<typeof tripSchema>;

const offeringFields = z.object({
  origin: placeInput,
  via: z.array(placeInput).max(LIMITS.viaPlaces).optional(),
  destination: placeInput,
  routePolyline: z.string().optional(),
  capacityKg: capacityInput,
  ratePerKg: rupees(LIMITS.ratePerKg).min(0.01),
});
const newOffering = { id: id.optional(), vehicleId: id };

const tripFields = offeringFields.extend({ departAt: instantInput });
export const newTripSchema = tripFields.extend(newOffering);
export type NewTrip = z.infer<typeof newTripSchema>;

export const tripChangeSchema = tripFields.partial();
export type TripChange = z.infer<typeof tripChangeSchema>;

export const tripListQuery = pageQuery.extend({
  as: z.enum(['owner', 'driver']).optional(),
  when: whenFilter.optional(),
  scheduleId: id.optional(),
});
export type TripListQuery = z.infer<typeof tripListQuery>;

const SKIP_REASONS = ['trip_overlap', 'vehicle_inactive', 'vehicle_no_driver'] as const;

export const scheduleSchema = offeringSchema.extend({
  weekdays: z.array(z.number()).describe('1 is Monday and 7 is Sunday'),
  departTime: z.string(),
  active: z.boolean(),
  skipped: z.array(z.object({ date: calendarDate, reason: z.enum(SKIP_REASONS) })),
});
export type WeeklySchedule = z.infer<typeof scheduleSchema>;

const scheduleFields = offeringFields.extend({
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  departTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:mm'),
});
export const newScheduleSchema = scheduleFields.extend(newOffering);
export type NewSchedule = z.infer<typeof newScheduleSchema>;

export const scheduleChangeSchema = scheduleFields.extend({ active: z.boolean() }).partial();
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;
