export const notifications = [
  // No foreign keys: checking them would lock the rows of hundreds of drivers on each broadcast.
  `create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null,
    booking_id uuid,
    kind text not null,
    language text not null,
    channel text not null check (channel in ('push', 'sms')),
    text text not null,
    status text not null check (status in ('queued', 'sent', 'failed')),
    failure text,
    read boolean not null default false,
    sent_at timestamptz not null
  )`,
  `create index on notifications (user_id, sent_at, id)`,
  `create index on notifications (user_id) where channel = 'push' and not read`,
  `create index on notifications (booking_id)`,
  `create index on notifications (sent_at) where status <> 'sent'`,
];
