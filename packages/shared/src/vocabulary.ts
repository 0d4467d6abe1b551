export const LANGUAGES = ['en', 'hi', 'mr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['customer', 'owner', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const VEHICLE_TYPES = ['tempo', 'mini-truck', 'truck'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const UNITS = ['kg', 'bag', 'crate', 'quintal'] as const;
export type Unit = (typeof UNITS)[number];

export const HIRE_TYPES = ['shared', 'fixed'] as const;
export type HireType = (typeof HIRE_TYPES)[number];

export const TRIP_STATUSES = ['open', 'full', 'departed', 'completed', 'cancelled'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const OFFER_KINDS = ['custom', 'preset'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const OFFER_STATUSES = ['pending', 'accepted', 'rejected', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** Why an offer no longer stands, where its status does not say. */
export const OFFER_END_REASONS = [
  'other_chosen',
  'request_cancelled',
  'taken_back',
  'hours_taken',
  'allowance_exhausted',
  'vehicle_changed',
  'driver_changed',
  'account_closed',
  'booking_cancelled',
  'booking_released',
] as const;
export type OfferEndReason = (typeof OFFER_END_REASONS)[number];

export const RELEASE_REASONS = ['no_show', 'breakdown', 'load_differs', 'other'] as const;
export type ReleaseReason = (typeof RELEASE_REASONS)[number];

export const END_REASONS = [...RELEASE_REASONS, 'trip_cancelled'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const CHANNELS = ['push', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

/** What a message is about, which tells the app what to open and to fetch again. */
export const MESSAGE_TOPICS = [
  'booking',
  'trip',
  'schedule',
  'vehicle',
  'invitation',
  'plan',
] as const;
export type MessageTopic = (typeof MESSAGE_TOPICS)[number];

/** Messages that a person can turn off. Stage messages always go. */
export const MESSAGE_PREFERENCES = ['requestSms', 'bookingSms', 'offerSms'] as const;
export type MessagePreference = (typeof MESSAGE_PREFERENCES)[number];
