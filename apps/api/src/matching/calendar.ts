import { DAY_MS, HOUR_MS, SHARED_HIRE } from '@rural-cargo/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../platform/context';
import { READ_LEASE_MS } from '../platform/read-lease';
import { groupBy } from '../platform/sql';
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
  /** When its last round of catching up began, on the monotonic clock. */
  checkedAt: number;
}

/**
 * This server's days, each loaded when it is first asked for. Before a search reads one, a round
 * of catching up applies what any server has committed. Searches that come within a
 * read lease of each other share a round.
 */
export class Calendar {
  private readonly loading = new Map<number, Promise<LoadedDay>>();
  private readonly loaded = new Map<number, LoadedDay>();
  private readonly otherDays = new LRUCache<number, true>({
    max: OTHER_DAYS_KEPT,
    dispose: (_value, day) => this.isKept(day) || this.loaded.delete(day),
  });
  private latestNow = 0;
  private lastRound: Promise<unknown> = Promise.resolve();
  private nextRound?: { days: Set<LoadedDay>; done: Promise<void> };

  constructor(private readonly ctx: Context) {}

  /** Each day that the returned function gives holds all that was acknowledged before this call. */
  asOf(now: number): OpenDay {
    this.follow(now);
    const leasedSince = performance.now() - READ_LEASE_MS;
    return async (number) => {
      if (!this.isKept(number)) this.otherDays.set(number, true);
      for (;;) {
        const day = this.loaded.get(number) ?? (await this.loadOnce(number));
        if (day.checkedAt < leasedSince) await this.joinNextRound(day);
        if (day.checkedAt >= leasedSince) return day.index;
      }
    };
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

  private loadOnce(day: number): Promise<LoadedDay> {
    const loading = this.loading.get(day) ?? this.load(day).finally(() => this.loading.delete(day));
    this.loading.set(day, loading);
    return loading;
  }

  /** Reads in batches, so that other calls are served meanwhile. The bookmark covers that time. */
  private async load(day: number): Promise<LoadedDay> {
    const { db } = this.ctx;
    const loaded = {
      index: new DayIndex(day),
      bookmark: await takeBookmark(db),
      checkedAt: -Infinity,
    };
    const from = Math.max(startOfDay(day), this.latestNow - CLOCK_SLACK_MS);
    await readTripsOnRoad(db, from, startOfDay(day + 1), (rows) => loaded.index.update(rows));
    if (this.isKept(day) || this.otherDays.has(day)) this.loaded.set(day, loaded);
    return loaded;
  }

  /** A round takes in every loaded day, and this one even if it is dropped meanwhile. */
  private joinNextRound(day: LoadedDay): Promise<void> {
    if (!this.nextRound) {
      const days = new Set<LoadedDay>();
      const done = this.lastRound.then(() => {
        this.nextRound = undefined;
        return this.runRound(days);
      });
      this.nextRound = { days, done };
      // The searches that wait on a failed round report its error; the next round still runs.
      this.lastRound = done.catch(() => undefined);
    }
    this.nextRound.days.add(day);
    return this.nextRound.done;
  }

  private async runRound(days: Set<LoadedDay>): Promise<void> {
    const began = performance.now();
    for (const day of this.loaded.values()) days.add(day);
    let earliest: Bookmark | undefined;
    for (const [since, group] of groupBy([...days], ({ bookmark }) => bookmark)) {
      const reached = await this.catchUp(group, since);
      // All take one bookmark, so that the next round is one query. A change seen twice is harmless.
      earliest ??= reached;
      for (const day of group) {
        if (reached && earliest) [day.bookmark, day.checkedAt] = [earliest, began];
        if (!reached || day.index.isWorn) this.loaded.delete(day.index.day);
      }
    }
  }

  private async catchUp(days: LoadedDay[], since: Bookmark): Promise<Bookmark | undefined> {
    const { database } = this.ctx;
    const changes = await selectChanges(database, since);
    if (!changes) return undefined;
    const subjects = [...new Set(changes.subjects)];
    while (subjects.length > 0) {
      const some = subjects.splice(-SUBJECTS_A_QUERY);
      const rows = await selectTouchedTrips(database, some, this.latestNow - CLOCK_SLACK_MS);
      for (const { index } of days) index.update(rows);
    }
    return { epoch: since.epoch, snapshot: changes.snapshot };
  }
}
