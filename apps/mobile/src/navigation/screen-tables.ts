import type { Role } from '@rural-cargo/shared';
import { InboxScreen } from '../screens/common/InboxScreen';
import { SettingsScreen } from '../screens/common/SettingsScreen';
import { WaitingToSendScreen } from '../screens/common/WaitingToSendScreen';
import { customerScreens } from './customer-screens';
import { driverScreens } from './driver-screens';
import { ownerScreens } from './owner-screens';
import type { MenuRow, RoleScreens, ScreenTable } from './routes';

export const ROLE_SCREENS: Record<Role, RoleScreens> = {
  customer: customerScreens,
  driver: driverScreens,
  owner: ownerScreens,
};

/** Every role's screens are always there, since a notification can be for any of a person's roles. */
export const ALL_SCREENS: ScreenTable = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Inbox: { component: InboxScreen, path: 'inbox' },
  WaitingToSend: { component: WaitingToSendScreen, path: 'waiting' },
  ...customerScreens.screens,
  ...driverScreens.screens,
  ...ownerScreens.screens,
};

export const COMMON_MENU: MenuRow[] = [
  { route: 'Inbox', icon: 'bell', label: 'account.inbox.title' },
  { route: 'WaitingToSend', icon: 'upload', label: 'account.waitingToSend' },
  { route: 'Settings', icon: 'settings', label: 'account.settings.title' },
];
