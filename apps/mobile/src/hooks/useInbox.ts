import type { Channel } from '@rural-cargo/shared';
import type { Notification } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { readUpTo } from '../offline/cache/inbox-changes';
import { queries } from '../offline/cache/queries';
import { usePagedRead, withData, type ListRead } from './useRead';
import { useViewer } from './useViewer';

export function useInbox(channel: Channel = 'push'): ListRead<Notification> & { unread: number } {
  const upTo = useViewer().view('inbox', { readUpTo: '' }).readUpTo;
  // Every header shows the count, and the socket or the poll keeps it current, so age alone fetches nothing.
  const read = usePagedRead(queries.inbox(channel), { staleTime: Infinity });
  const items = read.data;
  const unread = read.first?.unread ?? 0;
  const inbox = useMemo(() => items && readUpTo({ items, unread }, upTo), [items, unread, upTo]);
  return { ...withData(read, inbox?.items), unread: inbox?.unread ?? 0 };
}
