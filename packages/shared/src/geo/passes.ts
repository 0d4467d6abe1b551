import { boundsAround, EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type LatLng } from './distance';
import {
  legKm,
  northwardBow,
  POINT_SIZE,
  RADIANS_PER_UNIT,
  UNITS_PER_DEGREE,
  type PackedRoute,
  type Position,
} from './route';
import { cosine, sine } from './series';

/** Where a route comes nearest to a place on one of its visits. */
export interface Pass extends Position {
  offKm: number;
}

/** A point on a leg, in the projection. */
interface Nearest {
  x: number;
  y: number;
  off: number;
  leg: number;
}

/** Limits hold to the metre, so that 10.000 km is within 10 km however it was worked out. */
export const HALF_METRE_KM = 0.0005;

/** A route that draws away by less than this has only taken a bend; it has not left and returned. */
const BEND = 0.5 / EARTH_RADIUS_KM;

/** On a road driven twice, rounding error must not make the second time seem the nearer. */
const TIE = 1e-9 / EARTH_RADIUS_KM;

/**
 * The ground within some distance of a place. Legs are measured in the gnomonic projection round
 * the place, where every great circle is a straight line, so flat geometry is exact at any length.
 */
export class Surroundings {
  private readonly sinLat: number;
  private readonly cosLat: number;
  private readonly lng: number;
  private readonly reach: number;
  private readonly south: number;
  private readonly west: number;
  private readonly north: number;
  private readonly east: number;

  constructor(
    readonly place: LatLng,
    km: number,
  ) {
    this.sinLat = Math.sin(place.lat * RADIANS_PER_DEGREE);
    this.cosLat = Math.cos(place.lat * RADIANS_PER_DEGREE);
    this.lng = place.lng * RADIANS_PER_DEGREE;
    this.reach = Math.tan((km + HALF_METRE_KM) / EARTH_RADIUS_KM);
    const { south, west, north, east } = boundsAround(place, km + HALF_METRE_KM);
    this.south = Math.floor(south * UNITS_PER_DEGREE) | 0;
    this.west = Math.floor(west * UNITS_PER_DEGREE) | 0;
    this.north = Math.ceil(north * UNITS_PER_DEGREE) | 0;
    this.east = Math.ceil(east * UNITS_PER_DEGREE) | 0;
  }

  /** In travel order. A pass ends where the route leaves these surroundings or draws away. */
  passesOf(route: PackedRoute): Pass[] {
    const passes: Pass[] = [];
    let leg = this.nextNearLeg(route, 0);
    if (leg < 0) return passes;
    const nearest = { x: 0, y: 0, off: Infinity, leg };
    let farthestSincePass = Infinity;
    let projected = -1;
    let toX = 0;
    let toY = 0;
    for (; leg >= 0; leg = this.nextNearLeg(route, leg + POINT_SIZE)) {
      if (projected !== leg) ({ x: toX, y: toY } = this.project(route, leg));
      const fromX = toX;
      const fromY = toY;
      projected = leg + POINT_SIZE;
      ({ x: toX, y: toY } = this.project(route, projected));

      const dx = toX - fromX;
      const dy = toY - fromY;
      const ahead = -(fromX * dx + fromY * dy);
      const share = ahead <= 0 ? 0 : Math.min(1, ahead / (dx * dx + dy * dy));
      const x = fromX + share * dx;
      const y = fromY + share * dy;
      const off = Math.sqrt(x * x + y * y);
      if (
        off < nearest.off - TIE &&
        off <= this.reach &&
        farthestSincePass > this.edgeOfPass(off)
      ) {
        nearest.x = x;
        nearest.y = y;
        nearest.off = off;
        nearest.leg = leg;
      }

      const endOff = Math.sqrt(toX * toX + toY * toY);
      farthestSincePass = Math.max(farthestSincePass, endOff);
      if (nearest.off < Infinity && endOff > this.edgeOfPass(nearest.off)) {
        passes.push(this.toPass(route, nearest));
        nearest.off = Infinity;
        farthestSincePass = endOff;
      }
    }
    if (nearest.off < Infinity) passes.push(this.toPass(route, nearest));
    return passes;
  }

  private edgeOfPass(off: number): number {
    return Math.min(this.reach, off + BEND);
  }

  /** The first leg from this one on that may touch the surroundings' box, or -1. */
  private nextNearLeg(route: PackedRoute, first: number): number {
    const { south, west, north, east } = this;
    const end = route.length - POINT_SIZE;
    for (let leg = first; leg < end; leg += POINT_SIZE) {
      const fromLng = route[leg + 1]!;
      const toLng = route[leg + POINT_SIZE + 1]!;
      if (fromLng < west ? toLng < west : fromLng > east && toLng > east) continue;
      const fromLat = route[leg]!;
      const toLat = route[leg + POINT_SIZE]!;
      if (fromLat > north && toLat > north) continue;
      if (Math.max(fromLat, toLat) + northwardBow(toLng - fromLng) >= south) return leg;
    }
    return -1;
  }

  private project(route: PackedRoute, point: number): { x: number; y: number } {
    const lat = route[point]! * RADIANS_PER_UNIT;
    const lng = route[point + 1]! * RADIANS_PER_UNIT - this.lng;
    const sinLat = sine(lat);
    const cosLat = cosine(lat);
    const ahead = cosLat * cosine(lng);
    const scale = 1 / (this.sinLat * sinLat + this.cosLat * ahead);
    return {
      x: cosLat * sine(lng) * scale,
      y: (this.cosLat * sinLat - this.sinLat * ahead) * scale,
    };
  }

  private toPass(route: PackedRoute, at: Nearest): Pass {
    const from = this.project(route, at.leg);
    const across = Math.sqrt(
      (at.x - from.x) ** 2 + (at.y - from.y) ** 2 + (from.x * at.y - from.y * at.x) ** 2,
    );
    const intoLegKm = EARTH_RADIUS_KM * Math.atan(across / (1 + from.x * at.x + from.y * at.y));
    return {
      leg: at.leg,
      intoLegKm: Math.min(intoLegKm, legKm(route, at.leg)),
      offKm: EARTH_RADIUS_KM * Math.atan(at.off),
    };
  }
}
