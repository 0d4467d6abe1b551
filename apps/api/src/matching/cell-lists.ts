import { SHARED_HIRE } from '@rural-cargo/shared';
import { BACKTRACK_KM, createGrid, type Journey, type PackedRoute } from '@rural-cargo/shared/geo';
import { IntList } from './int-list';

const GRID = createGrid(0.2, SHARED_HIRE.corridorKm);

/**
 * An entry is a record and its reach. The reach has the cell's patches that the route comes near in
 * its low 16 bits, and then a byte each for how far along the route it arrives and leaves.
 */
const ENTRY_SIZE = 2;
const KM_A_MARK = 2;
const markOf = (km: number): number => Math.min(255, Math.max(0, Math.floor(km / KM_A_MARK)));
const arrives = (reach: number): number => (reach >>> 16) & 255;
const leaves = (reach: number): number => reach >>> 24;

/** For each cell of the map, the records whose routes come near it. */
export class CellLists {
  private readonly byCell = new Map<number, IntList>();

  /** Records must be added in ascending order. */
  add(record: number, route: PackedRoute): void {
    GRID.cover(route, (cell, patches, { fromKm, toKm }) => {
      let list = this.byCell.get(cell);
      if (!list) this.byCell.set(cell, (list = new IntList()));
      if (list.length === 0 || list.values[list.length - ENTRY_SIZE] !== record) {
        list.push(record);
        list.push(markOf(fromKm - BACKTRACK_KM) << 16);
      }
      const reach = list.values[list.length - 1]!;
      list.values[list.length - 1] = (reach & 0xffffff) | patches | (markOf(toKm) << 24);
    });
  }

  /**
   * Visits every record whose route passes the pickup and then the drop, and a few more, until a
   * visit answers true.
   */
  visitPassing({ pickup, drop }: Journey, visit: (record: number) => boolean | void): void {
    const pickups = this.byCell.get(GRID.cellOf(pickup.place));
    const drops = pickups && this.byCell.get(GRID.cellOf(drop.place));
    if (!pickups || !drops) return;

    const [pickupPatch, dropPatch] = [GRID.patchOf(pickup.place), GRID.patchOf(drop.place)];
    const [atPickup, atDrop] = [pickups.values, drops.values];
    for (let on = 0, off = 0; on < pickups.length; on += ENTRY_SIZE) {
      const pickupReach = atPickup[on + 1]!;
      if ((pickupReach & pickupPatch) === 0) continue;
      const record = atPickup[on]!;
      while (off < drops.length && atDrop[off]! < record) off += ENTRY_SIZE;
      if (off === drops.length) break;
      if (atDrop[off] !== record) continue;
      const dropReach = atDrop[off + 1]!;
      if ((dropReach & dropPatch) === 0 || leaves(dropReach) < arrives(pickupReach)) continue;
      if (visit(record)) return;
    }
  }
}
