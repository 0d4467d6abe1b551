import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReplacedRequest } from '../../hooks/useReplacedRequest';
import { Banner, Button, Fact } from '../ui';

/** What sending will do to the earlier request, or that a driver has taken that one after all. */
export function ReplacedNotice({ replaced }: { replaced: ReplacedRequest }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking, openId, taken } = replaced;
  if (!booking) return null;
  if (openId)
    return <Fact icon="swap" text={t('customer.request.replaces', { ref: booking.ref })} />;
  if (!taken) return null;

  const open = (): void =>
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: booking.id }));
  return (
    <Banner tone="success" message={t('customer.request.taken', { ref: booking.ref })}>
      <Button icon="route" label={t('customer.offers.track')} onPress={open} />
    </Banner>
  );
}
