import { useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@rural-cargo/shared';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { OfflineBanner } from '../components/offline/OfflineBanner';
import { Bell } from '../components/shell/Bell';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { HomeInvitations } from '../components/shell/HomeInvitations';
import { ScreenChrome } from '../components/ui/screen-chrome';
import { useReducedMotion } from '../theme/reduced-motion';
import { stackStarted } from './navigation-ref';
import { ALL_SCREENS, ROLE_SCREENS } from './screen-tables';

const Stack = createNativeStackNavigator();

/** The driver's own home shows invitations among his vehicles. */
const INVITED_ON: string[] = [ROLE_SCREENS.customer.home, ROLE_SCREENS.owner.home];

function Banners(): ReactElement {
  const { name } = useRoute();
  return (
    <>
      <OfflineBanner />
      {INVITED_ON.includes(name) && <HomeInvitations />}
    </>
  );
}

const CHROME = { bell: <Bell />, banner: <Banners /> };

/** One flat stack under the drawer, so that any screen can open any other by name. */
export function MainStack({ role }: { role: Role }): ReactElement {
  const still = useReducedMotion();
  const { home } = ROLE_SCREENS[role];
  useEffect(stackStarted, []);
  return (
    <ScreenChrome value={CHROME}>
      <Stack.Navigator
        initialRouteName={home}
        screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
        screenLayout={({ children, navigation, route }) => (
          <ErrorBoundary onLeave={route.name === home ? undefined : navigation.goBack}>
            {children}
          </ErrorBoundary>
        )}
      >
        {Object.entries(ALL_SCREENS).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </ScreenChrome>
  );
}
