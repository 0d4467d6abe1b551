const OFFERING_COLUMNS = `
    id uuid primary key,
    vehicle_id uuid not null references vehicles,
    owner_id uuid not null references users,
    route_id integer not null references routes,
    origin jsonb not null,
    via jsonb not null,
    destination jsonb not null,
    capacity_grams integer not null,
    paise_per_kg integer not null`;

export const trips = [
  `create table schedules (${OFFERING_COLUMNS},
    weekdays integer[] not null,
    depart_time text not null,
    travel_ms integer not null,
    active boolean not null default true,
    skipped jsonb not null default '[]',
    due_at timestamptz not null,
    created_at timestamptz not null
  )`,
  `create index on schedules (owner_id, created_at, id)`,
  `create index on schedules (vehicle_id)`,
  `create index on schedules (due_at) where active`,

  `create table trips (${OFFERING_COLUMNS},
    driver_id uuid not null references drivers,
    depart_at timestamptz not null,
    arrive_at timestamptz not null,
    booked_grams integer not null default 0,
    live_bookings integer not null default 0 check (live_bookings >= 0),
    state text not null default 'open'
      check (state in ('open', 'closed', 'cancelled', 'withdrawn')),
    schedule_id uuid references schedules on delete set null,
    schedule_date date,
    check (booked_grams between 0 and capacity_grams)
  )`,
  `create unique index on trips (schedule_id, schedule_date)
    where schedule_id is not null and state <> 'withdrawn'`,
  // Deleting a schedule looks up its withdrawn trips too.
  `create index on trips (schedule_id) where schedule_id is not null`,
  `create index on trips (owner_id, depart_at, id)`,
  `create index on trips (driver_id, depart_at, id)`,
  `create index on trips (vehicle_id, arrive_at)`,
];
