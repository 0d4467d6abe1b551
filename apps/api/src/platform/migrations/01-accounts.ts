export const accounts = [
  `create table database_uses (mode text primary key)`,

  `create table users (
    id uuid primary key,
    phone text unique,
    name text not null default '',
    language text not null default 'en',
    roles text[] not null default '{}',
    muted text[] not null default '{}',
    created_at timestamptz not null,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    erased_at timestamptz,
    check ((phone is null) = (erased_at is not null))
  )`,
  `create index on users (deletion_requested_at)
    where deletion_requested_at is not null and erased_at is null`,

  `create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    created_at timestamptz not null
  )`,
  `create index on sessions (user_id)`,

  `create table sign_in_codes (
    phone text primary key,
    code_hash text not null,
    expires_at timestamptz not null
  )`,
  `create table sign_in_attempts (
    kind text not null check (kind in ('code_sent', 'wrong_code')),
    phone text not null,
    address text not null,
    at timestamptz not null
  )`,
  `create index on sign_in_attempts (phone, at)`,
  `create index on sign_in_attempts (address, at)`,
  `create index on sign_in_attempts (kind, at)`,

  // Written on every call and worthless after a minute, so it skips the write-ahead log.
  `create unlogged table call_counts (
    user_id uuid primary key,
    minute integer not null,
    calls integer not null
  ) with (fillfactor = 50)`,

  `create table idempotency_keys (
    user_id uuid not null,
    key text not null,
    fingerprint text,
    outcome json,
    created_at timestamptz not null,
    primary key (user_id, key)
  )`,
  `create index on idempotency_keys using brin (created_at)`,

  // The Socket.IO adapter passes events that are too large for NOTIFY through this table.
  `create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  )`,
];
