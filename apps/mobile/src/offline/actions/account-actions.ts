import type { DriverProfile, User } from '@rural-cargo/shared/wire';
import { accountService } from '../../services/account.service';
import { driverService } from '../../services/driver.service';
import { notificationService } from '../../services/notification.service';
import type { RecordCache } from '../cache/record-cache';
import { changing, declare } from './declaration';

const storeUser = (cache: RecordCache, user: User): void => cache.userChanged(user);
const storeDriver = (cache: RecordCache, driver: DriverProfile): void =>
  cache.driverChanged(driver);

export const accountActions = {
  ...declare('updateMe', {
    offline: 'assumed',
    call: accountService.update,
    links: () => changing('me'),
    expects: {
      me: ({ addRoles = [], ...change }, user) => ({
        ...change,
        roles: [...new Set([...(change.roles ?? user.roles), ...addRoles])],
        preferences: { ...user.preferences, ...change.preferences },
      }),
    },
    applied: storeUser,
  }),

  // No screen queues this, but a stored queue may hold one.
  ...declare('requestDeletion', {
    offline: 'pending',
    call: accountService.requestDeletion,
    links: () => changing('me'),
    applied: storeUser,
  }),

  ...declare('cancelDeletion', {
    offline: 'pending',
    call: accountService.cancelDeletion,
    links: () => changing('me'),
    applied: storeUser,
  }),

  ...declare('markRead', {
    offline: 'assumed',
    call: notificationService.markRead,
    links: () => changing('inbox'),
    expects: { inbox: ({ upTo }) => ({ readUpTo: upTo }) },
    applied: (cache, _, { upTo }) => cache.inboxRead(upTo),
  }),

  ...declare('updateDriver', {
    offline: 'pending',
    call: driverService.update,
    links: () => changing('driver'),
    expects: { driver: (change) => change },
    applied: storeDriver,
  }),

  ...declare('requestPlan', {
    offline: 'pending',
    call: driverService.requestPlan,
    links: () => changing('driver'),
    expects: { driver: ({ planId }) => ({ requestedPlanId: planId }) },
    applied: storeDriver,
  }),

  ...declare('answerInvitation', {
    offline: 'pending',
    call: ({ vehicleId, accept }) => driverService.answerInvitation(vehicleId, { accept }),
    links: () => changing('driver'),
    expects: {
      driver: ({ vehicleId }, { invitations }) => ({
        invitations: invitations.filter(({ vehicle }) => vehicle.id !== vehicleId),
      }),
    },
    applied: (cache, driver, { accept }) => {
      cache.driverChanged(driver);
      if (!accept) return;
      cache.patch<User>(['me'], (user) => ({
        ...user,
        roles: [...new Set([...user.roles, 'driver' as const])],
      }));
      cache.refresh(['trips'], ['bookings']);
    },
  }),
};
