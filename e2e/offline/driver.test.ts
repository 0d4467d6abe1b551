import { expect, test } from 'vitest';
import { loseNetwork, savedOnPhone } from '../steps/offline';
import {
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  daysFromNow,
  LASALGAON,
  publishTrip,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

test('with no network a driver quotes, and takes five loads through every stage', async () => {
  const driver = await carrier(server, { base: LASALGAON });
  const trip = await publishTrip(server, driver);
  const loads = [];
  for (const number of [1, 2, 3, 4, 5]) {
    loads.push(await bookShared(await server.signIn({ name: `Farmer ${number}` }), trip, 100));
  }
  const trader = await server.signIn();
  const request = await requestFixed(server, trader, { pickupAt: daysFromNow(server, 4) });

  // Only the home screen is opened while there is a network.
  const phone = await openPhone({ as: driver, role: 'driver', serviceWorker: true });
  await savedOnPhone(phone, 'runSheet', request.id);
  await phone.keptForOffline();
  await loseNetwork(phone);

  await phone.open(`requests/${request.id}`);
  await phone.tap('Send quote');
  await phone.field('Your price').fill('1,650');
  await phone.tap('Send quote');
  await phone.see('1 waiting to send');

  await phone.open(`run-sheets/${trip.id}`);
  for (const index of loads.keys()) {
    await phone.byId('load').nth(index).getByRole('button', { name: 'Mark picked up' }).click();
    await phone.tap('Yes, loaded');
    await phone.see(`${index + 2} waiting to send`);
  }
  await phone.tap('Mark all 5 in transit');
  await phone.tap(/^Mark all 5 arrived/);
  await phone.see('8 waiting to send');
  await phone.page.reload();
  await phone.see('8 waiting to send');
  await auditScreen(phone, 'offline-run-sheet');
  for (const index of loads.keys()) {
    await phone.byId('load').nth(index).getByRole('button', { name: 'Complete delivery' }).click();
    await phone.field('Final amount').waitFor();
    await phone.tap('Complete delivery');
    await phone.see(`${index + 9} waiting to send`);
  }
  expect((await driver.get(`/bookings/${loads[0].id}`)).status).toBe('confirmed');

  await phone.setOffline(false);
  await phone.byId('offline-banner').waitFor({ state: 'detached' });
  await expect
    .poll(() => phone.byId('load').getByText('Delivered', { exact: true }).count())
    .toBe(5);
  for (const { events, finalAmount } of (await driver.get(`/trips/${trip.id}/run-sheet`))
    .bookings) {
    expect(events.map(({ stage }: { stage: string }) => stage)).toEqual([
      'confirmed',
      'picked_up',
      'in_transit',
      'arrived',
      'delivered',
    ]);
    expect(finalAmount).toBe(200);
  }
  expect((await trader.get(`/bookings/${request.id}`)).offers).toMatchObject([{ amount: 1650 }]);
});
