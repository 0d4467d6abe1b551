import { z } from 'zod';
import { LIMITS } from '../limits';
import { OFFER_END_REASONS, OFFER_KINDS, OFFER_STATUSES } from '../vocabulary';
import {
  amountInput,
  driverContactSchema,
  id,
  instant,
  pageQuery,
  placeSchema,
  text,
  vehicleBriefSchema,
} from './common';

export const offerSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  driverId: z.string(),
  vehicleId: z.string(),
  driver: driverContactSchema,
  vehicle: vehicleBriefSchema,
  kind: z.enum(OFFER_KINDS),
  amount: z.number(),
  note: z.string(),
  expiresAt: instant,
  status: z.enum(OFFER_STATUSES),
  endReason: z.enum(OFFER_END_REASONS).optional().describe('Why it no longer stands'),
  createdAt: instant.optional(),
});
export type Offer = z.infer<typeof offerSchema>;

/** A price that the person saw. The write is refused if the price is now another. */
export const expectedAmount = z.number().min(0).optional();

const offerFields = {
  id: id.optional(),
  vehicleId: id.optional(),
  note: text(LIMITS.noteChars).optional(),
};
export const newOfferSchema = z.discriminatedUnion('kind', [
  z.object({ ...offerFields, kind: z.literal('custom'), amount: amountInput }),
  z.object({ ...offerFields, kind: z.literal('preset'), expectedAmount }),
]);
export type NewOffer = z.infer<typeof newOfferSchema>;

export const acceptanceSchema = z.object({ expectedAmount });
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const sentOfferSchema = offerSchema.extend({
  pickup: placeSchema,
  drop: placeSchema,
  pickupAt: instant,
});
export type SentOffer = z.infer<typeof sentOfferSchema>;

export const sentOffersQuery = pageQuery.extend({
  as: z.enum(['owner', 'driver']).default('driver'),
});
export type SentOffersQuery = z.infer<typeof sentOffersQuery>;
