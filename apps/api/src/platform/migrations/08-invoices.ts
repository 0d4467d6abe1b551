export const invoices = [
  // A sequence would leave a gap at each rollback; a row's update is undone with it.
  `create table invoice_counters (
    kind text not null,
    financial_year integer not null,
    last_serial integer not null,
    primary key (kind, financial_year)
  )`,

  `create table invoices (
    id uuid primary key,
    booking_id uuid not null references bookings,
    kind text not null check (kind in ('proforma', 'final')),
    financial_year integer not null,
    serial integer not null,
    number text not null,
    agreed_paise integer not null,
    total_paise integer not null,
    tax_paise integer not null,
    tax_percent double precision not null,
    party_ids uuid[] not null,
    snapshot jsonb not null,
    issued_at timestamptz not null,
    unique (kind, financial_year, serial)
  )`,
  `create index on invoices (booking_id)`,
  `create unique index on invoices (booking_id) where kind = 'final'`,
  `create index on invoices using gin (party_ids)`,
];
