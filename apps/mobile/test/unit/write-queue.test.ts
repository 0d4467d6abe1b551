import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { callFor } from '../../src/offline/actions';
import { settle } from './support/manual-clock';
import { queueWorld } from './support/queue-world';
import { advance, advanceAll, book, cancel } from './support/requests';

const idsOf = (actions: { id: string }[]) => actions.map(({ id }) => id);

describe('a new action', () => {
  test('is answered with its result when online, and leaves the queue', async () => {
    const world = await queueWorld();
    expect(await world.submit(book())).toEqual({
      status: 'applied',
      id: 'key-1',
      result: { id: 'key-1' },
    });
    expect(world.snapshot).toEqual({ actions: [], refusals: [], stalled: false, awaited: [] });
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
      await world.submit(cancel('key-1')),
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
    await world.submit(cancel(booking.id));
    const other = await world.submit(book(50));
    world.judge = ({ id }) => (id === booking.id ? 'capacity_exceeded' : null);
    world.setConnected(true);
    await world.passMinutes(1);
    await world.restart();

    expect(idsOf(world.applied)).toEqual([other.id]);
    expect(world.toasts).toEqual(['capacity_exceeded']);
    expect(world.snapshot.refusals).toMatchObject([
      { action: { form }, failure: { code: 'capacity_exceeded' }, followed: false },
      { action: { type: 'cancelBooking' }, followed: true },
    ]);
    await world.queue.dismiss([booking.id]);
    expect(world.snapshot.refusals).toHaveLength(1);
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

  test('that a waiting form shows leaves no notice, unless a race was lost', async () => {
    const world = await queueWorld();
    world.judge = ({ type }) => (type === 'bookShared' ? 'price_changed' : 'already_picked_up');
    const inPlace = { showsRefusal: () => true };
    expect(await world.submit(book(), inPlace)).toMatchObject({ error: { code: 'price_changed' } });
    await world.submit(cancel('a'), inPlace);
    expect(world.snapshot.refusals).toMatchObject([{ failure: { code: 'already_picked_up' } }]);
  });
});

describe('an action that keeps failing', () => {
  test('is set aside with its dependants while the rest are sent, and can be retried', async () => {
    const world = await queueWorld();
    world.judge = ({ id }) => (id === 'key-1' ? 'internal' : null);
    for (const request of [book(1), cancel('key-1'), book(2)]) await world.submit(request);
    await world.passMinutes(5);
    expect(idsOf(world.applied)).toEqual(['key-3']);
    expect(world.snapshot.actions).toMatchObject([{ setAside: true }, { attempted: false }]);

    world.judge = () => null;
    await world.queue.retry();
    await settle();
    expect(idsOf(world.applied)).toEqual(['key-3', 'key-1', 'key-2']);
  });
});

describe('an action that is never answered while the API is up', () => {
  test.each(['lose_request', 'lose_reply', 'busy'] as const)(
    'lets the rest pass but for its dependants, and ends with one effect and no tap: %s',
    async (fault) => {
      const world = await queueWorld();
      world.curse = ({ id }) => (id === 'key-1' ? fault : null);
      for (const request of [book(1), cancel('key-1'), book(2)]) await world.submit(request);
      await world.passMinutes(10);
      expect(world.snapshot.actions).toMatchObject([
        { id: 'key-1', setAside: false },
        { id: 'key-2', attempted: false },
      ]);

      world.curse = () => null;
      await world.passMinutes(1);
      expect(idsOf(world.applied)).toEqual(
        fault === 'lose_reply' ? ['key-1', 'key-3', 'key-2'] : ['key-3', 'key-1', 'key-2'],
      );
      expect(world.snapshot).toMatchObject({ actions: [], refusals: [] });
    },
  );

  test('gives way although the app is closed after each attempt', async () => {
    const world = await queueWorld();
    world.curse = ({ id }) => (id === 'key-1' ? 'lose_request' : null);
    await world.submit(book(1));
    await world.restart();
    await world.restart();
    await world.submit(book(2));
    expect(idsOf(world.applied)).toEqual(['key-2']);
  });

  test('takes turns with another such action', async () => {
    const world = await queueWorld();
    world.curse = () => 'lose_request';
    for (const request of [book(1), book(2)]) await world.submit(request);
    await world.passMinutes(10);
    world.curse = ({ id }) => (id === 'key-1' ? 'lose_request' : null);
    await world.passMinutes(2);
    expect(idsOf(world.applied)).toEqual(['key-2']);
  });

  test('keeps its place through a long time with no network', async () => {
    const world = await queueWorld();
    world.faults = ['lose_request'];
    await world.submit(book(1));
    world.setConnected(false);
    await world.submit(book(2));
    await world.passMinutes(60);
    world.setConnected(true);
    await world.passMinutes(1);
    expect(idsOf(world.applied)).toEqual(['key-1', 'key-2']);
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

describe('the stored format', () => {
  test('of version 1 is read, and gives the same calls as when it was written', async () => {
    const fixture = JSON.parse(
      readFileSync(new URL('fixtures/queue-format-1.json', import.meta.url), 'utf8'),
    );
    const world = await queueWorld(JSON.stringify(fixture.stored));
    expect(world.applied.map(callFor)).toEqual(fixture.calls);
    expect(world.snapshot.refusals).toEqual(fixture.stored.refusals);
  });

  test.each(['{"format":2,"actions":[],"refusals":[]}', '{"format":1,"act'])(
    'is put aside, not written over, when it cannot be read: %s',
    async (text) => {
      const world = await queueWorld(text);
      expect(await world.submit(book())).toMatchObject({ status: 'applied' });
      expect(world.unreadable).toBe(text);
    },
  );
});
