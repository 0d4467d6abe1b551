import { FIXED_HIRE, MINUTE_MS } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { outcomeOf } from '../support/client';
import {
  accept,
  cancel,
  newDistrict,
  northOf,
  preset,
  requestIds,
  reread,
} from '../support/district';
import { serverForFile } from '../support/file-server';
import { advance, daysFromNow, journey, onions, quote } from '../support/fixtures';

const server = await serverForFile();
server.clock.set('2030-06-03T10:00:00+05:30');

async function directRequest() {
  const district = await newDistrict(server);
  const { farmer, driver, ask } = district;
  const [chosen, other] = [await driver(), await driver()];
  const request = await ask({ vehicleId: chosen.vehicle.id, expectedAmount: 1400 });
  return {
    ...district,
    chosen,
    other,
    request,
    state: async () => (await reread(farmer, request)).request.direct.state,
    toAll: () => outcomeOf(farmer.post(`/bookings/${request.id}/broadcast`)),
  };
}

describe('nearby vehicles', () => {
  it('are those that can take the load, drivers used before first, with no number or plate', async () => {
    const { farm, market, farmer, driver, hire } = await newDistrict(server);
    const [near, known, busy] = [
      await driver({ base: northOf(farm, 2.4) }),
      await driver({ base: northOf(farm, 12) }),
      await driver(),
    ];
    await driver({ vehicle: { capacityKg: 300 } });
    await advance(known, await hire(known), 'delivered');
    await hire(busy);
    const query = { ...journey(farm, market), weightKg: 400, pickupAt: daysFromNow(server, 1) };
    const { items } = await farmer.get('/vehicles/nearby', query);
    expect(items).toMatchObject([
      { id: known.vehicle.id, usedBefore: true, distanceKm: 12, driver: { phone: null } },
      { id: near.vehicle.id, usedBefore: false, distanceKm: 2, presetAmount: 1400 },
    ]);
    expect(items[0]).not.toHaveProperty('regNo');
  });
});

describe('a direct request', () => {
  it('asks that driver alone, first in his list, and shows both numbers', async () => {
    const { farmer, chosen, other, request, ask } = await directRequest();
    const sooner = await ask({ pickupAt: daysFromNow(server, 1, '04:00') });
    expect(request.request.direct).toMatchObject({
      state: 'waiting',
      amount: 1400,
      driver: { phone: chosen.phone },
    });
    expect((await reread(chosen, request)).customer.phone).toBe(farmer.phone);
    expect([await requestIds(chosen), await requestIds(other)]).toEqual([
      [request.id, sooner.id],
      [sooner.id],
    ]);
    expect(await outcomeOf(quote(other, request))).toBe('not_found');
  });

  it('is confirmed by a preset, at the price shown even if the rates have risen', async () => {
    const { farmer, chosen, request } = await directRequest();
    await chosen.patch(`/vehicles/${chosen.vehicle.id}`, { presetRatePerKm: 40 });
    expect(await preset(chosen, request)).toMatchObject({ status: 'accepted', amount: 1400 });
    expect(await reread(farmer, request)).toMatchObject({
      status: 'confirmed',
      fareEstimate: 1400,
    });
  });

  it('treats a quote as an ordinary offer', async () => {
    const { farmer, chosen, request, state } = await directRequest();
    const counter = await quote(chosen, request, 1700);
    expect(await state()).toBe('countered');
    expect(await accept(farmer, counter)).toMatchObject({
      status: 'confirmed',
      fareEstimate: 1700,
    });
  });

  it('can go to everyone at once after a rejection, which its driver cannot turn into a yes', async () => {
    const { farmer, chosen, other, request, state, toAll } = await directRequest();
    await chosen.post(`/bookings/${request.id}/decline`);
    expect(await state()).toBe('declined');
    expect(await outcomeOf(preset(chosen, request))).toBe('request_closed');
    expect(await toAll()).toBe('ok');
    expect([await requestIds(chosen), await requestIds(other)]).toEqual([[], [request.id]]);
    expect((await preset(other, request)).status).toBe('pending');
    expect((await reread(other, request)).customer.phone).toBeNull();
    expect((await reread(farmer, request)).request.direct).toBeNull();
  });

  it("can go to everyone after 15 minutes' silence, and then only the customer confirms", async () => {
    const { chosen, request, state, toAll } = await directRequest();
    server.clock.advance(15 * MINUTE_MS - 1);
    expect(await toAll()).toBe('ask_too_soon');
    server.clock.advance(1);
    expect([await state(), await toAll()]).toEqual(['unanswered', 'ok']);
    expect((await preset(chosen, request)).status).toBe('pending');
  });

  it('is refused for a changed price, a small or busy vehicle, or a resting driver', async () => {
    const { other, ask, hire } = await directRequest();
    const direct = (fields = {}) => outcomeOf(ask({ vehicleId: other.vehicle.id, ...fields }));
    expect(await direct({ expectedAmount: 1300 })).toBe('price_changed');
    expect(await direct({ items: onions(1001) })).toBe('vehicle_too_small');
    await hire(other);
    expect(await direct()).toBe('vehicle_busy');
    await other.patch('/me/driver', { available: false });
    expect(await direct({ pickupAt: daysFromNow(server, 3) })).toBe('driver_unavailable');
  });

  it('is limited to 20 in an Indian day, cancelled ones included', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const { vehicle } = await driver();
    const direct = () => ask({ vehicleId: vehicle.id });
    for (let sent = 0; sent < FIXED_HIRE.directRequestsPerDay; sent++)
      await cancel(farmer, await direct());
    expect(await outcomeOf(direct())).toBe('too_many_direct_requests');
    server.clock.set(daysFromNow(server, 1, '00:00'));
    expect(await outcomeOf(direct())).toBe('ok');
  });
});
