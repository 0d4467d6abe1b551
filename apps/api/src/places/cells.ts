import { boundsAround, type LatLng } from '@rural-cargo/shared/geo';

const CELLS_PER_DEGREE = 4;
const COLUMNS = 1000;

const stepOf = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);

/** The number of the square, about 27 km wide, that holds the point. The database stores it. */
export function cellOf({ lat, lng }: LatLng): number {
  return stepOf(lat) * COLUMNS + stepOf(lng);
}

export function cellsWithin(centre: LatLng, km: number): number[] {
  const { south, west, north, east } = boundsAround(centre, km);
  const cells: number[] = [];
  for (let row = stepOf(south); row <= stepOf(north); row++) {
    for (let column = stepOf(west); column <= stepOf(east); column++) {
      cells.push(row * COLUMNS + column);
    }
  }
  return cells;
}
