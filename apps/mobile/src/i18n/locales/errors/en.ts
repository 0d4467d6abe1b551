import type { ErrorCode } from '@rural-cargo/shared';

export const en = {
  offline: 'There is no network. Try again where there is a signal.',
  not_saved:
    "This was not saved, because the phone's storage is full. Free some space and try again.",
  unexpected: 'Something went wrong. Try again.',
  invalid_request: 'Some details were not accepted. Check them and send again.',
  invalid_cursor: 'This list has changed. Open it again.',
  body_too_large: 'That is too much to send at once. Shorten it and send again.',
  unauthorized: 'You have been signed out. Sign in again.',
  not_found: 'This was not found; it may have been removed. Go back to the list.',
  rate_limited: 'Too many tries at once. Wait a minute.',
  internal: 'Something went wrong on our side. Try again in a little while.',
  unavailable: 'The service is not available now. Try again in a little while.',
  key_reused: 'This got mixed up with an earlier action. Do it again.',
  write_discarded: 'This action was discarded. Do it again if you still need it.',
  id_taken: 'This seems to be saved already. Look in your list before adding it again.',
  wrong_code: 'The code is wrong or has expired. Check the SMS, or ask for a new code.',
  too_many_tries: 'Too many wrong codes. Try again in an hour.',
  too_many_codes: 'Too many codes were asked for. Try again in an hour.',
  account_suspended: 'This account is suspended. Speak to the office that runs this service.',
  deletion_requested:
    'You asked to delete your account, so new bookings, offers and trips are blocked. You can call it off in Settings.',
  reg_no_taken: 'This vehicle is already registered. Check the number.',
  vehicle_inactive: 'This vehicle is off the road. Choose another, or have its owner put it back.',
  vehicle_no_driver: 'This vehicle has no driver. Assign one first, or choose another vehicle.',
  vehicle_has_bookings: 'This vehicle has active bookings. Finish or release them first.',
  vehicle_too_small:
    'The vehicle is too small for this load. It needs a bigger vehicle or less weight.',
  vehicle_busy:
    'The vehicle or its driver is booked for those hours. Choose another vehicle or time.',
  no_matching_vehicle:
    'You drive no vehicle of the type asked for. Add one, or leave this request.',
  driver_unavailable: 'This driver is not taking new loads. Choose another vehicle.',
  base_required: 'Set your base place before going available.',
  allowance_exhausted:
    'The free bookings are used up. The driver can ask for a plan under Subscription.',
  too_many_invitations: 'You have invited many drivers today. Try again tomorrow.',
  unknown_plan: 'That plan is no longer offered. Choose another.',
  invalid_route: 'That route does not work. Check the start, the end and the places between.',
  route_too_long: 'The route is too long. Split it into two trips.',
  time_in_past: 'That time has passed. Choose a later one.',
  time_too_far: 'That is more than a year away. Choose an earlier date.',
  capacity_over_vehicle: 'The vehicle cannot carry that much. Offer fewer kg.',
  capacity_below_booked: 'More than that is already booked. Keep room for the booked loads.',
  trip_overlap: 'The vehicle has another trip in those hours. Choose another time or vehicle.',
  trip_frozen:
    'Route, time and rate cannot change once a trip has a booking. Publish a new trip instead.',
  trip_closed: 'This trip is not taking loads. Search for another.',
  trip_has_pickups:
    'A trip cannot be cancelled after a pickup. Deliver the loads aboard, and release the rest.',
  drops_differ: "The trip's loads go to different places. Mark them arrived one place at a time.",
  capacity_exceeded:
    'The trip does not have that much free capacity. Send less, or choose another vehicle.',
  capacityLeft: 'Only {{kg}} kg of capacity is free now. Send less, or choose another vehicle.',
  off_route:
    'The pickup or the drop is more than 10 km from the route. Search again for another vehicle.',
  wrong_direction: 'The vehicle is travelling the other way. Search again for another.',
  vehicle_passed: 'The vehicle has already passed the pickup. Search for a later one.',
  price_changed: 'The price has changed. Look at the new price and book again.',
  newPrice: 'The price has changed to {{amount}}. Book again if that suits you.',
  too_many_open_requests: 'You have too many open requests. Confirm or cancel some first.',
  too_many_direct_requests:
    'You have sent too many direct requests today. Send this one to all nearby vehicles.',
  ask_too_soon: 'Drivers were asked a moment ago. Give them 15 minutes to answer.',
  time_changed:
    'The vehicle now passes at another time. Check the new time, and book again if it suits you.',
  nobody_to_ask:
    'No other vehicle of that type can take this load now. Choose another type, or change the time.',
  request_closed: 'This request is no longer open. Go back to see the current ones.',
  offers_full_custom: 'Offer limit reached.',
  offers_full_preset: 'Offer limit reached.',
  offersFullNext: 'Five offers of this kind are in. Try the other kind, or again when one lapses.',
  offer_exists: 'You already have an offer on this request. Withdraw it to send another.',
  offer_expired: 'This offer has expired. Choose another, or ask again.',
  offer_closed: 'This offer is no longer open. Look at the others.',
  not_allowed: 'Someone else on this booking has to do that. Call them.',
  stage_out_of_order: 'That is not the next stage. Open the booking to see where it stands.',
  booking_ended: 'This booking has already ended. If that is a surprise, call the other person.',
  already_picked_up: 'The load has already been picked up. Call to sort it out.',
  not_delivered: 'You can rate once the load is delivered.',
  already_rated: 'You have already rated this booking.',
} satisfies Record<ErrorCode, string> & Record<string, string>;
