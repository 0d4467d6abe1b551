import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import type { Role } from '@rural-cargo/shared';
import { MENU_ROUTE_PREFIX } from '../components/ui/screen-chrome';
import { setRole } from '../store/settings.store';
import type { RouteName, RouteParams } from './routes';

/** For navigating from outside a screen, as a toast does. */
export const navigationRef = createNavigationContainerRef<RouteParams>();

function mainStack(): NavigationState | undefined {
  return navigationRef.getRootState()?.routes[0]?.state as NavigationState | undefined;
}

export function openScreen({ name, params }: { name: RouteName; params?: object }): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

export function openHome(): void {
  const home = mainStack()?.routes[0]?.name as RouteName | undefined;
  if (home) openAboveHome(home, home);
}

let afterSwitch: (() => void) | null = null;

/** Another role starts a new stack, so `open` has to wait for `stackStarted`. */
export function switchRoleThen(role: Role, open: () => void): void {
  afterSwitch = open;
  setRole(role);
}

export function stackStarted(): void {
  // The drawer takes in its new stack only after this turn.
  if (afterSwitch) setTimeout(afterSwitch);
  afterSwitch = null;
}

/** Clears the stack down to the home, so that Back from a drawer row always leads there. */
export function openAboveHome(home: RouteName, name: RouteName): void {
  const stack = mainStack();
  if (!stack) return;
  const first = stack.routes.find((route) => route.name === home) ?? { name: home, key: home };
  const routes = name === home ? [first] : [first, { name, key: MENU_ROUTE_PREFIX + name }];
  const reset = CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
  navigationRef.dispatch({ ...reset, target: stack.key });
}
