import type { Translation } from '../../translation';
import type { en } from './en';

export const mr: Translation<typeof en> = {
  months: 'जाने. फेब्रु. मार्च एप्रिल मे जून जुलै ऑगस्ट सप्टें. ऑक्टो. नोव्हें. डिसें.',
  weekdays: 'सोम मंगळ बुध गुरु शुक्र शनि रवि',
  today: 'आज',
  tomorrow: 'उद्या',
  yesterday: 'काल',
  clock: '{{part}} {{time}}',
  dayPart: {
    morning: 'सकाळ',
    afternoon: 'दुपार',
    evening: 'संध्याकाळ',
    night: 'रात्र',
  },
  atDayPart: {
    morning: 'सकाळी',
    afternoon: 'दुपारी',
    evening: 'सायं.',
    night: 'रात्री',
  },
  justNow: 'आत्ताच',
  minutesAgo_one: '{{count}} मिनिटापूर्वी',
  minutesAgo_other: '{{count}} मिनिटांपूर्वी',
  hoursAgo_one: '{{count}} तासापूर्वी',
  hoursAgo_other: '{{count}} तासांपूर्वी',
  daysAgo_one: '{{count}} दिवसापूर्वी',
  daysAgo_other: '{{count}} दिवसांपूर्वी',
  hours: '{{value}} तास',
  minutes: '{{value}} मि.',
};
