import { dependsOn, idEndedBy, undoes } from '../actions/relations';
import { chainFrom, withoutUnapplied } from './queue-state';
import type { Action, QueueState } from './types';

function endingOf(actions: Action[], { id }: Action): Action | undefined {
  return actions.find((later) => idEndedBy(later) === id);
}

/** It makes a record that a later action ends, so nobody need hear of either. */
export function isCalledOff(actions: Action[], action: Action): boolean {
  return endingOf(chainFrom(actions, action.id), action) !== undefined;
}

/** For an action that the server has not applied, and never will. Leaves it if it is not called off. */
export function withCalledOff(state: QueueState, id: string): QueueState {
  const chain = chainFrom(state.actions, id);
  const [maker] = chain;
  const ending = maker && endingOf(chain, maker);
  if (!ending) return state;

  // The request that this one would have replaced still has to be cancelled.
  const replaced = maker.type === 'requestFixed' && maker.input.replaces;
  if (!replaced) return withoutUnapplied(state, chain);
  const cancellation: Action = { ...ending, type: 'cancelBooking', input: { bookingId: replaced } };
  const actions = state.actions.map((action) => (action === ending ? cancellation : action));
  return withoutUnapplied({ ...state, actions }, chain);
}

function isUndone(actions: Action[], action: Action): boolean {
  const later = actions.slice(actions.indexOf(action) + 1);
  return (
    later.some((step) => undoes(step, action)) && !later.some((step) => dependsOn(step, action))
  );
}

/** Drops whatever the person took back before any attempt was made to send it. */
export function withoutTakenBack(state: QueueState): QueueState {
  const { actions } = state;
  for (const action of actions.filter(({ attempted }) => !attempted)) {
    const rest = isUndone(actions, action)
      ? withoutUnapplied(state, [action])
      : withCalledOff(state, action.id);
    if (rest !== state) return withoutTakenBack(rest);
  }
  return state;
}
