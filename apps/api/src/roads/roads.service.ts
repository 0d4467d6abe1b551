import {
  createGrid,
  distanceKm,
  packPolyline,
  POINT_SIZE,
  roundKm,
  shortestStretchKm,
  Surroundings,
  type LatLng,
  type PackedRoute,
} from '@rural-cargo/shared/geo';
import { createHash } from 'node:crypto';
import type { Context, Tx } from '../platform/context';
import { found } from '../platform/errors';
import {
  insertRouteOnce,
  selectPolylines,
  selectRouteIdsThrough,
  type NewRoute,
} from './roads.sql';
import { checkRoute, type RouteInput } from './route-input';

const NEAR_ROAD_KM = 2;
/** Road distance as a multiple of the great-circle distance. */
const DETOUR = { least: 1.1, usual: 1.25, most: 1.5 };
const ROUTES_A_QUERY = 100;

/** Its cells are stored with each route, so a change to it needs a migration. */
const GRID = createGrid(0.1, NEAR_ROAD_KM);

export function toRouteRow(input: RouteInput): NewRoute {
  const { polyline, route, lengthMetres } = checkRoute(input);
  const digest = createHash('sha256').update(polyline).digest('base64url');
  const cells = new Set<number>();
  if (route.length > 2 * POINT_SIZE) GRID.cover(route, (cell) => cells.add(cell));
  return { digest, polyline, lengthMetres, cells: [...cells] };
}

/** Equal routes share one row, and a row never changes. */
export async function storeRoute(
  tx: Tx,
  input: RouteInput,
): Promise<{ id: number; lengthKm: number }> {
  const route = toRouteRow(input);
  return { id: await insertRouteOnce(tx.db, route), lengthKm: route.lengthMetres / 1000 };
}

export async function polylineOf(ctx: Context, routeId: number): Promise<string> {
  const [row] = await selectPolylines(ctx.db, [routeId]);
  return found(row).polyline;
}

export async function readRoutes(ctx: Context, ids: number[]): Promise<Map<number, PackedRoute>> {
  const rows = await selectPolylines(ctx.db, ids);
  return new Map(rows.map(({ id, polyline }) => [id, packPolyline(polyline)]));
}

export async function roadDistanceKm(ctx: Context, from: LatLng, to: LatLng): Promise<number> {
  const straightKm = distanceKm(from, to);
  const leastKm = DETOUR.least * straightKm;
  const start = new Surroundings(from, NEAR_ROAD_KM);
  const end = new Surroundings(to, NEAR_ROAD_KM);
  const ids = await selectRouteIdsThrough(ctx.db, [GRID.cellOf(from), GRID.cellOf(to)]);
  let shortestKm = Infinity;
  while (ids.length > 0 && shortestKm > leastKm) {
    const routes = await readRoutes(ctx, ids.splice(0, ROUTES_A_QUERY));
    for (const route of routes.values()) {
      shortestKm = Math.min(shortestKm, shortestStretchKm(route, start, end));
    }
  }
  if (shortestKm === Infinity) return roundKm(DETOUR.usual * straightKm);
  return roundKm(Math.min(Math.max(shortestKm, leastKm), DETOUR.most * straightKm));
}
