import type {
  Booking,
  Done,
  DriverRequests,
  JourneyQuery,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const requestService = {
  list: (cursor?: string): ApiCall<DriverRequests> => get('/requests', { cursor }),
  preview: (query: JourneyQuery): ApiCall<RequestPreview> => get('/requests/preview', query),
  broadcast: (bookingId: string): ApiCall<Booking> => post(`/bookings/${bookingId}/broadcast`),
  decline: (bookingId: string): ApiCall<Done> => post(`/bookings/${bookingId}/decline`),
};
