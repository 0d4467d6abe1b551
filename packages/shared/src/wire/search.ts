import { z } from 'zod';
import { VEHICLE_TYPES } from '../vocabulary';
import { calendarDate, dateInput, instant, journeyQuery, pageOf, pageQuery } from './common';

export const tripSearchQuery = journeyQuery.extend({ ...pageQuery.shape, date: dateInput });
export type TripSearchQuery = z.infer<typeof tripSearchQuery>;

const tripMatchSchema = z.object({
  id: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  departAt: instant,
  pickupAt: instant.describe('About when the vehicle passes the pickup'),
  freeKg: z.number(),
  ratePerKg: z.number(),
  pickupOffKm: z.number().describe('From the pickup to the route, to 0.1 km'),
  dropOffKm: z.number().describe('From the drop to the route, to 0.1 km'),
});
export type TripMatch = z.infer<typeof tripMatchSchema>;

export const tripSearchResultSchema = pageOf(tripMatchSchema).extend({
  nearestDates: z
    .array(calendarDate)
    .optional()
    .describe('On an empty first page: the nearest dates that have a match'),
  mostFreeKg: z
    .number()
    .optional()
    .describe('On an empty first page, if vehicles pass that day: the most room on any of them'),
});
export type TripSearchResult = z.infer<typeof tripSearchResultSchema>;

export const tripCheckSchema = z.object({
  match: tripMatchSchema.nullable().describe('Null if it has filled, closed, paused or passed'),
});
export type TripCheck = z.infer<typeof tripCheckSchema>;
