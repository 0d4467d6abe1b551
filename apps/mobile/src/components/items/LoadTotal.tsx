import { LIMITS, toKg } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, DetailRow, Stack } from '../ui';
import { typedGrams } from './item-rows';
import type { LoadForm } from './load-form';

/** For a form that has no vehicle yet, and so no footer that weighs the load against it. */
export function LoadTotal(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kg = toKg(typedGrams(useFormikContext<LoadForm>().values.items));
  const tooHeavy = kg > LIMITS.capacityKg;
  return (
    <Stack testID="load-total">
      <DetailRow
        strong
        label={t('booking.totalWeight')}
        value={format.kg(kg)}
        color={tooHeavy ? 'error' : 'text'}
      />
      {tooHeavy && (
        <Banner
          tone="error"
          message={t('load.items.loadLimit', { most: format.kg(LIMITS.capacityKg) })}
        />
      )}
    </Stack>
  );
}
