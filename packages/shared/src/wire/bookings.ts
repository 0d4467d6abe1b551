import { z } from 'zod';
import { LIMITS } from '../limits';
import { BOOKING_STATUSES, STAGES } from '../stages';
import {
  END_REASONS,
  HIRE_TYPES,
  RELEASE_REASONS,
  ROLES,
  UNITS,
  VEHICLE_TYPES,
} from '../vocabulary';
import { invoiceSchema } from './billing';
import {
  amountInput,
  contactSchema,
  driverContactSchema,
  id,
  instant,
  instantInput,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  placeInput,
  placeSchema,
  queryNumber,
  text,
  vehicleBriefSchema,
  whenFilter,
} from './common';
import { expectedAmount, offerSchema } from './offers';

const newItemSchema = z.object({
  name: text(LIMITS.itemNameChars).min(1),
  quantity: z.number().positive().max(LIMITS.itemQuantity),
  unit: z.enum(UNITS),
  weightKg: z.number().min(LIMITS.minItemKg).max(LIMITS.maxItemKg),
});
export type NewItem = z.infer<typeof newItemSchema>;

const itemSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  name: z.string(),
  quantity: z.number(),
  unit: z.enum(UNITS),
  weightKg: z.number(),
});

const stageEventSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  stage: z.enum([...STAGES, 'cancelled']),
  at: instant,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type StageEvent = z.infer<typeof stageEventSchema>;

const positionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: instant,
  near: placeSchema.nullable().describe('The nearest listed place'),
});
export type Position = z.infer<typeof positionSchema>;

const directRequestSchema = z.object({
  driver: driverContactSchema,
  vehicle: vehicleBriefSchema,
  amount: z.number().describe('The preset price that the customer saw'),
  answerBy: instant,
  state: z.enum(['waiting', 'countered', 'declined', 'unanswered', 'accepted']),
});
export type DirectRequest = z.infer<typeof directRequestSchema>;

const vehicleOptionSchema = vehicleBriefSchema.extend({
  presetRatePerKm: z.number(),
  presetRatePerKg: z.number(),
  presetAmount: z.number().nullable().describe('Null if too small, or with no preset rates'),
  fits: z.boolean(),
  busy: z.boolean().optional().describe('Other work holds it or its driver in those hours'),
});
export type VehicleOption = z.infer<typeof vehicleOptionSchema>;

const fixedRequestSchema = z.object({
  vehicleType: z.enum(VEHICLE_TYPES),
  vehicleTypes: z
    .array(z.enum(VEHICLE_TYPES))
    .optional()
    .describe('Every type that the customer would take'),
  roadKm: z.number(),
  expiresAt: instant,
  asked: z.number(),
  declined: z.number(),
  askAgainAt: instant.describe('From when the request can be sent to every nearby driver'),
  placesLeft: z.object({ custom: z.number(), preset: z.number() }),
  direct: directRequestSchema.nullable().describe('Null on a broadcast'),
  forDriver: z
    .object({
      distanceKm: z.number().nullable(),
      declined: z.boolean(),
      vehicles: z.array(vehicleOptionSchema).describe('Of the type asked for, smallest first'),
    })
    .nullable()
    .describe('Set for a driver who reads an open request'),
});
export type FixedRequest = z.infer<typeof fixedRequestSchema>;

export const bookingSchema = z.object({
  id: z.string(),
  ref: z.string().describe('The short reference that SMS and invoices show'),
  version: z.number().describe('Rises with every change; a client keeps the higher'),
  hireType: z.enum(HIRE_TYPES),
  status: z.enum(BOOKING_STATUSES),
  customerId: z.string(),
  customer: contactSchema,
  driverId: z.string().nullable(),
  driver: driverContactSchema.nullable(),
  ownerId: z.string().optional().describe("The vehicle's owner"),
  vehicleId: z.string().nullable(),
  vehicle: vehicleBriefSchema.nullable(),
  tripId: z.string().nullable(),
  pickup: placeSchema,
  drop: placeSchema,
  pickupAt: instant,
  items: z.array(itemSchema),
  weightKg: z.number(),
  note: z.string(),
  fareEstimate: z.number().describe('The agreed amount once confirmed; 0 with nothing to go by'),
  finalAmount: z.number().nullable(),
  rating: z.number().nullable(),
  cancellation: z
    .object({ by: z.enum([...ROLES, 'operator']), reason: z.enum(END_REASONS).nullable() })
    .nullable(),
  events: z.array(stageEventSchema),
  brokenDown: z
    .boolean()
    .optional()
    .describe('From a breakdown on its trip until that resumes or the load moves on'),
  position: positionSchema
    .nullable()
    .describe("Null in run sheets, an owner's day and polled lists"),
  invoices: z.array(invoiceSchema),
  offers: z.array(offerSchema).describe('Those that the reader may see, cheapest first'),
  request: fixedRequestSchema.nullable().describe('Null for shared hire'),
  createdAt: instant,
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingPollQuery = z.object({
  version: queryNumber(z.number()).optional().describe('The version that the caller has'),
});

export const bookingPollSchema = z.object({
  booking: bookingSchema.nullable().describe('Null while the version is the same'),
  position: positionSchema.nullable(),
});
export type BookingPoll = z.infer<typeof bookingPollSchema>;

const bookingFields = z.object({
  id: id.optional(),
  pickup: placeInput,
  drop: placeInput,
  items: z.array(newItemSchema).min(1).max(LIMITS.itemRows),
  note: text(LIMITS.noteChars).optional(),
  expectedAmount,
});

const newSharedBookingSchema = bookingFields.extend({
  hireType: z.literal('shared'),
  tripId: id,
  expectedPickupAt: instantInput.optional().describe('The pickup time that the customer saw'),
});
export type NewSharedBooking = z.infer<typeof newSharedBookingSchema>;

const newFixedBookingSchema = bookingFields.extend({
  hireType: z.literal('fixed'),
  pickupAt: instantInput,
  vehicleType: z.enum(VEHICLE_TYPES),
  vehicleId: id.nullish().describe('Makes it a direct booking'),
  replaces: id.optional().describe('An open request of the customer, which this one cancels'),
});
export type NewFixedBooking = z.infer<typeof newFixedBookingSchema>;

export const newBookingSchema = z.discriminatedUnion('hireType', [
  newSharedBookingSchema,
  newFixedBookingSchema,
]);
export type NewBooking = z.infer<typeof newBookingSchema>;

export const broadcastSchema = z.object({
  vehicleTypes: z
    .array(z.enum(VEHICLE_TYPES))
    .min(1)
    .max(VEHICLE_TYPES.length)
    .optional()
    .describe("Types to ask besides the request's own"),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

export const bookingListQuery = pageQuery.extend({
  as: z.enum(ROLES).optional(),
  when: whenFilter.optional(),
  hireType: z.enum(HIRE_TYPES).optional(),
  vehicleId: id.optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuery>;

export const bookingPageSchema = pageOf(bookingSchema).extend({
  neverBooked: z.boolean().optional().describe('On an empty first page: no filter would find one'),
});
export type BookingPage = z.infer<typeof bookingPageSchema>;

export const stageChangeSchema = z.object({
  stage: z.enum(STAGES),
  finalAmount: amountInput.optional().describe('With `delivered`. The agreed amount by default'),
  lat: latitude.optional(),
  lng: longitude.optional(),
});
export type StageChange = z.infer<typeof stageChangeSchema>;

export const releaseSchema = z.object({ reason: z.enum(RELEASE_REASONS) });
export type Release = z.infer<typeof releaseSchema>;

export const newRatingSchema = z.object({ stars: z.int().min(1).max(5) });
export type NewRating = z.infer<typeof newRatingSchema>;

export const positionReportSchema = z.object({
  lat: latitude,
  lng: longitude,
  ageMs: z.number().min(0).default(0).describe('How long ago the fix was taken'),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

export const bookingRouteSchema = z.object({ polyline: z.string() });
export type BookingRoute = z.infer<typeof bookingRouteSchema>;
