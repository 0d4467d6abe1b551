import type { Language } from '@rural-cargo/shared';

const en = {
  languageName: 'English',
  title: 'Delete your Rural Cargo account',
  facts: [
    'New bookings, offers and trips stop at once. Jobs under way can finish.',
    'After 7 days, or when your last job ends, we erase your name, number, addresses, notes and vehicles.',
    'Invoices keep their number, date and amounts, without your name.',
    'Until then you can call it off under Settings in the app.',
  ],
  phone: 'Mobile number',
  sendCode: 'Send code',
  code: 'Code sent by SMS to',
  confirm: 'Delete my account',
  startAgain: 'Change the number or get a new code',
  done: 'We have your request. Your account will be erased.',
  noAccount: 'This number has no account, so there is nothing to delete.',
  problems: {
    bad_number: 'Enter a 10-digit mobile number.',
    wrong_code: 'The code is wrong or has expired.',
    too_many_tries: 'Too many wrong codes. Try again in an hour.',
    too_many_codes: 'Too many codes were asked for. Try again later.',
    unavailable: 'The SMS could not be sent. Try again in a little while.',
  },
};

export const PAGE_TEXTS: Record<Language, typeof en> = {
  en,
  hi: {
    languageName: 'हिन्दी',
    title: 'अपना Rural Cargo खाता हटाएं',
    facts: [
      'नई बुकिंग, भाव और फेरे तुरंत बंद हो जाएंगे। चालू काम पूरे हो सकते हैं।',
      '7 दिन बाद, या आखिरी काम पूरा होने पर, आपका नाम, नंबर, पते, नोट और गाड़ियाँ मिटा दी जाएंगी।',
      'बिलों का नंबर, तारीख और रकम रहेगी, पर आपका नाम नहीं।',
      'तब तक आप ऐप की सेटिंग में इसे रोक सकते हैं।',
    ],
    phone: 'मोबाइल नंबर',
    sendCode: 'कोड भेजें',
    code: 'इस नंबर पर SMS से आया कोड:',
    confirm: 'मेरा खाता हटाएं',
    startAgain: 'नंबर बदलें या नया कोड मंगाएं',
    done: 'आपकी अर्ज़ी मिल गई। आपका खाता मिटा दिया जाएगा।',
    noAccount: 'इस नंबर का कोई खाता नहीं है, इसलिए हटाने को कुछ नहीं।',
    problems: {
      bad_number: '10 अंकों का मोबाइल नंबर लिखें।',
      wrong_code: 'कोड गलत है या उसका समय निकल गया।',
      too_many_tries: 'कई बार गलत कोड डाला। एक घंटे बाद कोशिश करें।',
      too_many_codes: 'बहुत बार कोड मंगाया। बाद में कोशिश करें।',
      unavailable: 'SMS नहीं जा सका। थोड़ी देर में कोशिश करें।',
    },
  },
  mr: {
    languageName: 'मराठी',
    title: 'तुमचे Rural Cargo खाते हटवा',
    facts: [
      'नवे बुकिंग, भाव आणि फेऱ्या लगेच बंद होतील. चालू कामे पूर्ण करता येतील.',
      '7 दिवसांनी, किंवा शेवटचे काम संपल्यावर, तुमचे नाव, नंबर, पत्ते, टिपा आणि गाड्या पुसल्या जातील.',
      'बिलांचा क्रमांक, तारीख आणि रक्कम राहील, पण तुमचे नाव राहणार नाही.',
      'तोपर्यंत ॲपच्या सेटिंगमध्ये हे थांबवता येईल.',
    ],
    phone: 'मोबाइल नंबर',
    sendCode: 'कोड पाठवा',
    code: 'या नंबरवर SMS ने आलेला कोड:',
    confirm: 'माझे खाते हटवा',
    startAgain: 'नंबर बदला किंवा नवा कोड मागवा',
    done: 'तुमची विनंती मिळाली. तुमचे खाते पुसले जाईल.',
    noAccount: 'या नंबरचे खाते नाही, त्यामुळे हटवण्यासारखे काही नाही.',
    problems: {
      bad_number: '10 अंकी मोबाइल नंबर लिहा.',
      wrong_code: 'कोड चुकला आहे किंवा त्याची वेळ संपली.',
      too_many_tries: 'खूप वेळा कोड चुकला. तासाभराने प्रयत्न करा.',
      too_many_codes: 'खूप वेळा कोड मागवला. नंतर प्रयत्न करा.',
      unavailable: 'SMS गेला नाही. थोड्या वेळाने प्रयत्न करा.',
    },
  },
};

export type PageProblem = keyof typeof en.problems;

export function isPageProblem<Code extends string>(code: Code): code is Code & PageProblem {
  return code in en.problems;
}
