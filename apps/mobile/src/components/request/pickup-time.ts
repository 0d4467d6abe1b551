import { indiaDate, indiaInstant, indiaTime } from '@rural-cargo/shared';

/** The date and the time are empty until the person chooses them. */
export interface PickupTime {
  date: string;
  time: string;
  /** The time that the form came with, if it had passed and was taken out. */
  passedAt?: string;
}

export function pickupTimeOf(pickupAt: string): PickupTime {
  const at = Date.parse(pickupAt);
  return { date: indiaDate(at), time: indiaTime(at) };
}

export function pickupAtOf({ date, time }: Partial<PickupTime>): string | undefined {
  return date && time ? indiaInstant(date, time).toISOString() : undefined;
}

export function hasPassed(pickupAt: string | undefined, now: number): boolean {
  return pickupAt !== undefined && Date.parse(pickupAt) <= now;
}

/** Keeps what is still ahead of a form's date and time, and leaves the rest to be asked. */
export function withTimeAhead<Form extends PickupTime>(form: Form, now: number): Form {
  const date = form.date < indiaDate(now) ? '' : form.date;
  const pickupAt = pickupAtOf(form);
  if (hasPassed(pickupAt, now)) return { ...form, date, time: '', passedAt: pickupAt };
  return { ...form, date };
}
