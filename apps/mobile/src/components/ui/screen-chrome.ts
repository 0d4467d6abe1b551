import { createContext, type ReactNode } from 'react';

/** What the app adds to every screen. It comes by context so that the kit imports no data hook. */
export const ScreenChrome = createContext<{ bell?: ReactNode; banner?: ReactNode }>({});

/** Marks the route of a screen that was opened from the drawer. */
export const MENU_ROUTE_PREFIX = 'menu-';
