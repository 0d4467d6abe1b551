import { FIXED_HIRE } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { addOnions, seeStatus, startJourney } from '../steps/customer';
import { sendQuote } from '../steps/driver';
import { askDirectly, chooseType } from '../steps/hire';
import {
  advance,
  appForFile,
  carrier,
  LASALGAON,
  PUNE,
  quote,
  requestFixed,
  type Carrier,
  type Phone,
} from '../support';

const { server, openPhone } = await appForFile();

async function askAndWait(phone: Phone, driverName: string) {
  await askDirectly(phone, driverName);
  await phone.see(`Waiting for ${driverName} to answer.`);
}

async function atNearbyVehicles(journey: [string, string]) {
  const farmer = await server.signIn({ name: 'Test farmer' });
  const phone = await openPhone({ as: farmer });
  await startJourney(phone, 'fixed', journey);
  await addOnions(phone, '8');
  await chooseType(phone, 'tempo');
  await phone.tap('Choose a vehicle myself');
  return { farmer, phone };
}

const driverPhone = (as: Carrier) => openPhone({ as, role: 'driver' });

test('a direct booking is accepted at the price shown, rated, and its driver booked again', async () => {
  const driver = await carrier(server, { base: LASALGAON, profile: { name: 'Driver 1' } });
  const cab = await driverPhone(driver);
  const { farmer, phone } = await atNearbyVehicles(['Lasalgaon', 'Nashik']);
  const [price = ''] = /₹[\d,.]+/.exec(await phone.byId('nearby-vehicle').innerText()) ?? [];
  await askAndWait(phone, 'Driver 1');
  await phone.button('Call Driver 1').waitFor();

  await cab.text('Only for you').click();
  await cab.tap(`Accept preset · ${price}`);
  await seeStatus(phone, 'Confirmed');
  await phone.tap('Track this booking');
  expect(await phone.byId('bill').innerText()).toContain(price);

  const [booking] = (await farmer.get('/bookings')).items;
  await advance(driver, booking, 'delivered');
  await phone.choose('4 stars');
  await phone.tap('Send rating');
  await phone.see('You gave 4 stars');
  await phone.tap('Book this driver again');
  await phone.tap("See Driver 1's price");
  await expect
    .poll(() => phone.byId('nearby-vehicle').innerText())
    .toMatch(/4\.0 \(1\).*You hired before/s);
});

test('a declined direct booking goes to every nearby vehicle with one tap', async () => {
  const driver = (name: string) => carrier(server, { base: PUNE, profile: { name } });
  const [first, second] = [
    await driverPhone(await driver('Driver 2')),
    await driverPhone(await driver('Driver 3')),
  ];
  const { phone } = await atNearbyVehicles(['Pune', 'Baramati']);
  await askAndWait(phone, 'Driver 2');

  await first.text('Only for you').click();
  await first.tap('Reject');
  await first.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await phone.see('Driver 2 declined.');
  await second.see('No requests right now.');

  await phone.tap('Send to all nearby vehicles');
  await phone.see('Waiting for drivers.');
  await second.byId('booking-card').click();
  await sendQuote(second.page, '2,400');
  await phone.tap('Accept ₹2,400 from Driver 3');
  await phone.tap('Confirm');
  await phone.see('Your booking with Driver 3 is confirmed.');
  expect(await phone.byId('booking-hero').innerText()).toContain('₹2,400');
});

test("silence, a counter-offer and its expiry each show by the server's clock", async () => {
  const base = { label: 'Kolhapur', lat: 16.6956, lng: 74.2317 };
  const driver = await carrier(server, { base, profile: { name: 'Driver 4' } });
  await carrier(server, { base });
  const farmer = await server.signIn();
  const request = await requestFixed(server, farmer, {
    pickup: base,
    vehicleId: driver.vehicle.id,
  });
  const path = `bookings/${request.id}`;

  server.clock.advance(FIXED_HIRE.directAnswerMs);
  const phone = await openPhone({ as: farmer, path });
  await phone.see('Driver 4 has not answered.');
  await quote(driver, request, 9000);
  await phone.see('Driver 4 has quoted another price.');
  await phone.see(/^(1 h 5\d min|2 h) left$/);
  await phone.tap('Send to all nearby vehicles');
  await phone.see('Preset offers');

  server.clock.advance(FIXED_HIRE.offerLifeMs);
  await phone.open(path);
  await phone.byId('offer').getByText('Expired').waitFor();
  expect(await phone.button(/^Accept/).count()).toBe(0);
  await phone.tap('Ask again');
  await phone.button('Ask again').waitFor({ state: 'detached' });
  await phone.see('Waiting for drivers.');
});
