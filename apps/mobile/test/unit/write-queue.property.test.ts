import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { idsOf, queueWorld, type Fault } from './support/queue-world';
import { book, cancel } from './support/requests';

const FAULTS: (Fault | null)[] = [null, null, 'lose_request', 'lose_reply', 'failing', 'busy'];
const STEPS = [
  'book',
  'book',
  'cancel',
  'discard',
  'restart',
  'network',
  'storage',
  'wait',
] as const;

const story = fc.record({
  steps: fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(20)), {
    minLength: 10,
    maxLength: 40,
  }),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 30 }),
  refused: fc.uniqueArray(fc.nat(20).map((n) => `key-${n}`)),
});

test('whatever happens, each saved action is applied once, in order, or else refused, discarded or called off unapplied', async () => {
  const property = fc.asyncProperty(story, async ({ steps, faults, refused }) => {
    const world = await queueWorld();
    world.faults = [...faults];
    world.judge = ({ id }) => (refused.includes(id) ? 'trip_closed' : null);
    const saved: string[] = [];
    const discarded: string[] = [];
    const order = new Map<string, string>();

    for (const [index, [step, pick]] of steps.entries()) {
      const target = world.snapshot.actions[pick % world.snapshot.actions.length];
      if (step === 'book' || (step === 'cancel' && target?.type === 'bookShared')) {
        const { status, id } = await world.submit(
          step === 'book' ? book(index + 1) : cancel(target!.id),
        );
        if (id) saved.push(id);
        if (id && step === 'cancel') order.set(id, target!.id);
        if (status === 'not_saved') expect(world.storageFull).toBe(true);
      }
      if (step === 'discard' && target && (await world.queue.discard(target.id)) === 'discarded')
        discarded.push(target.id);
      if (step === 'restart') await world.restart();
      if (step === 'network') world.setConnected(!world.connected);
      if (step === 'storage') world.storageFull = !world.storageFull;
      await world.pass(step === 'wait' ? 60_000 : 600);
    }

    world.storageFull = false;
    world.setConnected(true);
    for (let round = 0; round <= faults.length; round++) {
      await world.queue.retry();
      await settle();
    }

    const applied = world.applied.map(({ id }) => id);
    const shown = world.snapshot.refusals.map(({ action }) => action.id);
    expect(world.snapshot.actions).toEqual([]);
    const calledOff = [...order].filter(([, booking]) => !applied.includes(booking)).flat();
    const unapplied = [...shown, ...discarded, ...calledOff];
    expect(applied.filter((id) => unapplied.includes(id))).toEqual([]);
    expect(saved.filter((id) => ![...applied, ...unapplied].includes(id))).toEqual([]);
    const bookings = idsOf(world.applied.filter(({ type }) => type === 'bookShared'));
    expect(bookings).toEqual(saved.filter((id) => bookings.includes(id)));
    expect(applied.filter((id) => !saved.includes(id))).toEqual([]);
    for (const [cancellation, booking] of order) {
      if (applied.includes(cancellation))
        expect(applied.slice(0, applied.indexOf(cancellation))).toContain(booking);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 500 });
});
