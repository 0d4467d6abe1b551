import { expect, it } from 'vitest';
import { button, deliver, loadOf, pickUp } from '../steps/driver';
import { hiredCrew, swapDriver } from '../steps/owner';
import {
  advance,
  appForFile,
  auditScreen,
  bookShared,
  LASALGAON,
  publishTrip,
  quote,
  READERS,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

/** A trip with one load delivered, one aboard and one waiting. */
async function tripUnderWay() {
  const { owner, driver } = await hiredCrew(server);
  const trip = await publishTrip(server, owner);
  const book = async (name: string) => bookShared(await server.signIn({ name }), trip);
  const [delivered, aboard] = [await book('Farmer Delivered'), await book('Farmer Aboard')];
  await book('Farmer Waiting');
  await advance(driver, delivered, 'delivered');
  await advance(driver, aboard, 'in_transit');
  return { owner, driver, trip, aboard };
}

it('the new driver finds the trip, and delivers the load aboard and the one that waits', async () => {
  const { owner, trip } = await tripUnderWay();
  const relief = await server.signIn({ name: 'Relief driver', roles: ['driver'] });
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: relief.phone });
  const phone = await openPhone({ as: relief });
  const { page } = phone;
  await phone.tap('Accept');
  await phone.byId('trip-card').click();
  await pickUp(page, loadOf(page, 'Farmer Waiting'));
  await button(loadOf(page, 'Farmer Waiting'), 'Mark in transit').click();
  await phone.tap('Mark all 2 arrived at Nashik');
  await deliver(page, loadOf(page, 'Farmer Aboard'));
  await deliver(page, loadOf(page, 'Farmer Waiting'));
  await phone.see('Every load is delivered');
  await expect.poll(() => owner.get(`/trips/${trip.id}`)).toMatchObject({ liveBookings: 0 });
});

it.for(READERS)('the old driver keeps only what he delivered, in $language', async (reader) => {
  const { owner, driver, aboard } = await tripUnderWay();
  const phone = await openPhone({ as: driver, path: `jobs/${aboard.id}`, ...reader });
  const { t } = phone;
  await phone.button(t('driver.job.advance.arrived')).waitFor();
  await phone.listening;
  await swapDriver(owner, await server.signIn({ roles: ['driver'] }));
  await phone.see(t('driver.jobs.notYours'));
  await auditScreen(phone, `driver-swapped-out-${reader.language}`);

  await phone.tap(t('driver.jobs.title'));
  await phone.see(t('driver.jobs.noUpcoming'));
  await phone.page.getByRole('tab', { name: t('common.past') }).click();
  await phone.byId('booking-card').filter({ hasText: 'Farmer Delivered' }).click();
  await phone.byId('bill').waitFor();
  await phone.tap(t('driver.runSheet.title'));
  await phone.see(t('driver.runSheet.notYours'));
  expect(await phone.byId('load').count()).toBe(1);
  expect(await phone.button(t('driver.runSheet.close')).count()).toBe(0);
  await auditScreen(phone, `driver-swapped-run-sheet-${reader.language}`);
});

it('a driver whose hire is handed over is told so, and has nothing to press', async () => {
  const { owner, driver } = await hiredCrew(server, LASALGAON);
  const farmer = await server.signIn();
  const hire = await requestFixed(server, farmer);
  await farmer.post(`/offers/${(await quote(driver, hire)).id}/accept`, {});
  const phone = await openPhone({ as: driver, path: `jobs/${hire.id}` });
  await phone.button('Release booking').waitFor();
  await phone.listening;
  await swapDriver(owner, await server.signIn({ roles: ['driver'] }));
  await phone.see('The vehicle’s owner gave this job to another driver.');
  await phone.see('The job then passed to another driver.');
  expect(await phone.button(/Release booking|Mark picked up/).count()).toBe(0);
});

it('a delivery form gives way when the load passes to another driver', async () => {
  const { owner, driver, aboard } = await tripUnderWay();
  await driver.post(`/bookings/${aboard.id}/stage`, { stage: 'arrived' });
  const phone = await openPhone({ as: driver, path: `jobs/${aboard.id}/complete` });
  await phone.field('Final amount').waitFor();
  await phone.listening;
  await swapDriver(owner, await server.signIn({ roles: ['driver'] }));
  await phone.see('This work is not with you now.');
  expect(await phone.button('Complete delivery').count()).toBe(0);
});
