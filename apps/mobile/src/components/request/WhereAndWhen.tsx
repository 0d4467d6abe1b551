import type { Place } from '@rural-cargo/shared/wire';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DateField, TimeField, useFormField } from '../form';
import { JourneyFields } from '../search/JourneyFields';
import { Banner, Stack } from '../ui';
import type { PickupTime } from './pickup-time';

export function WhereAndWhen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pickup = useFormField<Place | null>('pickup');
  const drop = useFormField<Place | null>('drop');
  const { time, passedAt } = useFormikContext<PickupTime>().values;
  return (
    <Stack>
      <JourneyFields
        pickup={pickup.value}
        drop={drop.value}
        pickupError={pickup.error}
        dropError={drop.error}
        onPickup={pickup.setValue}
        onDrop={drop.setValue}
      />
      {passedAt && !time && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('customer.journey.passed', { when: format.dayTime(passedAt) })}
        />
      )}
      <DateField name="date" label={t('customer.journey.date')} />
      <TimeField name="time" label={t('customer.journey.time')} />
    </Stack>
  );
}
