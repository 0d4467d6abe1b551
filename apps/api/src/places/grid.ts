import { boundsAround, nearestFirst, type LatLng } from '@rural-cargo/shared/geo';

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

export class Grid<Point extends LatLng> {
  private readonly cells = new Map<number, Point[]>();

  constructor(points: Point[]) {
    for (const point of points) {
      const cell = this.cells.get(cellOf(point)) ?? [];
      cell.push(point);
      this.cells.set(cellOf(point), cell);
    }
  }

  /** Nearest first. */
  within(centre: LatLng, km: number): Point[] {
    const points = cellsWithin(centre, km).flatMap((cell) => this.cells.get(cell) ?? []);
    return nearestFirst(points, centre, km);
  }
}
