// The app imports only types from here, which keeps zod out of its bundle.
export * from './account';
export * from './billing';
export * from './bookings';
export * from './changes';
export * from './common';
export * from './events';
export * from './fleet';
export * from './hiring';
export * from './notifications';
export * from './offers';
export * from './operations';
export * from './places';
export * from './search';
export * from './trips';
