import { indiaInstant, type VehicleType } from '@rural-cargo/shared';
import type { Booking, Place } from '@rural-cargo/shared/wire';
import type { InferType } from 'yup';
import { i18n } from '../../i18n';
import type { ActionInputs } from '../../offline/actions/inputs';
import { serverNow } from '../../store/clock.store';
import { choiceRule } from '../form';
import { rowsOf } from '../items/item-rows';
import { EMPTY_LOAD, loadSchema, wireItems, type LoadForm } from '../items/load-form';
import { hasPassed, pickupAtOf, pickupTimeOf, type PickupTime } from './pickup-time';
import { areTwoPlaces } from './two-places';

export const FIXED_REQUEST_DRAFT = 'fixed-request';

/** A change to an open request has a draft of its own, and leaves a half-written new one alone. */
export function fixedDraftName(replaces: string | undefined): string {
  return replaces ? `${FIXED_REQUEST_DRAFT}:${replaces}` : FIXED_REQUEST_DRAFT;
}

export interface FixedForm extends LoadForm, PickupTime {
  pickup: Place | null;
  drop: Place | null;
  vehicleType: VehicleType;
}

const USUAL_TYPE: VehicleType = 'mini-truck';

export function newFixedForm(journey: Pick<FixedForm, 'pickup' | 'drop'> | null): FixedForm {
  return {
    ...EMPTY_LOAD,
    pickup: journey?.pickup ?? null,
    drop: journey?.drop ?? null,
    date: '',
    time: '',
    vehicleType: USUAL_TYPE,
  };
}

export function fixedFormOf(booking: Booking): FixedForm {
  const { pickup, drop, pickupAt, items, note, vehicle, request } = booking;
  const vehicleType = vehicle?.type ?? request?.vehicleType ?? USUAL_TYPE;
  return { pickup, drop, ...pickupTimeOf(pickupAt), vehicleType, items: rowsOf(items), note };
}

export const fixedSchema = loadSchema.shape({
  pickup: choiceRule<Place>(),
  drop: choiceRule<Place>().test(
    'elsewhere',
    () => i18n.t('customer.journey.samePlace'),
    (drop, { parent }) => !drop || !parent.pickup || areTwoPlaces(parent.pickup, drop),
  ),
  date: choiceRule<string>(),
  time: choiceRule<string>().test(
    'ahead',
    () => i18n.t('errors.time_in_past'),
    (time, { parent }) => !hasPassed(pickupAtOf({ date: parent.date, time }), serverNow()),
  ),
  vehicleType: choiceRule<VehicleType>(),
});

export type FixedRequestInput = ActionInputs['requestFixed'];

export function requestOf(form: InferType<typeof fixedSchema>): FixedRequestInput {
  const { pickup, drop, date, time, vehicleType, items, note } = form;
  const pickupAt = indiaInstant(date, time).toISOString();
  return { pickup, drop, pickupAt, vehicleType, items: wireItems(items), note };
}
