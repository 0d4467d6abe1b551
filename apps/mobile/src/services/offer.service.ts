import type {
  Acceptance,
  Booking,
  NewOffer,
  Offer,
  Page,
  SentOffer,
  SentOffersQuery,
} from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const offerService = {
  sent: (query: SentOffersQuery): ApiCall<Page<SentOffer>> => get('/offers', query),
  create: (bookingId: string, body: NewOffer): ApiCall<Offer> =>
    post(`/bookings/${bookingId}/offers`, body),
  accept: (id: string, body: Acceptance): ApiCall<Booking> => post(`/offers/${id}/accept`, body),
  withdraw: (id: string): ApiCall<Offer> => post(`/offers/${id}/withdraw`),
};
