import { describe, expect, test } from 'vitest';
import type { ActionRequest } from '../../src/offline/actions/inputs';
import { idsOf, queueWorld } from './support/queue-world';
import {
  accept,
  askFixed,
  book,
  cancel,
  cancelTrip,
  publish,
  publishWeekly,
} from './support/requests';

const addVehicle: ActionRequest = {
  type: 'createVehicle',
  input: {
    regNo: 'MH15AB1234',
    type: 'tempo',
    capacityKg: 900,
    presetRatePerKm: 20,
    presetRatePerKg: 1,
  },
};
const invite = (vehicleId: string): ActionRequest => ({
  type: 'assignDriver',
  input: { vehicleId, phone: '+919876543210' },
});
const removeDriver: ActionRequest = { type: 'removeDriver', input: { vehicleId: 'vehicle' } };

/** Queues the requests with no network and a restart after each, and then sends them. */
async function sentAfter(requests: ActionRequest[]) {
  const world = await queueWorld(null, false);
  let status;
  for (const request of requests) {
    ({ status } = await world.submit(request));
    await world.restart();
  }
  world.setConnected(true);
  await world.passMinutes(1);
  expect(world.snapshot).toMatchObject({ actions: [], refusals: [] });
  return { status, sent: world.attempts.map(({ action }) => action), ...world.snapshot };
}

describe('before any attempt', () => {
  test.each<[string, ActionRequest[], string[]]>([
    ['a booking', [book(), cancel('key-1')], ['key-1']],
    ['a request', [askFixed(), cancel('key-1')], ['key-1']],
    [
      'an offer',
      [
        { type: 'sendOffer', input: { bookingId: 'a', offer: { kind: 'custom', amount: 900 } } },
        { type: 'withdrawOffer', input: { bookingId: 'a', offerId: 'key-1' } },
      ],
      [],
    ],
    [
      'an edited trip',
      [
        publish(),
        { type: 'updateTrip', input: { tripId: 'key-1', change: { capacityKg: 400 } } },
        cancelTrip('key-1'),
      ],
      ['key-1'],
    ],
    [
      'a schedule',
      [publishWeekly(), { type: 'deleteSchedule', input: { scheduleId: 'key-1' } }],
      ['key-1'],
    ],
    [
      'a vehicle with a driver and a trip',
      [
        addVehicle,
        invite('key-1'),
        publish('key-1'),
        { type: 'deleteVehicle', input: { vehicleId: 'key-1' } },
      ],
      ['key-1', 'key-3'],
    ],
  ])('%s that is made and ended sends nothing', async (_, requests, neverMade) => {
    expect(await sentAfter(requests)).toMatchObject({ status: 'called_off', sent: [], neverMade });
  });

  test('what was queued in between is still sent', async () => {
    const { sent } = await sentAfter([book(1), book(2), cancel('key-1'), book(3)]);
    expect(idsOf(sent)).toEqual(['key-2', 'key-4']);
  });

  test.each<[string, ActionRequest, ActionRequest]>([
    ['an acceptance', accept('a'), cancel('a')],
    ['asking everyone', { type: 'broadcastRequest', input: { bookingId: 'a' } }, cancel('a')],
    ['an invitation', invite('vehicle'), removeDriver],
  ])('of %s and its undoing, only the undoing is sent', async (_, step, undoing) => {
    expect((await sentAfter([step, undoing])).sent).toMatchObject([undoing]);
  });

  test('a driver is still assigned if a trip needs him', async () => {
    const { sent } = await sentAfter([invite('vehicle'), publish('vehicle'), removeDriver]);
    expect(sent).toHaveLength(3);
  });

  test('cancelling a request that replaces another cancels that other', async () => {
    const { sent } = await sentAfter([askFixed({ replaces: 'old' }), cancel('key-1')]);
    expect(sent).toMatchObject([cancel('old')]);
  });

  test('a pair that is already stored is dropped on opening', async () => {
    const actions = [book(), cancel('stored-0')].map((request, index) => ({
      ...request,
      id: `stored-${index}`,
      queuedAt: 0,
      attempted: false,
      setAside: false,
    }));
    const world = await queueWorld(JSON.stringify({ format: 1, actions, refusals: [] }), false);
    expect(world.snapshot).toMatchObject({ actions: [], neverMade: ['stored-0'] });
  });

  test('a cancellation that cannot be stored leaves the booking, and says so', async () => {
    const world = await queueWorld(null, false);
    await world.submit(book());
    world.storageFull = true;
    expect(await world.submit(cancel('key-1'))).toMatchObject({ status: 'not_saved' });
    expect(idsOf(world.snapshot.actions)).toEqual(['key-1']);
  });
});

describe('after an attempt', () => {
  test.each([
    ['lose_request', []],
    ['lose_reply', ['key-1', 'key-2']],
  ] as const)('that met %s, the server’s word decides', async (fault, applied) => {
    const world = await queueWorld();
    world.faults = [fault];
    await world.submit(book());
    world.setConnected(false);
    expect(await world.submit(cancel('key-1'))).toMatchObject({ status: 'pending' });
    await world.restart();
    world.setConnected(true);
    await world.passMinutes(1);
    expect(idsOf(world.applied)).toEqual(applied);
    expect(world.snapshot).toMatchObject({ actions: [], refusals: [] });
  });

  test('cancelling a booking that is stuck clears both', async () => {
    const world = await queueWorld();
    world.judge = () => 'internal';
    await world.submit(book());
    await world.passMinutes(5);
    expect(await world.submit(cancel('key-1'))).toMatchObject({ status: 'called_off' });
    expect(world.snapshot).toMatchObject({ actions: [], neverMade: ['key-1'] });
  });
});
