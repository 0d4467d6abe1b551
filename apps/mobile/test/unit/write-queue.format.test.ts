import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { callFor } from '../../src/offline/actions';
import { cluesIn } from '../../src/offline/queue/queue-format';
import { idsOf, queueWorld } from './support/queue-world';
import { book, cancel } from './support/requests';

/** Written by the first release. Add to it when a new action is released, and never change it. */
const fixture = JSON.parse(
  readFileSync(new URL('fixtures/queue-format-1.json', import.meta.url), 'utf8'),
);
const RELEASED_ACTION_TYPES = 30;

const entry = (request: object, id: string) => ({
  id,
  queuedAt: 1000,
  attempted: false,
  setAside: false,
  ...request,
});
const [first, last] = [entry(cancel('a'), 'first'), entry(book(), 'last')];

describe('a queue that the first release stored', () => {
  test('opens whole, and every action makes the call that it made then', async () => {
    const { snapshot } = await queueWorld(JSON.stringify(fixture.stored), false);
    expect(new Set(snapshot.actions.map(({ type }) => type)).size).toBe(RELEASED_ACTION_TYPES);
    // As text, because the server knows a repeat by its exact body.
    expect(snapshot.actions.map((action) => JSON.stringify(callFor(action)))).toEqual(
      fixture.calls.map((call: object) => JSON.stringify(call)),
    );
    expect(snapshot).toMatchObject({ refusals: fixture.stored.refusals, unreadable: [] });
  });

  test('is sent in order and dated by the phone’s clock, but for a booking that it cancels', async () => {
    const world = await queueWorld(JSON.stringify(fixture.stored), false);
    world.setConnected(true);
    await world.pass(60_000);
    expect(idsOf(world.applied)).toEqual(idsOf(fixture.stored.actions).slice(2));
    expect(new Set(world.attempts.map(({ waitedMs }) => waitedMs))).toEqual(new Set([60_000]));
  });
});

describe('what cannot be read', () => {
  test.each<[string, unknown]>([
    ['an unknown action', entry({ type: 'shareLoad', input: {} }, 'odd')],
    ['a name that every object has', entry({ type: 'toString', input: {} }, 'odd')],
    ['no input', entry({ type: 'cancelBooking' }, 'odd')],
    ['no record', entry({ type: 'cancelBooking', input: {} }, 'odd')],
    ['no drop', entry({ ...book(), input: { ...book().input, drop: null } }, 'odd')],
    ['items that are no list', entry({ ...book(), input: { ...book().input, items: {} } }, 'odd')],
    ['no time', entry({ ...cancel('b'), queuedAt: 'noon' }, 'odd')],
    ['no key', { ...cancel('b'), queuedAt: 0, attempted: false }],
    ['null', null],
  ])('is kept and shown while the rest is sent: %s', async (_, odd) => {
    const stored = { format: 1, actions: [first, odd, last], refusals: [] };
    const world = await queueWorld(JSON.stringify(stored));
    await world.submit(book(7));
    await world.restart();
    expect(idsOf(world.applied)).toEqual(['first', 'last', 'key-1']);
    expect(world.snapshot.unreadable).toEqual([JSON.stringify(odd)]);
  });

  test('in a refusal costs no action', async () => {
    const refusals = [{ action: entry({ type: 'shareLoad', input: {} }, 'odd') }];
    const world = await queueWorld(JSON.stringify({ format: 1, actions: [first], refusals }));
    expect(idsOf(world.applied)).toEqual(['first']);
    expect(world.snapshot.unreadable).toHaveLength(1);
  });

  test('in another format is only the part that is not understood', async () => {
    const stored = { format: 2, actions: [first, last], parked: [entry(cancel('b'), 'odd')] };
    const world = await queueWorld(JSON.stringify(stored));
    expect(idsOf(world.applied)).toEqual(['first', 'last']);
    expect(world.snapshot.unreadable).toEqual([JSON.stringify({ parked: stored.parked })]);
  });

  test.each(['{"format":1,"act', '{"format":3,"outbox":[]}', '[]'])(
    'is never written over, and goes only when the person removes it: %s',
    async (text) => {
      const world = await queueWorld(text);
      expect(await world.submit(book())).toMatchObject({ status: 'applied' });
      await world.restart();
      expect(world.snapshot.unreadable).toEqual([text]);
      await world.queue.removeUnreadable(text);
      await world.restart();
      expect(world.snapshot.unreadable).toEqual([]);
    },
  );

  test('is named and dated as far as it can be', () => {
    const texts = [JSON.stringify(entry({ type: 'cancelBooking' }, 'a')), '{"type":"x"}', '{"ty'];
    expect(texts.map(cluesIn)).toEqual([{ type: 'cancelBooking', queuedAt: 1000 }, {}, {}]);
  });

  test('because storage will not open is reported, left alone, and sent once it does', async () => {
    const world = await queueWorld(null, false);
    await world.submit(book());
    world.storageLocked = true;
    world.setConnected(true);
    await world.restart();
    expect(world.snapshot).toMatchObject({ actions: [], outOfReach: true });
    expect(await world.submit(book(2))).toMatchObject({ status: 'not_saved' });

    world.storageLocked = false;
    await world.passMinutes(1);
    expect(idsOf(world.applied)).toEqual(['key-1']);
    expect(world.snapshot.outOfReach).toBe(false);
  });
});
