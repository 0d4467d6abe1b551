const BARRED = `deletion_requested_at is not null or suspended_at is not null`;
const LOADED_TRIPS = `id, vehicle_id, driver_id, tstzrange(depart_at, arrive_at)`;
const OTHER_WORK = `trip_id is distinct from t.id and hours && tstzrange(t.depart_at, t.arrive_at)`;

export const heldHours = [
  // A trip with live bookings holds its hours as a fixed hire does.
  `alter table reservations drop constraint reservations_pkey`,
  `alter table reservations
    alter column booking_id drop not null,
    add unique (booking_id),
    add column trip_id uuid unique,
    add check (num_nonnulls(booking_id, trip_id) = 1)`,
  // Bookings that were confirmed with a clash stand, so the constraints let those rows be.
  `alter table reservations
    add column double_booked boolean not null default false,
    drop constraint vehicle_reserved,
    drop constraint driver_reserved`,
  `alter table reservations
    add constraint vehicle_reserved
      exclude using gist (vehicle_id with =, hours with &&) where (not double_booked),
    add constraint driver_reserved
      exclude using gist (driver_id with =, hours with &&) where (not double_booked)`,
  `create index on reservations (vehicle_id)`,
  `create index on reservations (driver_id)`,
  `insert into reservations (trip_id, vehicle_id, driver_id, hours)
    select ${LOADED_TRIPS} from trips where live_bookings > 0 on conflict do nothing`,
  `insert into reservations (trip_id, vehicle_id, driver_id, hours, double_booked)
    select ${LOADED_TRIPS}, true from trips where live_bookings > 0 on conflict do nothing`,

  `alter table trips
    add column broke_down boolean not null default false,
    add column changed_by_hand boolean not null default false`,
  `update trips t set changed_by_hand = true from schedules s
    where s.id = t.schedule_id and t.state in ('open', 'closed') and t.arrive_at > now()
      and (t.state, t.route_id, t.capacity_grams, t.paise_per_kg, t.depart_at)
        is distinct from ('open', s.route_id, s.capacity_grams, s.paise_per_kg,
          (t.schedule_date + s.depart_time::time) at time zone interval '05:30')`,
  `update trips t set state = 'withdrawn' from schedules s
    where s.id = t.schedule_id and not s.active
      and t.state = 'open' and t.booked_grams = 0 and t.depart_at > now()`,

  // Full trips are listed too, so that an empty search can say that they pass.
  // Whatever column this view reads must be watched by a `note_for_search` trigger.
  `create or replace view searchable_trips as
    select t.id, t.route_id, t.depart_at, t.arrive_at, t.paise_per_kg,
      t.capacity_grams - t.booked_grams as free_grams,
      v.type as vehicle_type,
      case when d.free_bookings_used < 100 then t.arrive_at
        else least(t.arrive_at, (d.subscription_until + 1)::timestamp at time zone interval '05:30')
      end as listed_until,
      r.polyline
    from trips t
    join vehicles v on v.id = t.vehicle_id and v.active and coalesce(v.driver_id = t.driver_id, false)
    join drivers d on d.id = t.driver_id
    join routes r on r.id = t.route_id
    where t.state = 'open' and not t.broke_down
      and (d.free_bookings_used < 100 or d.subscription_until is not null)
      and not exists (select from users where id = t.driver_id and (${BARRED}))
      and not exists (select from users where id = t.owner_id and (${BARRED}))
      and not exists (select from reservations where vehicle_id = t.vehicle_id and ${OTHER_WORK})
      and not exists (select from reservations where driver_id = t.driver_id and ${OTHER_WORK})`,
];
