import type { Vehicle } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findIn } from '../../components/fleet/find-in';
import { saveForm } from '../../components/fleet/save-form';
import { vehicleFormSchema, vehicleValues } from '../../components/fleet/vehicle-form';
import { VehicleFields } from '../../components/fleet/VehicleFields';
import { DraftForm, SubmitButton } from '../../components/form';
import { LoadingScreen, Screen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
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
  return <LoadingScreen title={t('owner.vehicle.edit')} query={query} />;
}

function VehicleForm(props: Pick<Props, 'navigation'> & { editing?: Vehicle }): ReactElement {
  const { navigation, editing } = props;
  const { t } = useTranslation();
  const user = useUser();
  const asDriver = useSettings(({ role }) => role === 'driver');
  const create = useAction('createVehicle');
  const update = useAction('updateVehicle');
  const [initialValues] = useState(() => vehicleValues(editing, asDriver));

  const save = saveForm({
    before: editing && { id: editing.id, entry: vehicleFormSchema.cast(initialValues) },
    fieldsOf: ({ iDrive, ...fields }) => fields,
    create: ({ iDrive, ...fields }, draft) =>
      create.run({ ...fields, driverId: iDrive ? user.id : null }, { draft }),
    update: (vehicleId, change, draft) => update.run({ vehicleId, change }, { draft }),
    success: t('owner.vehicle.saved'),
    onDone: (vehicleId, { iDrive }) =>
      editing || iDrive ? navigation.goBack() : navigation.replace('VehicleDetail', { vehicleId }),
  });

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
