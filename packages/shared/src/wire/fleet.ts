import { z } from 'zod';
import { LIMITS } from '../limits';
import { parseRegNo } from '../typed-input';
import { VEHICLE_TYPES } from '../vocabulary';
import {
  calendarDate,
  capacityInput,
  contactSchema,
  id,
  latitude,
  longitude,
  phoneInput,
  ratingSchema,
  rupees,
  text,
  typedText,
  vehicleBriefSchema,
} from './common';

export const vehicleSchema = vehicleBriefSchema.extend({
  ownerId: z.string(),
  driverId: z.string().nullable(),
  driver: contactSchema.nullable(),
  invitedPhone: z.string().nullable().describe('A driver who is asked and has not yet answered'),
  presetRatePerKm: z.number(),
  presetRatePerKg: z.number(),
  active: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const vehicleFields = z.object({
  regNo: typedText(parseRegNo, 'Not an Indian registration number'),
  type: z.enum(VEHICLE_TYPES),
  capacityKg: capacityInput,
  presetRatePerKm: rupees(LIMITS.ratePerKm),
  presetRatePerKg: rupees(LIMITS.ratePerKg),
});

export const newVehicleSchema = vehicleFields.extend({
  id: id.optional(),
  driverId: id.nullish().describe("One's own id, for an owner who drives"),
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehicleChangeSchema = vehicleFields.extend({ active: z.boolean() }).partial();
export type VehicleChange = z.infer<typeof vehicleChangeSchema>;

export const driverChoiceSchema = z.object({
  phone: phoneInput.describe("One's own number assigns at once; any other is invited"),
});
export type DriverChoice = z.infer<typeof driverChoiceSchema>;

export const invitationAnswerSchema = z.object({ accept: z.boolean() });
export type InvitationAnswer = z.infer<typeof invitationAnswerSchema>;

const planSchema = z.object({ id: z.string(), days: z.number(), price: z.number() });
export type Plan = z.infer<typeof planSchema>;

export const allowanceSchema = z.object({
  freeBookingsUsed: z.number(),
  subscriptionUntil: calendarDate.nullable().describe('The last day that the plan covers'),
  requestedPlanId: z.string().nullable(),
  blocked: z.boolean(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const driverProfileSchema = allowanceSchema.extend({
  userId: z.string(),
  available: z.boolean(),
  baseLat: z.number().nullable(),
  baseLng: z.number().nullable(),
  baseLabel: z.string().nullable(),
  coverageKm: z.number(),
  rating: ratingSchema.nullable(),
  vehicles: z.array(vehicleSchema),
  invitations: z.array(z.object({ vehicle: vehicleBriefSchema, owner: contactSchema })),
  plans: z.array(planSchema),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

export const driverChangeSchema = z
  .object({
    available: z.boolean(),
    baseLat: latitude,
    baseLng: longitude,
    baseLabel: text(LIMITS.labelChars),
    coverageKm: z.number().min(LIMITS.minCoverageKm).max(LIMITS.maxCoverageKm),
  })
  .partial()
  .refine(
    (change) => (change.baseLat === undefined) === (change.baseLng === undefined),
    'Give baseLat and baseLng together',
  );
export type DriverChange = z.infer<typeof driverChangeSchema>;

export const planRequestSchema = z.object({ planId: text(LIMITS.labelChars) });
export type PlanRequest = z.infer<typeof planRequestSchema>;
