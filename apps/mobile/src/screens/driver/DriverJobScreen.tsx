import { isLive } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bill } from '../../components/booking/Bill';
import { BookingHero } from '../../components/booking/BookingHero';
import { EndNotice } from '../../components/booking/EndNotice';
import { CustomerCard } from '../../components/driver/CustomerCard';
import { PositionStatus } from '../../components/driver/PositionStatus';
import { ReleaseButton } from '../../components/driver/ReleaseButton';
import { StageButton } from '../../components/driver/StageButton';
import { ItemList } from '../../components/items/ItemList';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { StageTimeline } from '../../components/tracking/StageTimeline';
import { Banner, Button, QueryState, Screen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function DriverJobScreen({ navigation, route }: ScreenProps<'DriverJob'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const job = query.data;
  const drives = job?.driverId === useUser().id;
  const live = !!job && isLive(job.expectedStatus);
  const tripId = job?.tripId;

  return (
    <Screen
      title={t('driver.job.title')}
      subtitle={job && `${t(`common.hireType.${job.hireType}`)} · ${job.ref}`}
      onRefresh={query.refresh}
      footer={drives && live ? <StageButton booking={job} /> : null}
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <PendingNotice kind="booking" id={booking.id} />
            <EndNotice booking={booking} />
            <BookingHero booking={booking} />
            {!drives && live && (
              <Banner
                tone="neutral"
                icon="driver"
                message={t('driver.job.watching', { name: booking.driver?.name })}
              />
            )}
            <CustomerCard customer={booking.customer} />
            {tripId ? (
              <Button
                variant="secondary"
                icon="clipboard"
                label={t('driver.runSheet.title')}
                onPress={() => navigation.navigate('RunSheet', { tripId }, { pop: true })}
              />
            ) : null}
            {drives && <PositionStatus bookings={[booking]} />}
            <ItemList items={booking.items} note={booking.note} />
            <StageTimeline booking={booking} />
            <Bill booking={booking} />
            <ReleaseButton booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
