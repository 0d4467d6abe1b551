import type { User } from '@rural-cargo/shared/wire';
import { callFor, declarationOf, isActionType, linksOf } from '../actions';
import type { ActionInputs, ActionType } from '../actions/inputs';
import { EMPTY_STATE } from './queue-state';
import { tappedAt } from './tap-time';
import type { Action, QueueState, Refusal } from './types';

/**
 * It names the layout of the whole, and entries are read whatever it says. That is safe because
 * a released action type never changes its input's meaning: such a change takes a new type.
 */
const FORMAT = 1;

const ANYBODY = { id: '', name: '', phone: '' } as User;

/** The objects in each input that screens reach into. */
const PARTS: { [Type in ActionType]?: (keyof ActionInputs[Type])[] } = {
  bookShared: ['match', 'pickup', 'drop', 'items'],
  requestFixed: ['pickup', 'drop', 'items'],
  sendOffer: ['offer'],
  createTrip: ['vehicle', 'origin', 'destination'],
  createSchedule: ['vehicle', 'origin', 'destination', 'weekdays'],
  updateTrip: ['change'],
  updateSchedule: ['change'],
  updateVehicle: ['change'],
};

const isText = (value: unknown): value is string => typeof value === 'string';
const isObject = (value: unknown): boolean => typeof value === 'object' && value !== null;

/** The phone carries no schemas. An entry is whole if it can be drawn and sent; the API checks the rest. */
function isAction(entry: unknown): entry is Action {
  try {
    const action = entry as Action;
    const { type, id, attempted } = action;
    const input: Record<string, unknown> = action.input;
    if (!isActionType(type) || !isText(id) || typeof attempted !== 'boolean') return false;
    if (!isObject(input) || PARTS[type]?.some((part) => !isObject(input[part]))) return false;

    const context = { id, user: ANYBODY, at: new Date(tappedAt(action, 0)).toISOString() };
    for (const create of Object.values(declarationOf(action).creates ?? {})) create(input, context);
    return ![callFor(action).path, ...linksOf(action).touches].join().includes('undefined');
  } catch {
    return false;
  }
}

function isRefusal(entry: unknown): entry is Refusal {
  return isAction((entry as Refusal | null)?.action);
}

function objectIn(text: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? (value as Record<string, unknown>) : null;
  } catch {
    return null;
  }
}

/** Loses nothing: whatever is not understood is kept, as text, under `unreadable`. */
export function parseQueue(text: string | null): QueueState {
  if (!text) return EMPTY_STATE;
  const stored = objectIn(text);
  if (!stored || !Array.isArray(stored.actions)) return { ...EMPTY_STATE, unreadable: [text] };

  const { format: _, actions, refusals, neverMade, unreadable, ...unknownParts } = stored;
  const rejects: unknown[] = Object.keys(unknownParts).length > 0 ? [unknownParts] : [];
  const keep = <Entry>(list: unknown, isWhole: (entry: unknown) => entry is Entry): Entry[] => {
    const entries: unknown[] = [list ?? []].flat();
    rejects.push(...entries.filter((entry) => !isWhole(entry)));
    return entries.filter(isWhole);
  };
  const state = {
    actions: keep(actions, isAction),
    refusals: keep(refusals, isRefusal),
    neverMade: keep(neverMade, isText),
  };
  const texts = [...keep(unreadable, isText), ...rejects.map((entry) => JSON.stringify(entry))];
  return { ...state, unreadable: [...new Set(texts)] };
}

export function printQueue(state: QueueState): string {
  return JSON.stringify({ format: FORMAT, ...state });
}

/** What an unreadable entry still tells of itself. */
export function cluesIn(text: string): Partial<Pick<Action, 'type' | 'queuedAt'>> {
  const { type, queuedAt } = objectIn(text) ?? {};
  const isTime = typeof queuedAt === 'number' && new Date(queuedAt).getTime() > 0;
  return {
    type: isText(type) && isActionType(type) ? type : undefined,
    queuedAt: isTime ? queuedAt : undefined,
  };
}
