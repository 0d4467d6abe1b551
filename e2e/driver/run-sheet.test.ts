import { HOUR_MS } from '@rural-cargo/shared';
import type { RunSheet } from '@rural-cargo/shared/wire';
import { expect, it } from 'vitest';
import { button, deliver, loadOf, pickUp } from '../steps/driver';
import {
  addVehicle,
  advance,
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  confirmedLoad,
  LASALGAON,
  NASHIK,
  OZAR,
  PIMPALGAON,
  publishTrip,
  READERS,
  sharedBooking,
} from '../support';

const { server, openPhone } = await appForFile();

/** A point that far along the straight road from Lasalgaon to Nashik. */
const along = (share: number) => ({
  label: `Farm at ${share}`,
  lat: LASALGAON.lat + (NASHIK.lat - LASALGAON.lat) * share,
  lng: LASALGAON.lng + (NASHIK.lng - LASALGAON.lng) * share,
});

it('takes five farmers through every stage with no network, and releases a no-show', async () => {
  const driver = await carrier(server);
  const trip = await publishTrip(server, driver, { capacityKg: 1000 });
  for (const number of [4, 1, 6, 3, 5, 2]) {
    const farmer = await server.signIn({ name: `Farmer ${number}` });
    await farmer.post('/bookings', { ...sharedBooking(trip), pickup: along(number / 10) });
  }
  const phone = await openPhone({ as: driver, role: 'driver' });
  const { page } = phone;
  await phone.byId('trip-card').click();
  await expect
    .poll(() => phone.text(/^\d\. Farmer/).allInnerTexts())
    .toEqual([1, 2, 3, 4, 5, 6].map((number) => `${number}. Farmer ${number}`));
  expect(await loadOf(page, 'Farmer 1').innerText()).toMatch(/₹200[^]*Onion[^]*100 kg[^]*Call/);

  await phone.setOffline(true);
  const aboard = [1, 2, 3, 4, 5].map((number) => loadOf(page, `Farmer ${number}`));
  for (const load of aboard) await pickUp(page, load);
  await button(loadOf(page, 'Farmer 6'), 'Release').click();
  await phone.choose('The load was not there');
  await phone.tap('Release booking');
  await phone.tap('Mark all 5 in transit');
  await phone.tap('Mark all 5 arrived at Nashik');
  for (const [index, load] of aboard.entries())
    await deliver(page, load, index ? undefined : '250');
  await phone.see('₹1,050');
  await phone.see('Every load is delivered');
  await phone.tap('Stop taking loads');
  await phone.see('The trip leaves the search for good.');
  await button(page.getByRole('dialog'), 'Stop taking loads').click();
  await phone.gone('Every load is delivered');
  expect(await phone.button('Take loads again').count()).toBe(0);
  expect(await phone.text('Not sent yet: Delivered').count()).toBe(5);
  expect(await phone.text(/^Delivered$/).count()).toBe(0);

  await phone.setOffline(false);
  await expect.poll(() => phone.text(/^Delivered$/).count()).toBe(5);
  await expect.poll(async () => (await driver.get(`/trips/${trip.id}`)).status).toBe('completed');
  const sheet = await driver.get(`/trips/${trip.id}/run-sheet`);
  expect(sheet.bookings).toMatchObject([
    ...[250, 200, 200, 200, 200].map((finalAmount) => ({ status: 'delivered', finalAmount })),
    { status: 'cancelled', cancellation: { reason: 'no_show' } },
  ]);
});

it.for(READERS)(
  'shows the via-places, and arrives one drop at a time, in $language',
  async (reader) => {
    const driver = await carrier(server);
    const trip = await publishTrip(server, driver, { via: [PIMPALGAON, OZAR] });
    for (const [index, drop] of [OZAR, OZAR, NASHIK].entries()) {
      const farmer = await server.signIn({ name: `Farmer ${index + 1}` });
      await advance(
        driver,
        await farmer.post('/bookings', { ...sharedBooking(trip), drop }),
        'in_transit',
      );
    }
    const phone = await openPhone({
      as: driver,
      role: 'driver',
      path: `run-sheets/${trip.id}`,
      ...reader,
    });
    const { t } = phone;
    await phone.see(t('owner.route.viaPlaces', { places: 'Pimpalgaon Baswant, Ozar' }));
    await auditScreen(phone, `driver-drops-${reader.language}`);
    await phone.tap(t('driver.runSheet.arriveAtDrop'));
    await auditScreen(phone, `driver-which-drop-${reader.language}`);
    await phone.tap(/^Ozar · 2/);
    await expect
      .poll(async () => {
        const { bookings }: RunSheet = await driver.get(`/trips/${trip.id}/run-sheet`);
        return bookings.map(({ drop, status }) => `${drop.label} ${status}`).sort();
      })
      .toEqual(['Nashik in_transit', 'Ozar arrived', 'Ozar arrived']);
  },
);

it.for(READERS)('asks before a pickup a day early, in $language', async (reader) => {
  const { driver, booking } = await confirmedLoad(server);
  const phone = await openPhone({
    as: driver,
    role: 'driver',
    path: `jobs/${booking.id}`,
    ...reader,
  });
  const { t } = phone;
  await phone.tap(t('driver.job.advance.picked_up'));
  await phone.see(t('driver.job.early'));
  expect(await phone.page.getByRole('dialog').innerText()).toContain(t('calendar.tomorrow'));
  await auditScreen(phone, `driver-early-pickup-${reader.language}`);
  await phone.tap(t('common.goBack'));
  await phone.gone(t('driver.job.early'));
  expect((await driver.get(`/bookings/${booking.id}`)).status).toBe('confirmed');
});

it('shows an owner who does not drive the loads, without the stage buttons', async () => {
  const owner = await server.signIn({ name: 'Test owner', roles: ['owner'] });
  const driver = await server.signIn({ roles: ['driver'] });
  const vehicle = await addVehicle(owner, { driverId: null });
  await owner.post(`/vehicles/${vehicle.id}/driver`, { phone: driver.phone });
  const atWheel = await openPhone({ as: driver });
  await atWheel.see('Test owner asks you to drive');
  await atWheel.tap('Accept');
  await expect
    .poll(async () => (await owner.get(`/vehicles/${vehicle.id}`)).driverId)
    .toBe(driver.id);

  const trip = await publishTrip(server, { ...owner, vehicle });
  await bookShared(await server.signIn(), trip);
  await atWheel.see('1 load');
  const phone = await openPhone({ as: owner, path: `run-sheets/${trip.id}` });
  await phone.button('Release').waitFor();
  expect(await phone.button('Mark picked up').count()).toBe(0);
});

it("shows the customer the driver's position, or the stage only when he denies it", async () => {
  const driver = await carrier(server);
  const departAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const farmer = await server.signIn();
  const booking = await bookShared(farmer, await publishTrip(server, driver, { departAt }));
  const atFarm = await openPhone({ as: farmer, path: `bookings/${booking.id}` });
  const job = { as: driver, role: 'driver', path: `jobs/${booking.id}` } as const;

  const denying = await openPhone(job);
  await denying.see('Position not shared');
  await pickUp(denying.page);
  await expect.poll(() => atFarm.byId('booking-hero').innerText()).toContain('Picked up');
  await atFarm.see('No position from the driver yet');

  const sharing = await openPhone({ ...job, location: OZAR });
  await sharing.see('Sharing your position');
  await expect.poll(() => atFarm.byId('position').innerText()).toMatch(/Near O[zj]h?ar/);
  await sharing.tap('Mark in transit');
  await expect
    .poll(async () => (await farmer.get(`/bookings/${booking.id}`)).events.at(-1))
    .toMatchObject({ stage: 'in_transit', lat: OZAR.lat, lng: OZAR.lng });
});
