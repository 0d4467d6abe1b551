import { DAY_MS } from '@rural-cargo/shared';
import type { Failure } from '../services/api-error';
import { personalStore } from './persisted';

const MOST_DRAFTS = 20;
const DRAFT_LIFE_MS = 7 * DAY_MS;

export interface Draft {
  name: string;
  values: object;
  savedAt: number;
  /** Set when a refusal put the values back, so that a form inside a sheet opens by itself. */
  reopened?: boolean;
  /** Why a reopened form was refused. */
  failure?: Failure;
  /** The app filled it in from something that is kept elsewhere, and nothing was typed since. */
  copied?: boolean;
}

/** Half-written forms, newest first. */
const useDrafts = personalStore<{ drafts: Draft[] }>('drafts', { drafts: [] });

export const openDrafts = useDrafts.open;

function liveDrafts(): Draft[] {
  return useDrafts.getState().drafts.filter(({ savedAt }) => Date.now() - savedAt < DRAFT_LIFE_MS);
}

export function findDraft(name: string): Draft | undefined {
  return liveDrafts().find((draft) => draft.name === name);
}

/** The values of a draft that holds something which the person typed or chose. */
export function typedValues(name: string): object | undefined {
  const draft = findDraft(name);
  return draft?.copied ? undefined : draft?.values;
}

function draftsExcept(name: string): Draft[] {
  return liveDrafts().filter((draft) => draft.name !== name);
}

/** For the form itself. Anything else goes through `replaceDraft`, which asks first. */
export function saveDraft(draft: Omit<Draft, 'savedAt'>): void {
  const drafts = [{ ...draft, savedAt: Date.now() }, ...draftsExcept(draft.name)];
  useDrafts.setState({ drafts: drafts.slice(0, MOST_DRAFTS) });
}

export function clearDraft(name: string): void {
  if (findDraft(name)) useDrafts.setState({ drafts: draftsExcept(name) });
}
