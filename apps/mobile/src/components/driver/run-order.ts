import { nextStage, STAGES } from '@rural-cargo/shared';
import type { TripStageChange } from '@rural-cargo/shared/wire';
import type { BookingView } from '../../offline/views';

type Load = Pick<BookingView, 'id' | 'expectedStatus'>;

/** The first load along the route among those that are furthest behind. */
export function nextLoad<Each extends Load>(loads: Each[]): Each | undefined {
  return STAGES.flatMap((stage) =>
    loads.filter(({ expectedStatus }) => nextStage(expectedStatus) === stage),
  )[0];
}

/** The stage that several loads can take together. No load is said to have arrived while one awaits pickup. */
export function stepForAll(
  loads: Load[],
): Required<Pick<TripStageChange, 'stage' | 'bookingIds'>> | null {
  const before = (stage: string): string[] =>
    loads.filter((load) => nextStage(load.expectedStatus) === stage).map(({ id }) => id);
  const mayArrive = before('in_transit').length + before('picked_up').length === 0;
  const stage = mayArrive ? 'arrived' : 'in_transit';
  const bookingIds = before(stage);
  return bookingIds.length > 1 ? { stage, bookingIds } : null;
}

export function allDelivered(loads: Load[]): boolean {
  return !nextLoad(loads) && loads.some(({ expectedStatus }) => expectedStatus === 'delivered');
}
