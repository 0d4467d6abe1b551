import type {
  Booking,
  Done,
  DriverRequests,
  JourneyQuery,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { get, post } from './api-call';

export const requestService = {
  list: (cursor?: string) => get<DriverRequests>('/requests', { cursor }),
  preview: (query: JourneyQuery) => get<RequestPreview>('/requests/preview', query),
  broadcast: (bookingId: string) => post<Booking>(`/bookings/${bookingId}/broadcast`),
  decline: (bookingId: string) => post<Done>(`/bookings/${bookingId}/decline`),
};
