import type { NewSharedBooking } from '@rural-cargo/shared/wire';
import { personalStore } from './persisted';

export type LastBooking = Pick<NewSharedBooking, 'pickup' | 'drop' | 'items'>;

interface Remembered extends LastBooking {
  /** She was asked about any unlikely weight. Missing where an older version stored the load. */
  weightsConfirmed?: true;
}

/** The journey and load that this person last booked from this phone. */
export const useLastBooking = personalStore<{ last: Remembered | null }>('last-booking', {
  last: null,
});

export function rememberBooking({ pickup, drop, items }: LastBooking): void {
  useLastBooking.setState({ last: { pickup, drop, items, weightsConfirmed: true } });
}
