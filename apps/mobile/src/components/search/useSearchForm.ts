import { indiaDate, LIMITS } from '@rural-cargo/shared';
import { distanceKm } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { ValidationError } from 'yup';
import { useLastBooking } from '../../store/last-booking.store';
import { useServerNow } from '../../hooks/useServerNow';
import { useLastSearch } from '../../hooks/useTripSearch';
import type { TripSearch } from '../../offline/cache/queries';
import { optionalNumberRule } from '../form';
import { areTwoPlaces } from '../request/two-places';

/** Each change is a call on a slow network, so a weight is searched for once the typing pauses. */
export const TYPING_PAUSE_MS = 500;

interface Fields {
  pickup: Place | null;
  drop: Place | null;
  date: string;
  weight: string;
}

export interface SearchForm extends Fields {
  weightError: string | undefined;
  samePlace: boolean;
  /** Two places on one point, such as a village and its market. No route can pass from one to the other. */
  tooNear: boolean;
  /** The date that was asked for, when it has gone by and today's vehicles are shown instead. */
  passedDate: string | undefined;
  /** The weight in the box. That of `search` follows it once the typing pauses. */
  typedKg: number | undefined;
  /** Null until both places are chosen. */
  search: TripSearch | null;
  change: (fields: Partial<Fields>) => void;
  fill: (search: Partial<TripSearch>) => void;
}

const weightRule = optionalNumberRule({ min: LIMITS.minItemKg, max: LIMITS.capacityKg });

function readWeight(typed: string): { kg?: number; error?: string } {
  try {
    return { kg: weightRule.validateSync(typed) };
  } catch (failure) {
    if (failure instanceof ValidationError) return { error: failure.message };
    throw failure;
  }
}

function fieldsOf(search: Partial<TripSearch> | null): Fields {
  const { pickup = null, drop = null, date = '', weightKg } = search ?? {};
  return { pickup, drop, date, weight: weightKg === undefined ? '' : String(weightKg) };
}

/** Starts from the journey that is given, or else from where the person left off. */
export function useSearchForm(given: Partial<TripSearch> | undefined): SearchForm {
  const lastSearch = useLastSearch();
  const { last: lastBooking } = useLastBooking();
  const today = indiaDate(useServerNow());
  const [fields, setFields] = useState(() =>
    fieldsOf(given?.pickup ? given : (lastSearch ?? lastBooking)),
  );
  const [pausedWeight] = useDebounce(fields.weight, TYPING_PAUSE_MS);

  const { pickup, drop } = fields;
  const date = fields.date > today ? fields.date : today;
  const { kg: weightKg, error: weightError } = readWeight(pausedWeight);
  const samePoint = !!pickup && !!drop && distanceKm(pickup, drop) === 0;
  const samePlace = samePoint && !areTwoPlaces(pickup, drop);
  return {
    ...fields,
    date,
    weightError,
    samePlace,
    tooNear: samePoint && !samePlace,
    passedDate: fields.date && fields.date < today ? fields.date : undefined,
    typedKg: readWeight(fields.weight).kg,
    search: pickup && drop && !samePlace ? { pickup, drop, date, weightKg } : null,
    change: (changed) => setFields((before) => ({ ...before, ...changed })),
    fill: (search) => setFields(fieldsOf(search)),
  };
}
