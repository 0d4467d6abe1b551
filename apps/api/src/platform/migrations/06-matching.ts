export const matching = [
  // Who may be found, but for what the clock decides: a trip is listed until `listed_until`.
  `create view searchable_trips as
    select t.id, t.route_id, t.depart_at, t.arrive_at, t.paise_per_kg,
      t.capacity_grams - t.booked_grams as free_grams,
      v.type as vehicle_type,
      case when d.free_bookings_used < 100 then t.arrive_at
        else least(t.arrive_at, (d.subscription_until + 1)::timestamp at time zone interval '05:30')
      end as listed_until,
      r.polyline
    from trips t
    join vehicles v on v.id = t.vehicle_id and v.active and v.driver_id = t.driver_id
    join drivers d on d.id = t.driver_id
    join routes r on r.id = t.route_id
    where t.state = 'open' and t.booked_grams < t.capacity_grams
      and (d.free_bookings_used < 100 or d.subscription_until is not null)
      and not exists (select from users u where u.id = t.driver_id
        and (u.deletion_requested_at is not null or u.suspended_at is not null))
      and not exists (select from users u where u.id = t.owner_id
        and (u.deletion_requested_at is not null or u.suspended_at is not null))
      and not exists (select from reservations held where held.vehicle_id = t.vehicle_id
        and held.hours && tstzrange(t.depart_at, t.arrive_at))
      and not exists (select from reservations held where held.driver_id = t.driver_id
        and held.hours && tstzrange(t.depart_at, t.arrive_at))`,
];
