import type { User } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import type { ActionRequest } from '../../src/offline/actions/inputs';
import { CACHE_CHARACTERS, withinBudget } from '../../src/offline/cache/cache-budget';
import { Viewer } from '../../src/offline/views/viewer';
import { advance, advanceAll, book, cancel } from './support/requests';

const USER = { id: 'me', name: 'Test farmer', phone: '+919876543210' } as User;

function viewerOf(requests: ActionRequest[], clockOffsetMs = 0) {
  const actions = requests.map((request, index) => ({
    ...request,
    id: `key-${index}`,
    queuedAt: 0,
    attempted: false,
    setAside: false,
  }));
  return new Viewer({ actions, refusals: [] }, USER, clockOffsetMs);
}

const [unsent] = viewerOf([book(700)]).unsent('booking');
const confirmed = { ...unsent!, id: 'a', status: 'confirmed' as const };

test('a queued booking shows its fare, and is not confirmed', () => {
  expect(unsent).toMatchObject({
    id: 'key-0',
    status: 'requested',
    unsent: true,
    fareEstimate: 1400,
    weightKg: 700,
  });
});

test('a queued booking is not shown twice when the server already lists it', () => {
  expect(viewerOf([book()]).unsent('booking', [{ id: 'key-0' }])).toEqual([]);
});

test('a queued cancellation chains on a queued booking', () => {
  const [booking] = viewerOf([book(), cancel('key-0')]).unsent('booking');
  expect(booking).toMatchObject({ status: 'requested', expectedStatus: 'cancelled' });
  expect(booking!.pending).toHaveLength(2);
});

test('queued stages chain, at the time of the server, and leave the status alone', () => {
  const at = '2027-01-06T01:00:00.000Z';
  const viewer = viewerOf(
    [advance('a', 'picked_up'), advanceAll(['a', 'b'], 'in_transit')],
    Date.parse(at),
  );
  expect(viewer.booking(confirmed)).toMatchObject({
    status: 'confirmed',
    expectedStatus: 'in_transit',
    pendingStages: [
      { stage: 'picked_up', at },
      { stage: 'in_transit', at },
    ],
  });
});

test('a queued stage does not bring a cancelled booking back', () => {
  const view = viewerOf([advance('a', 'picked_up')]).booking({ ...confirmed, status: 'cancelled' });
  expect(view).toMatchObject({ expectedStatus: 'cancelled', pendingStages: [] });
});

test('the stored cache stays within its budget, and gives up history before an old live booking', () => {
  const entry = (id: string, status: string, dataUpdatedAt: number) => ({
    queryKey: ['booking', id],
    state: { dataUpdatedAt, data: { ...confirmed, status, note: 'क'.repeat(500) } },
  });
  const history = Array.from({ length: 2000 }, (_, index) =>
    entry(`${index}`, 'delivered', index + 1),
  );
  const kept = withinBudget([...history, entry('live', 'confirmed', 0)] as never);
  expect(JSON.stringify(kept).length).toBeLessThanOrEqual(CACHE_CHARACTERS + 1);
  expect(kept.slice(0, 2).map(({ queryKey }) => queryKey[1])).toEqual(['live', '1999']);
});
