import { LIMITS } from '@rural-cargo/shared';
import { POINT_SIZE, type PackedRoute } from '@rural-cargo/shared/geo';

/** A step holds how far north and east the next point lies, in 16 bits each: about 30 km. */
const LONGEST_STEP = 2 ** 15 - 1;
/** Stands for no step. A point in full follows it. */
const JUMP = -(2 ** 31);

const unfolded = new Int32Array(LIMITS.routePoints * POINT_SIZE);

/** The route in half the memory. */
export function toSteps(route: PackedRoute): number[] {
  const steps = [JUMP, route[0]!, route[1]!];
  for (let point = POINT_SIZE; point < route.length; point += POINT_SIZE) {
    const north = route[point]! - route[point - POINT_SIZE]!;
    const east = route[point + 1]! - route[point - POINT_SIZE + 1]!;
    const fits = Math.abs(north) <= LONGEST_STEP && Math.abs(east) <= LONGEST_STEP;
    if (fits) steps.push((north << 16) | (east & 0xffff));
    else steps.push(JUMP, route[point]!, route[point + 1]!);
  }
  return steps;
}

/** The next call overwrites the route that this one gives. */
export function fromSteps(steps: Int32Array, start: number, end: number): PackedRoute {
  let size = 0;
  for (let at = start, lat = 0, lng = 0; at < end; size += POINT_SIZE) {
    const step = steps[at++]!;
    lat = step === JUMP ? steps[at++]! : lat + (step >> 16);
    lng = step === JUMP ? steps[at++]! : lng + ((step << 16) >> 16);
    unfolded[size] = lat;
    unfolded[size + 1] = lng;
  }
  return unfolded.subarray(0, size);
}
