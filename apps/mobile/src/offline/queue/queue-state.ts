import type { Failure } from '../../services/api-error';
import { linksOf } from '../actions';
import type { Action, QueueState, Refusal } from './types';

const MISSES_BEFORE_GIVING_WAY = 3;

function overlap(some: string[], others: string[]): boolean {
  return some.some((name) => others.includes(name));
}

function dependsOn(later: Action, earlier: Action): boolean {
  return overlap(linksOf(later).needs, linksOf(earlier).provides);
}

function mustFollow(later: Action, earlier: Action): boolean {
  return dependsOn(later, earlier) || overlap(linksOf(later).touches, linksOf(earlier).touches);
}

/** The actions that are set aside, and those that have to wait behind them. */
export function heldActions(actions: Action[]): Action[] {
  const held: Action[] = [];
  for (const action of actions) {
    if (action.setAside || held.some((earlier) => mustFollow(action, earlier))) held.push(action);
  }
  return held;
}

/**
 * It is not set aside, because a weak signal loses calls too, and it may have been applied. It is
 * sent again whenever nothing else can be.
 */
export function givesWay({ misses }: Action): boolean {
  return !!misses && misses.count >= MISSES_BEFORE_GIVING_WAY;
}

/** The oldest action that waits for no other. Those that give way come last, and take turns. */
export function nextToSend(actions: Action[]): Action | undefined {
  const isFree = (action: Action, index: number): boolean =>
    !action.setAside && !actions.slice(0, index).some((earlier) => mustFollow(action, earlier));
  const missedAt = ({ misses }: Action): number => misses?.lastAt ?? 0;
  return (
    actions.find((action, index) => !givesWay(action) && isFree(action, index)) ??
    actions.filter(isFree).sort((a, b) => missedAt(a) - missedAt(b))[0]
  );
}

export function withAction(state: QueueState, action: Action): QueueState {
  return { ...state, actions: [...state.actions, action] };
}

export function withFlags(
  state: QueueState,
  id: string,
  flags: Partial<Pick<Action, 'attempted' | 'setAside' | 'misses'>>,
): QueueState {
  const actions = state.actions.map((action) =>
    action.id === id ? { ...action, ...flags } : action,
  );
  return { ...state, actions };
}

export function withoutAction(state: QueueState, id: string): QueueState {
  return { ...state, actions: state.actions.filter((action) => action.id !== id) };
}

/** Drops an action with all that depends on it. A null failure means that it was discarded. */
export function withDropped(state: QueueState, id: string, failure: Failure | null): QueueState {
  const dropped: Action[] = [];
  for (const action of state.actions) {
    if (action.id === id || dropped.some((earlier) => dependsOn(action, earlier)))
      dropped.push(action);
  }
  const refusals = dropped
    .map((action): Refusal => ({ action, failure, followed: action.id !== id }))
    .filter(({ followed }) => followed || failure);
  return {
    actions: state.actions.filter((action) => !dropped.includes(action)),
    refusals: [...state.refusals, ...refusals],
  };
}

export function withoutRefusals(state: QueueState, ids: string[]): QueueState {
  return { ...state, refusals: state.refusals.filter(({ action }) => !ids.includes(action.id)) };
}
