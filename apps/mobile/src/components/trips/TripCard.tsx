import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { TripView } from '../../offline/views';
import { Card, Divider, Fact } from '../ui';
import { OfferingSummary } from './OfferingSummary';
import { TripLoad, useBookedText } from './TripLoad';
import { TripPill, useTripStatusText } from './TripPill';
import { useRouteName } from './useRouteName';
import { useTripState } from './useTripState';

export function TripCard({ trip, onPress }: { trip: TripView; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const when = useFormat().dayTime(trip.departAt);
  const { pausedBy } = useTripState(trip);
  // The pill already says that loads are stopped.
  const why = pausedBy && pausedBy !== 'loads_stopped' && t(`owner.trip.pausedBy.${pausedBy}`);
  const label = [
    useRouteName()(trip.origin, trip.destination),
    when,
    useTripStatusText(trip),
    why,
    formatRegNo(trip.vehicle.regNo),
    useBookedText()(trip),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card
      label={label}
      onPress={onPress}
      pending={trip.unsent}
      tone={trip.refusals.length > 0 ? 'error' : undefined}
      testID="trip-card"
    >
      <OfferingSummary offering={trip} when={when} pill={<TripPill trip={trip} />} />
      {trip.status !== 'cancelled' && (
        <>
          <Divider />
          <TripLoad trip={trip} />
        </>
      )}
      {why ? <Fact icon="warning" color="warning" text={why} /> : null}
    </Card>
  );
}
