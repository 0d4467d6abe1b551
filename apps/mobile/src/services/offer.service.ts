import type {
  Acceptance,
  Booking,
  NewOffer,
  Offer,
  Page,
  SentOffer,
  SentOffersQuery,
} from '@rural-cargo/shared/wire';
import { get, post } from './api-call';

export const offerService = {
  sent: (query: SentOffersQuery) => get<Page<SentOffer>>('/offers', query),
  create: (bookingId: string, body: NewOffer) => post<Offer>(`/bookings/${bookingId}/offers`, body),
  accept: (id: string, body: Acceptance) => post<Booking>(`/offers/${id}/accept`, body),
  withdraw: (id: string) => post<Offer>(`/offers/${id}/withdraw`),
};
