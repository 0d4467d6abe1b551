import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useRunSheet } from '../../hooks/useRunSheet';
import type { TripView } from '../../offline/views';
import { hasPickups } from '../driver/run-order';
import { Button, confirm, Fact } from '../ui';
import { useTripState } from './useTripState';

interface Props {
  trip: TripView;
}

export function CancelTrip({ trip }: Props): ReactElement | null {
  const { status } = useTripState(trip);
  if (status === 'completed' || trip.expectedStatus === 'cancelled') return null;
  return trip.bookedKg > 0 ? <UnlessPickedUp trip={trip} /> : <CancelButton trip={trip} />;
}

/** The run sheet knows of pickups that wait to be sent. Offline without one, the server decides. */
function UnlessPickedUp({ trip }: Props): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useRunSheet(trip.id);
  if (sheet.loading) return null;
  return hasPickups(sheet.data?.bookings ?? []) ? (
    <Fact icon="lock" text={t('owner.trip.pickedUp')} />
  ) : (
    <CancelButton trip={trip} />
  );
}

function CancelButton({ trip }: Props): ReactElement {
  const { t } = useTranslation();
  const cancel = useAction('cancelTrip');
  const { id: tripId, liveBookings: count } = trip;
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'cancel',
      title: t('owner.trip.cancelAsk'),
      message: count > 0 ? t('owner.trip.cancelEffect', { count }) : t('owner.trip.cancelEmpty'),
      confirmLabel: t('owner.trip.cancel'),
      danger: true,
    });
    if (sure) await cancel.run({ tripId });
  };
  return (
    <Button
      variant="danger"
      icon="cancel"
      label={t('owner.trip.cancel')}
      loading={cancel.busy}
      onPress={() => void ask()}
    />
  );
}
