import type { Translation } from '../../translation';
import type { en } from './en';

export const hi: Translation<typeof en> = {
  choose: { pickup: 'जगह चुनें', destination: 'मंडी या जगह चुनें', stop: 'जगह चुनें' },
  search: 'गाँव, मंडी या पिन',
  hint: 'हिंदी, मराठी या अंग्रेज़ी में नाम लिखें, या पिन कोड लिखें।',
  typeMore: 'नाम के और अक्षर लिखें, या पिन कोड के पूरे 6 अंक लिखें।',
  searching: 'और जगहें खोज रहे हैं…',
  savedOnly: 'सभी जगहें खोजी नहीं जा सकीं। सिर्फ़ इस फ़ोन में रखी जगहें दिख रही हैं।',
  notListed: 'यह जगह सूची में नहीं है',
  tryNearest: 'सबसे पास के गाँव या शहर का नाम लिखें।',
  useAddress: '“{{address}}” को पता मानें',
  askVillage: 'इस पते के सबसे पास कौन सा गाँव या शहर है?',
  recent: 'हाल की जगहें',
  markets: 'मंडियाँ',
  nearby: 'आसपास',
  near: '{{place}} के पास',
  useLocation: 'मेरी लोकेशन लें',
  locating: 'आपकी लोकेशन खोज रहे हैं…',
  noLocation: {
    denied: 'लोकेशन की अनुमति नहीं है। ऊपर अपने गाँव का नाम लिखें।',
    no_fix: 'आपकी लोकेशन नहीं मिली। ऊपर अपने गाँव का नाम लिखें।',
    outside_india: 'आपकी लोकेशन भारत के बाहर है। ऊपर गाँव का नाम लिखें।',
  },
};
