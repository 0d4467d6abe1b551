export const fleet = [
  `create extension if not exists btree_gist`,

  `create table drivers (
    id uuid primary key references users,
    available boolean not null default false,
    base_lat double precision,
    base_lng double precision,
    base_label text,
    coverage_km double precision not null default 25 check (coverage_km between 5 and 100),
    reach box,
    free_bookings_used integer not null default 0 check (free_bookings_used >= 0),
    subscription_until date,
    requested_plan_id text,
    rating_sum integer not null default 0,
    rating_count integer not null default 0,
    check (not available or reach is not null)
  )`,
  `create index on drivers using gist (reach) where available`,

  `create table driver_positions (
    id uuid primary key references drivers,
    lat double precision not null,
    lng double precision not null,
    near jsonb,
    at timestamptz not null
  )`,

  `create table vehicles (
    id uuid primary key,
    owner_id uuid not null references users,
    driver_id uuid references drivers,
    invited_phone text,
    reg_no text not null,
    type text not null,
    capacity_grams integer not null check (capacity_grams > 0),
    paise_per_km integer not null,
    paise_per_kg integer not null,
    active boolean not null default true,
    created_at timestamptz not null,
    deleted_at timestamptz,
    check (deleted_at is null or not active)
  )`,
  `create unique index vehicles_reg_no on vehicles (reg_no) where deleted_at is null`,
  `create index on vehicles (owner_id, created_at, id)`,
  `create index on vehicles (driver_id)`,
  `create index on vehicles (invited_phone) where invited_phone is not null`,

  // The hours that a confirmed fixed hire holds. The row goes when the booking ends.
  `create table reservations (
    booking_id uuid primary key,
    vehicle_id uuid not null references vehicles,
    driver_id uuid not null references drivers,
    hours tstzrange not null,
    constraint vehicle_reserved exclude using gist (vehicle_id with =, hours with &&),
    constraint driver_reserved exclude using gist (driver_id with =, hours with &&)
  )`,
];
