import type {
  Booking,
  BookingListQuery,
  BookingRoute,
  NewBooking,
  NewRating,
  Page,
  Release,
  StageChange,
} from '@rural-cargo/shared/wire';
import { get, post } from './api-call';

export const bookingService = {
  list: (query: BookingListQuery) => get<Page<Booking>>('/bookings', query),
  get: (id: string) => get<Booking>(`/bookings/${id}`),
  route: (id: string) => get<BookingRoute>(`/bookings/${id}/route`),
  create: (body: NewBooking) => post<Booking>('/bookings', body),
  cancel: (id: string) => post<Booking>(`/bookings/${id}/cancel`),
  release: (id: string, body: Release) => post<Booking>(`/bookings/${id}/release`, body),
  advance: (id: string, body: StageChange) => post<Booking>(`/bookings/${id}/stage`, body),
  rate: (id: string, body: NewRating) => post<Booking>(`/bookings/${id}/rating`, body),
};
