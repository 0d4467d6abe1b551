import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { signIn, type Person } from './client';
import { carrier, quote, requestFixed } from './fixtures';

type Host = Parameters<typeof carrier>[0];
type CarrierOptions = NonNullable<Parameters<typeof carrier>[1]>;

export function northOf(place: Place, km: number) {
  return { ...place, lat: place.lat + km / EARTH_RADIUS_KM / RADIANS_PER_DEGREE };
}

let districts = 0;

/** A farmer in a place beyond the coverage of every other test's drivers. The market is 48 km away, 60 by road. */
export async function newDistrict(host: Host) {
  const index = districts++;
  const farm = { label: 'Farm', lat: 8 + Math.floor(index / 10) * 2, lng: 70 + (index % 10) * 2 };
  const market = { ...northOf(farm, 48), label: 'Market' };
  const farmer = await signIn(host.url, { name: 'Test farmer' });
  const driver = (options: CarrierOptions = {}) => carrier(host, { base: farm, ...options });
  const ask = (fields = {}, customer = farmer) =>
    requestFixed(host, customer, { pickup: farm, drop: market, ...fields });
  return {
    farm,
    market,
    farmer,
    driver,
    ask,
    drivers: (count: number) => Promise.all(Array.from({ length: count }, () => driver())),
    /** A confirmed fixed hire at ₹1,500. */
    async hire(chosen: Person, fields = {}) {
      return accept(farmer, await quote(chosen, await ask(fields)));
    },
  };
}

type Saved = { id: string };

export const accept = (customer: Person, offer: Saved, body = {}) =>
  customer.post(`/offers/${offer.id}/accept`, body);

export const preset = (driver: Person, request: Saved, fields = {}) =>
  driver.post(`/bookings/${request.id}/offers`, { kind: 'preset', ...fields });

export const reread = (reader: Person, booking: Saved) => reader.get(`/bookings/${booking.id}`);

export const cancel = (customer: Person, booking: Saved) =>
  customer.post(`/bookings/${booking.id}/cancel`);

export async function offerStatuses(reader: Person, booking: Saved): Promise<string[]> {
  return (await reread(reader, booking)).offers.map(({ status }: { status: string }) => status);
}

export async function requestIds(driver: Person): Promise<string[]> {
  return (await driver.get('/requests')).items.map(({ id }: Saved) => id);
}

export async function bookingsUsed(driver: Person): Promise<number> {
  return (await driver.get('/me/driver')).freeBookingsUsed;
}
