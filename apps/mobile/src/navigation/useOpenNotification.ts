import type { Role } from '@rural-cargo/shared';
import type { Notification } from '@rural-cargo/shared/wire';
import { useCallback } from 'react';
import { useActiveRole } from '../hooks/useActiveRole';
import { useUser } from '../hooks/useUser';
import { useUserData } from '../hooks/useUserData';
import { queries } from '../offline/cache/queries';
import { partIn, targetOf } from './message-target';
import { openHome, openScreen, switchRoleThen } from './navigation-ref';

/** Opens what a message is about, in the role that the person has in it. */
export function useOpenNotification(): (notification: Notification) => void {
  const { cache } = useUserData();
  const { id, roles } = useUser();
  const shownRole = useActiveRole() ?? 'customer';

  return useCallback(
    (notification) => {
      const openAs = (role: Role): void => {
        const target = targetOf(notification, role);
        const open = (): void => (target === 'home' ? openHome() : openScreen(target));
        if (role !== shownRole && roles.includes(role)) switchRoleThen(role, open);
        else open();
      };
      const { role, bookingId } = notification;
      if (role || !bookingId || roles.length === 1) return openAs(role ?? shownRole);
      cache.client.ensureQueryData({ ...queries.booking(cache, bookingId), retry: false }).then(
        (booking) => openAs(partIn(booking, id)),
        () => openAs(shownRole),
      );
    },
    [cache, id, roles, shownRole],
  );
}
