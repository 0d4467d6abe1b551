import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** For navigating from outside a screen, as a toast does. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
