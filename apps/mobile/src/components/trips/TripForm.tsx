import { indiaInstant } from '@rural-cargo/shared';
import type { Trip, Vehicle } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { FormDraft } from '../../hooks/useDraft';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { saveForm } from '../fleet/save-form';
import { DateField, DraftForm, SubmitButton } from '../form';
import { Banner, Card, Screen, Section } from '../ui';
import { DepartureField } from './DepartureField';
import {
  briefOf,
  tripFormSchema,
  tripValues,
  type TripEntry,
  type TripSource,
} from './offering-form';
import { OfferingSummary } from './OfferingSummary';
import { RouteFields } from './RouteFields';
import { SpaceAndRateFields } from './SpaceAndRateFields';
import { TripLoad } from './TripLoad';
import { VehicleField } from './VehicleField';

interface Props {
  title: string;
  vehicles: Vehicle[];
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
  const frozen = !!editing && editing.liveBookings > 0;
  const schema = tripFormSchema(vehicles, now, editing);

  const save = async (entry: TripEntry, draft: FormDraft): Promise<void> => {
    const fields = fieldsOf(entry);
    const id = await saveForm({
      fields,
      before: editing && { id: editing.id, fields: fieldsOf(schema.cast(initialValues)) },
      draft,
      create: () =>
        create.run({ ...fields, vehicle: briefOf(vehicles, entry.vehicleId) }, { draft }),
      update: (tripId, change) => update.run({ tripId, change }, { draft }),
      success: t(editing ? 'owner.trip.saved' : 'owner.trip.published'),
    });
    onDone(id);
  };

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
          <>
            <VehicleField vehicles={vehicles} fixed={!!editing} />
            <RouteFields />
            <Section title={t('owner.form.when')}>
              <DateField name="date" label={t('owner.form.date')} />
              <DepartureField />
            </Section>
          </>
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
