import type {
  NewTrip,
  Page,
  RunSheet,
  Trip,
  TripChange,
  TripListQuery,
  TripSearchQuery,
  TripSearchResult,
  TripStageChange,
} from '@rural-cargo/shared/wire';
import { get, patch, post } from './api-call';

export const tripService = {
  list: (query: TripListQuery) => get<Page<Trip>>('/trips', query),
  get: (id: string) => get<Trip>(`/trips/${id}`),
  runSheet: (id: string) => get<RunSheet>(`/trips/${id}/run-sheet`),
  search: (query: TripSearchQuery) => get<TripSearchResult>('/trips/search', query),
  create: (body: NewTrip) => post<Trip>('/trips', body),
  update: (id: string, change: TripChange) => patch<Trip>(`/trips/${id}`, change),
  close: (id: string) => post<Trip>(`/trips/${id}/close`),
  cancel: (id: string) => post<Trip>(`/trips/${id}/cancel`),
  advance: (id: string, body: TripStageChange) => post<RunSheet>(`/trips/${id}/stage`, body),
};
