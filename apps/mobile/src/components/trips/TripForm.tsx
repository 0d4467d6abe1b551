import { indiaInstant } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import type { VehicleView } from '../../offline/views';
import { saveForm } from '../fleet/save-form';
import { DateField, DraftForm, SubmitButton } from '../form';
import { Banner, Card, Screen } from '../ui';
import {
  briefOf,
  tripFormSchema,
  tripValues,
  type TripEntry,
  type TripSource,
} from './offering-form';
import { OfferingFields } from './OfferingFields';
import { OfferingSummary } from './OfferingSummary';
import { SpaceAndRateFields } from './SpaceAndRateFields';
import { isFrozen } from './trip-state';
import { TripLoad } from './TripLoad';

interface Props {
  title: string;
  vehicles: VehicleView[];
  source: TripSource;
  onDone: (tripId: string) => void;
}

export function TripForm({ title, vehicles, source, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const create = useAction('createTrip');
  const update = useAction('updateTrip');
  const [initialValues] = useState(() => tripValues(source, vehicles, now));
  const editing = source.reuse ? undefined : source.trip;
  const frozen = !!editing && isFrozen(editing);
  const schema = tripFormSchema(vehicles, now, editing);

  const save = saveForm({
    before: editing && { id: editing.id, entry: schema.cast(initialValues) },
    fieldsOf,
    create: (entry, draft) =>
      create.run({ ...fieldsOf(entry), vehicle: briefOf(vehicles, entry.vehicleId) }, { draft }),
    update: (tripId, change, draft) => update.run({ tripId, change }, { draft }),
    success: t(editing ? 'owner.trip.saved' : 'owner.trip.published'),
    onDone,
  });

  // A first booking starts the form afresh: what was typed in the fields that it freezes is void.
  const name = ['trip', source.reuse, source.trip?.id, source.vehicleId, frozen && 'space'];
  const submit = t(editing ? 'owner.form.saveChanges' : 'owner.trip.publish');
  return (
    <DraftForm
      name={name.filter(Boolean).join('-')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={save}
    >
      <Screen title={title} footer={<SubmitButton icon="check" label={submit} />}>
        {frozen ? (
          <FrozenPart trip={editing} />
        ) : (
          <OfferingFields vehicles={vehicles} editing={!!editing}>
            <DateField name="date" label={t('owner.form.date')} />
          </OfferingFields>
        )}
        <SpaceAndRateFields vehicles={vehicles} bookedKg={editing?.bookedKg} />
      </Screen>
    </DraftForm>
  );
}

type TripFields = Pick<
  Trip,
  'origin' | 'via' | 'destination' | 'departAt' | 'capacityKg' | 'ratePerKg'
>;

function fieldsOf({ vehicleId, date, time, ...fields }: TripEntry): TripFields {
  return { ...fields, departAt: indiaInstant(date, time).toISOString() };
}

function FrozenPart({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Banner icon="lock" message={t('owner.trip.frozen')} />
      <Card>
        <OfferingSummary offering={trip} when={format.dayTime(trip.departAt)} />
        <TripLoad trip={trip} />
      </Card>
    </>
  );
}
