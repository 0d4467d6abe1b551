import { canCancel } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { BookingView } from '../../offline/views';
import { Button, confirm } from '../ui';

export function CancelButton({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const cancel = useAction('cancelBooking');
  if (!canCancel(booking.expectedStatus)) return null;

  const what = booking.expectedStatus === 'confirmed' ? 'cancel' : 'cancelRequest';
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      danger: true,
      title: t(`customer.detail.${what}Ask`),
      message: t('customer.detail.cancelDetail'),
      confirmLabel: t('customer.detail.cancelYes'),
      cancelLabel: t('customer.detail.keep'),
    });
    if (sure) await cancel.run({ bookingId: booking.id });
  };
  return (
    <Button
      variant="danger"
      icon="cancel"
      label={t(`customer.detail.${what}`)}
      loading={cancel.busy}
      onPress={() => void ask()}
    />
  );
}
