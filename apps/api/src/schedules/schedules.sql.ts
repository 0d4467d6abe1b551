import type { Page, WeeklySchedule } from '@rural-cargo/shared/wire';
import type { Generated, Insertable, Selectable, Updateable, ColumnType } from 'kysely';
import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { pageBy } from '../platform/paging';
import type { OfferingColumns } from '../trips/offering';

interface SchedulesTable extends OfferingColumns {
  id: string;
  weekdays: number[];
  departTime: string;
  travelMs: number;
  active: Generated<boolean>;
  skipped: ColumnType<WeeklySchedule['skipped'], never, string>;
  /** When it next has a trip to make. */
  dueAt: Date;
  createdAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    schedules: SchedulesTable;
  }
}

export type ScheduleRow = Selectable<SchedulesTable>;

export function insertSchedule(db: Db, schedule: Insertable<SchedulesTable>): Promise<ScheduleRow> {
  return db
    .insertInto('schedules')
    .values(schedule)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseBreach({ schedules_pkey: 'id_taken' }));
}

export function updateSchedule(
  db: Db,
  id: string,
  change: Updateable<SchedulesTable>,
): Promise<ScheduleRow> {
  return db
    .updateTable('schedules')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectSchedules(
  db: Db,
  by: 'id' | 'vehicleId',
  id: string,
): Promise<ScheduleRow[]> {
  return db.selectFrom('schedules').selectAll().where(by, '=', id).orderBy('createdAt').execute();
}

export function selectVehiclesDue(db: Db, now: Date): Promise<{ vehicleId: string }[]> {
  return db
    .selectFrom('schedules')
    .select('vehicleId')
    .distinct()
    .where('active', '=', true)
    .where('dueAt', '<=', now)
    .execute();
}

export async function deleteSchedules(db: Db, by: 'id' | 'vehicleId', id: string): Promise<void> {
  await db.deleteFrom('schedules').where(by, '=', id).execute();
}

export function pageSchedules(
  db: Db,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<ScheduleRow>> {
  return pageBy(
    db.selectFrom('schedules').selectAll().where('ownerId', '=', ownerId),
    'createdAt',
    'asc',
    cursor,
  );
}
