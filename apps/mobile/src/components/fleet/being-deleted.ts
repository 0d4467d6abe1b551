import type { Tracking } from '../../offline/views/types';

/** Any later change to the record would be refused. */
export function isBeingDeleted({ pending }: Pick<Tracking, 'pending'>): boolean {
  return pending.some(({ type }) => type === 'deleteVehicle' || type === 'deleteSchedule');
}
