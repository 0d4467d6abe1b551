import { EARTH_RADIUS_KM, type LatLng } from './distance';
import { HALF_METRE_KM } from './passes';
import {
  northwardBow,
  POINT_SIZE,
  RADIANS_PER_UNIT,
  UNITS_PER_DEGREE,
  type PackedRoute,
} from './route';

/** The latitude of an arc halfway between the longitudes of its ends. */
function middleLat(fromLat: number, toLat: number, lngSpan: number): number {
  const tangents = Math.tan(fromLat * RADIANS_PER_UNIT) + Math.tan(toLat * RADIANS_PER_UNIT);
  return Math.atan(tangents / (2 * Math.cos((lngSpan * RADIANS_PER_UNIT) / 2))) / RADIANS_PER_UNIT;
}

interface Grid {
  cellOf(place: LatLng): number;
  /** Holds the cell of every place within the grid's distance of the route, and a few more. */
  cellsNear(route: PackedRoute): Set<number>;
}

/** Square cells of so many degrees, for finding the routes that come within `km` of a place. */
export function createGrid(degrees: number, km: number): Grid {
  const size = degrees * UNITS_PER_DEGREE;
  const columns = Math.ceil(180 / degrees);
  const margin = (km + 2 * HALF_METRE_KM) / EARTH_RADIUS_KM / RADIANS_PER_UNIT;

  function cover(cells: Set<number>, lat0: number, lng0: number, lat1: number, lng1: number): void {
    const lngSpan = Math.abs(lng1 - lng0);
    if (Math.min(lngSpan, Math.abs(lat1 - lat0)) > size / 2 || lngSpan > 4 * size) {
      const lat = middleLat(lat0, lat1, lngSpan);
      cover(cells, lat0, lng0, lat, (lng0 + lng1) / 2);
      cover(cells, lat, (lng0 + lng1) / 2, lat1, lng1);
      return;
    }
    const top = Math.max(lat0, lat1) + northwardBow(lngSpan) + margin;
    const lngMargin = margin / Math.cos(top * RADIANS_PER_UNIT);
    const south = Math.floor((Math.min(lat0, lat1) - margin) / size);
    const north = Math.floor(top / size);
    const west = Math.floor((Math.min(lng0, lng1) - lngMargin) / size);
    const east = Math.floor((Math.max(lng0, lng1) + lngMargin) / size);
    for (let row = south; row <= north; row++) {
      for (let column = west; column <= east; column++) cells.add(row * columns + column);
    }
  }

  return {
    cellOf: ({ lat, lng }) => Math.floor(lat / degrees) * columns + Math.floor(lng / degrees),
    cellsNear(route) {
      const cells = new Set<number>();
      for (let from = 0, to = POINT_SIZE; to < route.length; from = to, to += POINT_SIZE) {
        cover(cells, route[from]!, route[from + 1]!, route[to]!, route[to + 1]!);
      }
      return cells;
    },
  };
}
