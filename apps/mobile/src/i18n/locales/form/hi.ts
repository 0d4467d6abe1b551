import type { Translation } from '../../translation';
import type { en } from './en';

export const hi: Translation<typeof en> = {
  required: 'यह भरें।',
  choose: 'एक चुनें।',
  tooLong: 'ज़्यादा से ज़्यादा {{most}} अक्षर लिखें।',
  notANumber: 'संख्या लिखें, जैसे 250।',
  ambiguousComma: 'कॉमा साफ़ नहीं है। दशमलव के लिए बिंदु लगाएँ, जैसे 12.5।',
  atLeast: 'कम से कम {{least}} होना चाहिए।',
  atMost: 'ज़्यादा से ज़्यादा {{most}} हो सकता है।',
  decimals: 'बिंदु के बाद ज़्यादा से ज़्यादा {{places}} अंक लिखें।',
  phone: '10 अंकों का मोबाइल नंबर लिखें।',
  regNo: 'नंबर प्लेट जैसा लिखें, जैसे MH 15 AB 1234।',
  checkFields: 'लाल निशान वाली जानकारी जाँचें।',
  otherDate: 'दूसरी तारीख',
  chooseTime: 'समय चुनें',
  minutes: 'मिनट',
};
