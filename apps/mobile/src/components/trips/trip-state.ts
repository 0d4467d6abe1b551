import type { TripView } from '../../offline/views';

export function takesLoads({ expectedStatus }: TripView): boolean {
  return expectedStatus === 'open' || expectedStatus === 'full';
}
