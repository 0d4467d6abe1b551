import { expect, test } from 'vitest';
import { serverForFile } from './support/file-server';
import {
  advance,
  carrier,
  confirmedLoad,
  LASALGAON,
  quote,
  requestFixed,
} from './support/fixtures';

const server = await serverForFile();

test('a shared load goes from booking to invoice', async () => {
  const { driver, farmer, trip, booking } = await confirmedLoad(server);
  expect(booking).toMatchObject({
    status: 'confirmed',
    fareEstimate: 200,
    driver: { phone: driver.phone },
  });
  expect(await driver.get(`/trips/${trip.id}/run-sheet`)).toMatchObject({
    trip: { freeKg: 400 },
    bookings: [{ id: booking.id, customer: { phone: farmer.phone } }],
  });
  await advance(driver, booking, 'delivered', 2400);
  const { items } = await farmer.get('/bookings', { when: 'past' });
  expect(items[0].events).toHaveLength(5);
  expect(items[0].invoices).toContainEqual(expect.objectContaining({ kind: 'final', total: 2400 }));
});

test('a fixed request goes from offers to a job', async () => {
  const [first, second] = [
    await carrier(server, { base: LASALGAON }),
    await carrier(server, { base: LASALGAON }),
  ];
  const farmer = await server.signIn();
  const booking = await requestFixed(server, farmer);
  expect(await first.get('/requests')).toMatchObject({
    unanswered: 1,
    items: [{ id: booking.id }],
  });
  await quote(first, booking, 1400);
  const preset = await second.post(`/bookings/${booking.id}/offers`, { kind: 'preset' });
  expect(preset.amount).toBeCloseTo(20 * booking.request.roadKm + 0.5 * 400);
  const confirmed = await farmer.post(`/offers/${preset.id}/accept`);
  expect(confirmed).toMatchObject({
    status: 'confirmed',
    driverId: second.id,
    fareEstimate: preset.amount,
  });
  expect((await first.get('/offers')).items).toMatchObject([{ status: 'rejected' }]);
});
