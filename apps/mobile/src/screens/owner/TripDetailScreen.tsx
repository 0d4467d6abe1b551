import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { OfferingSummary } from '../../components/trips/OfferingSummary';
import { stopsOf } from '../../components/trips/route-plan';
import { RoutePreview } from '../../components/trips/RoutePreview';
import { TripActions } from '../../components/trips/TripActions';
import { TripLoad } from '../../components/trips/TripLoad';
import { TripPause } from '../../components/trips/TripPause';
import { TripPill } from '../../components/trips/TripPill';
import { Button, Hero, QueryState, Screen } from '../../components/ui';
import { useNeverMade } from '../../hooks/useNeverMade';
import { useTrip } from '../../hooks/useTrip';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTrip(tripId);
  const neverMade = useNeverMade(tripId);
  const hasLoads = query.data && query.data.bookedKg + query.data.liveBookings > 0;
  return (
    <Screen
      title={t('owner.trip.title')}
      onRefresh={query.refresh}
      footer={
        hasLoads && (
          <Button
            icon="clipboard"
            label={t('owner.trip.runSheet')}
            onPress={() => navigation.navigate('RunSheet', { tripId })}
          />
        )
      }
    >
      <PendingNotice kind="trip" id={tripId} />
      {!neverMade && (
        <QueryState query={query}>
          {(trip) => (
            <>
              <TripPause trip={trip} />
              <Hero>
                <OfferingSummary
                  offering={trip}
                  when={format.dayTime(trip.departAt)}
                  pill={<TripPill trip={trip} />}
                />
                {trip.status !== 'cancelled' && <TripLoad trip={trip} />}
              </Hero>
              <RoutePreview stops={stopsOf(trip)} polyline={trip.routePolyline} />
              <TripActions trip={trip} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
