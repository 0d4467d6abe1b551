import { canCancel } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { BookingView } from '../../offline/views';
import { Button, confirm, toast } from '../ui';

function whatEnds({
  expectedStatus,
  request,
}: BookingView): 'cancel' | 'cancelRequest' | 'withdraw' {
  if (expectedStatus === 'confirmed') return 'cancel';
  return request?.direct ? 'withdraw' : 'cancelRequest';
}

export function CancelButton({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const cancel = useAction('cancelBooking');
  if (!canCancel(booking.expectedStatus)) return null;

  const what = whatEnds(booking);
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      danger: true,
      title: t(`customer.detail.${what}Ask`),
      message: t('customer.detail.cancelDetail'),
      confirmLabel: t(
        what === 'withdraw' ? 'customer.detail.withdrawYes' : 'customer.detail.cancelYes',
      ),
      cancelLabel: t('customer.detail.keep'),
    });
    if (!sure) return;
    const { status } = await cancel.run({ bookingId: booking.id });
    // The notice that says so is at the top, a long way from this button.
    if (status === 'pending') toast.info(t('booking.cancelWaits'));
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
