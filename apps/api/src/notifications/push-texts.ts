import type { Language } from '@rural-cargo/shared';

/** Texts that never go by SMS. `{}` is a booking's reference, a plate, or a time of departure. */
export const PUSH_TEXTS = {
  direct_reminder: {
    en: 'Request {}: the customer is still waiting for your answer.',
    hi: 'भाड़ा {}: ग्राहक अब भी आपके जवाब की राह देख रहा है।',
    mr: 'भाडे {}: ग्राहक अजून तुमच्या उत्तराची वाट पाहत आहे.',
  },
  request_lapsed: {
    en: 'Request {} has expired. Its time has passed.',
    hi: 'भाड़ा {} बंद हो गया। उसका समय निकल गया।',
    mr: 'भाडे {} बंद झाले. त्याची वेळ निघून गेली.',
  },
  offer_lost: {
    en: 'Request {} has closed. Your offer was not chosen.',
    hi: 'भाड़ा {} बंद हो गया। आपका भाव नहीं चुना गया।',
    mr: 'भाडे {} बंद झाले. तुमचा भाव निवडला गेला नाही.',
  },
  offer_expired: {
    en: 'Request {}: your offer has run out. You can send another.',
    hi: 'भाड़ा {}: आपके भाव का समय खत्म हुआ। आप नया भाव भेज सकते हैं।',
    mr: 'भाडे {}: तुमच्या भावाची मुदत संपली. तुम्ही नवा भाव पाठवू शकता.',
  },
  offer_taken_back: {
    en: 'Request {}: the owner has withdrawn your offer.',
    hi: 'भाड़ा {}: मालिक ने आपका भाव वापस ले लिया।',
    mr: 'भाडे {}: मालकाने तुमचा भाव मागे घेतला.',
  },
  offer_hours_taken: {
    en: 'Request {}: your offer is withdrawn, because you have other work in those hours.',
    hi: 'भाड़ा {}: उस समय आपके पास दूसरा काम है, इसलिए आपका भाव वापस लिया गया।',
    mr: 'भाडे {}: त्या वेळी तुम्हाला दुसरे काम आहे, म्हणून तुमचा भाव मागे घेतला.',
  },
  offer_allowance_exhausted: {
    en: 'Request {}: your offer is withdrawn, because you need a plan.',
    hi: 'भाड़ा {}: आपको प्लान चाहिए, इसलिए आपका भाव वापस लिया गया।',
    mr: 'भाडे {}: तुम्हाला प्लॅन हवा आहे, म्हणून तुमचा भाव मागे घेतला.',
  },
  offer_vehicle_changed: {
    en: 'Request {}: your offer is withdrawn, because the vehicle was changed or taken off the road.',
    hi: 'भाड़ा {}: गाड़ी बदली या बंद की गई, इसलिए आपका भाव वापस लिया गया।',
    mr: 'भाडे {}: गाडी बदलली किंवा बंद केली, म्हणून तुमचा भाव मागे घेतला.',
  },
  offer_driver_changed: {
    en: 'Request {}: your offer is withdrawn, because you no longer drive that vehicle.',
    hi: 'भाड़ा {}: अब आप वह गाड़ी नहीं चलाते, इसलिए आपका भाव वापस लिया गया।',
    mr: 'भाडे {}: आता तुम्ही ती गाडी चालवत नाही, म्हणून तुमचा भाव मागे घेतला.',
  },
  offer_account_closed: {
    en: "Request {}: your offer is withdrawn, because your account or the owner's is closing.",
    hi: 'भाड़ा {}: आपका या मालिक का खाता बंद हो रहा है, इसलिए आपका भाव वापस लिया गया।',
    mr: 'भाडे {}: तुमचे किंवा मालकाचे खाते बंद होत आहे, म्हणून तुमचा भाव मागे घेतला.',
  },
  vehicle_booked: {
    en: 'Booking {} is confirmed on your vehicle.',
    hi: 'आपकी गाड़ी पर बुकिंग {} पक्की हुई।',
    mr: 'तुमच्या गाडीवर बुकिंग {} पक्के झाले.',
  },
  vehicle_delivered: {
    en: 'Booking {} on your vehicle is delivered.',
    hi: 'आपकी गाड़ी की बुकिंग {} का माल पहुँच गया।',
    mr: 'तुमच्या गाडीवरील बुकिंग {} चा माल पोहोचला.',
  },
  vehicle_cancelled: {
    en: 'Booking {} on your vehicle is cancelled.',
    hi: 'आपकी गाड़ी की बुकिंग {} रद्द हो गई।',
    mr: 'तुमच्या गाडीवरील बुकिंग {} रद्द झाले.',
  },
  vehicle_released: {
    en: 'Your driver has released booking {}.',
    hi: 'आपके ड्राइवर ने बुकिंग {} छोड़ दी।',
    mr: 'तुमच्या ड्रायव्हरने बुकिंग {} सोडले.',
  },
  rated: {
    en: 'Booking {}: the customer has rated you.',
    hi: 'बुकिंग {}: ग्राहक ने आपको रेटिंग दी।',
    mr: 'बुकिंग {}: ग्राहकाने तुम्हाला रेटिंग दिले.',
  },
  trip_published: {
    en: 'You have a new trip, leaving {}.',
    hi: 'आपका नया फेरा {} को निकलेगा।',
    mr: 'तुमची नवी फेरी {} ला निघेल.',
  },
  trip_moved: {
    en: 'Your trip has a new time or route. It now leaves {}.',
    hi: 'आपके फेरे का समय या रास्ता बदला। अब वह {} को निकलेगा।',
    mr: 'तुमच्या फेरीची वेळ किंवा मार्ग बदलला. आता ती {} ला निघेल.',
  },
  trip_changed: {
    en: 'The space or rate of your trip of {} has changed.',
    hi: '{} के फेरे की जगह या भाव बदला।',
    mr: '{} च्या फेरीची जागा किंवा दर बदलला.',
  },
  trip_stopped: {
    en: 'Your trip of {} has stopped taking loads.',
    hi: '{} के फेरे में माल लेना बंद किया गया।',
    mr: '{} च्या फेरीत माल घेणे बंद केले.',
  },
  trip_blocked: {
    en: 'Your trip of {} is paused: its vehicle or driver has other work then.',
    hi: '{} का फेरा रुका है: उस समय गाड़ी या ड्राइवर के पास दूसरा काम है।',
    mr: '{} ची फेरी थांबली आहे: त्या वेळी गाडीला किंवा ड्रायव्हरला दुसरे काम आहे.',
  },
  trip_broke_down: {
    en: 'Your trip of {} is paused after a breakdown.',
    hi: '{} का फेरा गाड़ी खराब होने से रुका है।',
    mr: '{} ची फेरी गाडी बिघडल्याने थांबली आहे.',
  },
  trip_resumed: {
    en: 'Your trip of {} is taking loads again.',
    hi: '{} के फेरे में फिर से माल लिया जा रहा है।',
    mr: '{} च्या फेरीत पुन्हा माल घेणे सुरू झाले.',
  },
  trip_cancelled: {
    en: 'Your trip of {} is cancelled.',
    hi: '{} का फेरा रद्द हो गया।',
    mr: '{} ची फेरी रद्द झाली.',
  },
  schedule_added: {
    en: 'You have new weekly trips, leaving at {}.',
    hi: 'आपके हफ़्ते के नए फेरे {} बजे निकलेंगे।',
    mr: 'तुमच्या आठवड्याच्या नव्या फेऱ्या {} वाजता निघतील.',
  },
  schedule_changed: {
    en: 'Your weekly trips have changed. They leave at {}.',
    hi: 'आपके हफ़्ते के फेरे बदले। वे {} बजे निकलेंगे।',
    mr: 'तुमच्या आठवड्याच्या फेऱ्या बदलल्या. त्या {} वाजता निघतील.',
  },
  schedule_paused: {
    en: 'Your weekly trips at {} are paused. Those with bookings still run.',
    hi: '{} बजे के हफ़्ते के फेरे रोके गए। बुकिंग वाले फेरे चलेंगे।',
    mr: '{} वाजताच्या आठवड्याच्या फेऱ्या थांबवल्या. बुकिंग असलेल्या फेऱ्या होतील.',
  },
  schedule_resumed: {
    en: 'Your weekly trips at {} are running again.',
    hi: '{} बजे के हफ़्ते के फेरे फिर चालू हुए।',
    mr: '{} वाजताच्या आठवड्याच्या फेऱ्या पुन्हा सुरू झाल्या.',
  },
  schedule_deleted: {
    en: 'Your weekly trips at {} have ended. Those with bookings still run.',
    hi: '{} बजे के हफ़्ते के फेरे बंद हुए। बुकिंग वाले फेरे चलेंगे।',
    mr: '{} वाजताच्या आठवड्याच्या फेऱ्या बंद झाल्या. बुकिंग असलेल्या फेऱ्या होतील.',
  },
  invitation_withdrawn: {
    en: 'The invitation to drive vehicle {} is withdrawn.',
    hi: 'गाड़ी {} चलाने का बुलावा वापस लिया गया।',
    mr: 'गाडी {} चालवण्याचे आमंत्रण मागे घेतले.',
  },
  invitation_accepted: {
    en: 'The driver has agreed to drive your vehicle {}.',
    hi: 'ड्राइवर ने आपकी गाड़ी {} चलाने के लिए हाँ कहा।',
    mr: 'ड्रायव्हरने तुमची गाडी {} चालवायला होकार दिला.',
  },
  driver_removed: {
    en: 'You no longer drive vehicle {}, or its trips.',
    hi: 'अब आप गाड़ी {} और उसके फेरे नहीं चलाते।',
    mr: 'आता गाडी {} आणि तिच्या फेऱ्या तुमच्याकडे नाहीत.',
  },
  vehicle_deleted: {
    en: 'The owner has deleted vehicle {}. Its trips are cancelled.',
    hi: 'मालिक ने गाड़ी {} हटा दी। उसके फेरे रद्द हुए।',
    mr: 'मालकाने गाडी {} काढून टाकली. तिच्या फेऱ्या रद्द झाल्या.',
  },
  vehicle_edited: {
    en: 'The owner has changed the details of vehicle {}.',
    hi: 'मालिक ने गाड़ी {} की जानकारी बदली।',
    mr: 'मालकाने गाडी {} ची माहिती बदलली.',
  },
  vehicle_off_road: {
    en: 'Vehicle {} is off the road. Its trips take no new loads.',
    hi: 'गाड़ी {} बंद रखी गई। उसके फेरों में नया माल नहीं आएगा।',
    mr: 'गाडी {} बंद ठेवली. तिच्या फेऱ्यांत नवा माल येणार नाही.',
  },
  vehicle_on_road: {
    en: 'Vehicle {} is back on the road.',
    hi: 'गाड़ी {} फिर चालू हुई।',
    mr: 'गाडी {} पुन्हा सुरू झाली.',
  },
  account_closing: {
    en: "Vehicle {} takes no new work: its owner's or driver's account is closing.",
    hi: 'गाड़ी {} को नया काम नहीं मिलेगा: मालिक या ड्राइवर का खाता बंद हो रहा है।',
    mr: 'गाडी {} ला नवे काम मिळणार नाही: मालकाचे किंवा ड्रायव्हरचे खाते बंद होत आहे.',
  },
  account_reopened: {
    en: "Vehicle {}: its owner's or driver's account is open again.",
    hi: 'गाड़ी {}: मालिक या ड्राइवर का खाता फिर चालू है।',
    mr: 'गाडी {}: मालकाचे किंवा ड्रायव्हरचे खाते पुन्हा सुरू आहे.',
  },
  driver_needs_plan: {
    en: 'Vehicle {} takes no new work until its driver has a plan.',
    hi: 'ड्राइवर के प्लान लेने तक गाड़ी {} को नया काम नहीं मिलेगा।',
    mr: 'ड्रायव्हर प्लॅन घेईपर्यंत गाडी {} ला नवे काम मिळणार नाही.',
  },
  driver_has_plan: {
    en: 'The driver of vehicle {} now has a plan.',
    hi: 'गाड़ी {} के ड्राइवर का प्लान चालू हो गया।',
    mr: 'गाडी {} च्या ड्रायव्हरचा प्लॅन सुरू झाला.',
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
} satisfies Record<string, Record<Language, string>>;
