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
      me: (change, user) => ({
        ...change,
        preferences: { ...user.preferences, ...change.preferences },
      }),
    },
    applied: storeUser,
  }),

  ...declare('requestDeletion', {
    offline: 'pending',
    call: accountService.requestDeletion,
    links: () => changing('me'),
    expects: { me: (_, __, { at }) => ({ deletionRequestedAt: at }) },
    applied: storeUser,
  }),

  ...declare('cancelDeletion', {
    offline: 'pending',
    call: accountService.cancelDeletion,
    links: () => changing('me'),
    expects: { me: () => ({ deletionRequestedAt: null }) },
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
    applied: (cache, driver) => {
      cache.driverChanged(driver);
      cache.refresh(['trips'], ['bookings']);
    },
  }),
};
