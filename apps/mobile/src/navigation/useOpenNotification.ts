import type { Notification } from '@rural-cargo/shared/wire';
import { useCallback } from 'react';
import { useActiveRole } from '../hooks/useActiveRole';
import { useUser } from '../hooks/useUser';
import { useUserData } from '../hooks/useUserData';
import { queries } from '../offline/cache/queries';
import { navigationRef } from './navigation-ref';

/** The screen follows the person's part in the booking, whichever role is showing. */
export function useOpenNotification(): (notification: Notification) => void {
  const { cache } = useUserData();
  const { id, roles } = useUser();
  const role = useActiveRole();
  const hasOneRole = roles.length === 1;

  return useCallback(
    ({ bookingId }) => {
      if (!bookingId) return navigationRef.navigate('Inbox');
      const open = (asCustomer: boolean): void =>
        navigationRef.navigate(asCustomer ? 'BookingDetail' : 'RequestDetail', { bookingId });
      const guess = (): void => open(role === 'customer');
      if (hasOneRole) return guess();
      cache.client
        .ensureQueryData({ ...queries.booking(cache, bookingId), retry: false })
        .then((booking) => open(booking.customerId === id), guess);
    },
    [cache, hasOneRole, id, role],
  );
}
