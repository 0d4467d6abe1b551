import { useIsFocused } from '@react-navigation/native';
import { isLive } from '@rural-cargo/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bill } from '../../components/booking/Bill';
import { BookingHero } from '../../components/booking/BookingHero';
import { EndNotice } from '../../components/booking/EndNotice';
import { CrewCard } from '../../components/driver/CrewCard';
import { CustomerCard } from '../../components/driver/CustomerCard';
import { PositionStatus } from '../../components/driver/PositionStatus';
import { ReleaseButton } from '../../components/driver/ReleaseButton';
import { isOwnJob } from '../../components/driver/request-state';
import { StageButton } from '../../components/driver/StageButton';
import { WorkState } from '../../components/driver/WorkState';
import { ItemList } from '../../components/items/ItemList';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { StageTimeline } from '../../components/tracking/StageTimeline';
import { Button, Screen, Section } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function DriverJobScreen({ navigation, route }: ScreenProps<'DriverJob'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const isRequest = !!query.data && !isOwnJob(query.data);
  const job = isRequest ? undefined : query.data;
  const drives = job?.driverId === useUser().id;
  const live = !!job && isLive(job.expectedStatus);
  const tripId = job?.tripId;

  const focused = useIsFocused();
  useEffect(() => {
    if (isRequest && focused) navigation.replace('RequestDetail', { bookingId });
  }, [isRequest, focused, bookingId, navigation]);

  return (
    <Screen
      title={t('driver.job.title')}
      subtitle={job && `${t(`common.hireType.${job.hireType}`)} · ${job.ref}`}
      onRefresh={query.refresh}
      footer={drives && live ? <StageButton booking={job} /> : null}
    >
      <WorkState query={{ ...query, data: job }}>
        {(booking) => (
          <>
            <PendingNotice kind="booking" id={booking.id} />
            <EndNotice booking={booking} />
            <BookingHero booking={booking} />
            {drives ? (
              <CustomerCard customer={booking.customer} />
            ) : (
              <>
                <CrewCard booking={booking} />
                <Section title={t('common.role.customer')}>
                  <CustomerCard customer={booking.customer} />
                </Section>
              </>
            )}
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
      </WorkState>
    </Screen>
  );
}
