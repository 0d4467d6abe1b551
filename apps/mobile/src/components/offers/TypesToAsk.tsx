import type { VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { presetPrices, reachOf } from '../request/reach';
import { Icon, ListRow, Stack, SwitchRow } from '../ui';
import type { TypeChoice } from './type-choice';

interface Props {
  choice: TypeChoice;
  preview: RequestPreview | undefined;
  /** Leave it out to only list the types. */
  onPick?: (added: VehicleType[]) => void;
}

export function TypesToAsk({ choice, preview, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { own, others, added } = choice;
  const factsOf = (type: VehicleType): string | undefined => {
    if (!preview) return undefined;
    const reach = reachOf(preview, type);
    const count = t('customer.request.canCome', { count: reach.able });
    return [count, presetPrices(reach, format)].filter(Boolean).join(' · ');
  };

  return (
    <Stack gap="xs" testID="types-to-ask">
      {[...own, ...others].map((type) => {
        const name = t(`common.vehicleType.${type}`);
        const row = { icon: type, subtitle: factsOf(type) };
        if (onPick && others.includes(type)) {
          const rest = added.filter((each) => each !== type);
          const pick = (on: boolean): void => onPick(on ? [...rest, type] : rest);
          const on = added.includes(type);
          return <SwitchRow key={type} {...row} label={name} value={on} onChange={pick} />;
        }
        const mark = onPick && <Icon name="check" size={24} />;
        return <ListRow key={type} {...row} title={name} right={mark} />;
      })}
    </Stack>
  );
}
