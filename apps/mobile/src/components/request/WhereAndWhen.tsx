import type { Place } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField, useFormField } from '../form';
import { JourneyFields } from '../search/JourneyFields';
import { Stack } from '../ui';

export function WhereAndWhen(): ReactElement {
  const { t } = useTranslation();
  const pickup = useFormField<Place | null>('pickup');
  const drop = useFormField<Place | null>('drop');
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
      <DateField name="date" label={t('customer.journey.date')} />
      <TimeField name="time" label={t('customer.journey.time')} />
    </Stack>
  );
}
