import { EARTH_RADIUS_KM, type LatLng } from './distance';
import { HALF_METRE_KM } from './passes';
import { piecesOf, type Piece } from './pieces';
import { RADIANS_PER_UNIT, UNITS_PER_DEGREE, type PackedRoute } from './route';

/** A cell is this many patches each way, so that a set of its patches takes 16 bits. */
const SIDE = 4;

type Visit = (cell: number, patches: number, piece: Piece) => void;

interface Grid {
  cellOf(place: LatLng): number;
  /** The bit of the place's patch within its cell. */
  patchOf(place: LatLng): number;
  /**
   * For each piece of the route in turn, visits the cells near it. Their patches hold every place
   * within the grid's distance of the piece, and a few more.
   */
  cover(route: PackedRoute, visit: Visit): void;
}

/** Square cells of so many degrees, for finding the routes that come within `km` of a place. */
export function createGrid(degrees: number, km: number): Grid {
  const patchSize = (degrees * UNITS_PER_DEGREE) / SIDE;
  const columns = Math.ceil(180 / degrees);
  const margin = (km + 2 * HALF_METRE_KM) / EARTH_RADIUS_KM / RADIANS_PER_UNIT;
  /** Rows and columns of patches are counted from the equator and from Greenwich. */
  const patchAt = (units: number): number => Math.floor(units / patchSize) | 0;
  const cellAt = (patch: number): number => (patch / SIDE) | 0;

  function patchesNear(piece: Piece, cellRow: number, cellColumn: number, widen: number): number {
    const left = cellColumn * SIDE;
    let patches = 0;
    for (let row = 0; row < SIDE; row++) {
      const south = (cellRow * SIDE + row) * patchSize;
      const gap = Math.max(0, south - piece.north, piece.south - south - patchSize);
      if (gap > margin) continue;
      const reach = Math.sqrt(margin * margin - gap * gap) * widen;
      const first = Math.max(0, patchAt(piece.west - reach) - left);
      const last = Math.min(SIDE - 1, patchAt(piece.east + reach) - left);
      if (first <= last) patches |= ((2 << last) - (1 << first)) << (row * SIDE);
    }
    return patches;
  }

  function coverPiece(piece: Piece, visit: Visit): void {
    // Away from the equator it takes more degrees to go east than to go north.
    const widen = 1 / Math.cos((piece.north + margin) * RADIANS_PER_UNIT);
    const north = cellAt(patchAt(piece.north + margin));
    const west = cellAt(patchAt(piece.west - margin * widen));
    const east = cellAt(patchAt(piece.east + margin * widen));
    for (let row = cellAt(patchAt(piece.south - margin)); row <= north; row++) {
      for (let column = west; column <= east; column++) {
        const patches = patchesNear(piece, row, column, widen);
        if (patches !== 0) visit(row * columns + column, patches, piece);
      }
    }
  }

  const patchLine = (angle: number): number => patchAt(angle * UNITS_PER_DEGREE);
  return {
    cellOf: ({ lat, lng }) => cellAt(patchLine(lat)) * columns + cellAt(patchLine(lng)),
    patchOf: ({ lat, lng }) => 1 << ((patchLine(lat) % SIDE) * SIDE + (patchLine(lng) % SIDE)),
    cover: (route, visit) =>
      piecesOf(route, 2 * patchSize).forEach((piece) => coverPiece(piece, visit)),
  };
}
