import { DAY_MS, HOUR_MS, SHARED_HIRE } from '@rural-cargo/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../platform/context';
import { READ_LEASE_MS } from '../platform/read-lease';
import { groupBy } from '../platform/rows';
import { selectChanges, takeBookmark, type Bookmark } from './changes.sql';
import { DayIndex } from './day-index';
import { dayOf, startOfDay } from './days';
import { readTripsOnRoad, selectTouchedTrips } from './searchable-trips.sql';

/** Schedules fill today and these days, and every empty search looks at them, so they are kept. */
export const DAYS_KEPT_AHEAD = SHARED_HIRE.scheduleAheadMs / DAY_MS;
const OTHER_DAYS_KEPT = 32;
const SUBJECTS_A_QUERY = 500;
/** Trips that arrived longer ago are left out, so a clock set back by more starts afresh. */
const CLOCK_SLACK_MS = HOUR_MS;

export type OpenDay = (day: number) => Promise<DayIndex>;

interface LoadedDay {
  index: DayIndex;
  /** The index holds every change up to here. */
  bookmark: Bookmark;
  /** When the load or round that last brought it up to date began, on the monotonic clock. */
  checkedAt: number;
}

/**
 * This server's days, each loaded when it is first asked for. A round of catching up applies what
 * any server has committed. Rounds run one at a time, and searches within a lease share one.
 */
export class Calendar {
  private readonly loading = new Map<number, Promise<LoadedDay>>();
  private readonly filling = new Set<DayIndex>();
  private readonly loaded = new Map<number, LoadedDay>();
  private readonly otherDays = new LRUCache<number, true>({
    max: OTHER_DAYS_KEPT,
    dispose: (_value, day) => this.isKept(day) || this.loaded.delete(day),
  });
  private latestNow = 0;
  private lastRoundBegan = -Infinity;
  private round?: Promise<void>;

  constructor(private readonly ctx: Context) {}

  /**
   * Gives what `look` finds in days that hold every write acknowledged before this call. It looks
   * while the database is being asked for changes, and again only if a day that it opened had some.
   */
  async read<Found>(now: number, look: (open: OpenDay) => Promise<Found>): Promise<Found> {
    this.follow(now);
    const since = performance.now() - READ_LEASE_MS;
    const opened: { day: LoadedDay; edition: number }[] = [];
    const [, found] = await Promise.all([
      this.finishRoundAfter(since),
      look(async (number) => {
        const day = this.get(number) ?? (await this.loadOnce(number));
        opened.push({ day, edition: day.index.edition });
        return day.index;
      }),
    ]);
    const stands = opened.every(
      ({ day, edition }) => day.checkedAt > since && day.index.edition === edition,
    );
    return stands ? found : look((number) => this.openCheckedAfter(since, number));
  }

  private async openCheckedAfter(since: number, number: number): Promise<DayIndex> {
    for (;;) {
      const day = this.get(number) ?? (await this.loadOnce(number));
      if (day.checkedAt <= since) await this.finishRoundAfter(performance.now());
      if (day.checkedAt > since) return day.index;
    }
  }

  /** Counts as a use of the day. */
  private get(day: number): LoadedDay | undefined {
    if (!this.isKept(day)) this.otherDays.set(day, true);
    return this.loaded.get(day);
  }

  private isKept(day: number): boolean {
    const ahead = day - dayOf(this.latestNow);
    return ahead >= 0 && ahead <= DAYS_KEPT_AHEAD;
  }

  private follow(now: number): void {
    const setBack = now < this.latestNow - CLOCK_SLACK_MS;
    const isNewDay = dayOf(now) > dayOf(this.latestNow);
    if (setBack || now > this.latestNow) this.latestNow = now;
    if (!setBack && !isNewDay) return;
    for (const day of this.loaded.keys()) if (setBack || day < dayOf(now)) this.loaded.delete(day);
  }

  /** The bytes of routes that may still be taken into memory. */
  private room(): number {
    let bytes = this.ctx.config.SEARCH_ROUTES_MB * 2 ** 20;
    for (const { index } of this.loaded.values()) bytes -= index.routeBytes;
    for (const index of this.filling) bytes -= index.routeBytes;
    return bytes;
  }

  private loadOnce(day: number): Promise<LoadedDay> {
    const loading = this.loading.get(day) ?? this.load(day).finally(() => this.loading.delete(day));
    this.loading.set(day, loading);
    return loading;
  }

  /** Reads in batches, so that other calls are served meanwhile. The bookmark covers that time. */
  private async load(day: number): Promise<LoadedDay> {
    const { db } = this.ctx;
    const index = new DayIndex(day);
    const loaded = { index, checkedAt: performance.now(), bookmark: await takeBookmark(db) };
    const from = Math.max(startOfDay(day), this.latestNow - CLOCK_SLACK_MS);
    this.filling.add(index);
    await readTripsOnRoad(db, from, startOfDay(day + 1), (rows) =>
      index.update(rows, this.room()),
    ).finally(() => this.filling.delete(index));
    if (this.isKept(day) || this.otherDays.has(day)) this.loaded.set(day, loaded);
    return loaded;
  }

  private async finishRoundAfter(since: number): Promise<void> {
    while (this.lastRoundBegan <= since) {
      await (this.round ??= this.runRound().finally(() => (this.round = undefined)));
    }
  }

  private async runRound(): Promise<void> {
    const began = performance.now();
    let earliest: Bookmark | undefined;
    for (const [since, days] of groupBy([...this.loaded.values()], ({ bookmark }) => bookmark)) {
      const reached = await this.catchUp(days, since);
      // All take one bookmark, so that the next round is one query. A change seen twice is harmless.
      earliest ??= reached;
      for (const day of days) {
        if (reached && earliest) [day.bookmark, day.checkedAt] = [earliest, began];
        if (!reached || day.index.isWorn) this.loaded.delete(day.index.day);
      }
    }
    this.lastRoundBegan = began;
  }

  private async catchUp(days: LoadedDay[], since: Bookmark): Promise<Bookmark | undefined> {
    const { database } = this.ctx;
    const changes = await selectChanges(database, since);
    const subjects = [...new Set(changes?.subjects)];
    while (subjects.length > 0) {
      const some = subjects.splice(-SUBJECTS_A_QUERY);
      const rows = await selectTouchedTrips(database, some, this.latestNow - CLOCK_SLACK_MS);
      for (const { index } of days) index.update(rows, this.room());
    }
    return changes?.reached;
  }
}
