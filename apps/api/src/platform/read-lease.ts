import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from './database';

/**
 * A server may search its memory for this long after it last asked the database what had changed.
 * A write that a search could see waits as long between its commit and its reply, so no
 * acknowledged write is missed.
 */
export const READ_LEASE_MS = 2;

/** Whether this transaction has so far changed anything that a search could see. */
export async function hasChangedSearches(transaction: Db): Promise<boolean> {
  const { rows } = await sql<{ changed: boolean }>`
    select current_setting('search.changed', true) = 'yes' as changed`.execute(transaction);
  return rows[0]?.changed === true;
}

export async function outwaitReadLeases(): Promise<void> {
  const until = performance.now() + READ_LEASE_MS;
  // A timer can fire up to a millisecond early.
  while (performance.now() <= until) await sleep(1);
}
