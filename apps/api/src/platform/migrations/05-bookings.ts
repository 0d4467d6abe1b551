export const bookings = [
  `create table bookings (
    id uuid primary key,
    ref integer not null unique generated always as identity (start with 100001),
    version integer not null default 1,
    hire_type text not null,
    status text not null,
    customer_id uuid not null references users,
    driver_id uuid references drivers,
    owner_id uuid references users,
    vehicle_id uuid references vehicles,
    trip_id uuid references trips,
    pickup jsonb not null,
    drop_off jsonb not null,
    pickup_at timestamptz not null,
    items jsonb not null,
    weight_grams integer not null,
    note text not null,
    fare_paise integer not null,
    final_paise integer,
    rating integer check (rating between 1 and 5),
    cancellation jsonb,
    vehicle_type text,
    road_km double precision,
    direct_vehicle_id uuid references vehicles,
    direct_driver_id uuid references drivers,
    broadcast_at timestamptz,
    created_at timestamptz not null,
    ended boolean generated always as (status in ('delivered', 'cancelled', 'expired')) stored,
    check ((hire_type = 'shared') = (trip_id is not null)),
    check (status in ('requested', 'cancelled', 'expired') or driver_id is not null)
  )`,
  ...['customer_id', 'driver_id', 'owner_id'].flatMap((party) => [
    `create index on bookings (${party}, pickup_at, id)`,
    `create index on bookings (${party}, pickup_at, id) where not ended`,
  ]),
  `create index on bookings (trip_id) where trip_id is not null`,
  `create index on bookings (vehicle_id, pickup_at)`,
  `create index on bookings (vehicle_id) where not ended`,
  `create index on bookings (customer_id, created_at) where direct_driver_id is not null`,
  `create index on bookings (direct_driver_id) where status = 'requested'`,
  `create index on bookings (pickup_at) where status = 'requested'`,
  `create index on bookings
    using gist (point((pickup->>'lng')::float8, (pickup->>'lat')::float8))
    where status = 'requested'`,

  `create table stage_events (
    booking_id uuid not null references bookings,
    stage text not null,
    at timestamptz not null,
    lat double precision,
    lng double precision,
    primary key (booking_id, stage)
  )`,

  // No foreign keys: checking them would lock the rows of hundreds of drivers on each broadcast.
  `create table request_recipients (
    booking_id uuid not null,
    driver_id uuid not null,
    declined boolean not null default false,
    primary key (booking_id, driver_id)
  )`,

  `create table offers (
    id uuid primary key,
    booking_id uuid not null references bookings,
    driver_id uuid not null references drivers,
    owner_id uuid not null references users,
    vehicle_id uuid not null references vehicles,
    kind text not null,
    paise integer not null,
    note text not null,
    status text not null,
    hours tstzrange not null,
    expires_at timestamptz not null,
    created_at timestamptz not null
  )`,
  `create unique index on offers (booking_id) where status = 'accepted'`,
  `create unique index on offers (booking_id, driver_id) where status = 'pending'`,
  `create index on offers (booking_id)`,
  `create index on offers (driver_id, created_at, id)`,
  `create index on offers (owner_id, created_at, id)`,
  `create index on offers (driver_id) where status = 'pending'`,
  `create index on offers (vehicle_id) where status = 'pending'`,
  `create index on offers (expires_at) where status = 'pending'`,
];
