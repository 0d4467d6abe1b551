import { legKm, northwardBow, POINT_SIZE, RADIANS_PER_UNIT, type PackedRoute } from './route';

/** The box round a part of a route, in the route's units. The part lies between `fromKm` and `toKm`. */
export interface Piece {
  south: number;
  west: number;
  north: number;
  east: number;
  fromKm: number;
  toKm: number;
}

type Point = [lat: number, lng: number];

/** The point of an arc halfway between the longitudes of its ends. */
function middleOf([fromLat, fromLng]: Point, [toLat, toLng]: Point): Point {
  const tangents = Math.tan(fromLat * RADIANS_PER_UNIT) + Math.tan(toLat * RADIANS_PER_UNIT);
  const halfSpan = ((toLng - fromLng) * RADIANS_PER_UNIT) / 2;
  return [Math.atan(tangents / (2 * Math.cos(halfSpan))) / RADIANS_PER_UNIT, (fromLng + toLng) / 2];
}

/** The ends of the parts of an arc, none of which spans more than `size` from west to east. */
function cutArc(from: Point, to: Point, size: number): Point[] {
  if (Math.abs(to[1] - from[1]) <= size) return [to];
  const middle = middleOf(from, to);
  return [...cutArc(from, middle, size), ...cutArc(middle, to, size)];
}

function pieceAt(lat: number, lng: number, km: number): Piece {
  return { south: lat, west: lng, north: lat, east: lng, fromKm: km, toKm: km };
}

function extend(piece: Piece, lat: number, lng: number, km: number): void {
  piece.south = Math.min(piece.south, lat);
  piece.north = Math.max(piece.north, lat);
  piece.west = Math.min(piece.west, lng);
  piece.east = Math.max(piece.east, lng);
  piece.toKm = km;
}

/** In travel order: short legs joined, and long ones cut, into boxes up to `size` wide. */
export function piecesOf(route: PackedRoute, size: number): Piece[] {
  const pieces: Piece[] = [];
  let open: Piece | undefined;
  for (let leg = 0, km = 0; leg + POINT_SIZE < route.length; leg += POINT_SIZE) {
    const lat = route[leg + POINT_SIZE]!;
    const lng = route[leg + POINT_SIZE + 1]!;
    const fromKm = km;
    km += legKm(route, leg);
    if (Math.abs(lng - route[leg + 1]!) > size) {
      let from: Point = [route[leg]!, route[leg + 1]!];
      for (const to of cutArc(from, [lat, lng], size)) {
        pieces.push((open = pieceAt(...from, fromKm)));
        extend(open, ...to, km);
        from = to;
      }
      continue;
    }
    if (
      !open ||
      Math.max(lat - open.south, open.north - lat, lng - open.west, open.east - lng) > size
    ) {
      pieces.push((open = pieceAt(route[leg]!, route[leg + 1]!, fromKm)));
    }
    extend(open, lat, lng, km);
  }
  for (const piece of pieces) piece.north += northwardBow(piece.east - piece.west);
  return pieces;
}
