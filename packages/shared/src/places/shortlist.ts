import type { ListedPlace } from '../wire/places';

interface Hit {
  place: ListedPlace;
  /** Which of the searched lists holds it. */
  list: number;
  cost: number;
  /** It only sounds like what was typed. */
  isLoose: boolean;
}

/** Keeps the cheapest places of those offered. One letter matches thousands. */
export class Shortlist {
  private hits = new Map<ListedPlace, Hit>();
  private highestCost = Infinity;

  constructor(private readonly most: number) {}

  offer(hit: Hit): void {
    const { place, cost } = hit;
    if (cost > this.highestCost || cost >= (this.hits.get(place)?.cost ?? Infinity)) return;
    this.hits.set(place, hit);
    if (this.hits.size < 2 * this.most) return;
    const kept = this.ranked();
    this.hits = new Map(kept.map((one) => [one.place, one]));
    this.highestCost = kept[this.most - 1]?.cost ?? Infinity;
  }

  ranked(): Hit[] {
    return Array.from(this.hits.values())
      .sort((a, b) => a.cost - b.cost || a.place.lat - b.place.lat || a.place.lng - b.place.lng)
      .slice(0, this.most);
  }
}
