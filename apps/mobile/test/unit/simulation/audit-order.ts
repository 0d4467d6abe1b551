import type { Trip } from '@rural-cargo/shared/wire';
import assert from 'node:assert/strict';
import type { SimulatedPhone } from './phone';

export function auditOrder({ saved, applied }: SimulatedPhone) {
  const asTapped = [...saved.keys()].filter((id) => applied.has(id));
  assert.deepEqual([...applied.keys()], asTapped, 'An action overtook an earlier one');
}

/** Replays her taps on a trip that only she books: a load is refused only while another is on it. */
export function auditSpace({ saved, applied, refused }: SimulatedPhone, trip: Trip) {
  const live = new Set<string>();
  for (const [id, { type, input }] of saved) {
    if (type === 'cancelBooking' && applied.has(id)) live.delete(input.bookingId);
    if (type !== 'bookShared' || input.match.id !== trip.id) continue;
    if (applied.has(id)) live.add(id);
    if (refused.get(id) === 'capacity_exceeded')
      assert.ok(live.size > 0, 'A booking was refused the space that its farmer had freed');
  }
}
