export const outcomes = [
  `alter table bookings
    add column other_vehicle_types text[] not null default '{}',
    add column unasked_driver_ids uuid[] not null default '{}',
    add column broken_down boolean not null default false,
    add column answer_time_over boolean not null default false`,
  `create index on bookings (customer_id) where cancellation->>'reason' = 'breakdown'`,

  `alter table offers add column end_reason text`,
  `update offers o set end_reason =
      case when b.driver_id is not null then 'other_chosen' else 'request_cancelled' end
    from bookings b
    where b.id = o.booking_id and o.status = 'rejected' and b.status <> 'expired'`,
  `update offers o set end_reason = 'driver_changed' from bookings b
    where b.id = o.booking_id and o.status = 'accepted' and b.driver_id <> o.driver_id`,
  `with released as (
      select id, cancellation->>'by' in ('driver', 'owner') as by_carrier
      from bookings where status = 'cancelled')
    update offers o set
      status = case when by_carrier then 'withdrawn' else 'rejected' end,
      end_reason = case when by_carrier then 'booking_released' else 'booking_cancelled' end
    from released where released.id = o.booking_id and o.status = 'accepted'`,
  // A phone keeps its copy of a booking until it sees a higher version.
  `update bookings set version = version + 1
    where id in (select booking_id from offers where end_reason is not null)`,

  `alter table drivers add column plan_notice text check (plan_notice in ('ending', 'ended'))`,
  `update drivers set plan_notice = 'ended' where subscription_until < current_date - 7`,
  `create index on drivers (subscription_until)
    where subscription_until is not null and plan_notice is distinct from 'ended'`,

  // An invitation can go to a number that has no account.
  `alter table notifications
    alter column user_id drop not null,
    add column phone text,
    add column sender_id uuid,
    add column role text,
    add column trip_id uuid`,
  `create index on notifications (sender_id, sent_at) where kind = 'vehicle_invitation'`,
  `create index on notifications (phone) where phone is not null`,
];
