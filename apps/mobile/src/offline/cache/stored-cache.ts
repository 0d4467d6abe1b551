import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import { userKey } from '../user-storage';
import { withinBudget } from './cache-budget';

/** Raise it whenever cached data changes shape. An older cache is then fetched afresh. */
const FORMAT = 1;
const SAVE_DELAY_MS = 300;

/** A query whose last fetch failed still has data worth keeping. */
const SETTLED = {
  status: 'success',
  fetchStatus: 'idle',
  error: null,
  fetchFailureReason: null,
} as const;

/** Keeps one person's query cache in AsyncStorage. */
export class StoredCache {
  private readonly key: string;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly client: QueryClient,
    userId: string,
  ) {
    this.key = userKey(userId, 'cache');
  }

  async open(): Promise<void> {
    try {
      const text = await AsyncStorage.getItem(this.key);
      const stored = JSON.parse(text ?? '{}') as DehydratedState & { format?: number };
      if (stored.format === FORMAT) hydrate(this.client, stored);
    } catch {
      this.client.clear();
    }
    // Events were missed while the app was closed.
    void this.client.invalidateQueries({ refetchType: 'none' });
    this.unsubscribe = this.client.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.timer ??= setTimeout(() => void this.save(), SAVE_DELAY_MS);
      }
    });
  }

  async save(): Promise<void> {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
    if (!this.unsubscribe) return;
    const { queries } = dehydrate(this.client, {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
    });
    const settled = queries.map((query) => ({ ...query, state: { ...query.state, ...SETTLED } }));
    const text = JSON.stringify({ format: FORMAT, mutations: [], queries: withinBudget(settled) });
    // All of it can be fetched again, so full storage is no failure here.
    await AsyncStorage.setItem(this.key, text).catch(() => undefined);
  }

  /** Gives the cache's room in storage to the queue. */
  evict(): Promise<void> {
    return AsyncStorage.removeItem(this.key);
  }

  close(): void {
    if (this.timer) clearTimeout(this.timer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }
}
