import type { Translation } from '../../translation';
import type { en } from './en';

export const mr: Translation<typeof en> = {
  required: 'हे भरा.',
  choose: 'एक निवडा.',
  tooLong: 'जास्तीत जास्त {{most}} अक्षरे लिहा.',
  notANumber: 'आकडा लिहा, उदा. 250.',
  ambiguousComma: 'स्वल्पविराम कळला नाही. दशांशासाठी टिंब वापरा, उदा. 12.5.',
  atLeast: 'कमीत कमी {{least}} हवे.',
  atMost: 'जास्तीत जास्त {{most}} चालेल.',
  decimals: 'टिंबानंतर जास्तीत जास्त {{places}} अंक लिहा.',
  phone: '10 अंकी मोबाईल नंबर लिहा.',
  regNo: 'नंबर प्लेटप्रमाणे लिहा, उदा. MH 15 AB 1234.',
  checkFields: 'लाल खूण असलेली माहिती तपासा.',
  otherDate: 'दुसरी तारीख',
  chooseTime: 'वेळ निवडा',
  minutes: 'मिनिटे',
};
