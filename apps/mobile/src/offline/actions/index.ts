import type { ApiCall } from '../../services/api-call';
import type { Action, Refusal } from '../queue/types';
import { accountActions } from './account-actions';
import { bookingActions } from './booking-actions';
import type { Declaration, Links } from './declaration';
import type { ActionType } from './inputs';
import { offerActions } from './offer-actions';
import { tripActions } from './trip-actions';
import { vehicleActions } from './vehicle-actions';

/** Every write that the app can make. */
const ACTIONS = {
  ...accountActions,
  ...bookingActions,
  ...offerActions,
  ...tripActions,
  ...vehicleActions,
} satisfies Record<ActionType, unknown>;

export type ActionResult<Type extends ActionType> = NonNullable<
  ReturnType<(typeof ACTIONS)[Type]['call']>['result']
>;

export function isActionType(type: string): type is ActionType {
  return Object.hasOwn(ACTIONS, type);
}

export function declarationOf({ type }: Action): Declaration<unknown, unknown> {
  return ACTIONS[type] as Declaration<unknown, unknown>;
}

export function callFor(action: Action): ApiCall {
  return declarationOf(action).call(action.input, action.id);
}

export function linksOf(action: Action): Links {
  return declarationOf(action).links(action.input, action.id);
}

export function isShownAsPending(action: Action): boolean {
  return action.setAside || declarationOf(action).offline === 'pending';
}

/** The other party changed the booking first, and the two should talk. */
export function isLostRace({ failure }: Refusal): boolean {
  return failure?.code === 'already_picked_up' || failure?.code === 'booking_ended';
}
