import { WEEKDAYS } from '@rural-cargo/shared';
import type { WeeklySchedule } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/useFormat';
import type { VehicleView } from '../../offline/views';
import { saveForm } from '../fleet/save-form';
import { ChipField, DraftForm, SubmitButton } from '../form';
import { Banner, Screen } from '../ui';
import {
  blankOffering,
  briefOf,
  offeringValues,
  scheduleFormSchema,
  type ScheduleEntry,
} from './offering-form';
import { OfferingFields } from './OfferingFields';
import { SpaceAndRateFields } from './SpaceAndRateFields';

interface Props {
  title: string;
  vehicles: VehicleView[];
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

  const save = saveForm({
    before: editing && { id: editing.id, entry: schema.cast(initialValues) },
    fieldsOf,
    create: (entry, draft) =>
      create.run({ ...fieldsOf(entry), vehicle: briefOf(vehicles, entry.vehicleId) }, { draft }),
    update: (scheduleId, change, draft) => update.run({ scheduleId, change }, { draft }),
    success: t('owner.schedule.saved'),
    onDone,
  });

  return (
    <DraftForm
      name={editing ? `schedule-${editing.id}` : 'schedule'}
      initialValues={initialValues}
      schema={schema}
      onSubmit={save}
    >
      <Screen title={title} footer={<SubmitButton icon="check" label={t('owner.schedule.save')} />}>
        {editing && <Banner message={t('owner.schedule.editEffect')} />}
        <OfferingFields vehicles={vehicles} editing={!!editing}>
          <ChipField
            name="weekdays"
            label={t('owner.form.days')}
            options={WEEKDAYS.map((day) => ({ value: day, label: format.weekday(day) }))}
          />
        </OfferingFields>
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
