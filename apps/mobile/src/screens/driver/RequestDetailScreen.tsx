import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowanceWarning } from '../../components/driver/AllowanceWarning';
import { ClosedRequest } from '../../components/driver/ClosedRequest';
import { CustomerCard } from '../../components/driver/CustomerCard';
import { OfferObstacle } from '../../components/driver/OfferObstacle';
import { OwnOffer } from '../../components/driver/OwnOffer';
import {
  isAnswerable,
  isOwnJob,
  offeredVehicle,
  standingOffer,
} from '../../components/driver/request-state';
import { RequestActions } from '../../components/driver/RequestActions';
import { RequestHero } from '../../components/driver/RequestHero';
import { RequestPill } from '../../components/driver/RequestPill';
import { RequestTerms } from '../../components/driver/RequestTerms';
import { WorkState } from '../../components/driver/WorkState';
import { ItemList } from '../../components/items/ItemList';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { Banner, Button, Screen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const profile = useDriverProfile().data;
  const { id: userId, roles } = useUser();
  const now = useServerNow();
  const focused = useIsFocused();
  const [vehicleId, setVehicleId] = useState<string>();

  const booking = query.data;
  const isMine = !!booking && isOwnJob(booking);
  const open = !!booking && isAnswerable(booking, now);
  const offer = booking && standingOffer(booking, userId, now);
  const vehicle = booking && offeredVehicle(booking, vehicleId);
  const blocked = !!profile?.blocked;

  useEffect(() => {
    if (isMine && focused) navigation.replace('DriverJob', { bookingId });
  }, [isMine, focused, bookingId, navigation]);

  const shownPlans = useRef(false);
  useEffect(() => {
    if (!open || !blocked || !focused || shownPlans.current) return;
    shownPlans.current = true;
    navigation.navigate('Subscription');
  }, [open, blocked, focused, navigation]);

  const toRequests = (): void => navigation.popTo('DriverHome');
  const footer = open ? (
    <RequestActions
      booking={booking}
      vehicle={vehicle}
      offerId={offer?.id}
      blocked={blocked}
      onRejected={toRequests}
    />
  ) : roles.includes('driver') ? (
    <Button variant="tinted" icon="list" label={t('driver.request.others')} onPress={toRequests} />
  ) : (
    <Button
      variant="tinted"
      icon="briefcase"
      label={t('owner.work.title')}
      onPress={() => navigation.popTo('OwnerWork')}
    />
  );

  return (
    <Screen
      title={t('driver.request.title')}
      subtitle={booking?.ref}
      onRefresh={query.refresh}
      footer={!booking || isMine ? null : footer}
    >
      <WorkState query={query}>
        {(shown) => (
          <>
            {(!shown.pendingOffer || shown.refusals.length > 0) && (
              <PendingNotice kind="booking" id={bookingId} />
            )}
            {!open && !isMine && <ClosedRequest booking={shown} />}
            {open && profile?.blocked && (
              <AllowanceWarning
                allowance={profile}
                onSeePlans={() => navigation.navigate('Subscription')}
              />
            )}
            <OwnOffer booking={shown} />
            <RequestHero
              booking={shown}
              pill={open && <RequestPill booking={shown} offered={!!offer} />}
            />
            {open && !offer && <OfferObstacle booking={shown} />}
            {open && !offer && vehicle && shown.request?.direct && (
              <Banner
                tone="accent"
                icon="handshake"
                message={t('driver.request.directDetail', { name: shown.customer.name })}
              />
            )}
            <ItemList items={shown.items} note={shown.note} />
            {open && !offer && vehicle && (
              <RequestTerms booking={shown} vehicle={vehicle} onChooseVehicle={setVehicleId} />
            )}
            {open && <CustomerCard customer={shown.customer} />}
          </>
        )}
      </WorkState>
    </Screen>
  );
}
