import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rural-cargo/shared';
import { describe, expect, test } from 'vitest';
import { addOnions, openHire, seeStatus, startJourney } from '../steps/customer';
import {
  cancelOpenBooking,
  loseNetwork,
  restartWithClockOff,
  savedOnPhone,
} from '../steps/offline';
import { addOwnVehicle } from '../steps/owner';
import {
  advance,
  appForFile,
  auditScreen,
  carrier,
  confirmedLoad,
  daysFromNow,
  publishTrip,
  READERS,
} from '../support';

const { server, openPhone } = await appForFile();

describe.each(READERS)('in $language at $textScale', (reader) => {
  const { language } = reader;
  const places: [string, string] | undefined = language === 'mr' ? ['लासलगाव', 'नाशिक'] : undefined;

  test('a load booked and cancelled with no network is never sent, and its screen says so', async () => {
    server.clock.advance(3 * DAY_MS);
    const driver = await carrier(server);
    const trip = await publishTrip(server, driver);
    const farmer = await server.signIn();
    const phone = await openPhone({ as: farmer, ...reader, serviceWorker: true });
    const { t } = phone;
    await startJourney(phone, 'shared', places);
    await phone.byId('match').waitFor();
    await savedOnPhone(phone, trip.id);
    await phone.keptForOffline();
    await loseNetwork(phone);
    await phone.open();
    await openHire(phone, 'shared');
    await phone.byId('match').click();
    await addOnions(phone, '4');
    await phone.tap(t('load.items.submit'));
    await seeStatus(phone, t('common.pending'));
    await phone.page.reload();

    await cancelOpenBooking(phone);
    await phone.see(t('offline.calledOff'));
    await phone.see(t('offline.neverMade.title'));
    await phone.page.reload();
    await phone.setOffline(false);
    await phone.byId('offline-banner').waitFor({ state: 'detached' });
    await phone.see(t('offline.neverMade.title'));
    expect(await phone.text(t('common.notLoaded')).count()).toBe(0);
    await auditScreen(phone, `called-off-${language}`);
    await phone.tap(t('offline.neverMade.back'));
    await phone.button(t('common.menu')).waitFor();
    expect((await farmer.get('/bookings')).items).toEqual([]);
    expect((await driver.get('/bookings', { as: 'driver' })).items).toEqual([]);
  });

  test('unsent settings and unreadable entries are named, and the rest of the queue is sent', async () => {
    const farmer = await server.signIn();
    const phone = await openPhone({ as: farmer, ...reader, path: 'settings', serviceWorker: true });
    const { t } = phone;
    await phone.keptForOffline();
    await loseNetwork(phone);
    await phone.tap(t('account.settings.changeName'));
    await phone.field(t('account.name')).fill('Sitabai Jadhav');
    await phone.tap(t('common.save'));
    await phone.page.getByRole('switch', { name: t('account.preference.offerSms') }).click();
    await phone.see(t('offline.banner.waiting', { total: 2 }));

    await phone.page.evaluate((key) => {
      const queue = JSON.parse(localStorage.getItem(key)!);
      const [entry] = queue.actions;
      queue.actions.unshift({ ...entry, type: 'shareLoad' }, { ...entry, type: 'cancelBooking' });
      localStorage.setItem(key, JSON.stringify({ ...queue, format: 2 }));
    }, `queue:${farmer.id}`);
    await phone.page.reload();
    await phone.see(t('offline.banner.refused', { total: 2 }));
    await phone.byId('offline-banner').click();
    await phone.see(t('offline.setting.name', { name: 'Sitabai Jadhav' }));
    await phone.see(t('offline.setting.off', { what: t('account.preference.offerSms') }));
    await phone.see(t('offline.action.cancelBooking'));
    await auditScreen(phone, `waiting-unreadable-${language}`);

    await phone.setOffline(false);
    await phone.gone(t('offline.waitingSection'));
    expect(await farmer.get('/me')).toMatchObject({
      name: 'Sitabai Jadhav',
      preferences: { offerSms: false },
    });
    for (const title of [t('offline.unreadable.title'), t('offline.action.cancelBooking')]) {
      expect(await phone.text(t('offline.emptyTitle')).count()).toBe(0);
      await phone.tap(`${t('offline.discard')}: ${title}`);
      await phone.tap(t('offline.discard'));
      await phone.gone(title);
    }
    await phone.see(t('offline.emptyTitle'));
  });

  test('a clock reset by years is warned of, and "Tomorrow" is still tomorrow', async () => {
    const farmer = await server.signIn();
    const phone = await openPhone({ as: farmer, ...reader, serviceWorker: true });
    const { t } = phone;
    await savedOnPhone(phone, 'bookings');
    await phone.keptForOffline();
    await loseNetwork(phone);
    await restartWithClockOff(phone, -10 * 365 * DAY_MS);
    await phone.see(t('offline.clock.title'));
    await startJourney(phone, 'fixed', places);
    await addOnions(phone, '4');
    await phone.see(t('offline.clock.title'));
    await auditScreen(phone, `clock-reset-${language}`);
    await phone.tap(t('customer.request.send'));
    await seeStatus(phone, t('common.pending'));

    await phone.setOffline(false);
    await phone.gone(t('offline.clock.title'));
    await expect
      .poll(async () => (await farmer.get('/bookings')).items)
      .toMatchObject([{ pickupAt: daysFromNow(server, 1) }]);
  });
});

test('a vehicle added and deleted with no network is never sent', async () => {
  const owner = await server.signIn({ roles: ['owner'] });
  const phone = await openPhone({ as: owner, role: 'owner', path: 'vehicles' });
  await savedOnPhone(phone, '["vehicles"]');
  await loseNetwork(phone);
  await addOwnVehicle(phone, 'MH 15 QQ 4321');
  await phone.see('1 waiting to send');
  await phone.byId('vehicle-card').click();
  await phone.tap(phone.t('owner.vehicle.delete'));
  await phone.tap(phone.t('common.delete'));
  await phone.see(phone.t('offline.calledOff'));
  await phone.button('Add a vehicle').waitFor();
  await phone.gone('1 waiting to send');

  await phone.setOffline(false);
  await phone.byId('offline-banner').waitFor({ state: 'detached' });
  expect((await owner.get('/vehicles')).items).toEqual([]);
});

test('a stage tapped on a slow clock keeps its time when the clock is corrected', async () => {
  const { driver, booking } = await confirmedLoad(server);
  server.clock.set(daysFromNow(server, 1));
  const tapped = server.clock.now().getTime();
  const errorMs = tapped - Date.now();
  const phone = await openPhone({
    as: driver,
    role: 'driver',
    path: `jobs/${booking.id}`,
    serviceWorker: true,
  });
  await phone.keptForOffline();
  await restartWithClockOff(phone, errorMs - 5 * HOUR_MS);
  await phone.button('Mark picked up').waitFor();
  await phone.page.waitForFunction(
    (offset) => Math.abs(JSON.parse(localStorage.clock).state.offsetMs - offset) < 60_000,
    5 * HOUR_MS,
  );
  await loseNetwork(phone);
  await phone.tap('Mark picked up');
  await phone.tap('Yes, loaded');
  await phone.see('1 waiting to send');

  server.clock.advance(HOUR_MS);
  await restartWithClockOff(phone, errorMs + HOUR_MS);
  await phone.see('1 waiting to send');
  await phone.setOffline(false);
  await phone.byId('offline-banner').waitFor({ state: 'detached' });
  const pickup = async () => (await driver.get(`/bookings/${booking.id}`)).events[1];
  await expect.poll(pickup).toBeDefined();
  expect(Math.abs(Date.parse((await pickup()).at) - tapped)).toBeLessThan(MINUTE_MS);
});

test('a refusal goes with its booking, but not before the farmer has seen it', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: farmer, path: `bookings/${booking.id}` });
  await seeStatus(phone, 'Confirmed');
  await loseNetwork(phone);
  await cancelOpenBooking(phone);
  await phone.see('1 waiting to send');
  await advance(driver, booking, 'delivered');

  await phone.setOffline(false);
  await seeStatus(phone, 'Delivered');
  await phone.see('1 did not go through');
  await phone.see('Not done: Cancel the booking');
  await phone.tap('Back');
  await phone.button('Menu').waitFor();
  await phone.byId('offline-banner').waitFor({ state: 'detached' });
});
