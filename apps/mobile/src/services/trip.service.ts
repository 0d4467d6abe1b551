import type {
  JourneyQuery,
  NewTrip,
  Page,
  RunSheet,
  Trip,
  TripChange,
  TripCheck,
  TripListQuery,
  TripSearchQuery,
  TripSearchResult,
  TripStageChange,
} from '@rural-cargo/shared/wire';
import { get, patch, post, type ApiCall } from './api-call';

export const tripService = {
  list: (query: TripListQuery): ApiCall<Page<Trip>> => get('/trips', query),
  get: (id: string): ApiCall<Trip> => get(`/trips/${id}`),
  runSheet: (id: string): ApiCall<RunSheet> => get(`/trips/${id}/run-sheet`),
  search: (query: TripSearchQuery): ApiCall<TripSearchResult> => get('/trips/search', query),
  check: (id: string, query: JourneyQuery): ApiCall<TripCheck> => get(`/trips/${id}/match`, query),
  create: (body: NewTrip): ApiCall<Trip> => post('/trips', body),
  update: (id: string, change: TripChange): ApiCall<Trip> => patch(`/trips/${id}`, change),
  close: (id: string): ApiCall<Trip> => post(`/trips/${id}/close`),
  resume: (id: string): ApiCall<Trip> => post(`/trips/${id}/resume`),
  cancel: (id: string): ApiCall<Trip> => post(`/trips/${id}/cancel`),
  advance: (id: string, body: TripStageChange): ApiCall<RunSheet> =>
    post(`/trips/${id}/stage`, body),
};
