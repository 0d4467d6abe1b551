import { hasEnded, isOpenRequest } from '@rural-cargo/shared';
import type { Booking, Trip } from '@rural-cargo/shared/wire';
import { ApiError } from '../services/api-error';
import { useConnection } from '../store/connection.store';
import { useQueue } from '../store/queue.store';
import { linksOf } from './actions';
import { queries } from './cache/queries';
import type { OneQuery } from './cache/query-kinds';
import type { RecordCache } from './cache/record-cache';
import { wasNeverMade } from './queue/queue-state';
import type { Refusal } from './queue/types';
import type { WriteQueue } from './queue/write-queue';

/** `at` is by the server's clock, where the record says. */
type End = { at?: number } | null;

interface Watched {
  query: OneQuery<unknown>;
  end: End;
}

function endOfBooking({ status, driverId, events }: Booking): End {
  // A driver whose request went to another sees it confirmed, with no driver.
  if (!hasEnded(status)) return !isOpenRequest(status) && !driverId ? {} : null;
  const event = events.find(({ stage }) => stage === status);
  return { at: event && Date.parse(event.at) };
}

function endOfTrip({ status }: Trip): End {
  return status === 'completed' || status === 'cancelled' ? {} : null;
}

/** Null for a record that has no end: the person's own, or one that the server does not have. */
function recordOf({ action }: Refusal, cache: RecordCache): Watched | null {
  const [kind, id] = linksOf(action).touches[0]?.split(':') ?? [];
  const queue = useQueue.getState();
  if (!id || wasNeverMade(queue, id) || queue.actions.some((maker) => maker.id === id)) return null;

  const watch = <Data>(query: OneQuery<Data>, endOf: (data: Data) => End): Watched => {
    const { data, error } = cache.client.getQueryState<Data>(query.queryKey) ?? {};
    if (error instanceof ApiError && error.code === 'not_found') return { query, end: {} };
    return { query, end: data ? endOf(data) : null };
  };
  const endInList = (list: { id: string }[]): End =>
    list.some((one) => one.id === id) ? null : {};
  if (kind === 'booking') return watch(queries.booking(cache, id), endOfBooking);
  if (kind === 'trip') return watch(queries.trip(cache, id), endOfTrip);
  if (kind === 'vehicle') return watch(queries.vehicles(), endInList);
  return kind === 'schedule' ? watch(queries.schedules(), endInList) : null;
}

/** One that came with its record's end, or after it, is news until the person has seen it. */
function isOutlived(refusal: Refusal, cache: RecordCache): boolean {
  const end = recordOf(refusal, cache)?.end;
  return !!end && (!!refusal.seen || (end.at ?? 0) > (refusal.at ?? Infinity));
}

/** Dismisses each refusal when its record ends. Returns a function that stops it. */
export function dismissEndedRefusals(cache: RecordCache, queue: WriteQueue): () => void {
  const dismissed = new Set<string>();
  const dismiss = (): void => {
    const ids = useQueue
      .getState()
      .refusals.filter((refusal) => !dismissed.has(refusal.action.id) && isOutlived(refusal, cache))
      .map(({ action }) => action.id);
    for (const id of ids) dismissed.add(id);
    if (ids.length > 0) void queue.dismiss(ids);
  };
  // A record can end while the app is closed, and then no list of live work mentions it again.
  const fetchStale = (): void => {
    if (!useConnection.getState().online) return;
    for (const record of useQueue.getState().refusals.map((refusal) => recordOf(refusal, cache))) {
      if (record && !record.end)
        void cache.client.prefetchQuery({ ...record.query, staleTime: Infinity });
    }
  };

  const stops = [
    useQueue.subscribe(dismiss),
    useConnection.subscribe(fetchStale),
    cache.client.getQueryCache().subscribe((event) => {
      if (event.type === 'updated') (event.action.type === 'invalidate' ? fetchStale : dismiss)();
    }),
  ];
  dismiss();
  fetchStale();
  return () => stops.forEach((stop) => stop());
}
