import type { Translation } from '../../translation';
import type { en } from './en';

export const hi: Translation<typeof en> = {
  fromTo: '{{from}} से {{to}}',
  about: 'लगभग {{value}}',
  reference: 'बुकिंग {{ref}}',
  call: '{{name}} को फ़ोन करें',
  cannotCall: 'इस डिवाइस से फ़ोन नहीं लगता। नंबर {{phone}} है।',
  noName: 'हटाया गया खाता',
  amount: {
    asked: 'तय दर का भाड़ा',
    lowest: 'सबसे कम भाव',
    estimate: 'अंदाज़न भाड़ा',
    agreed: 'तय भाड़ा',
    final: 'आखिरी रकम',
  },
  ended: {
    customer: 'ग्राहक ने रद्द की',
    driver: 'ड्राइवर ने बुकिंग छोड़ दी',
    owner: 'गाड़ी मालिक ने बुकिंग छोड़ दी',
    operator: 'दफ़्तर ने बंद की',
    you: 'आपने यह बुकिंग रद्द की',
    expired: 'समय पर कोई भाव मंज़ूर नहीं हुआ',
  },
  timeline: 'माल कहाँ तक पहुँचा',
  notYet: 'अभी नहीं',
  load: 'माल',
  totalWeight: 'कुल वज़न',
  bill: {
    title: 'बिल',
    freight: 'भाड़ा, {{weight}}',
    adjustment: 'माल सौंपते समय फ़र्क',
    tax: 'इसमें टैक्स',
    total: 'कुल',
    payment: 'भाड़ा सीधे ड्राइवर को दिया जाता है। ऐप पैसे नहीं लेता।',
    final: 'पक्का बिल PDF',
    proforma: 'कच्चा बिल PDF',
  },
  timeLeft: '{{time}} बाकी',
  seconds: '{{value}} सेकंड',
  unrated: 'नया',
  rating: '{{count}} लोगों से 5 में {{mean}}',
};
