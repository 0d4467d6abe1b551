import type { Vehicle } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { findIn } from '../../components/fleet/find-in';
import { saveForm } from '../../components/fleet/save-form';
import { vehicleFormSchema, vehicleValues } from '../../components/fleet/vehicle-form';
import { VehicleFields } from '../../components/fleet/VehicleFields';
import { DraftForm, SubmitButton } from '../../components/form';
import { QueryState, Screen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import type { FormDraft } from '../../hooks/useDraft';
import { useUser } from '../../hooks/useUser';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../store/settings.store';

type Props = ScreenProps<'VehicleForm'>;

export function VehicleFormScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const vehicleId = route.params?.vehicleId;
  if (!vehicleId) return <VehicleForm navigation={navigation} />;

  const query = findIn(vehicles, vehicleId);
  if (query.data) return <VehicleForm navigation={navigation} editing={query.data} />;
  return (
    <Screen title={t('owner.vehicle.edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function VehicleForm(props: Pick<Props, 'navigation'> & { editing?: Vehicle }): ReactElement {
  const { navigation, editing } = props;
  const { t } = useTranslation();
  const user = useUser();
  const asDriver = useSettings(({ role }) => role === 'driver');
  const create = useAction('createVehicle');
  const update = useAction('updateVehicle');
  const [initialValues] = useState(() => vehicleValues(editing, asDriver));

  const save = async (
    entry: InferType<typeof vehicleFormSchema>,
    draft: FormDraft,
  ): Promise<void> => {
    const { iDrive, ...fields } = entry;
    const id = await saveForm({
      fields,
      before: editing && { id: editing.id, fields: vehicleFormSchema.cast(initialValues) },
      draft,
      create: () => create.run({ ...fields, driverId: iDrive ? user.id : null }, { draft }),
      update: (vehicleId, change) => update.run({ vehicleId, change }, { draft }),
      success: t('owner.vehicle.saved'),
    });
    if (editing || iDrive) navigation.goBack();
    else navigation.replace('VehicleDetail', { vehicleId: id });
  };

  return (
    <DraftForm
      name={editing ? `vehicle-${editing.id}` : 'vehicle'}
      initialValues={initialValues}
      schema={vehicleFormSchema}
      onSubmit={save}
    >
      <Screen
        title={t(editing ? 'owner.vehicle.edit' : 'owner.vehicles.add')}
        footer={<SubmitButton icon="check" label={t('owner.vehicle.save')} />}
      >
        <VehicleFields isNew={!editing} />
      </Screen>
    </DraftForm>
  );
}
