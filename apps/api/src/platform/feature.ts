import type { Context } from './context';
import type { Api } from './http/api';
import type { ClientSocket } from './realtime';

/** Work on a timetable. It must be safe to run twice, and catch up after any gap. */
export interface Chore {
  name: string;
  cron: string;
  run(ctx: Context): Promise<void>;
}

/** What a feature adds to the server. */
export interface Feature {
  routes?(api: Api, ctx: Context): void;
  /** Runs for each signed-in socket. */
  socket?(socket: ClientSocket, ctx: Context): void;
  /** Runs in every process, the operator's commands included: create job queues here. */
  prepare?(ctx: Context): Promise<void>;
  /** Runs in servers only: start job workers here. */
  start?(ctx: Context): Promise<void>;
  chores?: Chore[];
}

/** One process of many takes each run. One is also queued now, in case every server was down. */
export async function startChore(ctx: Context, chore: Chore): Promise<void> {
  await ctx.jobs.createQueue(chore.name, { policy: 'stately' });
  await ctx.jobs.schedule(chore.name, chore.cron);
  await ctx.jobs.send(chore.name);
  await ctx.jobs.work(chore.name, { pollingIntervalSeconds: 15 }, () =>
    chore.run(ctx).catch((err: unknown) => {
      ctx.log.error({ err, chore: chore.name }, 'chore failed');
      throw err;
    }),
  );
}
