import {
  addIndiaDays,
  groupDigits,
  indiaDate,
  indiaInstant,
  indiaTime,
  LIMITS,
  travelMs,
} from '@rural-cargo/shared';
import { pathLengthKm } from '@rural-cargo/shared/geo';
import type { Place, Trip, Vehicle, VehicleBrief, WeeklySchedule } from '@rural-cargo/shared/wire';
import { array, mixed, number, object, type ObjectSchema } from 'yup';
import { i18n } from '../../i18n';
import type { VehicleView } from '../../offline/views';
import { isReady } from '../fleet/vehicle-state';
import { choiceRule, numberRule, rupeesRule } from '../form/rules';
import { reversed, stopsOf, type Route, type RouteDraft } from './route-plan';

/** What the trip form and the schedule form share, as typed. */
export interface OfferingValues extends RouteDraft {
  vehicleId: string;
  time: string;
  capacityKg: string;
  ratePerKg: string;
}

interface Offering extends Route {
  vehicleId: string;
  time: string;
  capacityKg: number;
  ratePerKg: number;
}

export type TripEntry = Offering & { date: string };
export type ScheduleEntry = Offering & { weekdays: number[] };

const routeKm = (route: RouteDraft): number => pathLengthKm(stopsOf(route));
const kg = (value: number): { kg: string } => ({ kg: groupDigits(String(value)) });

function offeringSchema(vehicles: readonly Vehicle[], bookedKg: number): ObjectSchema<Offering> {
  return object({
    vehicleId: choiceRule<string>().test(
      'owned',
      () => i18n.t('form.choose'),
      (chosen) => vehicles.some(({ id }) => id === chosen),
    ),
    origin: choiceRule<Place>(),
    via: mixed<Place[]>().required(),
    destination: choiceRule<Place>().test('length', (_, { parent, createError }) => {
      if (!parent.origin || !parent.destination) return true;
      const km = routeKm(parent);
      if (km > LIMITS.routeKm) return createError({ message: i18n.t('errors.route_too_long') });
      return km > 0 || createError({ message: i18n.t('owner.route.samePlace') });
    }),
    time: choiceRule<string>(),
    capacityKg: numberRule({ min: 1, max: LIMITS.capacityKg }).test(
      'fits',
      (offered, { parent, createError }) => {
        const most = vehicles.find(({ id }) => id === parent.vehicleId)?.capacityKg ?? Infinity;
        if (offered > most) {
          return createError({ message: i18n.t('owner.form.overVehicle', kg(most)) });
        }
        if (offered < bookedKg) {
          return createError({ message: i18n.t('owner.form.belowBooked', kg(bookedKg)) });
        }
        return true;
      },
    ),
    ratePerKg: rupeesRule({ max: LIMITS.ratePerKg }),
  });
}

export function tripFormSchema(
  vehicles: readonly Vehicle[],
  now: number,
  editing?: Trip,
): ObjectSchema<TripEntry> {
  return offeringSchema(vehicles, editing?.bookedKg ?? 0).shape({
    date: choiceRule<string>(),
    time: choiceRule<string>().test(
      'ahead',
      () => i18n.t('errors.time_in_past'),
      // As on the server, a vehicle that has left but not yet arrived can still offer its space.
      (time, { parent }) =>
        !time ||
        indiaInstant(parent.date, time).getTime() + travelMs(routeKm(parent)) > now ||
        (!!editing && parent.date === indiaDate(departure(editing)) && time === clockOf(editing)),
    ),
  });
}

export function scheduleFormSchema(vehicles: readonly Vehicle[]): ObjectSchema<ScheduleEntry> {
  return offeringSchema(vehicles, 0).shape({
    weekdays: array(number().required())
      .required()
      .min(1, () => i18n.t('owner.form.chooseDays')),
  });
}

const departure = (trip: Trip): number => Date.parse(trip.departAt);

function clockOf(offering: Trip | WeeklySchedule): string {
  return 'departAt' in offering ? indiaTime(departure(offering)) : offering.departTime;
}

/** A record as its form shows it. */
export function offeringValues(offering: Trip | WeeklySchedule): OfferingValues {
  const { vehicleId, origin, via, destination, capacityKg, ratePerKg } = offering;
  return {
    vehicleId,
    origin,
    via,
    destination,
    time: clockOf(offering),
    capacityKg: String(capacityKg),
    ratePerKg: String(ratePerKg),
  };
}

/** The wanted vehicle is chosen if it can take a trip, and so is the only one that can. */
export function blankOffering(vehicles: readonly VehicleView[], wantedId?: string): OfferingValues {
  const ready = vehicles.filter(isReady);
  const chosen = ready.length === 1 ? ready[0] : ready.find(({ id }) => id === wantedId);
  return {
    vehicleId: chosen?.id ?? '',
    origin: null,
    via: [],
    destination: null,
    time: '',
    capacityKg: String(chosen?.capacityKg ?? ''),
    ratePerKg: '',
  };
}

export interface TripSource {
  /** The trip to edit, or with `reuse` the trip to start from. */
  trip?: Trip;
  reuse?: 'same' | 'reversed';
  vehicleId?: string;
}

export function tripValues(
  { trip, reuse, vehicleId }: TripSource,
  vehicles: readonly VehicleView[],
  now: number,
): OfferingValues & { date: string } {
  const dayAfter = (instant: number): string => addIndiaDays(indiaDate(instant), 1);
  const blank = blankOffering(vehicles, trip?.vehicleId ?? vehicleId);
  if (!trip) return { ...blank, date: dayAfter(now) };
  if (!reuse) return { ...offeringValues(trip), date: indiaDate(departure(trip)) };

  // The first trip's vehicle may be off the road by now.
  const otherVehicle = { vehicleId: blank.vehicleId, capacityKg: blank.capacityKg };
  const copy = { ...offeringValues(trip), ...(blank.vehicleId !== trip.vehicleId && otherVehicle) };
  if (reuse === 'same') return { ...copy, date: dayAfter(Math.max(now, departure(trip))) };
  const arrival = Math.max(now, Date.parse(trip.arriveAt));
  return { ...copy, ...reversed(trip), date: indiaDate(arrival), time: '' };
}

/** The schema has checked that the vehicle is one of these. */
export function briefOf(vehicles: readonly Vehicle[], vehicleId: string): VehicleBrief {
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) throw new Error('The chosen vehicle is not in the fleet.');
  const { id, regNo, type, capacityKg } = vehicle;
  return { id, regNo, type, capacityKg };
}
