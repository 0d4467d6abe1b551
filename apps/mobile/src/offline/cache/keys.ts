import type { Channel } from '@rural-cargo/shared';
import type { BookingListQuery, Page, TripListQuery } from '@rural-cargo/shared/wire';
import type { InfiniteData } from '@tanstack/react-query';

export type BookingFilter = Omit<BookingListQuery, 'cursor'>;
export type TripFilter = Omit<TripListQuery, 'cursor'>;

/** A booking or a trip is cached once, under its id. Lists and run sheets hold only ids. */
export type CacheKey =
  | ['me' | 'info' | 'driver' | 'vehicles' | 'schedules' | 'ownerDay' | 'requests']
  | ['booking' | 'route' | 'trip' | 'runSheet', id?: string]
  | ['tripCheck', tripId?: string, journey?: object]
  | ['bookings', BookingFilter?]
  | ['trips', TripFilter?]
  | ['sentOffers', ('owner' | 'driver')?]
  | ['inbox', Channel?]
  | ['search' | 'preview' | 'nearby', (object | null)?];

export type Pages<OnePage> = InfiniteData<OnePage, string | undefined>;
export type IdPages = Pages<Page<string>>;
