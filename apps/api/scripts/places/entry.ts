import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import { nameKey } from '@rural-cargo/shared/places';
import { groupBy } from '../../src/platform/rows';

/** A town or village while the list is being put together. */
export interface Entry extends LatLng {
  name: string;
  devanagari: string;
  aliases: string[];
  taluka: string;
  district: string;
  state: string;
  pin: string;
  /** 0 where the source gives none. */
  population: number;
  isTown: boolean;
}

/** Keeps a name only if search would not find the place by it already. */
export function addAlias(entry: Entry, alias: string): void {
  if (!answersTo(entry, alias)) entry.aliases.push(alias);
}

export function answersTo(entry: Entry, name: string): boolean {
  const key = nameKey(name);
  return [entry.name, ...entry.aliases].some((known) => nameKey(known) === key);
}

export function rename(entry: Entry, name: string): void {
  const former = [entry.name, ...entry.aliases];
  entry.name = name;
  entry.aliases = [];
  for (const alias of former) addAlias(entry, alias);
}

export function within<Point extends LatLng>(points: Point[], centre: LatLng, km: number): Point[] {
  return points.filter((point) => distanceKm(point, centre) <= km);
}

/** Looks only at the rows of latitude that can hold a point so near. `km` is at most 5. */
export function neighbourFinder<Point extends LatLng>(
  points: Point[],
): (centre: LatLng, km: number) => Point[] {
  const rowOf = ({ lat }: LatLng): number => Math.round(lat * 20);
  const rows = groupBy(points, (point) => String(rowOf(point)));
  return (centre, km) =>
    [-1, 0, 1].flatMap((step) => within(rows.get(String(rowOf(centre) + step)) ?? [], centre, km));
}
