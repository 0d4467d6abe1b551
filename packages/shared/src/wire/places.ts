import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitude, longitude, pageQuery, placeSchema, queryNumber, text } from './common';

const placeKind = z.enum(['village', 'town', 'city', 'market']);
export type PlaceKind = z.infer<typeof placeKind>;

export const listedPlaceSchema = placeSchema.extend({
  kind: placeKind,
  area: z.string().describe('Taluka and district'),
  areaDevanagari: z.string().optional(),
  nearTown: placeSchema.pick({ label: true, devanagari: true }).optional(),
  pin: z.string().optional(),
  aliases: z.array(z.string()).optional().describe('Old names and other spellings'),
});
export type ListedPlace = z.infer<typeof listedPlaceSchema>;

export const pointQuery = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const placeSearchQuery = pageQuery
  .extend({
    q: text(LIMITS.labelChars).describe('A name or its start, in either script, or a PIN code'),
    ...pointQuery.partial().shape,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng');
export type PlaceSearchQuery = z.infer<typeof placeSearchQuery>;

export const placesAroundSchema = z.object({ places: z.array(listedPlaceSchema) });
export type PlacesAround = z.infer<typeof placesAroundSchema>;

export const viaQuery = z.object({
  stops: z.string().max(400).describe('Origin, via-places and destination as an encoded polyline'),
});

export const viaSuggestionsSchema = z.object({ towns: z.array(placeSchema) });
export type ViaSuggestions = z.infer<typeof viaSuggestionsSchema>;
