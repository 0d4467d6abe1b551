import type {
  Booking,
  BookingListQuery,
  BookingPage,
  BookingPoll,
  BookingRoute,
  NewBooking,
  NewRating,
  Release,
  StageChange,
} from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const bookingService = {
  list: (query: BookingListQuery): ApiCall<BookingPage> => get('/bookings', query),
  get: (id: string): ApiCall<Booking> => get(`/bookings/${id}`),
  poll: (id: string, version: number): ApiCall<BookingPoll> =>
    get(`/bookings/${id}/poll`, { version }),
  route: (id: string): ApiCall<BookingRoute> => get(`/bookings/${id}/route`),
  create: (body: NewBooking): ApiCall<Booking> => post('/bookings', body),
  cancel: (id: string): ApiCall<Booking> => post(`/bookings/${id}/cancel`),
  release: (id: string, body: Release): ApiCall<Booking> => post(`/bookings/${id}/release`, body),
  advance: (id: string, body: StageChange): ApiCall<Booking> => post(`/bookings/${id}/stage`, body),
  rate: (id: string, body: NewRating): ApiCall<Booking> => post(`/bookings/${id}/rating`, body),
};
