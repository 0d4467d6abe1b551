import type { Language } from '@rural-cargo/shared';

/** English, Hindi, Marathi. */
const LABELS = {
  final: ['Invoice', 'बिल', 'बिल'],
  proforma: ['Proforma invoice', 'अस्थायी बिल', 'तात्पुरते बिल'],
  date: ['Date', 'तारीख', 'तारीख'],
  booking: ['Booking', 'बुकिंग', 'बुकिंग'],
  pickupAt: ['Pickup time', 'माल भरने का समय', 'माल भरण्याची वेळ'],
  customer: ['Customer', 'ग्राहक', 'ग्राहक'],
  carrier: ['Transporter', 'गाड़ी मालिक', 'गाडी मालक'],
  driver: ['Driver', 'ड्राइवर', 'ड्रायव्हर'],
  vehicle: ['Vehicle', 'गाड़ी', 'गाडी'],
  pickup: ['From', 'कहाँ से', 'कुठून'],
  drop: ['To', 'कहाँ तक', 'कुठे'],
  goods: ['Goods', 'माल', 'माल'],
  quantity: ['Quantity', 'मात्रा', 'प्रमाण'],
  weight: ['Weight', 'वज़न', 'वजन'],
  totalWeight: ['Total weight', 'कुल वज़न', 'एकूण वजन'],
  freight: ['Agreed freight', 'तय भाड़ा', 'ठरलेले भाडे'],
  adjustment: ['Change at delivery', 'भाड़े में फ़र्क', 'भाड्यातील फरक'],
  subtotal: ['Before tax', 'कर से पहले', 'कराआधी'],
  tax: ['Tax included', 'शामिल कर', 'समाविष्ट कर'],
  total: ['Total', 'कुल', 'एकूण'],
  erased: ['Deleted account', 'हटाया गया खाता', 'हटवलेले खाते'],
  tempo: ['Tempo', 'टेम्पो', 'टेम्पो'],
  'mini-truck': ['Mini-truck', 'छोटा ट्रक', 'छोटा ट्रक'],
  truck: ['Truck', 'ट्रक', 'ट्रक'],
  kg: ['kg', 'किलो', 'किलो'],
  bag: ['bag', 'बोरी', 'पोते'],
  bags: ['bags', 'बोरी', 'पोती'],
  crate: ['crate', 'क्रेट', 'क्रेट'],
  crates: ['crates', 'क्रेट', 'क्रेट'],
  quintal: ['quintal', 'क्विंटल', 'क्विंटल'],
  quintals: ['quintals', 'क्विंटल', 'क्विंटल'],
  finalNote: [
    'Pay the driver directly. This is not a receipt.',
    'पैसे सीधे ड्राइवर को दें। यह रसीद नहीं है।',
    'पैसे थेट ड्रायव्हरला द्या. ही पावती नाही.',
  ],
  proformaNote: [
    'The final invoice follows on delivery.',
    'पक्का बिल माल पहुँचने पर मिलेगा।',
    'पक्के बिल माल पोहोचल्यावर मिळेल.',
  ],
} as const;

export type Label = keyof typeof LABELS;

/** English for the accountant, and beside it the customer's language. */
export function labelIn(language: Language, label: Label): string {
  const [en, hi, mr] = LABELS[label];
  return language === 'en' ? en : `${en} / ${{ hi, mr }[language]}`;
}
