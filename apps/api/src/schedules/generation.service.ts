import {
  addIndiaDays,
  indiaDate,
  indiaInstant,
  indiaWeekday,
  SHARED_HIRE,
} from '@rural-cargo/shared';
import type { WeeklySchedule } from '@rural-cargo/shared/wire';
import { isInGoodStanding } from '../auth/users.service';
import { lockCrew, type Crew } from '../fleet/crew.service';
import { shifted } from '../platform/clock';
import { transact, type Context, type Tx } from '../platform/context';
import { addScheduledTrip, datesTaken } from '../trips/publishing.service';
import {
  selectSchedules,
  selectVehiclesDue,
  updateSchedule,
  type ScheduleRow,
} from './schedules.sql';

type Skipped = WeeklySchedule['skipped'];

function nextDeparture({ weekdays, departTime }: ScheduleRow, after: Date): Date {
  for (let date = indiaDate(after); ; date = addIndiaDays(date, 1)) {
    const departAt = indiaInstant(date, departTime);
    if (departAt > after && weekdays.includes(indiaWeekday(departAt))) return departAt;
  }
}

/** Makes the trip, or says why not. */
async function tryTrip(
  tx: Tx,
  schedule: ScheduleRow,
  crew: Crew,
  departAt: Date,
): Promise<Skipped[number]['reason'] | null> {
  const { vehicle, owner, driver } = crew;
  if (!vehicle.active || !isInGoodStanding(owner)) return 'vehicle_inactive';
  if (!driver || !isInGoodStanding(driver.user)) return 'vehicle_no_driver';
  return (await addScheduledTrip(tx, schedule, driver.user.id, departAt)) ? null : 'trip_overlap';
}

/** Makes the trips that are missing from the next 14 days. The caller holds the crew's lock. */
export async function generateTrips(
  tx: Tx,
  schedule: ScheduleRow,
  crew: Crew,
): Promise<ScheduleRow> {
  const now = tx.clock.now();
  const horizon = shifted(now, SHARED_HIRE.scheduleAheadMs);
  const taken = await datesTaken(tx, schedule.id);
  const skipped: Skipped = [];
  let departAt = nextDeparture(schedule, now);
  for (; schedule.active && departAt <= horizon; departAt = nextDeparture(schedule, departAt)) {
    const date = indiaDate(departAt);
    const reason = taken.has(date) ? null : await tryTrip(tx, schedule, crew, departAt);
    if (reason) skipped.push({ date, reason });
  }
  // A skipped date is tried again on each run, since its cause may go.
  const dueAt = skipped.length > 0 ? now : shifted(departAt, -SHARED_HIRE.scheduleAheadMs);
  return updateSchedule(tx.db, schedule.id, { skipped: JSON.stringify(skipped), dueAt });
}

/** Brings a vehicle's schedules into line with the vehicle and the date. */
export async function refreshSchedules(tx: Tx, vehicleId: string): Promise<void> {
  const crew = await lockCrew(tx, vehicleId);
  for (const schedule of await selectSchedules(tx.db, 'vehicleId', vehicleId)) {
    const capacityGrams = Math.min(schedule.capacityGrams, crew.vehicle.capacityGrams);
    await generateTrips(tx, await updateSchedule(tx.db, schedule.id, { capacityGrams }), crew);
  }
}

export async function generateDueTrips(ctx: Context): Promise<void> {
  for (const { vehicleId } of await selectVehiclesDue(ctx.db, ctx.clock.now())) {
    // One vehicle's failure must not leave the others without trips; it stays due for the next run.
    await transact(ctx, (tx) => refreshSchedules(tx, vehicleId)).catch((err: unknown) =>
      ctx.log.error({ err, vehicleId }, 'trips not generated'),
    );
  }
}
