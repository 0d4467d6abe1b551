import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { TripView } from '../../offline/views';
import { Card, Divider } from '../ui';
import { OfferingSummary } from './OfferingSummary';
import { TripLoad, useBookedText } from './TripLoad';
import { TripPill } from './TripPill';
import { useRouteName } from './useRouteName';

export function TripCard({ trip, onPress }: { trip: TripView; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const when = useFormat().dayTime(trip.departAt);
  const status = trip.pausedBy
    ? (`owner.trip.pausedBy.${trip.pausedBy}` as const)
    : (`common.tripStatus.${trip.status}` as const);
  const label = [
    useRouteName()(trip.origin, trip.destination),
    when,
    t(trip.pending.length > 0 ? 'common.pending' : status),
    formatRegNo(trip.vehicle.regNo),
    useBookedText()(trip),
  ].join(', ');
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
    </Card>
  );
}
