import {
  addIndiaDays,
  indiaDate,
  indiaInstant,
  indiaTime,
  indiaWeekday,
  SHARED_HIRE,
} from '@rural-cargo/shared';
import type { WeeklySchedule } from '@rural-cargo/shared/wire';
import { isDeepStrictEqual } from 'node:util';
import { isInGoodStanding } from '../auth/users.service';
import { lockCrew, type Crew } from '../fleet/crew.service';
import { shifted } from '../platform/clock';
import { transact, type Context, type Tx } from '../platform/context';
import { addScheduledTrip, restoreScheduledTrip } from '../trips/publishing.service';
import { saveTrips, scheduledTrips, tellOfTrip, type TripRow } from '../trips/trips.service';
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

const TERMS = ['routeId', 'origin', 'via', 'destination', 'capacityGrams', 'paisePerKg'] as const;

function followsSchedule(trip: TripRow, schedule: ScheduleRow): boolean {
  return (
    indiaTime(trip.departAt) === schedule.departTime &&
    schedule.weekdays.includes(indiaWeekday(trip.departAt)) &&
    TERMS.every((term) => isDeepStrictEqual(trip[term], schedule[term]))
  );
}

/** An empty trip that has not left goes when its schedule is paused, deleted or no longer like it. */
function isUnwanted(ctx: Context, trip: TripRow, schedule?: ScheduleRow): boolean {
  if (trip.state !== 'open' || trip.bookedGrams > 0 || trip.departAt <= ctx.clock.now())
    return false;
  return !schedule?.active || !(trip.changedByHand || followsSchedule(trip, schedule));
}

/** Gives the trips as they now are. With no schedule, it is being deleted. */
export async function withdrawUnwanted(
  tx: Tx,
  trips: TripRow[],
  schedule?: ScheduleRow,
): Promise<TripRow[]> {
  const unwanted = trips.filter((trip) => isUnwanted(tx, trip, schedule));
  const withdrawn = await saveTrips(tx, unwanted, { state: 'withdrawn' });
  return [...trips.filter((trip) => !unwanted.includes(trip)), ...withdrawn];
}

/** Makes the trip, or says why not. */
async function tryTrip(
  tx: Tx,
  schedule: ScheduleRow,
  crew: Crew,
  departAt: Date,
  changedByHand: TripRow | undefined,
): Promise<Skipped[number]['reason'] | null> {
  const { vehicle, owner, driver } = crew;
  if (!vehicle.active || !isInGoodStanding(owner)) return 'vehicle_inactive';
  if (!driver || !isInGoodStanding(driver.user)) return 'vehicle_no_driver';
  const made = changedByHand
    ? await restoreScheduledTrip(tx, changedByHand, driver.user.id, vehicle.capacityGrams)
    : await addScheduledTrip(tx, schedule, driver.user.id, departAt);
  return made ? null : 'trip_overlap';
}

/** Brings the next 14 days' trips into line with the schedule. The caller holds the crew's lock. */
export async function generateTrips(
  tx: Tx,
  schedule: ScheduleRow,
  crew: Crew,
): Promise<ScheduleRow> {
  const now = tx.clock.now();
  const horizon = shifted(now, SHARED_HIRE.scheduleAheadMs);
  const trips = await withdrawUnwanted(tx, await scheduledTrips(tx, schedule.id), schedule);
  const skipped: Skipped = [];
  let departAt = nextDeparture(schedule, now);
  for (; schedule.active && departAt <= horizon; departAt = nextDeparture(schedule, departAt)) {
    const date = indiaDate(departAt);
    const ofDate = trips.filter(({ scheduleDate }) => scheduleDate === date);
    if (ofDate.some(({ state }) => state !== 'withdrawn')) continue;
    const byHand = ofDate.find(({ changedByHand }) => changedByHand);
    const reason = await tryTrip(tx, schedule, crew, departAt, byHand);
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

/** A trip that outlived a change to its schedule only for its bookings follows it once they are gone. */
export async function rejoinSchedule(tx: Tx, trip: TripRow): Promise<void> {
  if (!trip.scheduleDate || trip.bookedGrams > 0) return;
  const [schedule] = trip.scheduleId ? await selectSchedules(tx.db, 'id', trip.scheduleId) : [];
  if (!isUnwanted(tx, trip, schedule)) return;
  tellOfTrip(tx, 'trip_cancelled', trip);
  await (schedule ? refreshSchedules(tx, trip.vehicleId) : withdrawUnwanted(tx, [trip]));
}

export async function generateDueTrips(ctx: Context): Promise<void> {
  for (const { vehicleId } of await selectVehiclesDue(ctx.db, ctx.clock.now())) {
    // One vehicle's failure must not leave the others without trips; it stays due for the next run.
    await transact(ctx, (tx) => refreshSchedules(tx, vehicleId)).catch((err: unknown) =>
      ctx.log.error({ err, vehicleId }, 'trips not generated'),
    );
  }
}
