import { FIXED_HIRE } from '@rural-cargo/shared';
import { sql, type RawBuilder } from 'kysely';

export const AUDIT_AREAS = ['kg', 'hours', 'offers', 'allowances', 'invoices', 'messages'] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];

type Check = RawBuilder<{ finding: string }>;

/** Each check is one statement, so it sees one moment and can run beside live servers. */
export const auditChecks = (now: Date): Record<AuditArea, Check[]> => ({
  kg: [
    sql`select format('Trip %s counts %s g and %s live bookings, but its bookings make %s g and %s.',
        t.id, t.booked_grams, t.live_bookings, coalesce(b.grams, 0), coalesce(b.live, 0)) as finding
      from trips t left join (
        select trip_id, sum(weight_grams) as grams, count(*) filter (where not ended) as live
        from bookings where trip_id is not null and status <> 'cancelled' group by trip_id
      ) b on b.trip_id = t.id
      where (t.booked_grams, t.live_bookings) <> (coalesce(b.grams, 0), coalesce(b.live, 0))`,
    sql`select format('Booking %s is live on a cancelled trip or a deleted vehicle.', b.ref) as finding
      from bookings b join vehicles v on v.id = b.vehicle_id left join trips t on t.id = b.trip_id
      where not b.ended and (v.deleted_at is not null or t.state not in ('open', 'closed'))`,
  ],
  hours: [
    sql`select format('Booking %s is live and holds no hours.', b.ref) as finding from bookings b
      where not b.ended and b.status <> 'requested'
        and not exists (select from reservations where booking_id = b.id)
        and not exists (select from reservations where trip_id = b.trip_id)`,
    sql`select format('Driver %s has other work during booking %s.', r.driver_id, b.ref) as finding
      from reservations r join bookings b on b.trip_id = r.trip_id and not b.ended
      where exists (select from reservations other where other.driver_id = r.driver_id
        and other.hours && r.hours and other.trip_id is distinct from r.trip_id)`,
  ],
  offers: [
    sql`select format('Booking %s is %s and has %s live %s offers.', b.ref, b.status, count(*), o.kind)
        as finding
      from offers o join bookings b on b.id = o.booking_id
      where o.status = 'pending' and o.expires_at > ${now}
      group by b.id, o.kind
      having count(*) > case b.status when 'requested' then ${FIXED_HIRE.offersPerKind}::int else 0 end`,
    sql`select format('Booking %s does not agree with its accepted offer.', b.ref) as finding
      from bookings b left join offers o on o.booking_id = b.id and o.status = 'accepted'
      where b.hire_type = 'fixed' and b.status <> 'cancelled' and (o.vehicle_id, o.paise) is distinct from
        (b.vehicle_id, case when b.vehicle_id is not null then b.fare_paise end)`,
  ],
  allowances: [
    sql`select format('Driver %s counts %s bookings used, but has %s.',
        d.id, d.free_bookings_used, coalesce(b.used, 0)) as finding
      from drivers d left join (
        select driver_id, count(*) as used from bookings
        where status <> 'cancelled' or exists
          (select from stage_events where booking_id = bookings.id and stage = 'picked_up')
        group by driver_id
      ) b on b.driver_id = d.id
      where d.free_bookings_used <> coalesce(b.used, 0)`,
  ],
  invoices: [
    sql`select format('The %s series of %s has %s invoices up to number %s, and its counter is at %s.',
        kind, financial_year, coalesce(issued, 0), coalesce(highest, 0), coalesce(last_serial, 0))
        as finding
      from invoice_counters full join (
        select kind, financial_year, count(*) as issued, max(serial) as highest
        from invoices group by kind, financial_year
      ) series using (kind, financial_year)
      where (issued = highest and highest = last_serial) is not true`,
    sql`select format('Booking %s does not agree with its final invoice.', b.ref) as finding
      from bookings b left join invoices i on i.booking_id = b.id and i.kind = 'final'
      where i.total_paise is distinct from b.final_paise or (b.status = 'delivered') = (i.id is null)`,
    sql`select format('Booking %s was confirmed and has no proforma.', ref) as finding
      from bookings b where driver_id is not null
        and not exists (select from invoices where booking_id = b.id and kind = 'proforma')`,
  ],
  messages: [
    sql`select format('Booking %s has no %s for the stage %s.', b.ref, wanted.channel, e.stage) as finding
      from stage_events e
      join bookings b on b.id = e.booking_id
      join users u on u.id = b.customer_id and u.erased_at is null
      cross join (values ('push'), ('sms')) as wanted(channel)
      where not exists (select from notifications n
        where n.booking_id = b.id and n.user_id = u.id and n.channel = wanted.channel
          and e.stage = case n.kind when 'released' then 'cancelled' else n.kind end)`,
    sql`select format('%s SMS have waited over an hour. Is a server running?', count(*)) as finding
      from notifications where status = 'queued' and sent_at < ${now}::timestamptz - interval '1 hour'
      having count(*) > 0`,
  ],
});
