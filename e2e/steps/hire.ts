import type { VehicleType } from '@rural-cargo/shared';
import type { Place } from '@rural-cargo/shared/wire';
import type { Person } from '../../apps/api/test/support/client';
import type { TestServer } from '../../apps/api/test/support/server';
import { carrier, quote, requestFixed, type Carrier, type Phone } from '../support';
import { startingWith } from './customer';

let districts = 0;

/** A pickup whose drivers are out of reach of every other test's, and a drop near it. */
export function ownDistrict(server: TestServer) {
  const pickup: Place = { label: 'Test village', lat: 12 + districts++, lng: 78 };
  const drop: Place = { ...pickup, label: 'Test market', lng: 78.4 };
  const request = (farmer: Person, fields = {}) =>
    requestFixed(server, farmer, { pickup, drop, ...fields });
  return {
    request,
    driver: (name: string, type: VehicleType = 'tempo') =>
      carrier(server, { base: pickup, profile: { name }, vehicle: { type } }),
    ask: (farmer: Person, { vehicle }: Carrier, fields = {}) =>
      request(farmer, { vehicleType: vehicle.type, vehicleId: vehicle.id, ...fields }),
    /** A confirmed hire, by default tomorrow at 06:00. */
    async hire(farmer: Person, driver: Carrier, fields = {}) {
      const booking = await request(farmer, { vehicleType: driver.vehicle.type, ...fields });
      const offer = await quote(driver, booking);
      return farmer.post(`/offers/${offer.id}/accept`, {});
    },
  };
}

export const bookButton = (phone: Phone, driverName: string) =>
  phone.button(startingWith(`${phone.t('customer.nearby.book')}: ${driverName}`));

/** From Nearby vehicles. */
export async function askDirectly(phone: Phone, driverName: string) {
  await bookButton(phone, driverName).click();
  await phone.tap(phone.t('common.send'));
}

export const chooseType = (phone: Phone, type: VehicleType) =>
  phone.choose(startingWith(phone.t(`common.vehicleType.${type}`)));

export const seeChosen = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('radio', { name, exact: true, checked: true }).waitFor();

export const upcoming = async (farmer: Person) =>
  (await farmer.get('/bookings', { when: 'upcoming' })).items;
