import { describe, expect, test } from 'vitest';
import { addOnions, openHire, pickPlace, pickTime } from '../steps/customer';
import { cancelOpenBooking, loseNetwork, savedOnPhone } from '../steps/offline';
import { signInOnScreen } from '../steps/sign-in';
import {
  advance,
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  OZAR,
  publishTrip,
  quote,
  READERS,
  requestFixed,
  type Phone,
} from '../support';

const { server, openPhone } = await appForFile();

/** Searches online, so that the search is the last one on the phone. Returns the only trip found. */
async function searchOnce(phone: Phone) {
  // Each test has a day of its own, so that it finds no other test's trip.
  server.clock.advance(3 * 24 * 3_600_000);
  const driver = await carrier(server);
  const trip = await publishTrip(server, driver, { departAt: daysFromNow(server, 1) });
  await phone.open('shared-hire');
  await pickPlace(phone, 'pickup', 'Lasalgaon');
  await pickPlace(phone, 'drop', 'Nashik');
  await phone.choose(/^Tomorrow/);
  await phone.byId('match').waitFor();
  await savedOnPhone(phone, trip.id);
  return trip;
}

async function bookFromLastSearch(phone: Phone, bags: string) {
  await phone.open();
  await openHire(phone, 'shared');
  await phone.byId('match').click();
  await addOnions(phone, bags);
  await phone.tap('Submit booking');
  await phone.byId('booking-hero').getByText('Pending').waitFor();
}

test('with no network a farmer books from the last search, asks for a vehicle and accepts an offer', async () => {
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer, serviceWorker: true });
  const trip = await searchOnce(phone);
  const request = await requestFixed(server, farmer);
  const offer = await quote(await carrier(server, { base: LASALGAON }), request, 1800);
  await savedOnPhone(phone, offer.id);
  await phone.keptForOffline();
  await loseNetwork(phone);

  await bookFromLastSearch(phone, '4');

  await phone.open('fixed-hire');
  await pickPlace(phone, 'pickup', 'Niphad');
  await pickPlace(phone, 'drop', 'Sinnar');
  await phone.choose(/^Tomorrow/);
  await pickTime(phone);
  await addOnions(phone, '7');
  await phone.page.waitForFunction(() => /quantity\W+7\W/.test(JSON.stringify(localStorage)));
  await phone.page.reload();
  await expect.poll(() => phone.field('Quantity, item 1').inputValue()).toBe('7');
  await phone.tap('Send request');
  await phone.see('2 waiting to send');

  await phone.open(`bookings/${request.id}/offers`);
  await phone.tap(/^Accept ₹1,800/);
  await phone.tap('Confirm');
  await phone.see('3 waiting to send');
  expect(await phone.text(/is confirmed\.$/).count()).toBe(0);
  expect((await farmer.get('/bookings')).items).toHaveLength(1);

  await phone.setOffline(false);
  await phone.byId('offline-banner').waitFor({ state: 'detached' });
  await expect
    .poll(async () => (await farmer.get('/bookings')).items)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ tripId: trip.id, status: 'confirmed', weightKg: 200 }),
        expect.objectContaining({ hireType: 'fixed', weightKg: 350 }),
        expect.objectContaining({ id: request.id, status: 'confirmed', fareEstimate: 1800 }),
      ]),
    );
  expect(phone.errors).toEqual([]);
});

test('a queued booking that is refused stays in view, and reopens its filled form', async () => {
  const phone = await openPhone({ as: await server.signIn(), serviceWorker: true });
  const trip = await searchOnce(phone);
  await phone.keptForOffline();
  await loseNetwork(phone);
  await bookFromLastSearch(phone, '9');
  await bookShared(await server.signIn(), trip, 300);

  await phone.setOffline(false);
  await phone.see('1 did not go through');
  await phone.open('waiting');
  await phone.see('Not done: Book space');
  await phone.tap('Open the form again');
  await expect.poll(() => phone.field('Quantity, item 1').inputValue()).toBe('9');
  await phone.gone('1 did not go through');
});

test('a second person sees nothing of the first, whose queue is sent on returning', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  const status = async () => (await driver.get(`/bookings/${booking.id}`)).status;
  const phone = await openPhone({ as: farmer, path: `bookings/${booking.id}` });
  await phone.byId('booking-hero').waitFor();
  await loseNetwork(phone);
  await cancelOpenBooking(phone);
  await phone.see('1 waiting to send');

  await farmer.post('/auth/sign-out');
  await phone.setOffline(false);
  await signInOnScreen(phone, (await server.signIn({ name: 'Second farmer' })).phone);
  await phone.see('No trips yet.');
  await phone.menu('Waiting to send');
  await phone.see('Everything is sent');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(driver.phone);
  expect(await status()).toBe('confirmed');

  await phone.tap('Menu');
  await phone.tap('Sign out');
  await phone.button('Sign out').last().click();
  await signInOnScreen(phone, farmer.phone);
  await expect.poll(status).toBe('cancelled');
});

test('tracking carries on after a server restart', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: farmer, path: `bookings/${booking.id}` });
  await phone.byId('booking-hero').getByText('Confirmed').waitFor();

  await server.restart(() => phone.see('You are offline'));
  await advance(driver, booking, 'picked_up');
  await phone.byId('booking-hero').getByText('Picked up').waitFor();
  await expect
    .poll(async () => {
      await driver.post('/me/position', { lat: OZAR.lat, lng: OZAR.lng });
      return phone.byId('position').innerText();
    })
    .toMatch(/Last seen/);
});

describe.each(READERS)('in $language at $textScale', (reader) => {
  test('a lost race offers a call, and an untried action can be discarded offline', async () => {
    const { farmer, driver, trip, booking } = await confirmedLoad(server);
    const other = await bookShared(farmer, trip, 50);
    const phone = await openPhone({
      as: farmer,
      ...reader,
      path: `bookings/${booking.id}`,
      serviceWorker: true,
    });
    const { t } = phone;
    await savedOnPhone(phone, `["booking","${other.id}"]`);
    await phone.keptForOffline();
    await loseNetwork(phone);
    await cancelOpenBooking(phone);
    await phone.byId('pending-notice').waitFor();
    await auditScreen(phone, `offline-pending-${reader.language}`);

    await advance(driver, booking, 'picked_up');
    await phone.setOffline(false);
    const notice = phone.page.getByRole('alert').filter({ hasText: t('errors.already_picked_up') });
    await notice.getByRole('button', { name: /Test driver/ }).waitFor();

    await loseNetwork(phone);
    await phone.open(`bookings/${other.id}`);
    await phone.see(t('offline.banner.offline'));
    await cancelOpenBooking(phone);
    await phone.byId('pending-notice').waitFor();
    await phone.byId('offline-banner').click();
    await phone.byId('waiting-action').waitFor();
    await auditScreen(phone, `offline-waiting-${reader.language}`);

    await phone.byId('waiting-action').getByRole('button').click();
    await phone.tap(t('offline.discard'));
    await phone.tap(t('common.dismiss'));
    await phone.see(t('offline.emptyTitle'));
    await phone.setOffline(false);
    await phone.gone(t('offline.banner.offline'));
    expect((await farmer.get(`/bookings/${other.id}`)).status).toBe('confirmed');
  });
});
