import { readClock } from '../../store/clock.store';
import type { Clock } from './types';

export const phoneClock: Clock = {
  read: readClock,
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};
