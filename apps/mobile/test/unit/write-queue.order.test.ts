import { describe, expect, test } from 'vitest';
import type { ActionRequest } from '../../src/offline/actions/inputs';
import { settle } from './support/manual-clock';
import { idsOf, queueWorld } from './support/queue-world';
import { accept, advance, book, cancel, cancelTrip, publish, rate } from './support/requests';

const rename: ActionRequest = { type: 'updateMe', input: { name: 'Sita' } };

describe('an action that is never answered while the API is up', () => {
  test.each(['lose_request', 'lose_reply', 'busy'] as const)(
    'is passed by nothing, across restarts too, and ends with one effect and no tap: %s',
    async (fault) => {
      const world = await queueWorld();
      world.curse = ({ id }) => (id === 'key-1' ? fault : null);
      for (const request of [cancel('a'), book(450), rename]) await world.submit(request);
      for (let start = 0; start < 5; start++) await world.restart();
      await world.passMinutes(10);
      expect(new Set(world.attempts.map(({ action }) => action.id))).toEqual(new Set(['key-1']));

      world.curse = () => null;
      await world.passMinutes(1);
      expect(idsOf(world.applied)).toEqual(['key-1', 'key-2', 'key-3']);
      expect(world.snapshot).toMatchObject({ actions: [], refusals: [] });
    },
  );

  test('lets the rest go once it is discarded', async () => {
    const world = await queueWorld();
    world.curse = ({ id }) => (id === 'key-1' ? 'lose_request' : null);
    for (const request of [book(1), book(2)]) await world.submit(request);
    expect(await world.queue.discard('key-1')).toBe('discarded');
    await settle();
    expect(idsOf(world.applied)).toEqual(['key-2']);
  });
});

describe('a start with no network', () => {
  test('is no attempt, and leaves the order and Discard as they were', async () => {
    const world = await queueWorld();
    world.setConnected(false);
    for (const request of [book(1), cancel('a'), book(450)]) await world.submit(request);
    for (let start = 0; start < 3; start++) await world.restart();
    expect(world.attempts).toEqual([]);
    expect(await world.queue.discard('key-1')).toBe('discarded');

    world.setConnected(true);
    await world.passMinutes(1);
    expect(idsOf(world.applied)).toEqual(['key-2', 'key-3']);
  });

  test('makes no attempt at a new action either', async () => {
    const world = await queueWorld(null, false);
    expect(await world.submit(book())).toMatchObject({ status: 'pending' });
    expect(world.attempts).toEqual([]);
  });
});

describe('an action that the server keeps failing on', () => {
  async function stuckOn(first: ActionRequest, second: ActionRequest) {
    const world = await queueWorld();
    world.judge = ({ id }) => (id === 'key-1' ? 'internal' : null);
    for (const request of [first, second]) await world.submit(request);
    await world.passMinutes(5);
    expect(world.snapshot.actions[0]).toMatchObject({ id: 'key-1', setAside: true });
    return world;
  }

  test.each<[string, ActionRequest, ActionRequest]>([
    ['its own record', advance('a', 'picked_up'), advance('a', 'in_transit')],
    ['the space that it frees', cancel('a'), book(450)],
    ['the space that it takes', book(400), book(450)],
    ['the hours of a hired vehicle', cancel('a'), accept('b')],
    ['the hours of a trip', cancelTrip('old'), publish()],
    ['a trip’s load', advance('a', 'picked_up'), cancelTrip('trip')],
    ['a vehicle’s trips', cancelTrip('old'), { type: 'deleteVehicle', input: { vehicleId: 'v' } }],
    ['the account’s standing', { type: 'cancelDeletion', input: {} }, book()],
  ])('holds back what depends on it through %s, until it is retried', async (_, first, second) => {
    const world = await stuckOn(first, second);
    expect(world.applied).toEqual([]);

    world.judge = () => null;
    await world.queue.retry();
    await settle();
    expect(idsOf(world.applied)).toEqual(['key-1', 'key-2']);
  });

  test.each<[string, ActionRequest, ActionRequest]>([
    ['another load’s stage', advance('a', 'picked_up'), advance('b', 'picked_up')],
    ['another booking’s cancellation', book(), cancel('b')],
    ['a setting', book(), rename],
    ['a booking, if it is only a rating', rate('a'), book()],
  ])('is passed by %s', async (_, first, second) => {
    expect(idsOf((await stuckOn(first, second)).applied)).toEqual(['key-2']);
  });
});
