import type {
  Booking,
  Broadcast,
  Done,
  DriverRequests,
  HireQuery,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const requestService = {
  list: (cursor?: string): ApiCall<DriverRequests> => get('/requests', { cursor }),
  preview: (query: HireQuery): ApiCall<RequestPreview> => get('/requests/preview', query),
  broadcast: (bookingId: string, body: Broadcast): ApiCall<Booking> =>
    post(`/bookings/${bookingId}/broadcast`, body),
  decline: (bookingId: string): ApiCall<Done> => post(`/bookings/${bookingId}/decline`),
};
