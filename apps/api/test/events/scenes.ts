import { ALLOWANCE, DAY_MS, FIXED_HIRE, HOUR_MS, STAGES } from '@rural-cargo/shared';
import { restoreAccount, suspendAccount } from '../../src/erasure/standing.service';
import { activatePlan } from '../../src/fleet/allowance.service';
import type { EventName } from '../../src/notifications/events';
import { transact } from '../../src/platform/context';
import { setBookingsUsed } from '../support/allowance';
import type { Person } from '../support/client';
import { accept, cancel, newDistrict, preset } from '../support/district';
import {
  addVehicle,
  advance,
  bookShared,
  daysFromNow,
  publishTrip,
  quote,
} from '../support/fixtures';
import type { TestServer } from '../support/server';

/** A farmer, an owner who does not drive, his driver, and a bystander with no driver role. */
export async function newCast(server: TestServer) {
  const { farm, market, farmer: customer, ask, driver: newRival } = await newDistrict(server);
  const [owner, driver, other] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  const vehicle = await addVehicle(owner, { driverId: null });
  const path = `/vehicles/${vehicle.id}`;
  const invite = (person: Person) => owner.post(`${path}/driver`, { phone: person.phone });
  const answer = (person: Person, accept: boolean) => person.post(`${path}/invitation`, { accept });
  await invite(driver);
  await answer(driver, true);
  await driver.patch('/me/driver', { available: true, baseLat: farm.lat, baseLng: farm.lng });
  const route = { origin: farm, destination: market };
  const publish = (by = owner) => publishTrip(server, { ...by, vehicle }, route);
  const weekly = { ...route, vehicleId: vehicle.id, weekdays: [1], departTime: '15:00' };
  return {
    ...{ server, customer, owner, driver, other, path, invite, answer, ask, publish, newRival },
    load: async () => bookShared(customer, await publish()),
    direct: () => ask({ vehicleId: vehicle.id }),
    offer: async (fields = {}) => quote(driver, await ask(fields)),
    schedule: () => owner.post('/schedules', { ...weekly, capacityKg: 500, ratePerKg: 2 }),
    plan: () => transact(server.ctx, (tx) => activatePlan(tx, driver.id, 'month')),
    used: (count: number) => setBookingsUsed(server, driver, count),
    async wait(ms: number, chore = 'record-expiries') {
      server.clock.advance(ms);
      await server.runChore(chore);
    },
  };
}

type Cast = Awaited<ReturnType<typeof newCast>>;
export type Who = 'customer' | 'driver' | 'owner' | 'other';
type Saved = Awaited<ReturnType<Cast['load']>>;

export interface Scene {
  name: string;
  /** Left out for the clock and the operator. */
  by?: Who;
  before?: (cast: Cast) => Promise<unknown>;
  act: (cast: Cast, made: Saved) => Promise<unknown>;
  /** All that happens. An event may name who stands in a part, where that is not its usual holder. */
  events: (EventName | [EventName, Partial<Record<Who, Who | null>>])[];
}

const scene = (
  name: string,
  by: Scene['by'],
  events: Scene['events'],
  before: Scene['before'],
  act: Scene['act'],
): Scene => ({ name, by, events, before, act });

const none = undefined;
const LAST_FREE = ALLOWANCE.freeBookings - 1;
const GONE = 'last_live_offer_gone';
const [load, offer, direct, schedule, trip] = [
  (c: Cast) => c.load(),
  (c: Cast) => c.offer(),
  (c: Cast) => c.direct(),
  (c: Cast) => c.schedule(),
  (c: Cast) => c.publish(),
];
const loadAt = (stage: Parameters<typeof advance>[2]) => async (c: Cast) => {
  const booking = await c.load();
  return (await advance(c.driver, booking, stage)) ?? booking;
};
const release = (by: Person, { id }: Saved, reason: string) =>
  by.post(`/bookings/${id}/release`, { reason });
const afterBookings = (count: number) => (c: Cast) => c.used(count).then(() => c.publish());
const book = (c: Cast, made: Saved) => bookShared(c.customer, made);

const REQUESTS = [
  scene('a broadcast', 'customer', ['request_broadcast'], none, (c) => c.ask()),
  scene('a direct request', 'customer', ['direct_request_sent'], none, direct),
  scene(
    'a decline after a quote',
    'driver',
    ['direct_request_declined'],
    async (c) => quote(c.driver, await c.direct()),
    (c, { bookingId }) => c.driver.post(`/bookings/${bookingId}/decline`),
  ),
  scene('silence, looked at twice', none, ['direct_request_unanswered'], direct, (c) =>
    c.wait(FIXED_HIRE.directAnswerMs).then(() => c.wait(HOUR_MS)),
  ),
  scene(
    'a direct request withdrawn',
    'customer',
    [['cancelled', { owner: null }]],
    direct,
    (c, made) => cancel(c.customer, made),
  ),
  scene('an expiry', none, ['request_expired'], direct, (c) => c.wait(2 * DAY_MS)),
  scene('a yes to a direct request', 'driver', ['hire_confirmed'], direct, (c, made) =>
    preset(c.driver, made),
  ),
];

const OFFERS = [
  scene(
    'a first offer',
    'driver',
    ['first_live_offer'],
    (c) => c.ask(),
    (c, made) => quote(c.driver, made),
  ),
  scene(
    'an offer after the last ran out',
    'driver',
    ['first_live_offer'],
    (c) => c.offer().finally(() => c.server.clock.advance(FIXED_HIRE.offerLifeMs)),
    (c, { bookingId: id }) => quote(c.driver, { id }),
  ),
  scene(
    'the last offer runs out',
    none,
    ['offer_expired', GONE],
    (c) => c.offer({ pickupAt: daysFromNow(c.server, 2) }),
    (c) => c.wait(FIXED_HIRE.offerLifeMs),
  ),
  scene(
    'one of two offers is taken back',
    'owner',
    ['offer_taken_back'],
    async (c) => {
      const made = await c.offer();
      await quote(await c.newRival(), { id: made.bookingId });
      return made;
    },
    (c, { id }) => c.owner.post(`/offers/${id}/withdraw`),
  ),
  scene('an acceptance', 'customer', ['hire_confirmed'], offer, (c, made) =>
    accept(c.customer, made),
  ),
  scene(
    "a rival's win",
    'customer',
    ['offer_lost', ['hire_confirmed', { driver: null, owner: null }]],
    async (c) => quote(await c.newRival(), { id: (await c.offer()).bookingId }),
    (c, made) => accept(c.customer, made),
  ),
  scene(
    'a hire in the hours of a trip and an offer',
    'customer',
    ['hire_confirmed', 'trip_blocked', 'offer_hours_taken', GONE],
    (c) =>
      c
        .publish()
        .then(() => c.offer())
        .then(() => c.offer()),
    (c, made) => accept(c.customer, made),
  ),
];

const BOOKINGS = [
  scene('a shared booking', 'customer', ['load_booked'], trip, book),
  ...(['picked_up', 'in_transit', 'arrived', 'delivered'] as const).map((stage, index) =>
    scene(stage, 'driver', [stage], loadAt(STAGES[index]!), (c, { id }) =>
      c.driver.post(`/bookings/${id}/stage`, { stage }),
    ),
  ),
  scene('a rating', 'customer', ['rated'], loadAt('delivered'), (c, { id }) =>
    c.customer.post(`/bookings/${id}/rating`, { stars: 4 }),
  ),
  scene('a cancellation', 'customer', ['cancelled'], load, (c, made) => cancel(c.customer, made)),
  ...(['driver', 'owner'] as const).map((by) =>
    scene(
      `a breakdown, by the ${by}`,
      by,
      ['released', 'trip_broke_down', ['breakdown_on_its_trip', { customer: 'other' }]],
      async (c) => {
        const made = await c.publish();
        await bookShared(c.other, made);
        return book(c, made);
      },
      (c, made) => release(c[by], made, 'breakdown'),
    ),
  ),
  scene(
    'a repair',
    'owner',
    ['trip_resumed', 'its_trip_resumed'],
    async (c) => {
      const made = await c.publish();
      await book(c, made);
      return release(c.driver, await bookShared(c.other, made), 'breakdown');
    },
    (c, { tripId }) => c.owner.post(`/trips/${tripId}/resume`),
  ),
  scene('a new plate', 'owner', ['plate_or_type_changed', 'vehicle_edited'], load, (c) =>
    c.owner.patch(c.path, { regNo: 'MTV 4521' }),
  ),
  scene(
    'a swap',
    'other',
    [
      'invitation_accepted',
      'driver_removed',
      'taken_from_old_driver',
      ['handed_to_new_driver', { driver: 'other' }],
      'offer_driver_changed',
      GONE,
    ],
    (c) =>
      c
        .load()
        .then(() => c.offer({ pickupAt: daysFromNow(c.server, 3) }))
        .then(() => c.invite(c.other)),
    (c) => c.answer(c.other, true),
  ),
];

const TRIPS = (['driver', 'owner'] as const).flatMap((by) => {
  const edit =
    (change: (c: Cast) => object) =>
    (c: Cast, { id }: Saved) =>
      c[by].patch(`/trips/${id}`, change(c));
  const post =
    (action: string) =>
    (c: Cast, { id }: Saved) =>
      c[by].post(`/trips/${id}/${action}`);
  const closed = async (c: Cast) => post('close')(c, await c.publish());
  return [
    scene(`a trip published by the ${by}`, by, ['trip_published'], none, (c) => c.publish(c[by])),
    scene(
      `a trip moved by the ${by}`,
      by,
      ['trip_moved'],
      trip,
      edit((c) => ({ departAt: daysFromNow(c.server, 2) })),
    ),
    scene(
      `a rate changed by the ${by}`,
      by,
      ['trip_changed'],
      trip,
      edit(() => ({ ratePerKg: 3 })),
    ),
    scene(`a trip closed by the ${by}`, by, ['trip_stopped'], trip, post('close')),
    scene(`a trip resumed by the ${by}`, by, ['trip_resumed'], closed, post('resume')),
    scene(`a trip cancelled by the ${by}`, by, ['trip_cancelled'], trip, post('cancel')),
  ];
});

const reschedule =
  (change: object) =>
  (c: Cast, { id }: Saved) =>
    c.owner.patch(`/schedules/${id}`, change);
const SCHEDULES = [
  scene('a new schedule', 'owner', ['schedule_added'], none, schedule),
  scene('a schedule edited', 'owner', ['schedule_changed'], schedule, reschedule({ ratePerKg: 3 })),
  scene('a schedule paused', 'owner', ['schedule_paused'], schedule, reschedule({ active: false })),
  scene(
    'a schedule resumed',
    'owner',
    ['schedule_resumed'],
    async (c) => reschedule({ active: false })(c, await c.schedule()),
    reschedule({ active: true }),
  ),
  scene(
    "a paused schedule's last booking goes",
    'customer',
    ['cancelled', 'trip_cancelled'],
    async (c) => {
      const made = await c.schedule();
      const { items } = await c.owner.get('/trips', { scheduleId: made.id });
      return book(c, items[0]).finally(() => reschedule({ active: false })(c, made));
    },
    (c, made) => cancel(c.customer, made),
  ),
  scene('a schedule deleted', 'owner', ['schedule_deleted'], schedule, (c, { id }) =>
    c.owner.delete(`/schedules/${id}`),
  ),
];

const invited = (c: Cast) => c.invite(c.other);
const suspendOwner = (c: Cast) => transact(c.server.ctx, (tx) => suspendAccount(tx, c.owner.id));
const VEHICLES = [
  scene('an invitation', 'owner', [['driver_invited', { driver: 'other' }]], none, invited),
  scene('an invitation declined', 'other', ['invitation_declined'], invited, (c) =>
    c.answer(c.other, false),
  ),
  scene('a driver removed', 'owner', ['driver_removed'], none, (c) =>
    c.owner.delete(`${c.path}/driver`),
  ),
  scene('a driver leaves', 'driver', ['driver_left'], none, (c) =>
    c.driver.delete(`${c.path}/driver`),
  ),
  scene('off the road', 'owner', ['vehicle_off_road', 'offer_vehicle_changed', GONE], offer, (c) =>
    c.owner.patch(c.path, { active: false }),
  ),
  scene(
    'back on the road',
    'owner',
    ['vehicle_on_road'],
    (c) => c.owner.patch(c.path, { active: false }),
    (c) => c.owner.patch(c.path, { active: true }),
  ),
  scene(
    'a vehicle deleted',
    'owner',
    ['vehicle_deleted', ['invitation_withdrawn', { driver: 'other' }]],
    invited,
    (c) => c.owner.delete(c.path),
  ),
  scene(
    'a suspension',
    none,
    ['account_closing', 'offer_account_closed', GONE],
    offer,
    suspendOwner,
  ),
  scene('a suspension lifted', none, ['account_reopened'], suspendOwner, (c) =>
    transact(c.server.ctx, (tx) => restoreAccount(tx, c.owner.id)),
  ),
];

const blocked = (c: Cast) => c.used(ALLOWANCE.freeBookings);
const planned = (c: Cast) => blocked(c).then(c.plan);
const noticesAfter = (days: number) => (c: Cast) =>
  c.wait(days * DAY_MS, 'give-plan-notices').then(() => c.wait(0, 'give-plan-notices'));
const PLANS = [
  scene('the 80th booking', 'customer', ['load_booked', 'allowance_80'], afterBookings(79), book),
  scene('the 95th booking', 'customer', ['load_booked', 'allowance_95'], afterBookings(94), book),
  scene(
    'the last free booking',
    'customer',
    ['load_booked', 'allowance_used_up', 'driver_needs_plan', 'offer_allowance_exhausted', GONE],
    (c) => c.offer({ pickupAt: daysFromNow(c.server, 3) }).then(() => afterBookings(LAST_FREE)(c)),
    book,
  ),
  scene('a plan activated', none, ['plan_activated', 'driver_has_plan'], blocked, (c) => c.plan()),
  scene('a plan with days to run', none, [], planned, noticesAfter(25)),
  scene('a plan near its end', none, ['plan_ending'], planned, noticesAfter(27)),
  scene('a plan ended', none, ['plan_ended', 'driver_needs_plan'], planned, noticesAfter(30)),
];

export const SCENES = [REQUESTS, OFFERS, BOOKINGS, TRIPS, SCHEDULES, VEHICLES, PLANS].flat();
