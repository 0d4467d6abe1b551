import { describe, expect, test } from 'vitest';
import { EMPTY_QUEUE } from '../../src/store/queue.store';
import { settle } from './support/manual-clock';
import { idsOf, queueWorld } from './support/queue-world';
import { accept, advance, advanceAll, book, cancel, rate } from './support/requests';

describe('a new action', () => {
  test('is answered with its result when online, and leaves the queue', async () => {
    const world = await queueWorld();
    expect(await world.submit(book())).toEqual({
      status: 'applied',
      id: 'key-1',
      result: { id: 'key-1' },
    });
    expect(world.snapshot).toEqual(EMPTY_QUEUE);
  });

  test('is stored before its first attempt, and is pending if no answer comes', async () => {
    const world = await queueWorld();
    world.faults = ['hang'];
    const outcome = world.submit(book());
    await settle();
    expect(JSON.parse(world.stored!).actions).toMatchObject([{ id: 'key-1', attempted: true }]);
    await world.pass(8000);
    expect(await outcome).toEqual({ status: 'pending', id: 'key-1' });
  });

  test('fails, and is never sent, when storage is full', async () => {
    const world = await queueWorld();
    world.storageFull = true;
    expect(await world.submit(book())).toMatchObject({ status: 'not_saved' });
    await world.passMinutes(2);
    expect(world.snapshot.actions).toEqual([]);
    expect(world.attempts).toEqual([]);
  });

  test.each([true, false])('has one effect on a double tap (online: %s)', async (online) => {
    const world = await queueWorld();
    world.setConnected(online);
    const [first, second] = await Promise.all([world.submit(book()), world.submit(book())]);
    expect([second, await world.submit(book())]).toEqual([first, first]);
    world.setConnected(true);
    await world.passMinutes(1);
    expect(world.applied).toHaveLength(1);
  });

  test.each(['refused', 'discarded', 'cancelled'])(
    'is a new try, however soon it comes, once the same one was %s',
    async (end) => {
      const world = await queueWorld(null, false);
      await world.submit(book());
      if (end === 'discarded') await world.queue.discard('key-1');
      if (end === 'cancelled') await world.submit(cancel('key-1'));
      world.judge = ({ id }) => (id === 'key-1' ? 'price_changed' : null);
      world.setConnected(true);
      await world.queue.retry();
      await settle();
      expect(await world.submit(book())).toMatchObject({ status: 'applied' });
    },
  );

  test('is a second booking when the same load is booked again later', async () => {
    const world = await queueWorld();
    await world.submit(book());
    await world.pass(3000);
    await world.submit(book());
    expect(world.applied).toHaveLength(2);
  });
});

describe('replay', () => {
  test('sends all that was pending, in order, after the app is killed', async () => {
    const world = await queueWorld();
    world.setConnected(false);
    const pending = [
      await world.submit(book(1)),
      await world.submit(book(2)),
      await world.submit(cancel('a')),
    ];
    await world.pass(90_000);
    world.setConnected(true);
    await world.restart();
    expect(idsOf(world.applied)).toEqual(idsOf(pending));
    expect(world.attempts.map(({ waitedMs }) => waitedMs)).toEqual([90_000, 90_000, 90_000]);
  });

  test.each(['lose_request', 'lose_reply', 'busy', 'unauthorized'] as const)(
    'keeps an action however often it meets %s',
    async (fault) => {
      const world = await queueWorld();
      world.faults = Array(12).fill(fault);
      expect(await world.submit(book())).toMatchObject({ status: 'pending' });
      await world.passMinutes(13);
      expect(world.attempts).toHaveLength(13);
      expect(world.applied).toHaveLength(1);
      expect(world.snapshot).toMatchObject({ actions: [], refusals: [] });
    },
  );

  test('loses nothing when two browser tabs share the queue', async () => {
    const world = await queueWorld();
    world.setConnected(false);
    const otherTab = await world.open();
    await world.submit(book(1));
    await otherTab.submit(book(2));
    await world.submit(book(3));
    expect(idsOf(JSON.parse(world.stored!).actions)).toEqual(['key-1', 'key-2', 'key-3']);
  });
});

describe('a refusal', () => {
  test('drops what depends on it, keeps the form across a restart, and lets the rest carry on', async () => {
    const world = await queueWorld();
    const form = { route: 'ItemEntry', draft: { name: 'items', values: { kg: '६००' } } };
    world.setConnected(false);
    const booking = await world.submit(book(600), { form });
    await world.submit(rate(booking.id));
    const other = await world.submit(book(50));
    world.judge = ({ id }) => (id === booking.id ? 'capacity_exceeded' : null);
    world.setConnected(true);
    await world.passMinutes(1);
    await world.restart();

    expect(idsOf(world.applied)).toEqual([other.id]);
    expect(world.toasts).toEqual(['capacity_exceeded']);
    expect(world.snapshot.refusals).toMatchObject([
      { action: { form }, failure: { code: 'capacity_exceeded' }, followed: false },
      { action: { type: 'rateBooking' }, followed: true },
    ]);
    await world.queue.dismiss([booking.id]);
    expect(world.snapshot.refusals).toHaveLength(1);
    expect(world.snapshot.neverMade).toEqual([booking.id]);
  });

  test('of one pickup does not hold back the other loads', async () => {
    const world = await queueWorld();
    world.setConnected(false);
    for (const request of [
      advance('a', 'picked_up'),
      advance('b', 'picked_up'),
      advanceAll(['a', 'b'], 'in_transit'),
      advance('a', 'arrived'),
      advance('b', 'arrived'),
    ]) {
      await world.submit(request);
    }
    world.judge = ({ id }) => (id === 'key-1' ? 'booking_ended' : null);
    world.setConnected(true);
    await world.passMinutes(1);
    expect(idsOf(world.applied)).toEqual(['key-2', 'key-3', 'key-5']);
  });

  test('goes when the person does the same step again and it succeeds', async () => {
    const world = await queueWorld();
    world.judge = ({ id }) => (['key-1', 'key-2'].includes(id) ? 'offer_expired' : null);
    for (const request of [accept('a'), accept('b'), accept('a', 'another')])
      await world.submit(request);
    expect(world.snapshot.refusals).toMatchObject([{ action: accept('b') }]);
  });

  test('that a waiting form shows leaves no notice, unless a race was lost', async () => {
    const world = await queueWorld();
    world.judge = ({ type }) => (type === 'bookShared' ? 'price_changed' : 'already_picked_up');
    const inPlace = { showsRefusal: () => true };
    expect(await world.submit(book(), inPlace)).toMatchObject({ error: { code: 'price_changed' } });
    await world.submit(cancel('a'), inPlace);
    expect(world.snapshot.refusals).toMatchObject([{ failure: { code: 'already_picked_up' } }]);
  });
});

describe('discarding', () => {
  test('whose answer is lost ends in a notice, not in silence', async () => {
    const world = await queueWorld();
    world.faults = ['lose_request', 'lose_reply'];
    const { id } = await world.submit(book());
    expect(await world.queue.discard(id)).toBe('unreachable');
    await world.passMinutes(1);
    expect(world.applied).toEqual([]);
    expect(world.snapshot.refusals).toMatchObject([{ failure: { code: 'write_discarded' } }]);
  });

  test('needs no network for an action that was never tried', async () => {
    const world = await queueWorld();
    world.setConnected(false);
    const { id } = await world.submit(book());
    await world.restart();
    expect(await world.queue.discard(id)).toBe('discarded');
    world.setConnected(true);
    await world.passMinutes(1);
    expect(world.attempts).toEqual([]);
  });

  test.each([
    ['lose_request', 'discarded', 0],
    ['lose_reply', 'already_applied', 1],
  ] as const)('after %s waits for the word of the server: %s', async (fault, outcome, effects) => {
    const world = await queueWorld();
    world.faults = [fault];
    const { id } = await world.submit(book());
    world.setConnected(false);
    expect(await world.queue.discard(id)).toBe('unreachable');
    world.setConnected(true);
    expect(await world.queue.discard(id)).toBe(outcome);
    await world.passMinutes(1);
    expect(world.applied).toHaveLength(effects);
    expect(world.snapshot.actions).toEqual([]);
  });
});
