import { isLive } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { totalFare } from '../../components/booking/headline-amount';
import { CloseTripButton } from '../../components/driver/CloseTripButton';
import { LoadCard } from '../../components/driver/LoadCard';
import { PositionStatus } from '../../components/driver/PositionStatus';
import { allDelivered, nextLoad, stepForAll } from '../../components/driver/run-order';
import { STAGE_ICONS } from '../../components/driver/StageButton';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { OfferingSummary } from '../../components/trips/OfferingSummary';
import { takesLoads } from '../../components/trips/trip-state';
import { TripLoad } from '../../components/trips/TripLoad';
import { TripPill } from '../../components/trips/TripPill';
import {
  Banner,
  Button,
  DetailRow,
  EmptyState,
  Hero,
  QueryState,
  Screen,
  Section,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useRunSheet } from '../../hooks/useRunSheet';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { freshPoint } from '../../store/position.store';

export function RunSheetScreen({ route }: ScreenProps<'RunSheet'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tripId } = route.params;
  const query = useRunSheet(tripId);
  const advance = useAction('advanceTrip');
  const drives = query.data?.trip.driverId === useUser().id;

  const bookings = query.data?.bookings ?? [];
  const loads = bookings.filter(({ status }) => status !== 'cancelled');
  const cancelled = bookings.filter(({ status }) => status === 'cancelled');
  const next = nextLoad(loads);
  const step = drives ? stepForAll(loads) : null;
  const stepLeads = !!step && next?.expectedStatus !== 'confirmed';
  const open = !!query.data && takesLoads(query.data.trip);
  const leftOpen = open && allDelivered(loads);

  return (
    <Screen
      title={t('driver.runSheet.title')}
      onRefresh={query.refresh}
      footer={
        leftOpen ? (
          <Banner
            tone="success"
            title={t('driver.runSheet.allDelivered')}
            message={t('driver.runSheet.stillOpen')}
          >
            <CloseTripButton tripId={tripId} />
          </Banner>
        ) : (
          step && (
            <Button
              variant={stepLeads ? 'primary' : 'tinted'}
              icon={STAGE_ICONS[step.stage]}
              label={t(`driver.runSheet.all.${step.stage}`, { count: step.bookingIds.length })}
              loading={advance.busy}
              onPress={() => void advance.run({ tripId, ...step, ...freshPoint() })}
            />
          )
        )
      }
    >
      <QueryState query={query}>
        {({ trip }) => (
          <>
            <PendingNotice kind="trip" id={tripId} />
            <Hero>
              <OfferingSummary
                offering={trip}
                when={format.dayTime(trip.departAt)}
                pill={<TripPill trip={trip} />}
              />
              <TripLoad trip={trip} />
              {loads.length > 0 && (
                <DetailRow
                  strong
                  color="price"
                  label={t('driver.runSheet.fares')}
                  value={format.rupees(totalFare(loads))}
                />
              )}
            </Hero>
            {drives && <PositionStatus bookings={loads} />}
            {!drives && loads.some(({ status }) => isLive(status)) && (
              <Banner tone="neutral" icon="driver" message={t('driver.runSheet.watching')} />
            )}
            {loads.length > 0 ? (
              <Section title={t('driver.runSheet.inOrder')}>
                {loads.map((load, index) => (
                  <LoadCard
                    key={load.id}
                    booking={load}
                    number={index + 1}
                    drives={drives}
                    isNext={drives && load === next && !stepLeads}
                  />
                ))}
              </Section>
            ) : (
              <EmptyState
                icon="bag"
                title={t(open ? 'driver.runSheet.none' : 'driver.runSheet.noneClosed')}
                message={open ? t('driver.runSheet.noneNext') : undefined}
              />
            )}
            {open && !leftOpen && <CloseTripButton tripId={tripId} />}
            {cancelled.length > 0 && (
              <Section title={t('driver.runSheet.ended')}>
                {cancelled.map((load) => (
                  <LoadCard key={load.id} booking={load} drives={drives} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
