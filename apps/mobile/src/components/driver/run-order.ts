import { nextStage, STAGES, type Stage } from '@rural-cargo/shared';
import type { Place, TripStageChange } from '@rural-cargo/shared/wire';
import type { BookingView, TripView } from '../../offline/views';

type Load = Pick<BookingView, 'id' | 'expectedStatus' | 'drop'>;

export interface JointStep<Each extends Load> {
  stage: TripStageChange['stage'];
  /** The loads that move together. Each drop is arrived at by itself. */
  groups: { drop: Place; loads: Each[] }[];
}

function awaiting<Each extends Load>(loads: Each[], stage: Stage): Each[] {
  return loads.filter(({ expectedStatus }) => nextStage(expectedStatus) === stage);
}

/** A trip's cancellation that waits to be sent will release its loads, so none can be picked up. */
export function loadsOn<Each extends Load>(
  trip: Pick<TripView, 'expectedStatus'>,
  loads: Each[],
): Each[] {
  if (trip.expectedStatus !== 'cancelled') return loads;
  return loads.map((load) =>
    load.expectedStatus === 'confirmed' ? { ...load, expectedStatus: 'cancelled' } : load,
  );
}

/** One that is at its drop, or else the first along the route among those furthest behind. */
export function nextLoad<Each extends Load>(loads: Each[]): Each | undefined {
  return (['delivered', ...STAGES] as const).flatMap((stage) => awaiting(loads, stage))[0];
}

/** A village and its market can lie on one point. */
const placeKey = ({ lat, lng, marketId }: Place): string => [lat, lng, marketId ?? ''].join();

function groupBy<Each extends Load>(
  loads: Each[],
  keyOf: (load: Each) => string,
): JointStep<Each>['groups'] {
  const groups = new Map<string, JointStep<Each>['groups'][number]>();
  for (const load of loads) {
    const group = groups.get(keyOf(load)) ?? { drop: load.drop, loads: [] };
    groups.set(keyOf(load), { ...group, loads: [...group.loads, load] });
  }
  return [...groups.values()];
}

/** The stage that several loads can take together. No load is said to have arrived while one awaits pickup. */
export function jointStep<Each extends Load>(loads: Each[]): JointStep<Each> | null {
  const mayArrive =
    [...awaiting(loads, 'picked_up'), ...awaiting(loads, 'in_transit')].length === 0;
  const stage = mayArrive ? 'arrived' : 'in_transit';
  const groups = groupBy(awaiting(loads, stage), ({ drop }) => (mayArrive ? placeKey(drop) : ''));
  return groups.some((group) => group.loads.length > 1) ? { stage, groups } : null;
}

export function allDelivered(loads: Load[]): boolean {
  return !nextLoad(loads) && loads.some(({ expectedStatus }) => expectedStatus === 'delivered');
}

export function hasPickups(loads: Load[]): boolean {
  return loads.some(({ expectedStatus }) => !['confirmed', 'cancelled'].includes(expectedStatus));
}
