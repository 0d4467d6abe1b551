import type { Booking } from '@rural-cargo/shared/wire';
import { useFormat } from '../../i18n/useFormat';
import { useItemSummary } from '../items/useItemSummary';

/** "Onion, Tomato · 230 kg". */
export function useLoadText(): (booking: Booking) => string {
  const format = useFormat();
  const summary = useItemSummary();
  return ({ items, weightKg }) => `${summary(items)} · ${format.kg(weightKg)}`;
}
