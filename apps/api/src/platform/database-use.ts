import type { Mode } from './config';
import type { Db } from './database';
import { OperatorError } from './errors';

declare module './database' {
  interface Tables {
    databaseUses: { mode: Mode };
  }
}

const CLASHES: Partial<Record<Mode, { with: Mode; message: string }>> = {
  production: {
    with: 'demo',
    message: 'This database holds the demo’s sample data. Give production a database of its own.',
  },
  demo: {
    with: 'production',
    message: 'This database is used by production. The demo needs one of its own.',
  },
};

/** Keeps sample drivers and real farmers out of one database. */
export async function claimDatabase(db: Db, mode: Mode): Promise<void> {
  const uses = await db.selectFrom('databaseUses').select('mode').execute();
  const clash = CLASHES[mode];
  if (clash && uses.some((use) => use.mode === clash.with)) throw new OperatorError(clash.message);
  await db
    .insertInto('databaseUses')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
