import { boundsAround, nearestFirst, type LatLng } from '@rural-cargo/shared/geo';
import KDBush from 'kdbush';

export class PointIndex<Point extends LatLng> {
  private readonly tree: KDBush;

  constructor(readonly all: readonly Point[]) {
    this.tree = new KDBush(all.length, 16);
    for (const { lat, lng } of all) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Nearest first. */
  within(centre: LatLng, km: number): Point[] {
    const { west, south, east, north } = boundsAround(centre, km);
    const inBox = this.tree.range(west, south, east, north).map((id) => this.all[id] as Point);
    return nearestFirst(inBox, centre, km);
  }
}
