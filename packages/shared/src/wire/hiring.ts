import { z } from 'zod';
import { VEHICLE_TYPES } from '../vocabulary';
import {
  driverContactSchema,
  id,
  instantInput,
  journeyQuery,
  pageOf,
  pageQuery,
  vehicleBriefSchema,
} from './common';

export const requestPreviewSchema = z.object({
  roadKm: z.number(),
  types: z.array(
    z.object({
      type: z.enum(VEHICLE_TYPES),
      recipients: z.number().describe('How many will receive a request for this type'),
      bigEnough: z.number().describe('How many of them can carry the load'),
      able: z.number().describe('How many of those are free then, and may take work'),
      presetRange: z.object({ low: z.number(), high: z.number() }).nullable(),
    }),
  ),
});
export type RequestPreview = z.infer<typeof requestPreviewSchema>;
export type JourneyQuery = z.infer<typeof journeyQuery>;

export const hireQuery = journeyQuery.extend({
  pickupAt: instantInput.optional().describe('Leaves out vehicles that are booked then'),
  bookingId: id.optional().describe("One's own request: leaves out drivers who have answered it"),
});
export type HireQuery = z.infer<typeof hireQuery>;

export const nearbyVehiclesQuery = hireQuery.extend({
  ...pageQuery.shape,
  vehicleType: z.enum(VEHICLE_TYPES).optional(),
});
export type NearbyVehiclesQuery = z.infer<typeof nearbyVehiclesQuery>;

const nearbyVehicleSchema = vehicleBriefSchema.omit({ regNo: true }).extend({
  driver: driverContactSchema,
  distanceKm: z.number().describe("Whole km from the driver's base"),
  presetAmount: z.number(),
  usedBefore: z.boolean(),
});
export type NearbyVehicle = z.infer<typeof nearbyVehicleSchema>;

export const nearbyVehiclesSchema = pageOf(nearbyVehicleSchema).extend({ roadKm: z.number() });
export type NearbyVehicles = z.infer<typeof nearbyVehiclesSchema>;
