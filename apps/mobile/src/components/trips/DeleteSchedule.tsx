import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button, confirm, toast } from '../ui';

interface Props {
  scheduleId: string;
  onDeleted: () => void;
}

export function DeleteSchedule({ scheduleId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useAction('deleteSchedule');
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'delete',
      title: t('owner.schedule.deleteAsk'),
      message: t('owner.schedule.deleteEffect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    const outcome = await remove.run({ scheduleId });
    if (outcome.status === 'applied') toast.success(t('owner.schedule.deleted'));
    if (!('error' in outcome)) onDeleted();
  };
  return (
    <Button
      variant="danger"
      icon="delete"
      label={t('owner.schedule.delete')}
      loading={remove.busy}
      onPress={() => void ask()}
    />
  );
}
