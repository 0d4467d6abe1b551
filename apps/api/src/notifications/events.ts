import { MESSAGE_TOPICS, ROLES, type MessageTopic, type Role } from '@rural-cargo/shared';
import type { MessageKind } from './message-kinds';

export interface WhoHears extends Partial<Record<Role, MessageKind>> {
  /** Nobody is told of their own act, but for this party, who may not know what came of it. */
  evenIfActor?: Role[];
}

const BY_TOPIC = {
  booking: {
    request_broadcast: { driver: 'new_request' },
    direct_request_sent: { driver: 'direct_request' },
    direct_request_declined: { customer: 'direct_declined' },
    direct_request_unanswered: { customer: 'direct_unanswered', driver: 'direct_reminder' },
    request_expired: { customer: 'request_expired', driver: 'request_lapsed' },
    first_live_offer: { customer: 'first_offer' },
    last_live_offer_gone: { customer: 'offers_gone' },
    offer_lost: { driver: 'offer_lost' },
    offer_expired: { driver: 'offer_expired' },
    offer_taken_back: { driver: 'offer_taken_back' },
    offer_hours_taken: { driver: 'offer_hours_taken', evenIfActor: ['driver'] },
    offer_allowance_exhausted: { driver: 'offer_allowance_exhausted', evenIfActor: ['driver'] },
    offer_vehicle_changed: { driver: 'offer_vehicle_changed', evenIfActor: ['driver'] },
    offer_driver_changed: { driver: 'offer_driver_changed' },
    offer_account_closed: { driver: 'offer_account_closed' },
    load_booked: {
      customer: 'confirmed',
      driver: 'new_load',
      owner: 'vehicle_booked',
      evenIfActor: ['customer'],
    },
    hire_confirmed: {
      customer: 'confirmed',
      driver: 'offer_accepted',
      owner: 'vehicle_booked',
      evenIfActor: ['customer', 'driver'],
    },
    picked_up: { customer: 'picked_up', evenIfActor: ['customer'] },
    in_transit: { customer: 'in_transit', evenIfActor: ['customer'] },
    arrived: { customer: 'arrived', evenIfActor: ['customer'] },
    delivered: { customer: 'delivered', owner: 'vehicle_delivered', evenIfActor: ['customer'] },
    cancelled: {
      customer: 'cancelled',
      driver: 'job_cancelled',
      owner: 'vehicle_cancelled',
      evenIfActor: ['customer'],
    },
    released: {
      customer: 'released',
      driver: 'job_cancelled',
      owner: 'vehicle_released',
      evenIfActor: ['customer'],
    },
    handed_to_new_driver: {
      customer: 'driver_changed',
      driver: 'job_assigned',
      evenIfActor: ['driver'],
    },
    taken_from_old_driver: { driver: 'job_handed_away' },
    plate_or_type_changed: { customer: 'vehicle_changed' },
    breakdown_on_its_trip: { customer: 'vehicle_broke_down' },
    its_trip_resumed: { customer: 'vehicle_repaired' },
    rated: { driver: 'rated' },
  },
  trip: {
    trip_published: { driver: 'trip_published', owner: 'trip_published' },
    trip_moved: { driver: 'trip_moved', owner: 'trip_moved' },
    trip_changed: { driver: 'trip_changed', owner: 'trip_changed' },
    trip_stopped: { driver: 'trip_stopped', owner: 'trip_stopped' },
    trip_blocked: { driver: 'trip_blocked', owner: 'trip_blocked' },
    trip_broke_down: { driver: 'trip_broke_down', owner: 'trip_awaits_resuming' },
    trip_resumed: { driver: 'trip_resumed', owner: 'trip_resumed' },
    trip_cancelled: { driver: 'trip_cancelled', owner: 'trip_cancelled' },
  },
  schedule: {
    schedule_added: { driver: 'schedule_added' },
    schedule_changed: { driver: 'schedule_changed' },
    schedule_paused: { driver: 'schedule_paused' },
    schedule_resumed: { driver: 'schedule_resumed' },
    schedule_deleted: { driver: 'schedule_deleted' },
  },
  invitation: {
    driver_invited: { driver: 'vehicle_invitation' },
    invitation_withdrawn: { driver: 'invitation_withdrawn' },
  },
  vehicle: {
    invitation_accepted: { owner: 'invitation_accepted' },
    invitation_declined: { owner: 'invitation_declined' },
    driver_removed: { driver: 'driver_removed' },
    driver_left: { owner: 'driver_left' },
    vehicle_edited: { driver: 'vehicle_edited' },
    vehicle_off_road: { driver: 'vehicle_off_road' },
    vehicle_on_road: { driver: 'vehicle_on_road' },
    vehicle_deleted: { driver: 'vehicle_deleted' },
    account_closing: { driver: 'account_closing', owner: 'account_closing' },
    account_reopened: { driver: 'account_reopened', owner: 'account_reopened' },
    driver_needs_plan: { owner: 'driver_needs_plan' },
    driver_has_plan: { owner: 'driver_has_plan' },
  },
  plan: {
    allowance_80: { driver: 'allowance_80', evenIfActor: ['driver'] },
    allowance_95: { driver: 'allowance_95', evenIfActor: ['driver'] },
    allowance_used_up: { driver: 'allowance_used_up', evenIfActor: ['driver'] },
    plan_activated: { driver: 'plan_activated' },
    plan_ending: { driver: 'plan_ending' },
    plan_ended: { driver: 'plan_ended' },
  },
} satisfies Record<MessageTopic, Record<string, WhoHears>>;

export type EventOf<Topic extends MessageTopic> = Topic extends unknown
  ? keyof (typeof BY_TOPIC)[Topic]
  : never;
export type EventName = EventOf<MessageTopic>;

/** Who is told what, for everything that happens. docs/rules.md has the same table. */
export const EVENTS: Record<EventName, WhoHears> = Object.assign({}, ...Object.values(BY_TOPIC));

export const TOPIC_OF_KIND = new Map(
  MESSAGE_TOPICS.flatMap((topic) =>
    Object.values<WhoHears>(BY_TOPIC[topic]).flatMap((hears) =>
      ROLES.map((role) => [hears[role], topic] as const),
    ),
  ),
);
