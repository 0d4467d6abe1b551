import { hasEnded, isOpenRequest } from '@rural-cargo/shared';
import type { Booking, Trip } from '@rural-cargo/shared/wire';
import { useQueue } from '../store/queue.store';
import { linksOf } from './actions';
import type { RecordCache } from './cache/record-cache';
import type { QueueState, Refusal } from './queue/types';
import type { WriteQueue } from './queue/write-queue';

/** `at` is by the server's clock, where the record says. */
type End = { at?: number } | null;

function endOfBooking({ status, driverId, events }: Booking): End {
  // A driver whose request went to another sees it confirmed, with no driver.
  const wentToAnother = !isOpenRequest(status) && !driverId;
  if (!hasEnded(status) && !wentToAnother) return null;
  const event = hasEnded(status) ? events.find(({ stage }) => stage === status) : undefined;
  return { at: event && Date.parse(event.at) };
}

function endOfRecord(name: string, cache: RecordCache, { actions }: QueueState): End {
  const [kind, id = ''] = name.split(':');
  if (kind === 'booking') {
    const booking = cache.booking(id);
    return booking ? endOfBooking(booking) : null;
  }
  if (kind === 'trip') {
    const status = cache.client.getQueryData<Trip>(['trip', id])?.status;
    return status === 'completed' || status === 'cancelled' ? {} : null;
  }
  if (kind !== 'vehicle' && kind !== 'schedule') return null;
  const listed = cache.client.getQueryData<{ id: string }[]>([`${kind}s`]);
  return listed && ![...listed, ...actions].some((record) => record.id === id) ? {} : null;
}

/** One that came with its record's end, or after it, is news until the person has seen it. */
function isOutlived({ action, seen, at }: Refusal, cache: RecordCache, state: QueueState): boolean {
  const { touches, provides } = linksOf(action);
  const [name] = touches;
  // A record that was never made has no end, and its refusal holds the form.
  if (!name || provides.includes(name)) return false;
  const end = endOfRecord(name, cache, state);
  return !!end && (!!seen || (at !== undefined && end.at !== undefined && end.at > at));
}

/** Dismisses each refusal when its record ends. Returns a function that stops it. */
export function dismissEndedRefusals(cache: RecordCache, queue: WriteQueue): () => void {
  const dismissed = new Set<string>();
  const check = (): void => {
    const state = useQueue.getState();
    const ids = state.refusals
      .filter((refusal) => !dismissed.has(refusal.action.id) && isOutlived(refusal, cache, state))
      .map(({ action }) => action.id);
    for (const id of ids) dismissed.add(id);
    if (ids.length > 0) void queue.dismiss(ids);
  };
  const stops = [cache.client.getQueryCache().subscribe(check), useQueue.subscribe(check)];
  check();
  return () => stops.forEach((stop) => stop());
}
