/**
 * Every code the API can answer with: its HTTP status and its English title. The app translates
 * the code. A limit that a retry will not clear is a 409, because phones retry a 429.
 */
export const ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  invalid_cursor: [400, 'The page cursor is not valid.'],
  body_too_large: [413, 'The request is too large.'],
  unauthorized: [401, 'Sign in again.'],
  not_found: [404, 'Not found.'],
  rate_limited: [429, 'Too many calls. Wait a minute.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is not available now.'],
  key_reused: [422, 'This idempotency key was used for another request.'],
  write_discarded: [409, 'This action was discarded.'],
  id_taken: [409, 'A record with this id already exists.'],

  wrong_code: [400, 'The code is wrong or has expired.'],
  too_many_tries: [429, 'Too many wrong codes. Try again in an hour.'],
  too_many_codes: [429, 'Too many codes were asked for. Try again later.'],
  account_suspended: [403, 'This account is suspended.'],
  deletion_requested: [409, 'This account is being deleted.'],

  reg_no_taken: [409, 'This vehicle is already registered.'],
  vehicle_inactive: [409, 'This vehicle is off the road.'],
  vehicle_no_driver: [409, 'This vehicle has no driver.'],
  vehicle_has_bookings: [409, 'This vehicle has active bookings.'],
  vehicle_too_small: [409, 'The vehicle is too small for this load.'],
  vehicle_busy: [409, 'The vehicle or its driver is booked for those hours.'],
  no_matching_vehicle: [409, 'You drive no vehicle of the type asked for.'],
  driver_unavailable: [409, 'This driver is not taking new loads.'],
  base_required: [409, 'Set a base place before going available.'],
  allowance_exhausted: [409, 'The free bookings are used up. A plan is needed.'],
  too_many_invitations: [409, 'You have invited too many drivers today.'],
  unknown_plan: [400, 'There is no such plan.'],

  invalid_route: [400, 'The route is not valid.'],
  route_too_long: [400, 'The route is too long.'],
  time_in_past: [409, 'That time has passed.'],
  time_too_far: [400, 'That time is more than a year away.'],
  capacity_over_vehicle: [409, 'The vehicle cannot carry that much.'],
  capacity_below_booked: [409, 'More than that is already booked.'],
  trip_overlap: [409, 'The vehicle has another trip in those hours.'],
  trip_frozen: [409, 'Route, time and rate cannot change once a trip has a booking.'],
  trip_closed: [409, 'This trip is not taking loads.'],
  trip_has_pickups: [409, 'A trip cannot be cancelled after a pickup.'],
  drops_differ: [409, 'These loads go to different places. Name the ones that have arrived.'],

  capacity_exceeded: [409, 'The trip does not have that much free capacity.'],
  off_route: [409, 'The pickup or the drop is more than 10 km from the route.'],
  wrong_direction: [409, 'The vehicle is travelling the other way.'],
  vehicle_passed: [409, 'The vehicle has already passed the pickup.'],
  price_changed: [409, 'The price has changed.'],
  time_changed: [409, 'The vehicle now passes at another time.'],

  too_many_open_requests: [409, 'You have too many open requests.'],
  too_many_direct_requests: [409, 'You have sent too many direct requests today.'],
  ask_too_soon: [409, 'Drivers were asked a moment ago.'],
  nobody_to_ask: [409, 'No other vehicle of those types can take this load.'],
  request_closed: [409, 'This request is no longer open.'],
  offers_full_custom: [409, 'Offer limit reached.'],
  offers_full_preset: [409, 'Offer limit reached.'],
  offer_exists: [409, 'You already have an offer on this request.'],
  offer_expired: [409, 'This offer has expired.'],
  offer_closed: [409, 'This offer is no longer open.'],

  not_allowed: [403, 'Another party to this record has to do that.'],
  stage_out_of_order: [409, 'That is not the next stage.'],
  booking_ended: [409, 'This booking has ended.'],
  already_picked_up: [409, 'The load has already been picked up.'],
  not_delivered: [409, 'Only a delivered booking can be rated.'],
  already_rated: [409, 'This booking is already rated.'],
} as const satisfies Record<string, readonly [status: number, title: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Figures that a translated message can show, such as `freeKg` or `amount`. */
export type ErrorParams = Record<string, string | number>;
