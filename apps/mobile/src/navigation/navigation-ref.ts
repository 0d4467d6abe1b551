import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { MENU_ROUTE_PREFIX } from '../components/ui/screen-chrome';
import type { RouteName, RouteParams } from './routes';

/** For navigating from outside a screen, as a toast does. */
export const navigationRef = createNavigationContainerRef<RouteParams>();

/** Clears the stack down to the home, so that Back from a drawer row always leads there. */
export function openAboveHome(home: RouteName, name: RouteName): void {
  const stack = navigationRef.getRootState()?.routes[0]?.state as NavigationState | undefined;
  if (!stack) return;
  const first = stack.routes.find((route) => route.name === home) ?? { name: home, key: home };
  const routes = name === home ? [first] : [first, { name, key: MENU_ROUTE_PREFIX + name }];
  const reset = CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
  navigationRef.dispatch({ ...reset, target: stack.key });
}
