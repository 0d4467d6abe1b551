import { ALLOWANCE, FIXED_HIRE } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { setBookingsUsed } from '../support/allowance';
import { outcomeOf } from '../support/client';
import { accept, cancel, newDistrict, preset, requestIds, reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import { daysFromNow, journey, quote, type Carrier } from '../support/fixtures';

const server = await serverForFile();

/** A direct request to the district's only truck. */
async function askedTruck(vehicleType: string) {
  const district = await newDistrict(server);
  const truck = await district.driver({ vehicle: { type: 'truck' } });
  const tempo = await district.driver();
  const request = await district.ask({ vehicleType, vehicleId: truck.vehicle.id });
  const sendToAll = (body?: object) =>
    district.farmer.post(`/bookings/${request.id}/broadcast`, body);
  const decline = () => truck.post(`/bookings/${request.id}/decline`);
  return { ...district, truck, tempo, request, sendToAll, decline };
}

test('sending to all asks the type that she first chose', async () => {
  const { farmer, tempo, request, sendToAll, decline } = await askedTruck('tempo');
  await decline();
  expect((await sendToAll()).request).toMatchObject({ vehicleTypes: ['truck', 'tempo'], asked: 2 });
  expect(await requestIds(tempo)).toEqual([request.id]);
  expect((await accept(farmer, await preset(tempo, request))).vehicle.type).toBe('tempo');
});

test.each(['declines', 'is silent'])(
  'when the only truck %s, she hears that there is none, and adds a type',
  async (answer) => {
    const { farm, market, farmer, request, sendToAll, decline } = await askedTruck('truck');
    if (answer === 'declines') await decline();
    else server.clock.advance(FIXED_HIRE.directAnswerMs);
    expect(await outcomeOf(sendToAll())).toBe('nobody_to_ask');
    expect((await reread(farmer, request)).request.direct).not.toBeNull();
    const { types } = await farmer.get('/requests/preview', {
      ...journey(farm, market),
      bookingId: request.id,
    });
    expect(types).toMatchObject([{ able: 1 }, { able: 0 }, { able: 0 }]);
    expect((await sendToAll({ vehicleTypes: ['tempo'] })).request.asked).toBe(2);
  },
);

test('picking another driver ends the first request, unless that has been taken', async () => {
  const { farmer, truck, tempo, request, ask } = await askedTruck('truck');
  const tooHeavy = [{ name: 'Onion', quantity: 20, unit: 'quintal', weightKg: 2000 }];
  const instead = { vehicleId: tempo.vehicle.id, replaces: request.id };
  expect(await outcomeOf(ask({ ...instead, items: tooHeavy }))).toBe('vehicle_too_small');
  expect(await outcomeOf(ask(instead, await server.signIn()))).toBe('not_found');
  expect((await reread(farmer, request)).status).toBe('requested');
  const second = await ask(instead);
  expect(await outcomeOf(preset(truck, request))).toBe('request_closed');
  await preset(tempo, second);
  const third = ask({ vehicleId: truck.vehicle.id, replaces: second.id });
  expect(await outcomeOf(third)).toBe('request_closed');
  expect((await reread(farmer, second)).status).toBe('confirmed');
});

test('a driver who is busy then, or has no allowance, cannot come and sets no price', async () => {
  const { farm, market, farmer, driver, hire, ask } = await newDistrict(server);
  const cheap = { vehicle: { presetRatePerKm: 1 } };
  await hire(await driver(cheap));
  await setBookingsUsed(server, await driver(cheap), ALLOWANCE.freeBookings);
  await driver();
  const query = { ...journey(farm, market), weightKg: 400, pickupAt: daysFromNow(server, 1) };
  expect((await farmer.get('/requests/preview', query)).types[0]).toMatchObject({
    recipients: 3,
    able: 1,
    presetRange: { low: 1400, high: 1400 },
  });
  expect((await ask()).fareEstimate).toBe(1400);
});

test('a village and its own market are a drive apart', async () => {
  const { farm, driver, ask } = await newDistrict(server);
  const { vehicle } = await driver({ vehicle: { presetRatePerKg: 0 } });
  const request = await ask({ drop: { ...farm, label: 'Market yard' }, vehicleId: vehicle.id });
  expect(request).toMatchObject({ fareEstimate: 40, request: { roadKm: 2 } });
});

test.each([
  ['released', { status: 'withdrawn', endReason: 'booking_released' }],
  ['cancelled', { status: 'rejected', endReason: 'booking_cancelled' }],
])(
  "a hire that is %s ends the winner's offer, and changes nothing for the loser",
  async (end, state) => {
    const { farmer, driver, ask } = await newDistrict(server);
    const [winner, loser] = [await driver(), await driver()];
    const request = await ask();
    const offer = await quote(winner, request);
    await quote(loser, request);
    await accept(farmer, offer);
    await (end === 'released'
      ? winner.post(`/bookings/${request.id}/release`, { reason: 'other' })
      : cancel(farmer, request));
    expect((await winner.get('/offers')).items).toMatchObject([state]);
    expect(await outcomeOf(accept(farmer, offer))).toBe('request_closed');
    expect(await reread(loser, request)).toMatchObject({
      status: 'confirmed',
      cancellation: null,
      offers: [{ status: 'rejected', endReason: 'other_chosen' }],
    });
  },
);

test.each<[string, (owner: Carrier) => Promise<unknown>]>([
  ['is deleted', (owner) => owner.delete(`/vehicles/${owner.vehicle.id}`)],
  ['loses its driver', (owner) => owner.delete(`/vehicles/${owner.vehicle.id}/driver`)],
  ['goes off the road', (owner) => owner.patch(`/vehicles/${owner.vehicle.id}`, { active: false })],
  ['belongs to a closing account', (owner) => owner.post('/me/deletion')],
])('a direct request is declined at once if its vehicle %s', async (_, act) => {
  const { farmer, truck, request } = await askedTruck('truck');
  await act(truck);
  expect((await reread(farmer, request)).request.direct.state).toBe('declined');
  expect((await farmer.get('/notifications', { channel: 'push' })).items).toMatchObject([
    { text: expect.stringContaining('Ask other vehicles') },
  ]);
});

test('a direct request is declined, once, when its driver gives those hours to another', async () => {
  const { farmer, truck, request, ask } = await askedTruck('truck');
  const direct = { vehicleId: truck.vehicle.id };
  const later = await ask({ ...direct, pickupAt: daysFromNow(server, 2) });
  await preset(truck, await ask(direct, await server.signIn()));
  for (let run = 0; run < 2; run++) await server.runChore('decline-for-busy-drivers');
  const stateOf = async (asked: { id: string }) =>
    (await reread(farmer, asked)).request.direct.state;
  expect([await stateOf(request), await stateOf(later)]).toEqual(['declined', 'waiting']);
  expect((await farmer.get('/notifications', { channel: 'push' })).items).toHaveLength(1);
});
