import type { Inbox, Notification } from '@rural-cargo/shared/wire';

export function readUpTo<Page extends Pick<Inbox, 'items' | 'unread'>>(
  page: Page,
  upTo: string,
): Page {
  if (upTo === '') return page;
  const items = page.items.map((item) => (item.sentAt <= upTo ? { ...item, read: true } : item));
  return { ...page, items, unread: items.filter(({ read }) => !read).length };
}

export function withNotification(page: Inbox, notification: Notification): Inbox {
  if (page.items.some(({ id }) => id === notification.id)) return page;
  return { ...page, items: [notification, ...page.items], unread: page.unread + 1 };
}
