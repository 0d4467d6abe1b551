import type { Language, MessagePreference } from '@rural-cargo/shared';
import { fillIn, SMS_TEXTS, type SmsKind } from '../platform/sms/templates';
import { PUSH_TEXTS } from './push-texts';

type TextedKind = Exclude<SmsKind, 'sign_in_code'>;
export type MessageKind = TextedKind | keyof typeof PUSH_TEXTS;

/** What a person must act on also goes by SMS: always, or unless this preference is off. */
const SMS_RULES: Record<TextedKind, 'always' | MessagePreference> = {
  confirmed: 'always',
  picked_up: 'always',
  in_transit: 'always',
  arrived: 'always',
  delivered: 'always',
  cancelled: 'always',
  released: 'always',
  driver_changed: 'always',
  vehicle_changed: 'always',
  vehicle_broke_down: 'always',
  vehicle_repaired: 'always',
  request_expired: 'always',
  first_offer: 'offerSms',
  offers_gone: 'offerSms',
  direct_declined: 'offerSms',
  direct_unanswered: 'offerSms',
  new_request: 'requestSms',
  direct_request: 'requestSms',
  new_load: 'bookingSms',
  offer_accepted: 'bookingSms',
  job_cancelled: 'bookingSms',
  job_assigned: 'bookingSms',
  job_handed_away: 'bookingSms',
  trip_awaits_resuming: 'always',
  vehicle_invitation: 'always',
  invitation_declined: 'always',
  driver_left: 'always',
  allowance_used_up: 'always',
  plan_activated: 'always',
  plan_ending: 'always',
  plan_ended: 'always',
};

const TEXTS = { ...SMS_TEXTS, ...PUSH_TEXTS };

export function messageText(kind: MessageKind, language: Language, subject: string): string {
  return fillIn(TEXTS[kind][language], subject);
}

export function goesBySms(kind: MessageKind, muted: MessagePreference[]): boolean {
  if (!(kind in SMS_RULES)) return false;
  const rule = SMS_RULES[kind as TextedKind];
  return rule === 'always' || !muted.includes(rule);
}
