import type { Trip } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { stopsForGood } from '../../offline/views/stopped-trip';
import { Button, confirm } from '../ui';

export function CloseTripButton({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const close = useAction('closeTrip');
  const forGood = stopsForGood(trip, useServerNow());
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'stop',
      title: t('driver.runSheet.closeSure'),
      message: t(forGood ? 'driver.runSheet.closeDetail' : 'driver.runSheet.closeEarlyDetail'),
      confirmLabel: t('driver.runSheet.close'),
    });
    if (sure) await close.run({ tripId: trip.id });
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
