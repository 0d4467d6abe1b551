import type { Language } from '@rural-cargo/shared';
import type { Sms } from './gateway';

/**
 * Every text that can go by SMS. Carriers pass only what was registered with them word for word, so
 * an operator must register a changed text again. `{}` is the booking's reference, or the code.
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
