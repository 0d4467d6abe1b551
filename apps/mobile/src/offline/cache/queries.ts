import type { Channel } from '@rural-cargo/shared';
import type {
  Booking,
  JourneyQuery,
  NearbyVehiclesQuery,
  Page,
  Place,
  Trip,
} from '@rural-cargo/shared/wire';
import { accountService } from '../../services/account.service';
import type { ApiCall } from '../../services/api-call';
import { bookingService } from '../../services/booking.service';
import { request } from '../../services/client';
import { driverService } from '../../services/driver.service';
import { notificationService } from '../../services/notification.service';
import { offerService } from '../../services/offer.service';
import { requestService } from '../../services/request.service';
import { scheduleService } from '../../services/schedule.service';
import { serverService } from '../../services/server.service';
import { tripService } from '../../services/trip.service';
import { vehicleService } from '../../services/vehicle.service';
import type { BookingFilter, CacheKey, TripFilter } from './keys';
import type { RecordCache } from './record-cache';

export interface Journey {
  pickup: Place;
  drop: Place;
  weightKg?: number;
}
export type TripSearch = Journey & { date: string };
export type VehicleSearch = Journey & Pick<NearbyVehiclesQuery, 'vehicleType' | 'pickupAt'>;

export interface OneQuery<Data> {
  queryKey: CacheKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export interface PagedQuery<OnePage> {
  queryKey: CacheKey;
  queryFn: (context: { signal: AbortSignal; pageParam: string | undefined }) => Promise<OnePage>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: OnePage) => string | null;
}

function one<Reply, Data = Reply>(
  queryKey: CacheKey,
  call: ApiCall<Reply>,
  keep?: (reply: Reply) => Data,
): OneQuery<Data> {
  return {
    queryKey,
    queryFn: async ({ signal }) => {
      const reply = await request(call, signal);
      return keep ? keep(reply) : (reply as unknown as Data);
    },
  };
}

function paged<Reply extends Page<unknown>, Data extends Page<unknown> = Reply>(
  queryKey: CacheKey,
  call: (cursor?: string) => ApiCall<Reply>,
  keep?: (reply: Reply) => Data,
): PagedQuery<Data> {
  return {
    queryKey,
    queryFn: (context) => one(queryKey, call(context.pageParam), keep).queryFn(context),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** For short lists that forms choose from. */
function whole<Item>(
  queryKey: CacheKey,
  call: (cursor?: string) => ApiCall<Page<Item>>,
): OneQuery<Item[]> {
  return {
    queryKey,
    queryFn: async ({ signal }) => {
      let page = await request(call(), signal);
      const items = [...page.items];
      while (page.nextCursor) {
        page = await request(call(page.nextCursor), signal);
        items.push(...page.items);
      }
      return items;
    },
  };
}

function journeyQuery<Search extends Journey>({
  pickup,
  drop,
  ...rest
}: Search): JourneyQuery & Omit<Search, 'pickup' | 'drop'> {
  return {
    ...rest,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropLat: drop.lat,
    dropLng: drop.lng,
  };
}

const bookingIds = (cache: RecordCache, bookings: Booking[]): string[] =>
  bookings.map((booking) => cache.putBooking(booking).id);
const tripIds = (cache: RecordCache, trips: Trip[]): string[] =>
  trips.map((trip) => cache.putTrip(trip).id);

/** Every read that the app makes, but for places. */
export const queries = {
  info: () => one(['info'], serverService.info()),
  me: () => one(['me'], accountService.get()),
  driver: () => one(['driver'], driverService.get()),
  vehicles: () => whole(['vehicles'], vehicleService.list),
  schedules: () => whole(['schedules'], scheduleService.list),
  route: (id: string) => one(['route', id], bookingService.route(id)),
  inbox: (channel: Channel) =>
    paged(['inbox', channel], (cursor) => notificationService.list({ channel, cursor })),
  sentOffers: (as: 'owner' | 'driver') =>
    paged(['sentOffers', as], (cursor) => offerService.sent({ as, cursor })),

  search: (search: TripSearch) =>
    paged(['search', search], (cursor) => tripService.search({ ...journeyQuery(search), cursor })),
  nearby: (search: VehicleSearch) =>
    paged(['nearby', search], (cursor) =>
      vehicleService.nearby({ ...journeyQuery(search), cursor }),
    ),
  preview: (journey: Journey) =>
    one(['preview', journey], requestService.preview(journeyQuery(journey))),

  booking: (cache: RecordCache, id: string) =>
    one(['booking', id], bookingService.get(id), (booking) => cache.putBooking(booking)),
  bookings: (cache: RecordCache, filter: BookingFilter) =>
    paged(
      ['bookings', filter],
      (cursor) => bookingService.list({ ...filter, cursor }),
      (page) => ({ ...page, items: bookingIds(cache, page.items) }),
    ),
  requests: (cache: RecordCache) =>
    paged(['requests'], requestService.list, (page) => ({
      ...page,
      items: bookingIds(cache, page.items),
    })),

  trip: (cache: RecordCache, id: string) =>
    one(['trip', id], tripService.get(id), (trip) => cache.putTrip(trip)),
  trips: (cache: RecordCache, filter: TripFilter) =>
    paged(
      ['trips', filter],
      (cursor) => tripService.list({ ...filter, cursor }),
      (page) => ({ ...page, items: tripIds(cache, page.items) }),
    ),
  runSheet: (cache: RecordCache, tripId: string) =>
    one(['runSheet', tripId], tripService.runSheet(tripId), (sheet) => cache.putRunSheet(sheet)),
  ownerDay: (cache: RecordCache) =>
    paged(['ownerDay'], vehicleService.today, (page) => ({
      ...page,
      items: page.items.map(({ trips, jobs, ...day }) => ({
        ...day,
        tripIds: tripIds(cache, trips),
        jobIds: bookingIds(cache, jobs),
      })),
    })),
};
