import { LIMITS, toKg, type VehicleType } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { ReplacedRequest } from '../../hooks/useReplacedRequest';
import { useRequestPreview } from '../../hooks/useRequestPreview';
import { useServerNow } from '../../hooks/useServerNow';
import type { Hire } from '../../offline/cache/queries';
import { typedGrams } from '../items/item-rows';
import { TYPING_PAUSE_MS } from '../search/useSearchForm';
import { Banner, Section, Skeleton } from '../ui';
import type { FixedForm } from './fixed-form';
import { hasPassed, pickupAtOf } from './pickup-time';
import { RequestReach } from './RequestReach';
import { areTwoPlaces } from './two-places';
import { VehicleTypeChoice } from './VehicleTypeChoice';

/** Who can come depends on the hour, so nothing is counted until there is one. */
function hireOf(form: FixedForm, now: number): Hire | null {
  const { pickup, drop } = form;
  const pickupAt = pickupAtOf(form);
  if (!pickup || !drop || !areTwoPlaces(pickup, drop)) return null;
  if (!pickupAt || hasPassed(pickupAt, now)) return null;
  return { pickup, drop, pickupAt, weightKg: toKg(typedGrams(form.items)) };
}

const BY_VALUE = {
  equalityFn: (one: unknown, other: unknown): boolean =>
    JSON.stringify(one) === JSON.stringify(other),
};

export function VehicleSection({ replaced }: { replaced: ReplacedRequest }): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<FixedForm>();
  const { vehicleType } = values;
  const typed = hireOf(values, useServerNow());
  const [paused] = useDebounce(typed, TYPING_PAUSE_MS, BY_VALUE);
  const hire = typed && paused && replaced.withoutAnswered(paused);
  const preview = useRequestPreview((hire?.weightKg ?? 0) <= LIMITS.capacityKg ? hire : null);
  const choose = (type: VehicleType): void => void setFieldValue('vehicleType', type);

  return (
    <Section title={t('customer.request.vehicleType')}>
      <VehicleTypeChoice value={vehicleType} onChange={choose} preview={preview.data} />
      {!typed && <Banner tone="neutral" icon="clock" message={t('customer.request.notCounted')} />}
      {hire && preview.data && (
        <RequestReach preview={preview.data} type={vehicleType} hire={hire} onType={choose} />
      )}
      {(preview.loading || (typed && !paused)) && <Skeleton cards={1} />}
      {preview.error && <Banner tone="neutral" message={t('customer.request.unknownReach')} />}
    </Section>
  );
}
