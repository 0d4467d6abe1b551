import {
  addIndiaDays,
  DAY_MS,
  formatRupees,
  groupDigits,
  HOUR_MS,
  indiaDate,
  indiaInstant,
  indiaTime,
  indiaWeekday,
  MINUTE_MS,
  type Language,
} from '@rural-cargo/shared';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from './index';

/** An ISO instant, a calendar date (YYYY-MM-DD), a Date or milliseconds. */
export type Moment = string | number | Date;

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

export interface Formats {
  /** Today's date in India, as YYYY-MM-DD. */
  today: () => string;
  /** Jan 2027. */
  month: (at: Moment) => string;
  /** 7 Jan, with the year when it is not this one. */
  date: (at: Moment) => string;
  /** Today, Tomorrow, Yesterday, or Thu, 7 Jan. */
  day: (at: Moment) => string;
  /** 6:30 am, सकाळी 6:30. */
  time: (at: Moment) => string;
  /** The same from HH:mm. */
  clock: (time: string) => string;
  dayTime: (at: Moment) => string;
  /** 1 is Monday. */
  weekday: (day: number) => string;
  /** 5 min ago. */
  age: (at: Moment) => string;
  /** 1 h 20 min. */
  duration: (ms: number) => string;
  number: (value: number) => string;
  kg: (kg: number) => string;
  km: (km: number) => string;
  rupees: (rupees: number) => string;
}

export function dayPartOf(hour: number): DayPart {
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}

function toMs(at: Moment): number {
  if (typeof at !== 'string') return Number(at);
  return (at.includes('T') ? parseISO(at) : indiaInstant(at)).getTime();
}

function decimal(value: number, places: number): string {
  return groupDigits(String(Number(value.toFixed(places))));
}

/** Every date and time is India's, whatever the phone's zone. */
export function createFormats(language: Language, now: () => number): Formats {
  const t = i18n.getFixedT(language);
  const nameAt = (names: string, position: number): string => names.split(' ')[position - 1] ?? '';

  const formats: Formats = {
    today: () => indiaDate(now()),
    month(at) {
      const date = parseISO(indiaDate(toMs(at)));
      return `${nameAt(t('calendar.months'), date.getMonth() + 1)} ${lightFormat(date, 'yyyy')}`;
    },
    date(at) {
      const date = parseISO(indiaDate(toMs(at)));
      const short = `${date.getDate()} ${nameAt(t('calendar.months'), date.getMonth() + 1)}`;
      const year = lightFormat(date, 'yyyy');
      return indiaDate(now()).startsWith(year) ? short : `${short} ${year}`;
    },
    day(at) {
      const date = indiaDate(toMs(at));
      const today = indiaDate(now());
      if (date === today) return t('calendar.today');
      if (date === addIndiaDays(today, 1)) return t('calendar.tomorrow');
      if (date === addIndiaDays(today, -1))
        return t('calendar.yesterday', { date: formats.date(at) });
      return `${formats.weekday(indiaWeekday(toMs(at)))}, ${formats.date(at)}`;
    },
    time: (at) => formats.clock(indiaTime(toMs(at))),
    clock(time) {
      const hour = Number(time.slice(0, 2));
      return t('calendar.clock', {
        time: `${hour % 12 || 12}${time.slice(2)}`,
        half: hour < 12 ? 'am' : 'pm',
        part: t(`calendar.atDayPart.${dayPartOf(hour)}`),
      });
    },
    dayTime: (at) => `${formats.day(at)}, ${formats.time(at)}`,
    weekday: (day) => nameAt(t('calendar.weekdays'), day),
    age(at) {
      const ms = now() - toMs(at);
      if (ms < MINUTE_MS) return t('calendar.justNow');
      if (ms < HOUR_MS) return t('calendar.minutesAgo', { count: Math.floor(ms / MINUTE_MS) });
      if (ms < DAY_MS) return t('calendar.hoursAgo', { count: Math.floor(ms / HOUR_MS) });
      return t('calendar.daysAgo', { count: Math.floor(ms / DAY_MS) });
    },
    duration(ms) {
      const minutes = Math.max(0, Math.ceil(ms / MINUTE_MS));
      const hoursText = t('calendar.hours', { value: Math.floor(minutes / 60) });
      const minutesText = t('calendar.minutes', { value: minutes % 60 });
      if (minutes < 60) return minutesText;
      return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    number: (value) => decimal(value, 3),
    kg: (kg) => t('common.kg', { value: decimal(kg, 3) }),
    km: (km) => t('common.km', { value: decimal(km, km < 10 ? 1 : 0) }),
    rupees: formatRupees,
  };
  return formats;
}
