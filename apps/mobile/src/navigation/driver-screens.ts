import { CompleteDeliveryScreen } from '../screens/driver/CompleteDeliveryScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverJobScreen } from '../screens/driver/DriverJobScreen';
import { DriverJobsScreen } from '../screens/driver/DriverJobsScreen';
import { RequestDetailScreen } from '../screens/driver/RequestDetailScreen';
import { RunSheetScreen } from '../screens/driver/RunSheetScreen';
import { SendQuoteScreen } from '../screens/driver/SendQuoteScreen';
import { SentOffersScreen } from '../screens/driver/SentOffersScreen';
import { SubscriptionScreen } from '../screens/driver/SubscriptionScreen';
import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    DriverHome: undefined;
    RequestDetail: { bookingId: string };
    SendQuote: { bookingId: string; vehicleId?: string };
    SentOffers: undefined;
    DriverJob: { bookingId: string };
    CompleteDelivery: { bookingId: string };
    DriverJobs: undefined;
    RunSheet: { tripId: string };
    Subscription: undefined;
  }
}

export const driverScreens: RoleScreens = {
  home: 'DriverHome',
  screens: {
    DriverHome: { component: DriverHomeScreen, path: 'driver' },
    RequestDetail: { component: RequestDetailScreen, path: 'requests/:bookingId' },
    SendQuote: { component: SendQuoteScreen, path: 'requests/:bookingId/quote' },
    SentOffers: { component: SentOffersScreen, path: 'sent-offers' },
    DriverJobs: { component: DriverJobsScreen, path: 'jobs' },
    DriverJob: { component: DriverJobScreen, path: 'jobs/:bookingId' },
    CompleteDelivery: { component: CompleteDeliveryScreen, path: 'jobs/:bookingId/complete' },
    RunSheet: { component: RunSheetScreen, path: 'run-sheets/:tripId' },
    Subscription: { component: SubscriptionScreen, path: 'subscription' },
  },
  menu: [
    { route: 'DriverHome', icon: 'home', label: 'common.home' },
    { route: 'DriverJobs', icon: 'briefcase', label: 'driver.jobs.title' },
    { route: 'SentOffers', icon: 'tag', label: 'driver.offer.title' },
    { route: 'Subscription', icon: 'plan', label: 'driver.subscription.title' },
  ],
};
