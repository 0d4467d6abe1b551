import { HOUR_MS } from '@rural-cargo/shared';
import { it } from 'vitest';
import { setBookingsUsed } from '../../apps/api/test/support/allowance';
import {
  addVehicle,
  advance,
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  daysFromNow,
  LASALGAON,
  NASHIK,
  publishTrip,
  quote,
  READERS,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

it.for(READERS)("the driver's screens in $language", async (reader) => {
  const pickup = reader.language === 'en' ? LASALGAON : NASHIK;
  const drop = reader.language === 'en' ? NASHIK : LASALGAON;
  const driver = await carrier(server, { base: pickup });
  await addVehicle(driver, { capacityKg: 1500 });
  const farmer = await server.signIn({ name: 'चाचणी शेतकरी उत्पादक कंपनी मर्यादित' });
  const ask = (days: number, fields = {}) =>
    requestFixed(server, farmer, { pickup, drop, pickupAt: daysFromNow(server, days), ...fields });

  const trip = await publishTrip(server, driver, {
    departAt: new Date(server.clock.now().getTime() + HOUR_MS).toISOString(),
  });
  await bookShared(farmer, trip);
  await advance(driver, await bookShared(farmer, trip), 'picked_up');
  await advance(driver, await bookShared(farmer, trip), 'picked_up');
  const job = await ask(2);
  await farmer.post(`/offers/${(await quote(driver, job)).id}/accept`, {});
  await advance(driver, job, 'arrived');
  const quoted = await ask(3);
  await quote(driver, quoted);
  const open = await ask(4, { note: 'Gate 2, behind the temple' });
  const direct = await ask(5, { vehicleId: driver.vehicle.id });
  await setBookingsUsed(server, driver, 95);

  const phone = await openPhone({ as: driver, role: 'driver', ...reader });
  const audit = (name: string) => auditScreen(phone, `driver-${name}-${reader.language}`);
  await audit('home');
  await phone.tap(new RegExp(phone.t('driver.area.coverage')));
  await audit('coverage');

  const screens = {
    request: `requests/${open.id}`,
    quote: `requests/${open.id}/quote`,
    'direct-request': `requests/${direct.id}`,
    'quoted-request': `requests/${quoted.id}`,
    offers: 'sent-offers',
    jobs: 'jobs',
    job: `jobs/${job.id}`,
    delivery: `jobs/${job.id}/complete`,
    subscription: 'subscription',
    'run-sheet': `run-sheets/${trip.id}`,
  };
  for (const [name, path] of Object.entries(screens)) {
    await phone.open(path);
    await audit(name);
  }
  await phone.tap(phone.t('driver.runSheet.release'));
  await audit('release');

  const newcomer = await openPhone({ as: await server.signIn({ roles: ['driver'] }), ...reader });
  await newcomer.see(phone.t('driver.home.noVehicle'));
  await auditScreen(newcomer, `driver-first-home-${reader.language}`);
});
