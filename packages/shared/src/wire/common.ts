import { z } from 'zod';
import { ERRORS, type ErrorCode } from '../errors';
import { LIMITS, SERVICE_AREA } from '../limits';
import { isWholePaise } from '../money';
import { fitsCharacters } from '../text';
import { parsePhone } from '../typed-input';
import { VEHICLE_TYPES } from '../vocabulary';

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

const inThisCentury = (value: string): boolean => value.startsWith('20');
const CENTURY_MESSAGE = 'The year must be from 2000 to 2099';
export const instantInput = z.iso.datetime({ offset: true }).refine(inThisCentury, CENTURY_MESSAGE);
export const dateInput = z.iso.date().refine(inThisCentury, CENTURY_MESSAGE);
export const instant = z.string().meta({ format: 'date-time' });
export const calendarDate = z.string().meta({ format: 'date' });

export function text(mostCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'Contains a character that cannot be stored')
    .refine(
      (value) => fitsCharacters(value, mostCharacters),
      `At most ${mostCharacters} characters`,
    );
}

/** Text that people type in many ways, read into the one way that is stored. */
export function typedText(
  parse: (typed: string) => string | null,
  message: string,
): z.ZodPipe<z.ZodString, z.ZodTransform<string, string>> {
  return z
    .string()
    .max(40)
    .transform((typed, context) => {
      const parsed = parse(typed);
      if (parsed === null) context.addIssue({ code: 'custom', message });
      return parsed ?? z.NEVER;
    });
}

export const phoneInput = typedText(parsePhone, 'Not an Indian mobile number');

export function rupees(most: number): z.ZodNumber {
  return z.number().min(0).max(most).refine(isWholePaise, 'At most two decimals');
}
export const amountInput = rupees(LIMITS.amount).min(0.01);
export const capacityInput = z.number().min(1).max(LIMITS.capacityKg);

const OUTSIDE_INDIA = 'The point is outside India';
export const latitude = z
  .number()
  .min(SERVICE_AREA.minLat, OUTSIDE_INDIA)
  .max(SERVICE_AREA.maxLat, OUTSIDE_INDIA);
export const longitude = z
  .number()
  .min(SERVICE_AREA.minLng, OUTSIDE_INDIA)
  .max(SERVICE_AREA.maxLng, OUTSIDE_INDIA);

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodPipe<z.ZodCoercedNumber, z.ZodNumber> {
  return z.coerce.number().pipe(schema);
}

export const journeyQuery = z.object({
  pickupLat: queryNumber(latitude),
  pickupLng: queryNumber(longitude),
  dropLat: queryNumber(latitude),
  dropLng: queryNumber(longitude),
  weightKg: queryNumber(
    z
      .number()
      .min(0)
      .max(LIMITS.itemRows * LIMITS.maxItemKg),
  ).optional(),
});

export const placeInput = z.object({
  label: text(LIMITS.labelChars).min(1),
  lat: latitude,
  lng: longitude,
  marketId: text(LIMITS.labelChars).nullish(),
  devanagari: text(LIMITS.labelChars).optional(),
});

export const placeSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  marketId: z.string().nullish(),
  devanagari: z.string().optional().describe('The label for readers of Hindi and Marathi'),
});
export type Place = z.infer<typeof placeSchema>;

/** Every name and number on the wire sits beside its person's id, which is how erasure finds it. */
export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable().describe('Null until the reader may call this person'),
});
export type Contact = z.infer<typeof contactSchema>;

export const ratingSchema = z.object({ mean: z.number(), count: z.number() });
export type Rating = z.infer<typeof ratingSchema>;

export const driverContactSchema = contactSchema.extend({
  rating: ratingSchema.nullable().describe('Null for a driver who is not yet rated'),
});
export type DriverContact = z.infer<typeof driverContactSchema>;

export const vehicleBriefSchema = z.object({
  id: z.string(),
  regNo: z.string(),
  type: z.enum(VEHICLE_TYPES),
  capacityKg: z.number(),
});
export type VehicleBrief = z.infer<typeof vehicleBriefSchema>;

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });
export const whenFilter = z.enum(['upcoming', 'past']);
export type When = z.infer<typeof whenFilter>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const doneSchema = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof doneSchema>;

export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.enum(Object.keys(ERRORS) as [ErrorCode, ...ErrorCode[]]),
  detail: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const idempotencyKey = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'Use 1 to 200 visible ASCII signs');

export const discardResultSchema = z.object({
  applied: z.boolean().describe('False means that the key was never applied and now never can be'),
});
export type DiscardResult = z.infer<typeof discardResultSchema>;
