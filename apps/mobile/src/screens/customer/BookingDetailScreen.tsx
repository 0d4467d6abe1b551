import { isLive } from '@rural-cargo/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bill } from '../../components/booking/Bill';
import { BookAgainButton } from '../../components/booking/BookAgainButton';
import { BookingHero } from '../../components/booking/BookingHero';
import { BookingState } from '../../components/booking/BookingState';
import { CancelButton } from '../../components/booking/CancelButton';
import { awaitsOffers } from '../../components/booking/CustomerBookingCard';
import { DriverCard } from '../../components/booking/DriverCard';
import { EndNotice } from '../../components/booking/EndNotice';
import { RatingCard } from '../../components/booking/RatingCard';
import { ItemList } from '../../components/items/ItemList';
import { StageTimeline } from '../../components/tracking/StageTimeline';
import { VehiclePosition } from '../../components/tracking/VehiclePosition';
import { Banner, Screen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import type { ScreenProps } from '../../navigation/routes';
import type { BookingView } from '../../offline/views';

function Details({ booking }: { booking: BookingView }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BookingHero booking={booking} />
      {booking.brokenDown && (
        <Banner
          tone="warning"
          title={t('booking.brokenDown')}
          message={t('booking.brokenDownNext')}
        />
      )}
      <EndNotice booking={booking}>
        <BookAgainButton booking={booking} />
      </EndNotice>
      <RatingCard booking={booking} />
      <StageTimeline booking={booking} />
      <DriverCard booking={booking} />
      {isLive(booking.status) && <VehiclePosition booking={booking} />}
      <ItemList items={booking.items} note={booking.note} />
      <Bill booking={booking} />
      {booking.status === 'delivered' && <BookAgainButton booking={booking} />}
      <CancelButton booking={booking} />
    </>
  );
}

export function BookingDetailScreen({
  route,
  navigation,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const ref = query.data?.ref;

  // A notification or a link leads here whatever the booking's state.
  const hasOffersToSee = !!query.data && awaitsOffers(query.data);
  useEffect(() => {
    if (hasOffersToSee) navigation.replace('Offers', { bookingId });
  }, [hasOffersToSee, navigation, bookingId]);

  return (
    <Screen
      title={t('customer.detail.title')}
      subtitle={ref && t('booking.reference', { ref })}
      onRefresh={query.refresh}
    >
      <BookingState id={bookingId} query={query}>
        {(booking) => <Details booking={booking} />}
      </BookingState>
    </Screen>
  );
}
