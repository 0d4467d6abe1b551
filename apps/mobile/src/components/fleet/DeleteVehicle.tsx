import { useNavigation } from '@react-navigation/native';
import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { errorMessage } from '../../i18n/error-message';
import type { VehicleView } from '../../offline/views';
import { Button, confirm, toast } from '../ui';
import { isBeingDeleted } from './vehicle-state';

interface Props {
  vehicle: VehicleView;
  onDeleted: () => void;
}

export function DeleteVehicle({ vehicle, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useAction('deleteVehicle');

  const explain = async (code: string): Promise<void> => {
    if (code !== 'vehicle_has_bookings') return toast.error(errorMessage({ code }));
    const wantsToSee = await confirm({
      icon: 'blocked',
      title: t('owner.vehicle.notDeleted'),
      message: `${errorMessage({ code })} ${t('owner.vehicle.offRoadInstead')}`,
      confirmLabel: t('owner.vehicle.seeJobs'),
    });
    if (wantsToSee) navigation.navigate('OwnerWork');
  };
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'delete',
      title: t('owner.vehicle.deleteAsk', { regNo: formatRegNo(vehicle.regNo) }),
      message: t('owner.vehicle.deleteEffect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    const outcome = await remove.run({ vehicleId: vehicle.id }, { inPlace: true });
    if ('error' in outcome) return explain(outcome.error.code);
    if (outcome.status === 'applied') toast.success(t('owner.vehicle.deleted'));
    onDeleted();
  };
  return (
    <Button
      variant="danger"
      icon="delete"
      label={t('owner.vehicle.delete')}
      disabled={isBeingDeleted(vehicle)}
      loading={remove.busy}
      onPress={() => void ask()}
    />
  );
}
