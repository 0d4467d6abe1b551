import type { Language } from '@rural-cargo/shared';
import type { Sms } from './gateway';

/**
 * Every text that can go by SMS. Carriers pass only what was registered with them word for word, so
 * an operator must register a changed text again. `{}` is a reference, a code, a plate or a date.
 */
export const SMS_TEXTS = {
  sign_in_code: {
    en: '{} is your sign-in code. Do not share it.',
    hi: 'आपका कोड {} है। इसे किसी को न बताएं।',
    mr: 'तुमचा कोड {} आहे. तो कोणालाही सांगू नका.',
  },
  confirmed: {
    en: 'Booking {} is confirmed.',
    hi: 'बुकिंग {} पक्की हो गई।',
    mr: 'बुकिंग {} पक्के झाले.',
  },
  picked_up: {
    en: 'Booking {}: your goods have been picked up.',
    hi: 'बुकिंग {}: माल गाड़ी में भर लिया गया।',
    mr: 'बुकिंग {}: माल गाडीत भरला.',
  },
  in_transit: {
    en: 'Booking {}: your goods are on the way.',
    hi: 'बुकिंग {}: माल रास्ते में है।',
    mr: 'बुकिंग {}: माल रस्त्यात आहे.',
  },
  arrived: {
    en: 'Booking {}: the vehicle has arrived at the destination.',
    hi: 'बुकिंग {}: गाड़ी माल लेकर पहुँच गई।',
    mr: 'बुकिंग {}: गाडी माल घेऊन पोहोचली.',
  },
  delivered: {
    en: 'Booking {}: your goods are delivered. The bill is ready.',
    hi: 'बुकिंग {}: माल सौंप दिया। बिल तैयार है।',
    mr: 'बुकिंग {}: माल पोहोच झाला. बिल तयार आहे.',
  },
  cancelled: {
    en: 'Booking {} is cancelled.',
    hi: 'बुकिंग {} रद्द हो गई।',
    mr: 'बुकिंग {} रद्द झाले.',
  },
  released: {
    en: 'Booking {}: the vehicle is not coming. Search for another.',
    hi: 'बुकिंग {}: गाड़ी नहीं आएगी। दूसरी खोजें।',
    mr: 'बुकिंग {}: गाडी येणार नाही. दुसरी शोधा.',
  },
  driver_changed: {
    en: 'Booking {} has a new driver.',
    hi: 'बुकिंग {}: ड्राइवर बदला।',
    mr: 'बुकिंग {}: ड्रायव्हर बदलला.',
  },
  first_offer: {
    en: 'Request {} has an offer.',
    hi: 'बुकिंग {} के लिए भाव आया।',
    mr: 'बुकिंग {} साठी भाव आला.',
  },
  direct_declined: {
    en: 'Request {}: the driver said no. Ask other vehicles.',
    hi: 'बुकिंग {}: ड्राइवर ने मना किया। औरों से पूछें।',
    mr: 'बुकिंग {}: ड्रायव्हरचा नकार. इतरांना विचारा.',
  },
  new_request: {
    en: 'New request {} near you. Send your price.',
    hi: 'पास में नया भाड़ा {}। अपना भाव भेजें।',
    mr: 'जवळ नवे भाडे {}. तुमचा भाव पाठवा.',
  },
  direct_request: {
    en: 'Request {}: a customer wants your vehicle. Please answer.',
    hi: 'भाड़ा {}: आपकी गाड़ी मांगी है। जवाब दें।',
    mr: 'भाडे {}: तुमची गाडी हवी आहे. उत्तर द्या.',
  },
  new_load: {
    en: 'Booking {}: a new load is on your trip.',
    hi: 'बुकिंग {}: आपके फेरे में नया माल जुड़ा।',
    mr: 'बुकिंग {}: तुमच्या फेरीत नवा माल आला.',
  },
  offer_accepted: {
    en: 'Booking {}: your offer was accepted. The job is yours.',
    hi: 'बुकिंग {}: आपका भाव मंज़ूर। भाड़ा पक्का।',
    mr: 'बुकिंग {}: तुमचा भाव मंजूर. भाडे पक्के.',
  },
  job_cancelled: {
    en: 'Booking {} is off. Do not go for the pickup.',
    hi: 'बुकिंग {} रद्द। माल लेने न जाएं।',
    mr: 'बुकिंग {} रद्द. माल घ्यायला जाऊ नका.',
  },
  job_assigned: {
    en: 'Booking {} is now your job.',
    hi: 'बुकिंग {} अब आपके पास है।',
    mr: 'बुकिंग {} आता तुमच्याकडे आहे.',
  },
  job_handed_away: {
    en: 'Booking {} has gone to another driver.',
    hi: 'बुकिंग {} अब दूसरे ड्राइवर के पास है।',
    mr: 'बुकिंग {} आता दुसऱ्या ड्रायव्हरकडे आहे.',
  },
  vehicle_changed: {
    en: 'Booking {}: the vehicle or its number has changed. Check it in the app.',
    hi: 'बुकिंग {}: गाड़ी या नंबर बदला। ऐप में देखें।',
    mr: 'बुकिंग {}: गाडी किंवा नंबर बदलला. ॲप पहा.',
  },
  vehicle_broke_down: {
    en: 'Booking {}: the vehicle has broken down. Call the driver.',
    hi: 'बुकिंग {}: गाड़ी खराब। ड्राइवर को फ़ोन करें।',
    mr: 'बुकिंग {}: गाडी बिघडली. ड्रायव्हरला फोन करा.',
  },
  vehicle_repaired: {
    en: 'Booking {}: the vehicle is running again.',
    hi: 'बुकिंग {}: गाड़ी फिर चालू हो गई।',
    mr: 'बुकिंग {}: गाडी पुन्हा सुरू झाली.',
  },
  offers_gone: {
    en: 'Request {} has no offer left. Open the app.',
    hi: 'बुकिंग {}: कोई भाव नहीं बचा। ऐप देखें।',
    mr: 'बुकिंग {}: एकही भाव उरला नाही. ॲप पहा.',
  },
  direct_unanswered: {
    en: 'Request {}: no answer yet. The driver can still accept. Ask others, or cancel it.',
    hi: 'बुकिंग {}: जवाब नहीं, पर अब भी हाँ आ सकती है।',
    mr: 'बुकिंग {}: उत्तर नाही, पण अजून होकार येऊ शकतो.',
  },
  request_expired: {
    en: 'Request {} has expired with no vehicle confirmed.',
    hi: 'बुकिंग {}: समय निकल गया। गाड़ी नहीं मिली।',
    mr: 'बुकिंग {}: वेळ संपली. गाडी मिळाली नाही.',
  },
  trip_awaits_resuming: {
    en: 'Your trip of {} is paused after a breakdown. Resume it in the app.',
    hi: '{} का फेरा खराबी से रुका। ऐप में चालू करें।',
    mr: '{} ची फेरी बिघाडाने थांबली. पुन्हा सुरू करा.',
  },
  vehicle_invitation: {
    en: 'An owner has asked you to drive vehicle {}. Answer in the app.',
    hi: 'गाड़ी {} चलाएंगे? ऐप में जवाब दें।',
    mr: 'गाडी {} चालवाल का? ॲपमध्ये उत्तर द्या.',
  },
  invitation_declined: {
    en: 'The driver said no to driving your vehicle {}. Choose another driver.',
    hi: 'ड्राइवर ने गाड़ी {} चलाने से मना किया।',
    mr: 'ड्रायव्हरचा गाडी {} चालवायला नकार.',
  },
  driver_left: {
    en: 'The driver has left your vehicle {}. Choose another driver.',
    hi: 'ड्राइवर ने गाड़ी {} छोड़ी। दूसरा चुनें।',
    mr: 'ड्रायव्हरने गाडी {} सोडली. दुसरा निवडा.',
  },
  allowance_used_up: {
    en: 'Your {} free bookings are used up. Choose a plan to take new work.',
    hi: '{} मुफ़्त बुकिंग पूरी। काम के लिए प्लान चुनें।',
    mr: '{} मोफत बुकिंग संपल्या. कामासाठी प्लॅन निवडा.',
  },
  plan_activated: {
    en: 'Your plan is active until {}. You can take new work.',
    hi: 'आपका प्लान {} तक चालू है। नया काम लें।',
    mr: 'तुमचा प्लॅन {} पर्यंत सुरू आहे. नवे काम घ्या.',
  },
  plan_ending: {
    en: 'Your plan ends on {}. Ask for a new one in the app.',
    hi: 'आपका प्लान {} तक है। ऐप में नया प्लान मांगें।',
    mr: 'तुमचा प्लॅन {} पर्यंत आहे. ॲपमध्ये नवा मागा.',
  },
  plan_ended: {
    en: 'Your plan ended on {}. Ask for a new one in the app.',
    hi: 'आपका प्लान {} को खत्म हुआ। ऐप में नया मांगें।',
    mr: 'तुमचा प्लॅन {} ला संपला. ॲपमध्ये नवा मागा.',
  },
} satisfies Record<string, Record<Language, string>>;

export type SmsKind = keyof typeof SMS_TEXTS;

export function fillIn(template: string, value: string): string {
  return template.replace('{}', () => value);
}

/** Carriers want the sender's name in every text. */
export function signed(text: string): string {
  return `${text} -Rural Cargo`;
}

export function templateName(kind: string, language: Language): Sms['template'] {
  return `${kind}.${language}`;
}
