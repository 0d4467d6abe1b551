import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveRole } from '../hooks/useActiveRole';
import { FirstSignInScreen } from '../screens/sign-in/FirstSignInScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useSession } from '../store/session.store';
import { colors, size } from '../theme';
import { navigationTheme } from '../theme/library-themes';
import { DrawerMenu } from './DrawerMenu';
import { linksFor } from './links';
import { MainStack } from './MainStack';
import { navigationRef } from './navigation-ref';
import { ROLE_SCREENS } from './screen-tables';

const Drawer = createDrawerNavigator();

const DRAWER: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  // A swipe from the edge means Back on both systems.
  swipeEnabled: false,
  overlayColor: colors.scrim,
  drawerStyle: { width: size.drawer, backgroundColor: colors.panel },
};

const PAGE_TITLE = { formatter: () => 'Rural Cargo' };

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const userId = useSession((state) => state.session?.user.id);
  const role = useActiveRole();
  const linking = useMemo(() => linksFor(role ? ROLE_SCREENS[role].home : undefined), [role]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking} documentTitle={PAGE_TITLE}>
      <Drawer.Navigator
        screenOptions={{ ...DRAWER, overlayAccessibilityLabel: t('common.close') }}
        drawerContent={(drawer) => role && <DrawerMenu role={role} {...drawer} />}
      >
        {role ? (
          // Another person or role starts afresh, at that role's home.
          <Drawer.Screen name="Main" navigationKey={`${userId} ${role}`}>{() => <MainStack role={role} />}</Drawer.Screen>
        ) : (
          <Drawer.Screen name="SignIn" component={userId ? FirstSignInScreen : SignInScreen} />
        )}
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
