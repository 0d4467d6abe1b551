import { MINUTE_MS } from '@rural-cargo/shared';
import { decodePolyline } from '@rural-cargo/shared/geo';
import { describe, expect, it } from 'vitest';
import { connect, outcomeOf } from '../support/client';
import { reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import {
  advance,
  bookShared,
  carrier,
  confirmedLoad,
  LASALGAON,
  NASHIK,
  publishTrip,
} from '../support/fixtures';

const server = await serverForFile();
server.clock.set('2030-06-03T10:00:00+05:30');

const fixAt = ({ lat, lng }: { lat: number; lng: number }, ageMs = 0) => ({ lat, lng, ageMs });

describe("a driver's position", () => {
  it("goes from his socket to the booking's room, with the nearest place", async () => {
    const { driver, farmer, booking } = await confirmedLoad(server);
    const [atWheel, atFarm] = [await connect(driver), await connect(farmer)];
    expect(await atFarm.socket.emitWithAck('booking:join', booking.id)).toEqual({ ok: true });
    atWheel.socket.emit('driver:position', { lat: 'here' });
    atWheel.socket.emit('driver:position', fixAt(LASALGAON));
    await expect
      .poll(() => atFarm.events('driver:position'))
      .toMatchObject([
        {
          bookingId: booking.id,
          lat: LASALGAON.lat,
          near: { label: expect.stringContaining('Lasalgaon') },
        },
      ]);
    for (const { socket } of [atWheel, atFarm]) socket.close();
  });

  it('keeps its age, and is never replaced by an older one', async () => {
    const { driver, farmer, booking } = await confirmedLoad(server);
    server.clock.advance(30 * MINUTE_MS);
    await driver.post('/me/position', fixAt(NASHIK, 5 * MINUTE_MS));
    await driver.post('/me/position', fixAt(LASALGAON, 10 * MINUTE_MS));
    expect((await reread(farmer, booking)).position).toMatchObject({
      lat: NASHIK.lat,
      at: new Date(+server.clock.now() - 5 * MINUTE_MS).toISOString(),
    });
  });

  it('is shown only while the booking is live', async () => {
    const { driver, farmer, trip, booking } = await confirmedLoad(server);
    await driver.post('/me/position', fixAt(NASHIK));
    server.clock.advance(MINUTE_MS);
    const next = await bookShared(farmer, trip);
    expect(next.position).toBeNull();

    const { socket, events } = await connect(farmer);
    for (const { id } of [booking, next]) await socket.emitWithAck('booking:join', id);
    await advance(driver, booking, 'delivered');
    await driver.post('/me/position', fixAt(LASALGAON));
    await expect.poll(() => events('driver:position')).toMatchObject([{ bookingId: next.id }]);
    expect((await reread(farmer, booking)).position).toBeNull();
    socket.close();
  });

  it('is not kept for a driver with no job, nor taken from outside India', async () => {
    const driver = await carrier(server);
    await driver.post('/me/position', fixAt(NASHIK));
    const booking = await bookShared(await server.signIn(), await publishTrip(server, driver));
    expect(booking.position).toBeNull();
    expect(await outcomeOf(driver.post('/me/position', { lat: 0, lng: 0 }))).toBe(
      'invalid_request',
    );
  });
});

it("gives a booking's route as its trip's line", async () => {
  const { farmer, booking } = await confirmedLoad(server);
  const { polyline } = await farmer.get(`/bookings/${booking.id}/route`);
  expect(decodePolyline(polyline)).toEqual(
    [LASALGAON, NASHIK].map(({ lat, lng }) => ({ lat, lng })),
  );
});
