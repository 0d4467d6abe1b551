import { toKg, type VehicleType } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useRequestPreview } from '../../hooks/useRequestPreview';
import { typedGrams } from '../items/item-rows';
import { TYPING_PAUSE_MS } from '../search/useSearchForm';
import { Banner, Section, Skeleton } from '../ui';
import type { FixedForm } from './fixed-form';
import { RequestReach } from './RequestReach';
import { VehicleTypeChoice } from './VehicleTypeChoice';

export function VehicleSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<FixedForm>();
  const { pickup, drop, vehicleType } = values;
  const [weightKg] = useDebounce(toKg(typedGrams(values.items)), TYPING_PAUSE_MS);
  const preview = useRequestPreview(pickup && drop && { pickup, drop, weightKg });
  const choose = (type: VehicleType): void => void setFieldValue('vehicleType', type);

  return (
    <Section title={t('customer.request.vehicleType')}>
      <VehicleTypeChoice value={vehicleType} onChange={choose} preview={preview.data} />
      {preview.data && (
        <RequestReach
          preview={preview.data}
          type={vehicleType}
          weightKg={weightKg}
          onType={choose}
        />
      )}
      {preview.loading && <Skeleton cards={1} />}
      {preview.error && <Banner tone="neutral" message={t('customer.request.unknownReach')} />}
    </Section>
  );
}
