import { declarationOf } from '../actions';
import { dependsOn, idEndedBy, mustFollow, shareRecord } from '../actions/relations';
import type { Action, QueueState, Refusal } from './types';

/** Enough for the screens that can still be open on such a record. */
const NEVER_MADE_KEPT = 20;

export const EMPTY_STATE: QueueState = { actions: [], refusals: [], neverMade: [], unreadable: [] };

/** The actions that are set aside, and those that have to wait behind them. */
export function heldActions(actions: Action[]): Action[] {
  const held: Action[] = [];
  for (const action of actions) {
    if (action.setAside || held.some((earlier) => mustFollow(action, earlier))) held.push(action);
  }
  return held;
}

/** The oldest action that is not held. One that gets no answer keeps its place. */
export function nextToSend(actions: Action[]): Action | undefined {
  const held = heldActions(actions);
  return actions.find((action) => !held.includes(action));
}

export function wasNeverMade({ neverMade, refusals }: QueueState, id: string): boolean {
  return neverMade.includes(id) || refusals.some(({ action }) => action.id === id);
}

export function withAction(state: QueueState, action: Action): QueueState {
  // A record's refusals stand on the screen from which the person has just acted on it.
  const seen = state.refusals.filter((refusal) => shareRecord(refusal.action, action));
  const ids = seen.map((refusal) => refusal.action.id);
  // An action that was stuck no longer needs to succeed once its record is ended.
  const { actions } = withFlags(state, idEndedBy(action), { setAside: false });
  return withSeen({ ...state, actions: [...actions, action] }, ids);
}

export function withFlags(
  state: QueueState,
  id: string | undefined,
  flags: Partial<Pick<Action, 'attempted' | 'setAside'>>,
): QueueState {
  const actions = state.actions.map((action) =>
    action.id === id ? { ...action, ...flags } : action,
  );
  return { ...state, actions };
}

/** An earlier refusal of the same step on the same record is no longer true. */
export function withApplied(state: QueueState, applied: Action): QueueState {
  const isMadeGood = ({ action, seen }: Refusal): boolean =>
    !!seen && action.type === applied.type && shareRecord(action, applied);
  return {
    ...state,
    actions: state.actions.filter(({ id }) => id !== applied.id),
    refusals: state.refusals.filter((refusal) => !isMadeGood(refusal)),
  };
}

/** An action, and all that depends on it. */
export function chainFrom(actions: Action[], id: string): Action[] {
  const chain: Action[] = [];
  for (const action of actions) {
    if (action.id === id || chain.some((earlier) => dependsOn(action, earlier))) chain.push(action);
  }
  return chain;
}

export function withoutUnapplied(state: QueueState, dropped: Action[]): QueueState {
  const makers = dropped.filter((action) => declarationOf(action).creates);
  return {
    ...state,
    actions: state.actions.filter((action) => !dropped.includes(action)),
    neverMade: [...state.neverMade, ...makers.map(({ id }) => id)].slice(-NEVER_MADE_KEPT),
  };
}

/** Drops an action with all that depends on it. A null failure means that it was discarded. */
export function withDropped(
  state: QueueState,
  id: string,
  cause: Pick<Refusal, 'failure' | 'at'>,
): QueueState {
  const dropped = chainFrom(state.actions, id);
  const refusals = dropped
    .map((action): Refusal => ({ action, ...cause, followed: action.id !== id }))
    .filter(({ followed, failure }) => followed || failure);
  return { ...withoutUnapplied(state, dropped), refusals: [...state.refusals, ...refusals] };
}

export function withSeen(state: QueueState, ids: string[]): QueueState {
  const refusals = state.refusals.map((refusal) =>
    ids.includes(refusal.action.id) ? { ...refusal, seen: true } : refusal,
  );
  return { ...state, refusals };
}

export function withoutRefusals(state: QueueState, ids: string[]): QueueState {
  return { ...state, refusals: state.refusals.filter(({ action }) => !ids.includes(action.id)) };
}

export function withoutUnreadable(state: QueueState, text: string): QueueState {
  return { ...state, unreadable: state.unreadable.filter((kept) => kept !== text) };
}
