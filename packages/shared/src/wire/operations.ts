import { z } from 'zod';
import { bookingSchema } from './bookings';
import { id, latitude, longitude, pageOf } from './common';
import { allowanceSchema, vehicleSchema } from './fleet';
import { tripSchema } from './trips';

export const runSheetSchema = z.object({
  trip: tripSchema,
  bookings: z.array(bookingSchema).describe('In the order of their pickups along the route'),
});
export type RunSheet = z.infer<typeof runSheetSchema>;

export const tripStageChangeSchema = z.object({
  stage: z.enum(['in_transit', 'arrived']),
  bookingIds: z
    .array(id)
    .max(500)
    .optional()
    .describe('The loads that the driver saw. By default, all that are at the stage before'),
  lat: latitude.optional(),
  lng: longitude.optional(),
});
export type TripStageChange = z.infer<typeof tripStageChangeSchema>;

export const vehicleDaySchema = z.object({
  vehicle: vehicleSchema,
  allowance: allowanceSchema.nullable().describe("The driver's"),
  trips: z.array(tripSchema),
  jobs: z.array(bookingSchema).describe('Fixed hires'),
});
export type VehicleDay = z.infer<typeof vehicleDaySchema>;

export const driverRequestsSchema = pageOf(bookingSchema).extend({
  unanswered: z.number().describe('Requests with no live offer from this driver, for the badge'),
});
export type DriverRequests = z.infer<typeof driverRequestsSchema>;
