import { isLive, isOpenRequest } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookAgainButton } from '../../components/booking/BookAgainButton';
import { BookingHero } from '../../components/booking/BookingHero';
import { BookingState } from '../../components/booking/BookingState';
import { CancelButton } from '../../components/booking/CancelButton';
import { contactName } from '../../components/booking/contact-name';
import { EndNotice } from '../../components/booking/EndNotice';
import { ItemList } from '../../components/items/ItemList';
import { AskOthers } from '../../components/offers/AskOthers';
import { liveOffers } from '../../components/offers/offer-status';
import { OfferLists } from '../../components/offers/OfferLists';
import { directStateAt, isLeftHanging } from '../../components/offers/request-state';
import { RequestProgress } from '../../components/offers/RequestProgress';
import { EarlierRequestTaken } from '../../components/request/EarlierRequestTaken';
import { Button, Icon, Row, Screen, Text } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/routes';
import type { BookingView } from '../../offline/views';

function Offers({ booking }: { booking: BookingView }): ReactElement {
  const now = useServerNow(1000);
  const request = isOpenRequest(booking.expectedStatus) ? booking.request : null;
  const hasLiveOffer = liveOffers(booking, now).length > 0;
  const askOthers = request && <AskOthers booking={booking} request={request} now={now} />;
  return (
    <>
      <BookingHero booking={booking} />
      <EndNotice booking={booking}>
        <BookAgainButton booking={booking} />
      </EndNotice>
      {request && <RequestProgress booking={booking} request={request} now={now} />}
      {!hasLiveOffer && askOthers}
      <OfferLists booking={booking} now={now} />
      {hasLiveOffer && askOthers}
      <ItemList items={booking.items} note={booking.note} />
      {!isLeftHanging(directStateAt(booking, now)) && <CancelButton booking={booking} />}
    </>
  );
}

export function OffersScreen({ route, navigation }: ScreenProps<'Offers'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const { ref, request, status, driver } = query.data ?? {};

  // The status arrives over the socket a moment before the driver does.
  const confirmation = driver && status && (isLive(status) || status === 'delivered') && (
    <>
      <Row role="status">
        <Icon name="success" color="success" size={24} />
        <Text grow variant="label" color="success">
          {t('customer.offers.confirmed', { name: contactName(driver, t) })}
        </Text>
      </Row>
      <Button
        icon="route"
        label={t('customer.offers.track')}
        onPress={() => navigation.replace('BookingDetail', { bookingId })}
      />
    </>
  );
  return (
    <Screen
      title={t(request?.direct ? 'customer.direct.title' : 'customer.offers.title')}
      subtitle={ref && t('booking.reference', { ref })}
      onRefresh={query.refresh}
      footer={confirmation}
    >
      <EarlierRequestTaken refusedId={bookingId} />
      <BookingState id={bookingId} query={query}>
        {(booking) => <Offers booking={booking} />}
      </BookingState>
    </Screen>
  );
}
