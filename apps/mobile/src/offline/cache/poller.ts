import type { Inbox, Notification } from '@rural-cargo/shared/wire';
import { focusManager, type Query } from '@tanstack/react-query';
import { inOneCall } from '../../services/client';
import { useConnection } from '../../store/connection.store';
import type { Pages } from './keys';
import type { RecordCache } from './record-cache';

const POLL_MS = 30_000;

const UNCHANGING = ['info', 'route', 'places'];

function canChange({ queryKey: [kind] }: Pick<Query, 'queryKey'>): boolean {
  return !UNCHANGING.includes(String(kind));
}

/** Stands in for the socket while that is down: one call a poll repeats every read on screen. */
export class Poller {
  private readonly stops: (() => void)[];

  constructor(
    private readonly cache: RecordCache,
    private readonly onMessage: (message: Notification) => void,
  ) {
    const timer = setInterval(() => void this.poll(), POLL_MS);
    this.stops = [() => clearInterval(timer), focusManager.subscribe(() => void this.poll())];
  }

  close(): void {
    this.stops.forEach((stop) => stop());
  }

  private async poll(): Promise<void> {
    const { online, socketUp } = useConnection.getState();
    if (socketUp || !online || !focusManager.isFocused()) return;
    const { client } = this.cache;
    const before = this.messages();
    // What is not on screen is only marked stale, and so is fetched as soon as it is shown.
    await inOneCall(() =>
      client.invalidateQueries({ predicate: canChange }, { cancelRefetch: false }),
    );
    if (!before) return;
    const newest = before[0]?.sentAt ?? '';
    const arrived = this.messages()?.filter(({ sentAt, read }) => sentAt > newest && !read);
    arrived?.reverse().forEach(this.onMessage);
  }

  /** Newest first. */
  private messages(): Notification[] | undefined {
    return this.cache.client.getQueryData<Pages<Inbox>>(['inbox', 'push'])?.pages[0]?.items;
  }
}
