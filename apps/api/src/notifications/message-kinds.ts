import type { Language, MessagePreference } from '@rural-cargo/shared';
import { fillIn, SMS_TEXTS, type SmsKind } from '../platform/sms/templates';

const PUSH_ONLY_TEXTS = {
  request_expired: {
    en: 'Request {} has expired with no vehicle confirmed.',
    hi: 'बुकिंग {} का समय निकल गया। कोई गाड़ी पक्की नहीं हुई।',
    mr: 'बुकिंग {} ची वेळ संपली. कोणतीही गाडी पक्की झाली नाही.',
  },
  offer_lost: {
    en: 'Request {} has closed. Your offer was not chosen.',
    hi: 'भाड़ा {} बंद हो गया। आपका भाव नहीं चुना गया।',
    mr: 'भाडे {} बंद झाले. तुमचा भाव निवडला गेला नाही.',
  },
  vehicle_invitation: {
    en: 'An owner has asked you to drive a vehicle. Answer on the driver home screen.',
    hi: 'एक मालिक ने आपको गाड़ी चलाने को बुलाया है। ड्राइवर के होम पर जवाब दें।',
    mr: 'एका मालकाने तुम्हाला गाडी चालवायला बोलावले आहे. ड्रायव्हरच्या होमवर उत्तर द्या.',
  },
  invitation_accepted: {
    en: 'The driver has agreed to drive your vehicle {}.',
    hi: 'ड्राइवर ने आपकी गाड़ी {} चलाने के लिए हाँ कहा।',
    mr: 'ड्रायव्हरने तुमची गाडी {} चालवायला होकार दिला.',
  },
  invitation_declined: {
    en: 'The driver said no to driving your vehicle {}. Choose another driver.',
    hi: 'ड्राइवर ने आपकी गाड़ी {} चलाने से मना किया। दूसरा ड्राइवर चुनें।',
    mr: 'ड्रायव्हरने तुमची गाडी {} चालवायला नकार दिला. दुसरा ड्रायव्हर निवडा.',
  },
  allowance_80: {
    en: 'You have used 80 of your 100 free bookings.',
    hi: 'आपकी 100 मुफ़्त बुकिंग में से 80 हो गईं।',
    mr: 'तुमच्या 100 मोफत बुकिंगपैकी 80 झाल्या.',
  },
  allowance_95: {
    en: 'You have used 95 of your 100 free bookings. Choose a plan to keep getting work.',
    hi: 'आपकी 100 मुफ़्त बुकिंग में से 95 हो गईं। काम मिलता रहे, इसके लिए प्लान चुनें।',
    mr: 'तुमच्या 100 मोफत बुकिंगपैकी 95 झाल्या. काम मिळत राहण्यासाठी प्लॅन निवडा.',
  },
  allowance_used_up: {
    en: 'Your 100 free bookings are used up. Choose a plan to take new work.',
    hi: 'आपकी 100 मुफ़्त बुकिंग पूरी हो गईं। नया काम लेने के लिए प्लान चुनें।',
    mr: 'तुमच्या 100 मोफत बुकिंग संपल्या. नवे काम घेण्यासाठी प्लॅन निवडा.',
  },
  plan_activated: {
    en: 'Your plan is active. You can take new work.',
    hi: 'आपका प्लान चालू हो गया। आप नया काम ले सकते हैं।',
    mr: 'तुमचा प्लॅन सुरू झाला. तुम्ही नवे काम घेऊ शकता.',
  },
} satisfies Record<string, Record<Language, string>>;

export type MessageKind = Exclude<SmsKind, 'sign_in_code'> | keyof typeof PUSH_ONLY_TEXTS;

type SmsRule<Kind> = Kind extends SmsKind ? 'always' | MessagePreference : 'never';

/** Whether a push also goes by SMS. */
const SMS_RULES: { [Kind in MessageKind]: SmsRule<Kind> } = {
  confirmed: 'always',
  picked_up: 'always',
  in_transit: 'always',
  arrived: 'always',
  delivered: 'always',
  cancelled: 'always',
  released: 'always',
  driver_changed: 'always',
  first_offer: 'offerSms',
  direct_declined: 'offerSms',
  request_expired: 'never',
  new_request: 'requestSms',
  direct_request: 'requestSms',
  new_load: 'bookingSms',
  offer_accepted: 'bookingSms',
  job_cancelled: 'bookingSms',
  job_assigned: 'bookingSms',
  offer_lost: 'never',
  vehicle_invitation: 'never',
  invitation_accepted: 'never',
  invitation_declined: 'never',
  allowance_80: 'never',
  allowance_95: 'never',
  allowance_used_up: 'never',
  plan_activated: 'never',
};

const TEXTS = { ...SMS_TEXTS, ...PUSH_ONLY_TEXTS };

export function messageText(kind: MessageKind, language: Language, subject: string): string {
  return fillIn(TEXTS[kind][language], subject);
}

export function goesBySms(kind: MessageKind, muted: MessagePreference[]): boolean {
  const rule = SMS_RULES[kind];
  return rule === 'always' || (rule !== 'never' && !muted.includes(rule));
}
