import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { VehicleView } from '../../offline/views';
import { Button, confirm, toast } from '../ui';

interface Props {
  vehicle: VehicleView;
  onDeleted: () => void;
}

export function DeleteVehicle({ vehicle, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useAction('deleteVehicle');

  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'delete',
      title: t('owner.vehicle.deleteAsk', { regNo: formatRegNo(vehicle.regNo) }),
      message: t('owner.vehicle.deleteEffect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    const outcome = await remove.run({ vehicleId: vehicle.id });
    if ('error' in outcome) return;
    if (outcome.status === 'applied') toast.success(t('owner.vehicle.deleted'));
    onDeleted();
  };
  return (
    <Button
      variant="danger"
      icon="delete"
      label={t('owner.vehicle.delete')}
      loading={remove.busy}
      onPress={() => void ask()}
    />
  );
}
