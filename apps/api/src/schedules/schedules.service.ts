import type { NewSchedule, Page, ScheduleChange, WeeklySchedule } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import { lockCrew, requireReady, type Crew } from '../fleet/crew.service';
import { vehiclesById, type VehicleRow } from '../fleet/vehicles.service';
import { tell, type EventOf } from '../notifications/telling.service';
import type { Context, Tx } from '../platform/context';
import { found } from '../platform/errors';
import { mapPage } from '../platform/paging';
import { follow } from '../platform/rows';
import {
  changeOffering,
  makeOffering,
  presentOffering,
  toOfferingColumns,
} from '../trips/offering';
import { scheduledTrips } from '../trips/trips.service';
import { generateTrips, withdrawUnwanted } from './generation.service';
import * as schedules from './schedules.sql';
import type { ScheduleRow } from './schedules.sql';

function toSchedule(row: ScheduleRow, vehicle: VehicleRow): WeeklySchedule {
  const { id, weekdays, departTime, active, skipped } = row;
  return { id, ...presentOffering(row, vehicle), weekdays, departTime, active, skipped };
}

const inOrder = (weekdays: number[]): number[] => [...new Set(weekdays)].sort();

function tellDriver(tx: Tx, event: EventOf<'schedule'>, row: ScheduleRow, { vehicle }: Crew): void {
  tell(tx, event, { driver: vehicle.driverId }, { subject: row.departTime });
}

async function lockOwnSchedule(
  tx: Tx,
  ownerId: string,
  id: string,
): Promise<{ schedule: ScheduleRow; crew: Crew }> {
  const load = async (): Promise<ScheduleRow> =>
    found(
      (await schedules.selectSchedules(tx.db, 'id', id)).find((row) => row.ownerId === ownerId),
    );
  const crew = await lockCrew(tx, (await load()).vehicleId);
  return { crew, schedule: await load() };
}

export function listSchedules(
  ctx: Context,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<WeeklySchedule>> {
  return mapPage(schedules.pageSchedules(ctx.db, ownerId, cursor), async (rows) => {
    const vehicles = await vehiclesById(
      ctx,
      rows.map(({ vehicleId }) => vehicleId),
    );
    return rows.map((row) => toSchedule(row, follow(vehicles, row.vehicleId)));
  });
}

export async function addSchedule(
  tx: Tx,
  ownerId: string,
  input: NewSchedule,
): Promise<WeeklySchedule> {
  const crew = await lockCrew(tx, input.vehicleId);
  const vehicle = found(crew.owner.id === ownerId && !crew.vehicle.deletedAt && crew.vehicle);
  requireReady(tx, crew, ownerId);
  const offering = await makeOffering(tx, vehicle, input);
  const now = tx.clock.now();
  const schedule = await schedules.insertSchedule(tx.db, {
    ...toOfferingColumns(offering),
    id: input.id ?? randomUUID(),
    weekdays: inOrder(input.weekdays),
    departTime: input.departTime,
    travelMs: offering.travelMs,
    dueAt: now,
    createdAt: now,
  });
  tellDriver(tx, 'schedule_added', schedule, crew);
  return toSchedule(await generateTrips(tx, schedule, crew), vehicle);
}

/** Trips that have bookings or were changed by hand stay; the rest are made again on the new terms. */
export async function changeSchedule(
  tx: Tx,
  ownerId: string,
  id: string,
  change: ScheduleChange,
): Promise<WeeklySchedule> {
  const { schedule: before, crew } = await lockOwnSchedule(tx, ownerId, id);
  const offering = await changeOffering(tx, crew.vehicle, before, change);
  const after = await schedules.updateSchedule(tx.db, id, {
    ...toOfferingColumns(offering),
    weekdays: inOrder(change.weekdays ?? before.weekdays),
    departTime: change.departTime,
    travelMs: offering.travelMs,
    active: change.active,
  });
  if (after.active)
    tellDriver(tx, before.active ? 'schedule_changed' : 'schedule_resumed', after, crew);
  else if (before.active) tellDriver(tx, 'schedule_paused', before, crew);
  return toSchedule(await generateTrips(tx, after, crew), crew.vehicle);
}

/** Its trips that have bookings stay. */
export async function deleteSchedule(tx: Tx, ownerId: string, id: string): Promise<void> {
  const { schedule, crew } = await lockOwnSchedule(tx, ownerId, id);
  await withdrawUnwanted(tx, await scheduledTrips(tx, id));
  await schedules.deleteSchedules(tx.db, 'id', id);
  if (schedule.active) tellDriver(tx, 'schedule_deleted', schedule, crew);
}

export function removeSchedulesOf(tx: Tx, vehicleId: string): Promise<void> {
  return schedules.deleteSchedules(tx.db, 'vehicleId', vehicleId);
}
