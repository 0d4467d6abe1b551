import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button, confirm } from '../ui';

export function CloseTripButton({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const close = useAction('closeTrip');
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'stop',
      title: t('driver.runSheet.closeSure'),
      message: t('driver.runSheet.closeDetail'),
      confirmLabel: t('driver.runSheet.close'),
    });
    if (sure) await close.run({ tripId });
  };
  return (
    <Button
      variant="secondary"
      icon="stop"
      label={t('driver.runSheet.close')}
      loading={close.busy}
      onPress={() => void ask()}
    />
  );
}
