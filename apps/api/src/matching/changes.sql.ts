import { sql } from 'kysely';
import type { Database, Db } from '../platform/database';

/** A point in the database's history. A snapshot also names the transactions still open at it. */
export interface Bookmark {
  epoch: string;
  snapshot: string;
  /** The last change, if no earlier transaction was open. While it is the last, nothing is new. */
  lastChange?: string | null;
}

interface Changes {
  subjects: string[];
  reached: Bookmark;
}

const LAST_ROW = 'select xid, subject from search_changes order by xid desc limit 1';

const LAST_CHANGE = {
  name: 'last-search-change',
  text: `select concat(xid, subject) as change from (${LAST_ROW}) last`,
};

// Transactions that were open at the bookmark or began after it, so a late commit is not missed.
// The upper bound changes no answer; it keeps the planner on the index.
const CHANGES_SINCE = {
  name: 'search-changes',
  text: `select id as epoch, pg_current_snapshot()::text as snapshot,
      (select concat(xid, subject) from (${LAST_ROW}) last
        where xid < pg_snapshot_xmin(pg_current_snapshot())) as "lastChange",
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
  if (since.lastChange) {
    const [last] = await database.unpooled<{ change: string }>(LAST_CHANGE, []);
    if (last?.change === since.lastChange) return { subjects: [], reached: since };
  }
  const [row] = await database.unpooled<Bookmark & Pick<Changes, 'subjects'>>(CHANGES_SINCE, [
    since.epoch,
    since.snapshot,
  ]);
  if (!row) return undefined;
  const { subjects, ...reached } = row;
  return { subjects, reached };
}

/** Deletes in the order of transactions, so that an earlier change never becomes the last again. */
export async function deleteOldChanges(db: Db): Promise<void> {
  await sql`
    with old as (
      select max(xid) as through from search_changes
      where at < now() - interval '1 day' and xid < pg_snapshot_xmin(pg_current_snapshot())
    ), gone as (delete from search_changes where xid <= (select through from old))
    update search_epoch
    set forgotten_through = greatest(forgotten_through, (select through from old))`.execute(db);
}
