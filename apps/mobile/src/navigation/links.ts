import { findFocusedRoute, getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteName, RouteParams } from './routes';
import { ALL_SCREENS } from './screen-tables';

const BASE = 'app';

const PATHS: Record<string, string> = Object.fromEntries(
  Object.entries(ALL_SCREENS).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

/** The addresses of the web build. A link opens its screen above the role's home. */
export function linksFor(home: RouteName): LinkingOptions<RouteParams> {
  const config = { path: BASE, screens: { Main: { initialRouteName: home, screens: PATHS } } };
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: config as LinkingOptions<RouteParams>['config'],
    getPathFromState(state, options) {
      const { name = '', params = {} } = findFocusedRoute(state) ?? {};
      if (name === home || !PATHS[name]) return `/${BASE}/`;
      // An object cannot come back from an address, so it is left out.
      const texts = Object.entries(params).filter(([, value]) => typeof value === 'string');
      const routes = [{ name, params: Object.fromEntries(texts) }];
      return getPathFromState({ routes: [{ name: 'Main', state: { routes } }] }, options);
    },
  };
}
