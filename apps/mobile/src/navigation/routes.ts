import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components/ui';
import type { TextKey } from '../i18n';

/** Every route and its params. Each role adds its own in `<role>-screens.ts`, so that no screen imports those tables. */
export interface Routes {
  Settings: undefined;
  Inbox: undefined;
  WaitingToSend: undefined;
}

export type RouteName = keyof Routes;
export type RouteParams = { [Name in RouteName]: Routes[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type ScreenTable = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Its address in the web build, such as `bookings/:bookingId`. Leave it out when a param is an object. */
    path?: string;
  };
};

export interface MenuRow {
  route: RouteName;
  icon: IconName;
  label: TextKey;
}

export interface RoleScreens {
  home: RouteName;
  screens: ScreenTable;
  menu: MenuRow[];
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns the routes
    interface RootParamList extends RouteParams {}
  }
}
