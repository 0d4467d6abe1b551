import type { NewItem } from '@rural-cargo/shared/wire';
import { i18n } from '../../i18n';
import type { Formats } from '../../i18n/format';
import { useLastBooking } from '../../store/last-booking.store';
import { confirm } from '../ui';
import { produceName } from './produce';
import { kgOfOne, unlikelyItems } from './unlikely-weight';

/** Asks about bags and crates of an unlikely weight. False if she wants to change one. */
export async function confirmWeights(items: readonly NewItem[], format: Formats): Promise<boolean> {
  const { last } = useLastBooking.getState();
  const unlikely = unlikelyItems(items, last?.weightsConfirmed ? last.items : []);
  if (unlikely.length === 0) return true;
  const lines = unlikely.map((item) =>
    i18n.t('load.weight.unlikelyItem', {
      name: produceName(item.name),
      quantity: i18n.t(`common.quantity.${item.unit}`, { count: item.quantity }),
      each: format.kg(kgOfOne(item)),
      total: format.kg(item.weightKg),
    }),
  );
  return confirm({
    icon: 'scale',
    doubtful: true,
    title: i18n.t('load.weight.unlikely'),
    message: lines.join('\n'),
    cancelLabel: i18n.t('load.weight.change'),
    confirmLabel: i18n.t('load.weight.right'),
  });
}
