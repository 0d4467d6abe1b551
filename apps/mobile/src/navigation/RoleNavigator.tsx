import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import type { Role } from '@rural-cargo/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionSharing } from '../components/driver/PositionSharing';
import { useAnnouncements } from '../components/offline/useAnnouncements';
import { colors, size } from '../theme';
import { navigationTheme } from '../theme/library-themes';
import { DrawerMenu } from './DrawerMenu';
import { linksFor } from './links';
import { MainStack } from './MainStack';
import { navigationRef } from './navigation-ref';
import { ROLE_SCREENS } from './screen-tables';
import { useOpenNotification } from './useOpenNotification';

const Drawer = createDrawerNavigator();

const DRAWER: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  // A swipe from the edge means Back on both systems.
  swipeEnabled: false,
  overlayColor: colors.scrim,
  drawerStyle: { width: size.drawer, backgroundColor: colors.panel },
};

const PAGE_TITLE = { enabled: false };

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const linking = useMemo(() => linksFor(ROLE_SCREENS[role].home), [role]);
  useAnnouncements(useOpenNotification());
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={PAGE_TITLE}
    >
      <PositionSharing />
      <Drawer.Navigator
        screenOptions={{ ...DRAWER, overlayAccessibilityLabel: t('common.close') }}
        drawerContent={(drawer) => <DrawerMenu role={role} {...drawer} />}
      >
        {/* Another role starts afresh, at its own home. */}
        <Drawer.Screen name="Main" navigationKey={role}>
          {() => <MainStack key={role} role={role} />}
        </Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
