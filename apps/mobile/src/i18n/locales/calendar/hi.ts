import type { Translation } from '../../translation';
import type { en } from './en';

export const hi: Translation<typeof en> = {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  weekdays: 'सोम मंगल बुध गुरु शुक्र शनि रवि',
  today: 'आज',
  tomorrow: 'कल',
  yesterday: '{{date}}',
  clock: '{{part}} {{time}}',
  dayPart: {
    morning: 'सुबह',
    afternoon: 'दोपहर',
    evening: 'शाम',
    night: 'रात',
  },
  atDayPart: {
    morning: 'सुबह',
    afternoon: 'दोपहर',
    evening: 'शाम',
    night: 'रात',
  },
  justNow: 'अभी-अभी',
  minutesAgo_one: '{{count}} मिनट पहले',
  minutesAgo_other: '{{count}} मिनट पहले',
  hoursAgo_one: '{{count}} घंटा पहले',
  hoursAgo_other: '{{count}} घंटे पहले',
  daysAgo_one: '{{count}} दिन पहले',
  daysAgo_other: '{{count}} दिन पहले',
  hours: '{{value}} घं.',
  minutes: '{{value}} मिनट',
};
