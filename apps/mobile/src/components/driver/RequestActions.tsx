import { useNavigation } from '@react-navigation/native';
import type { VehicleOption } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { Button, confirm, Row, toast } from '../ui';
import { OfferRefusal } from './OfferRefusal';
import { presetAmount } from './request-state';

interface Props {
  booking: BookingView;
  vehicle: VehicleOption | undefined;
  /** The offer that stands, if any. */
  offerId: string | undefined;
  blocked: boolean;
  onRejected: () => void;
}

export function RequestActions({ booking, vehicle, offerId, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const send = useAction('sendOffer');
  const withdrawal = useAction('withdrawOffer');
  const decline = useAction('declineRequest');
  const bookingId = booking.id;
  const busy = send.busy || withdrawal.busy || decline.busy;

  if (offerId) {
    const withdraw = async (): Promise<void> => {
      const sure = await confirm({
        title: t('driver.offer.withdrawSure'),
        message: t('driver.offer.withdrawDetail'),
        confirmLabel: t('driver.offer.withdraw'),
        danger: true,
      });
      if (sure) await withdrawal.run({ bookingId, offerId });
    };
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={t('driver.offer.withdraw')}
        disabled={busy}
        onPress={() => void withdraw()}
      />
    );
  }

  const reject = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.request.rejectSure'),
      message: t('driver.request.rejectDetail'),
      confirmLabel: t('common.reject'),
      danger: true,
    });
    if (sure && !('error' in (await decline.run({ bookingId })))) props.onRejected();
  };
  const accept = async (expectedAmount: number): Promise<void> => {
    const offer = { kind: 'preset', vehicleId: vehicle?.id, expectedAmount } as const;
    const { status } = await send.run({ bookingId, offer }, { inPlace: true });
    if (status === 'applied' && !booking.request?.direct)
      toast.success(t('driver.request.offered'));
  };
  const amount = presetAmount(booking, vehicle);
  return (
    <>
      {send.error && <OfferRefusal failure={send.error} />}
      {amount !== null && (
        <Button
          icon="check"
          label={t('driver.request.acceptAt', { amount: format.rupees(amount) })}
          loading={send.busy}
          disabled={busy || props.blocked}
          onPress={() => void accept(amount)}
        />
      )}
      <Row>
        <Button
          grow
          variant="secondary"
          icon="close"
          label={t('common.reject')}
          disabled={busy}
          onPress={() => void reject()}
        />
        <Button
          grow
          variant={amount === null ? 'primary' : 'tinted'}
          icon="rupee"
          label={t('driver.request.quote')}
          disabled={busy || props.blocked || !vehicle}
          onPress={() => navigation.navigate('SendQuote', { bookingId, vehicleId: vehicle?.id })}
        />
      </Row>
    </>
  );
}
