import { WEEKDAYS } from '@rural-cargo/shared';
import type { Vehicle, WeeklySchedule } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { FormDraft } from '../../hooks/useDraft';
import { useFormat } from '../../i18n/useFormat';
import { saveForm } from '../fleet/save-form';
import { ChipField, DraftForm, SubmitButton } from '../form';
import { Banner, Screen, Section } from '../ui';
import { DepartureField } from './DepartureField';
import {
  blankOffering,
  briefOf,
  offeringValues,
  scheduleFormSchema,
  type ScheduleEntry,
} from './offering-form';
import { RouteFields } from './RouteFields';
import { SpaceAndRateFields } from './SpaceAndRateFields';
import { VehicleField } from './VehicleField';

interface Props {
  title: string;
  vehicles: Vehicle[];
  editing?: WeeklySchedule;
  onDone: (scheduleId: string) => void;
}

export function ScheduleForm({ title, vehicles, editing, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const create = useAction('createSchedule');
  const update = useAction('updateSchedule');
  const [initialValues] = useState(() => ({
    ...(editing ? offeringValues(editing) : blankOffering(vehicles)),
    weekdays: editing?.weekdays ?? [],
  }));
  const schema = scheduleFormSchema(vehicles);

  const save = async (entry: ScheduleEntry, draft: FormDraft): Promise<void> => {
    const fields = fieldsOf(entry);
    const id = await saveForm({
      fields,
      before: editing && { id: editing.id, fields: fieldsOf(schema.cast(initialValues)) },
      draft,
      create: () =>
        create.run({ ...fields, vehicle: briefOf(vehicles, entry.vehicleId) }, { draft }),
      update: (scheduleId, change) => update.run({ scheduleId, change }, { draft }),
      success: t('owner.schedule.saved'),
    });
    onDone(id);
  };

  return (
    <DraftForm
      name={editing ? `schedule-${editing.id}` : 'schedule'}
      initialValues={initialValues}
      schema={schema}
      onSubmit={save}
    >
      <Screen title={title} footer={<SubmitButton icon="check" label={t('owner.schedule.save')} />}>
        {editing && <Banner message={t('owner.schedule.editEffect')} />}
        <VehicleField vehicles={vehicles} fixed={!!editing} />
        <RouteFields />
        <Section title={t('owner.form.when')}>
          <ChipField
            name="weekdays"
            label={t('owner.form.days')}
            options={WEEKDAYS.map((day) => ({ value: day, label: format.weekday(day) }))}
          />
          <DepartureField />
        </Section>
        <SpaceAndRateFields vehicles={vehicles} />
      </Screen>
    </DraftForm>
  );
}

type ScheduleFields = Omit<ScheduleEntry, 'vehicleId' | 'time'> & { departTime: string };

function fieldsOf({ vehicleId, time, weekdays, ...fields }: ScheduleEntry): ScheduleFields {
  return {
    ...fields,
    departTime: time,
    weekdays: WEEKDAYS.filter((day) => weekdays.includes(day)),
  };
}
