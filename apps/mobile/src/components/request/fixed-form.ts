import { HOUR_MS, indiaDate, indiaInstant, indiaTime, type VehicleType } from '@rural-cargo/shared';
import type { Place } from '@rural-cargo/shared/wire';
import type { InferType } from 'yup';
import { i18n } from '../../i18n';
import type { ActionInputs } from '../../offline/actions/inputs';
import { serverNow } from '../../store/clock.store';
import { choiceRule } from '../form';
import { EMPTY_LOAD, loadSchema, wireItems, type LoadForm } from '../items/load-form';
import { isSamePlace } from '../search/useSearchForm';

export const FIXED_REQUEST_DRAFT = 'fixed-request';

export interface FixedForm extends LoadForm {
  pickup: Place | null;
  drop: Place | null;
  date: string;
  time: string;
  vehicleType: VehicleType;
}

/** Long enough for drivers to answer and come. */
const NOTICE_MS = 3 * HOUR_MS;

export function newFixedForm(journey: Pick<FixedForm, 'pickup' | 'drop'> | null): FixedForm {
  const soon = serverNow() + NOTICE_MS;
  return {
    ...EMPTY_LOAD,
    pickup: journey?.pickup ?? null,
    drop: journey?.drop ?? null,
    date: indiaDate(soon),
    time: `${indiaTime(soon).slice(0, 2)}:00`,
    vehicleType: 'mini-truck',
  };
}

export const fixedSchema = loadSchema.shape({
  pickup: choiceRule<Place>(),
  drop: choiceRule<Place>().test(
    'elsewhere',
    () => i18n.t('customer.journey.samePlace'),
    (drop, { parent }) => !isSamePlace(parent.pickup, drop),
  ),
  date: choiceRule<string>(),
  time: choiceRule<string>().test(
    'ahead',
    () => i18n.t('errors.time_in_past'),
    (time, { parent }) => indiaInstant(parent.date, time).getTime() > serverNow(),
  ),
  vehicleType: choiceRule<VehicleType>(),
});

export type FixedRequestInput = ActionInputs['requestFixed'];

export function requestOf(form: InferType<typeof fixedSchema>): FixedRequestInput {
  const { pickup, drop, date, time, vehicleType, items, note } = form;
  const pickupAt = indiaInstant(date, time).toISOString();
  return { pickup, drop, pickupAt, vehicleType, items: wireItems(items), note };
}
