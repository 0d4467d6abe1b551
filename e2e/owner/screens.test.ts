import { indiaWeekday } from '@rural-cargo/shared';
import { describe, test } from 'vitest';
import {
  addVehicle,
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  daysFromNow,
  LASALGAON,
  NASHIK,
  OZAR,
  PIMPALGAON,
  publishTrip,
  PUNE,
  quote,
  READERS,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();
server.clock.set(daysFromNow(server, 0, '05:00'));

/** An owner of four vehicles: one that he drives, a hired driver's, a driverless one, one laid up. */
async function busyOwner() {
  const owner = await carrier(server, { base: LASALGAON, profile: { name: 'Test owner' } });
  const driver = await server.signIn({ name: 'Test driver with a long name', roles: ['driver'] });
  const farmer = await server.signIn({ name: 'Test farmer' });
  const truck = await addVehicle(owner, { type: 'truck', capacityKg: 16_000, driverId: null });
  await owner.post(`/vehicles/${truck.id}/driver`, { phone: driver.phone });
  await driver.post(`/vehicles/${truck.id}/invitation`, { accept: true });
  await addVehicle(owner, { type: 'mini-truck', driverId: null });
  const laidUp = await addVehicle(owner);
  await owner.patch(`/vehicles/${laidUp.id}`, { active: false });

  const departAt = daysFromNow(server, 0, '18:00');
  const route = { origin: LASALGAON, via: [PIMPALGAON, OZAR, NASHIK], destination: PUNE };
  const offering = { ...route, vehicleId: truck.id, capacityKg: 12_000, ratePerKg: 1.5 };
  const trip = await publishTrip(server, owner, { ...offering, departAt });
  await bookShared(farmer, trip, 7500);
  const weekdays = [indiaWeekday(Date.parse(departAt))];
  const schedule = await owner.post('/schedules', { ...offering, weekdays, departTime: '19:00' });

  const hire = await requestFixed(server, farmer, { pickupAt: daysFromNow(server, 0, '09:00') });
  await farmer.post(`/offers/${(await quote(owner, hire)).id}/accept`);
  await quote(owner, await requestFixed(server, farmer));
  return { owner, truck, trip, schedule };
}

const { owner, truck, trip, schedule } = await busyOwner();

describe.each(READERS)('in $language at $textScale', (reader) => {
  const named = (screen: string) => `owner-${screen}-${reader.language}`;

  test("a new owner's screens pass the audit", async () => {
    const phone = await openPhone({ as: await server.signIn({ roles: ['owner'] }), ...reader });
    await auditScreen(phone, named('first-steps'));
    for (const path of ['vehicles', 'trips', 'trip-form', 'schedules', 'vehicle-form']) {
      await phone.open(path);
      await auditScreen(phone, named(`empty-${path}`));
    }
    await phone.tap(phone.t('owner.vehicle.save'));
    await phone.see(phone.t('form.regNo'));
    await auditScreen(phone, named('vehicle-form-errors'));
  });

  test("a busy owner's screens pass the audit", async () => {
    const phone = await openPhone({ as: owner, role: 'owner', ...reader });
    const { t } = phone;
    await auditScreen(phone, named('home'));
    const paths = {
      vehicles: 'vehicles',
      'vehicle-form': `vehicle-form?vehicleId=${truck.id}`,
      trips: 'trips',
      trip: `trips/${trip.id}`,
      'trip-form': `trip-form?tripId=${trip.id}&reuse=same`,
      'booked-trip-form': `trip-form?tripId=${trip.id}`,
      schedules: 'schedules',
      schedule: `schedules/${schedule.id}`,
      'schedule-form': 'schedule-form',
      jobs: 'owner/work',
    };
    for (const [screen, path] of Object.entries(paths)) {
      await phone.open(path);
      await auditScreen(phone, named(screen));
    }
    await phone.page.getByRole('tab', { name: t('owner.work.tab.offers') }).click();
    await phone.byId('sent-offer').first().waitFor();
    await auditScreen(phone, named('offers'));

    await phone.open(`vehicles/${truck.id}`);
    await phone.see(t('owner.vehicle.booked'));
    await auditScreen(phone, named('vehicle'));
    await phone.tap(t('owner.driver.swap'));
    await auditScreen(phone, named('swap-driver'));

    await phone.setOffline(true);
    await phone.field(t('owner.driver.phone')).fill('9000000009');
    await phone.tap(t('owner.driver.invite'));
    await phone.byId('pending-notice').waitFor();
    await auditScreen(phone, named('vehicle-pending'));
  });
});
