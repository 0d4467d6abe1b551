import type { StageEvent } from '@rural-cargo/shared/wire';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';

export type StageEventRow = Omit<StageEvent, 'id' | 'at'> & { at: Date };

declare module '../platform/database' {
  interface Tables {
    stageEvents: StageEventRow;
  }
}

/** An event is never dated before the one that it follows. */
export function insertStageEvent(db: Db, event: StageEventRow): Promise<StageEventRow> {
  const previous = sql`(select max(at) from stage_events where booking_id = ${event.bookingId})`;
  return db
    .insertInto('stageEvents')
    .values({ ...event, at: sql`greatest(${event.at}::timestamptz, ${previous})` })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectStageEvents(db: Db, bookingIds: string[]): Promise<StageEventRow[]> {
  return db
    .selectFrom('stageEvents')
    .selectAll()
    .where('bookingId', '=', anyOf(bookingIds))
    .execute();
}
