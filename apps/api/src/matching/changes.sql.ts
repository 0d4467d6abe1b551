import { sql } from 'kysely';
import type { Database, Db } from '../platform/database';

/** A point in the database's history. A snapshot also names the transactions still open at it. */
export interface Bookmark {
  epoch: string;
  snapshot: string;
}

interface Changes {
  snapshot: string;
  subjects: string[];
}

// Transactions that were open at the bookmark or began after it, so a late commit is not missed.
// The upper bound changes no answer; it keeps the planner on the index.
const CHANGES_SINCE = {
  name: 'search-changes',
  text: `select pg_current_snapshot()::text as snapshot,
      array(select subject from search_changes
        where xid = any(array(select pg_snapshot_xip($2)))
          or xid >= pg_snapshot_xmax($2) and xid < pg_snapshot_xmax(pg_current_snapshot())
      ) as subjects
    from search_epoch where id = $1 and forgotten_through < pg_snapshot_xmin($2)`,
};

export async function takeBookmark(db: Db): Promise<Bookmark> {
  await sql`insert into search_epoch default values on conflict do nothing`.execute(db);
  const { rows } = await sql<Bookmark>`
    select id as epoch, pg_current_snapshot()::text as snapshot from search_epoch`.execute(db);
  return rows[0] ?? takeBookmark(db);
}

/** What has been committed since the bookmark, or nothing if that can no longer be told. */
export async function selectChanges(
  database: Database,
  since: Bookmark,
): Promise<Changes | undefined> {
  return (await database.prepared<Changes>(CHANGES_SINCE, [since.epoch, since.snapshot]))[0];
}

export async function deleteOldChanges(db: Db): Promise<void> {
  await sql`
    with gone as (
      delete from search_changes
      where at < now() - interval '1 day' and xid < pg_snapshot_xmin(pg_current_snapshot())
      returning xid
    )
    update search_epoch
    set forgotten_through = greatest(forgotten_through, (select max(xid) from gone))`.execute(db);
}
