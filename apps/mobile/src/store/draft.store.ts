import { DAY_MS } from '@rural-cargo/shared';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { userKey } from '../offline/user-storage';
import { persistedAs } from './persisted';

const MOST_DRAFTS = 20;
const DRAFT_LIFE_MS = 7 * DAY_MS;

export interface Draft {
  name: string;
  values: object;
  savedAt: number;
  /** Set when a refusal put the values back, so that a form inside a sheet opens by itself. */
  reopened?: boolean;
  /** The app filled it in from something that is kept elsewhere, and nothing was typed since. */
  copied?: boolean;
}

/** Half-written forms, newest first. */
const useDrafts = create(
  persist(() => ({ drafts: [] as Draft[] }), {
    ...persistedAs('drafts'),
    merge: (stored) => ({
      drafts: ((stored as { drafts: Draft[] } | undefined)?.drafts ?? []).filter(
        ({ savedAt }) => Date.now() - savedAt < DRAFT_LIFE_MS,
      ),
    }),
  }),
);

export async function openDrafts(userId: string): Promise<void> {
  useDrafts.persist.setOptions({ name: userKey(userId, 'drafts') });
  await useDrafts.persist.rehydrate();
  // Unreadable storage must not leave the last person's drafts in place.
  if (!useDrafts.persist.hasHydrated()) useDrafts.setState({ drafts: [] });
}

export function findDraft(name: string): Draft | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.name === name);
}

/** The values of a draft that holds something which the person typed or chose. */
export function typedValues(name: string): object | undefined {
  const draft = findDraft(name);
  return draft?.copied ? undefined : draft?.values;
}

function draftsExcept(name: string): Draft[] {
  return useDrafts.getState().drafts.filter((draft) => draft.name !== name);
}

/** For the form itself. Anything else goes through `replaceDraft`, which asks first. */
export function saveDraft(draft: Omit<Draft, 'savedAt'>): void {
  const drafts = [{ ...draft, savedAt: Date.now() }, ...draftsExcept(draft.name)];
  useDrafts.setState({ drafts: drafts.slice(0, MOST_DRAFTS) });
}

export function clearDraft(name: string): void {
  if (findDraft(name)) useDrafts.setState({ drafts: draftsExcept(name) });
}
