import type { Trip, WeeklySchedule } from '@rural-cargo/shared/wire';
import { scheduleService } from '../../services/schedule.service';
import { tripService } from '../../services/trip.service';
import type { RecordCache } from '../cache/record-cache';
import { stopsForGood } from '../views/stopped-trip';
import { unsentSchedule, unsentTrip } from '../views/unsent-records';
import { expectStage, progressOf } from './booking-actions';
import { changing, creating, declare, recordName } from './declaration';
import { driverOf } from './vehicle-actions';

const storeTrip = (cache: RecordCache, trip: Trip): void => cache.tripChanged(trip);
const storeSchedule = (cache: RecordCache, schedule: WeeklySchedule): void =>
  cache.scheduleChanged(schedule.id, schedule);

const drivenVehicle = (id: string): string[] => [recordName('vehicle', id), driverOf(id)];

export const tripActions = {
  ...declare('createTrip', {
    offline: 'pending',
    call: ({ vehicle, ...fields }, id) =>
      tripService.create({ ...fields, id, vehicleId: vehicle.id }),
    links: ({ vehicle }, id) => creating('trip', id, drivenVehicle(vehicle.id)),
    creates: { trip: unsentTrip },
    applied: storeTrip,
  }),

  ...declare('updateTrip', {
    offline: 'pending',
    call: ({ tripId, change }) => tripService.update(tripId, change),
    links: ({ tripId }) => changing('trip', tripId),
    expects: {
      trip: ({ change }, { capacityKg, bookedKg }) => ({
        ...change,
        freeKg: Math.max(0, (change.capacityKg ?? capacityKg) - bookedKg),
      }),
    },
    applied: storeTrip,
  }),

  ...declare('closeTrip', {
    offline: 'pending',
    call: ({ tripId }) => tripService.close(tripId),
    links: ({ tripId }) => changing('trip', tripId),
    expects: {
      trip: (_, trip, { at }) =>
        stopsForGood(trip, Date.parse(at))
          ? { expectedStatus: 'departed' }
          : { pausedBy: 'loads_stopped' },
    },
    applied: storeTrip,
  }),

  ...declare('resumeTrip', {
    offline: 'pending',
    call: ({ tripId }) => tripService.resume(tripId),
    links: ({ tripId }) => changing('trip', tripId),
    expects: { trip: () => ({ pausedBy: undefined }) },
    applied: storeTrip,
  }),

  ...declare('cancelTrip', {
    offline: 'pending',
    call: ({ tripId }) => tripService.cancel(tripId),
    links: ({ tripId }) => changing('trip', tripId),
    expects: { trip: () => ({ expectedStatus: 'cancelled' }) },
    applied: (cache, trip) => {
      cache.tripChanged(trip);
      cache.refresh(['runSheet', trip.id], ['bookings']);
    },
  }),

  ...declare('advanceTrip', {
    offline: 'pending',
    call: ({ tripId, ...change }) => tripService.advance(tripId, change),
    // It needs nothing, so one refused pickup does not hold back the other loads.
    links: ({ tripId, bookingIds }) => ({
      touches: [recordName('trip', tripId), ...bookingIds.map((id) => recordName('booking', id))],
      needs: [],
      provides: bookingIds.map(progressOf),
    }),
    expects: { booking: ({ stage }, booking, { at }) => expectStage(booking, stage, at) },
    applied: (cache, runSheet) => cache.runSheetChanged(runSheet),
  }),

  ...declare('createSchedule', {
    offline: 'pending',
    call: ({ vehicle, ...fields }, id) =>
      scheduleService.create({ ...fields, id, vehicleId: vehicle.id }),
    links: ({ vehicle }, id) => creating('schedule', id, drivenVehicle(vehicle.id)),
    creates: { schedule: unsentSchedule },
    applied: storeSchedule,
  }),

  ...declare('updateSchedule', {
    offline: 'pending',
    call: ({ scheduleId, change }) => scheduleService.update(scheduleId, change),
    links: ({ scheduleId }) => changing('schedule', scheduleId),
    expects: { schedule: ({ change }) => change },
    applied: storeSchedule,
  }),

  ...declare('deleteSchedule', {
    offline: 'pending',
    call: ({ scheduleId }) => scheduleService.delete(scheduleId),
    links: ({ scheduleId }) => changing('schedule', scheduleId),
    applied: (cache, _, { scheduleId }) => cache.scheduleChanged(scheduleId, null),
  }),
};
