import { isLive, nextStage } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { totalFare } from '../../components/booking/headline-amount';
import { CloseTripButton } from '../../components/driver/CloseTripButton';
import { JointStepButton } from '../../components/driver/JointStepButton';
import { LoadCard } from '../../components/driver/LoadCard';
import { PositionStatus } from '../../components/driver/PositionStatus';
import { allDelivered, jointStep, loadsOn, nextLoad } from '../../components/driver/run-order';
import { WorkState } from '../../components/driver/WorkState';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { OfferingSummary } from '../../components/trips/OfferingSummary';
import { runsTrip, tripStateAt } from '../../components/trips/trip-state';
import { TripLoad } from '../../components/trips/TripLoad';
import { TripPause } from '../../components/trips/TripPause';
import { TripPill } from '../../components/trips/TripPill';
import { Banner, DetailRow, EmptyState, Hero, Screen, Section } from '../../components/ui';
import { useRunSheet } from '../../hooks/useRunSheet';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

export function RunSheetScreen({ route }: ScreenProps<'RunSheet'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tripId } = route.params;
  const query = useRunSheet(tripId);
  const userId = useUser().id;
  const now = useServerNow();

  const bookings = query.data ? loadsOn(query.data.trip, query.data.bookings) : [];
  const loads = bookings.filter(({ status }) => status !== 'cancelled');
  const cancelled = bookings.filter(({ status }) => status === 'cancelled');
  const driven = loads.filter(({ driverId }) => driverId === userId);
  const watches = loads.some(({ driverId, status }) => driverId !== userId && isLive(status));
  const next = nextLoad(driven);
  const step = jointStep(driven);
  const stepLeads = !!next && nextStage(next.expectedStatus) === step?.stage;

  // Deliveries that wait to be sent count towards what stopping the trip would mean.
  const liveBookings = loads.filter(({ expectedStatus }) => isLive(expectedStatus)).length;
  const known = query.data?.trip;
  const run = known && runsTrip(known, userId) ? { ...known, liveBookings } : undefined;
  const state = run && tripStateAt(run, now);
  const leftOpen = state?.onSale && allDelivered(loads);

  return (
    <Screen
      title={t('driver.runSheet.title')}
      onRefresh={query.refresh}
      footer={
        run && leftOpen ? (
          <Banner
            tone="success"
            title={t('driver.runSheet.allDelivered')}
            message={t('driver.runSheet.stillOpen')}
          >
            <CloseTripButton trip={run} />
          </Banner>
        ) : (
          step && (
            <JointStepButton
              tripId={tripId}
              step={step}
              variant={stepLeads ? 'primary' : 'tinted'}
            />
          )
        )
      }
    >
      <WorkState query={query}>
        {({ trip }) => (
          <>
            <PendingNotice kind="trip" id={tripId} />
            {run ? (
              <TripPause trip={run} />
            ) : (
              trip.ownerId && (
                <Banner tone="neutral" icon="switch" message={t('driver.runSheet.notYours')} />
              )
            )}
            <Hero>
              <OfferingSummary
                offering={trip}
                when={format.dayTime(trip.departAt)}
                pill={<TripPill trip={trip} />}
              />
              {trip.status !== 'cancelled' && <TripLoad trip={trip} />}
              {loads.length > 0 && (
                <DetailRow
                  strong
                  color="price"
                  label={t('driver.runSheet.fares')}
                  value={format.rupees(totalFare(loads))}
                />
              )}
            </Hero>
            <PositionStatus bookings={driven} />
            {watches && (
              <Banner tone="neutral" icon="driver" message={t('driver.runSheet.watching')} />
            )}
            {loads.length > 0 ? (
              <Section title={t('driver.runSheet.inOrder')}>
                {loads.map((load, index) => (
                  <LoadCard
                    key={load.id}
                    booking={load}
                    number={index + 1}
                    isNext={load === next && !stepLeads}
                  />
                ))}
              </Section>
            ) : (
              <EmptyState
                icon="bag"
                title={t(state?.onSale ? 'driver.runSheet.none' : 'driver.runSheet.noneClosed')}
                message={state?.onSale ? t('driver.runSheet.noneNext') : undefined}
              />
            )}
            {run && state?.changeable && !leftOpen && <CloseTripButton trip={run} />}
            {cancelled.length > 0 && (
              <Section title={t('driver.runSheet.ended')}>
                {cancelled.map((load) => (
                  <LoadCard key={load.id} booking={load} />
                ))}
              </Section>
            )}
          </>
        )}
      </WorkState>
    </Screen>
  );
}
