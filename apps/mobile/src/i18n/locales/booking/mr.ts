import type { Translation } from '../../translation';
import type { en } from './en';

export const mr: Translation<typeof en> = {
  fromTo: '{{from}} ते {{to}}',
  about: 'अंदाजे {{value}}',
  reference: 'बुकिंग {{ref}}',
  call: '{{name}} यांना फोन करा',
  cannotCall: 'या उपकरणावरून फोन लागत नाही. नंबर {{phone}} आहे.',
  noName: 'हटवलेले खाते',
  amount: {
    asked: 'ठरलेल्या दराचे भाडे',
    lowest: 'सर्वात कमी भाव',
    estimate: 'अंदाजे भाडे',
    agreed: 'ठरलेले भाडे',
    final: 'अंतिम रक्कम',
  },
  ended: {
    customer: 'ग्राहकाने रद्द केले',
    driver: 'ड्रायव्हरने बुकिंग सोडले',
    owner: 'गाडी मालकाने बुकिंग सोडले',
    operator: 'कार्यालयाने बंद केले',
    you: 'तुम्ही हे बुकिंग रद्द केले',
    expired: 'वेळेत कोणताही भाव स्वीकारला गेला नाही',
  },
  timeline: 'माल कुठवर आला',
  notYet: 'अजून नाही',
  load: 'माल',
  totalWeight: 'एकूण वजन',
  bill: {
    title: 'बिल',
    freight: 'भाडे, {{weight}}',
    adjustment: 'माल देताना झालेला फरक',
    tax: 'यातील कर',
    total: 'एकूण',
    payment: 'भाडे थेट ड्रायव्हरला दिले जाते. ॲप पैसे घेत नाही.',
    final: 'पक्के बिल PDF',
    proforma: 'कच्चे बिल PDF',
  },
  timeLeft: '{{time}} बाकी',
  seconds: '{{value}} सेकंद',
  unrated: 'नवीन',
  rating: '{{count}} जणांकडून 5 पैकी {{mean}}',
};
