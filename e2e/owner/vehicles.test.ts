import { formatPhone } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import type { Person } from '../../apps/api/test/support/client';
import { addOwnVehicle } from '../steps/owner';
import { addVehicle, appForFile, bookShared, confirmedLoad, publishTrip } from '../support';

const { server, openPhone } = await appForFile();

test('an owner assigns a driver by phone number, and a swap moves his booking', async () => {
  const owner = await server.signIn({ roles: ['owner'] });
  const first = await server.signIn({ name: 'First driver', roles: ['driver'] });
  const second = await server.signIn({ name: 'Second driver', roles: ['driver'] });
  const vehicle = await addVehicle(owner, { driverId: null });
  const phone = await openPhone({ as: owner, path: `vehicles/${vehicle.id}` });
  async function invite(action: string, driver: Person) {
    await phone.tap(action);
    await phone.field("Driver's mobile number").fill(formatPhone(driver.phone));
    await phone.tap('Send invitation');
    await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
    await phone.see(`Waiting for ${formatPhone(driver.phone)} to accept.`);
  }
  const accept = (driver: Person) =>
    driver.post(`/vehicles/${vehicle.id}/invitation`, { accept: true });

  await invite('Assign a driver', first);
  await accept(first);
  await phone.see('First driver');
  const trip = await publishTrip(server, { ...owner, vehicle });
  const farmer = await server.signIn();
  const booking = await bookShared(farmer, trip);

  await phone.see('you cannot delete it or remove its driver');
  expect(await phone.button('Remove driver').count()).toBe(0);

  await invite('Swap driver', second);
  await phone.tap('Withdraw invitation');
  await expect
    .poll(() => owner.get(`/vehicles/${vehicle.id}`))
    .toMatchObject({ driverId: first.id, invitedPhone: null });

  await invite('Swap driver', second);
  await accept(second);
  await phone.see('Second driver');
  expect((await farmer.get(`/bookings/${booking.id}`)).driverId).toBe(second.id);
});

test('a vehicle cannot be deleted while it has a booking, and can once that ends', async () => {
  const { driver: owner, farmer, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: owner, role: 'owner' });
  await phone.menu('Vehicles');
  await phone.byId('vehicle-card').click();
  await phone.see('This vehicle has active bookings');
  expect(await phone.button('Delete vehicle').count()).toBe(0);
  await phone.tap('See the bookings');
  await phone.byId('booking-card').waitFor();

  await farmer.post(`/bookings/${booking.id}/cancel`);
  await phone.tap('Back');
  await phone.tap('Delete vehicle');
  await phone.tap('Delete');
  await phone.see('No vehicles yet.');
  expect((await owner.get('/vehicles')).items).toEqual([]);
});

test('an old three-letter plate is taken, and shown as it is painted', async () => {
  const owner = await server.signIn({ roles: ['owner'] });
  const phone = await openPhone({ as: owner });
  await addOwnVehicle(phone, 'mtv4521');
  await phone.byId('vehicle-day').getByText('MTV 4521').waitFor();
  expect((await owner.get('/vehicles')).items).toMatchObject([{ regNo: 'MTV4521' }]);
});
