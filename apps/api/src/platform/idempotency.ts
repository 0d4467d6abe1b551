import { DAY_MS } from '@rural-cargo/shared';
import type { Problem } from '@rural-cargo/shared/wire';
import { shifted } from './clock';
import { transact, type Context, type Tx } from './context';
import { Refusal } from './errors';
import type { Json } from './sql';

type Outcome = { result: unknown } | { refusal: Problem };

declare module './database' {
  interface Tables {
    idempotencyKeys: {
      userId: string;
      key: string;
      fingerprint: string | null;
      /** Null only inside the transaction that claimed the key. */
      outcome: Json<Outcome | null> | null;
      createdAt: Date;
    };
  }
}

interface WriteKey {
  userId: string;
  key: string;
  /** Of the request. Null on a key that was discarded unseen. */
  fingerprint: string | null;
}

const KEY_LIFE_MS = 180 * DAY_MS;

/** Waits for a transaction that holds the same key. False if the key is already taken. */
async function claim(ctx: Context, key: WriteKey, outcome?: Outcome): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('idempotencyKeys')
    .values({ ...key, outcome: JSON.stringify(outcome), createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

async function storedOutcome(ctx: Context, key: WriteKey): Promise<Outcome> {
  const { fingerprint, outcome } = await ctx.db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'outcome'])
    .where('userId', '=', key.userId)
    .where('key', '=', key.key)
    .$narrowType<{ outcome: Outcome }>()
    .executeTakeFirstOrThrow();
  const differs = fingerprint && key.fingerprint && fingerprint !== key.fingerprint;
  return differs ? { refusal: new Refusal('key_reused').problem } : outcome;
}

/** A refusal is stored too: a late duplicate must not apply what the person saw refused. */
async function settleAsRefused(ctx: Context, key: WriteKey, refusal: Refusal): Promise<Outcome> {
  const outcome = { refusal: refusal.problem };
  return (await claim(ctx, key, outcome)) ? outcome : storedOutcome(ctx, key);
}

/** Runs the work at most once for the key, and gives every caller the first outcome. */
export async function runOnce(
  ctx: Context,
  key: WriteKey,
  work: (tx: Tx) => Promise<unknown>,
): Promise<Outcome> {
  try {
    return await transact(ctx, async (tx) => {
      if (!(await claim(tx, key))) return storedOutcome(tx, key);
      const outcome = { result: await work(tx) };
      await tx.db
        .updateTable('idempotencyKeys')
        .set({ outcome: JSON.stringify(outcome) })
        .where('userId', '=', key.userId)
        .where('key', '=', key.key)
        .execute();
      return outcome;
    });
  } catch (error) {
    if (error instanceof Refusal) return settleAsRefused(ctx, key, error);
    throw error;
  }
}

/** True if the key was applied. If not, it is closed so that it never can be. */
export async function discardKey(ctx: Context, userId: string, key: string): Promise<boolean> {
  const unseen = { userId, key, fingerprint: null };
  return 'result' in (await settleAsRefused(ctx, unseen, new Refusal('write_discarded')));
}

export async function forgetOldKeys(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', shifted(ctx.clock.now(), -KEY_LIFE_MS))
    .execute();
}
