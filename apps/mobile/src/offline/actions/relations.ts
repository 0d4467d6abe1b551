import type { Action } from '../queue/types';
import { linksOf } from '.';
import type { ActionType } from './inputs';

/**
 * Most actions take or free something that others use: a trip's space, a vehicle's hours, an
 * allowance, a plate. These two lists name the exceptions, so a new action keeps its place.
 */
const BEARS_ON_NO_OTHER_RECORD: ActionType[] = [
  'rateBooking',
  'declineRequest',
  'requestPlan',
  'updateMe',
  'markRead',
];
const RESTS_ON_NO_OTHER_RECORD: ActionType[] = [
  ...BEARS_ON_NO_OTHER_RECORD,
  'cancelBooking',
  'withdrawOffer',
  'advanceStage',
  'advanceTrip',
];

/** The earlier steps on its record that each action leaves with no effect but their messages. */
const UNDOES: Partial<Record<ActionType, ActionType[]>> = {
  cancelBooking: ['acceptOffer', 'broadcastRequest'],
  removeDriver: ['assignDriver'],
};

function overlap(some: string[], others: string[]): boolean {
  return some.some((name) => others.includes(name));
}

export function shareRecord(one: Action, other: Action): boolean {
  return overlap(linksOf(one).touches, linksOf(other).touches);
}

export function dependsOn(later: Action, earlier: Action): boolean {
  return overlap(linksOf(later).needs, linksOf(earlier).provides);
}

/** False only if both come out the same in either order. */
export function mustFollow(later: Action, earlier: Action): boolean {
  if (dependsOn(later, earlier) || shareRecord(later, earlier)) return true;
  return (
    !BEARS_ON_NO_OTHER_RECORD.includes(earlier.type) &&
    !RESTS_ON_NO_OTHER_RECORD.includes(later.type)
  );
}

export function undoes(later: Action, earlier: Action): boolean {
  return !!UNDOES[later.type]?.includes(earlier.type) && shareRecord(later, earlier);
}

/** The id of the record that an action ends, which is also the id of the action that made it. */
export function idEndedBy({ type, input }: Action): string | undefined {
  switch (type) {
    case 'cancelBooking':
      return input.bookingId;
    case 'withdrawOffer':
      return input.offerId;
    case 'cancelTrip':
      return input.tripId;
    case 'deleteSchedule':
      return input.scheduleId;
    case 'deleteVehicle':
      return input.vehicleId;
    default:
      return undefined;
  }
}
