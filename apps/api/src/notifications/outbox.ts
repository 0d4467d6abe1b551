import { CHANNELS, type Channel } from '@rural-cargo/shared';
import { fromKysely, type Job, type JobResult, type QueueOptions } from 'pg-boss';
import { perServer, type Context, type Tx } from '../platform/context';
import { groupBy } from '../platform/rows';
import { selectNotifications, type NotificationRow } from './notifications.sql';
import { RowNotifier } from './notifier';

/** A job names its rows and nothing else, so the queue holds no personal data. */
interface Parcel {
  ids: string[];
}

/** A queue for each channel, so that a gateway that hangs holds up no push. */
const queueOf = (channel: Channel): string => `send-${channel}`;

const QUEUE_OPTIONS: QueueOptions = {
  // Doubling from 2 seconds, the tries span about half an hour.
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 600,
  // How the job of a server that died is found.
  heartbeatSeconds: 10,
  deleteAfterSeconds: 3600,
};

const workerIds = perServer(() => new Map<Channel, string>());

export async function createOutbox(ctx: Context): Promise<void> {
  for (const channel of CHANNELS) await ctx.jobs.createQueue(queueOf(channel), QUEUE_OPTIONS);
}

export async function postToOutbox(tx: Tx, channel: Channel, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.jobs.send(queueOf(channel), { ids } satisfies Parcel, { db: fromKysely(tx.db) });
  const workerId = workerIds(tx).get(channel);
  if (workerId) tx.afterCommit(() => tx.jobs.notifyWorker(workerId));
}

/** One person's messages leave in order. Gives the ids of those to try again. */
async function deliverInOrder(ctx: Context, rows: NotificationRow[]): Promise<string[]> {
  const toRetry: string[] = [];
  for (const row of rows) {
    const notifier = new RowNotifier(ctx, row);
    const status = await notifier.send(row.userId, row.text, row.channel);
    if (status === 'failed' && notifier.worthRetrying) toRetry.push(row.id);
  }
  return toRetry;
}

async function deliver(ctx: Context, jobs: Job<Parcel>[]): Promise<JobResult[]> {
  const rows = await selectNotifications(
    ctx.db,
    jobs.flatMap((job) => job.data.ids),
  );
  const due = rows.filter((row) => row.channel === 'push' || row.status !== 'sent');
  const byReader = [...groupBy(due, (row) => row.userId ?? row.phone).values()];
  const results = await Promise.all(byReader.map((ofOne) => deliverInOrder(ctx, ofOne)));
  const toRetry = new Set(results.flat());
  return jobs.map(({ id, data }) => ({
    id,
    status: data.ids.some((rowId) => toRetry.has(rowId)) ? 'failed' : 'completed',
  }));
}

export async function startOutbox(ctx: Context): Promise<void> {
  for (const channel of CHANNELS) {
    const workerId = await ctx.jobs.work<Parcel>(
      queueOf(channel),
      { batchSize: 50, burstWhenBatchFull: true, pollingIntervalSeconds: 1, perJobResults: true },
      (jobs) => deliver(ctx, jobs),
    );
    workerIds(ctx).set(channel, workerId);
  }
}
