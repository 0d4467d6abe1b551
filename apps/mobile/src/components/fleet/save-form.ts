import type { FormDraft } from '../../hooks/useDraft';
import type { Outcome } from '../../offline/queue/types';
import { toast } from '../ui';
import { changedFields } from './changed-fields';

interface Save<Entry, Fields> {
  /** The record that is being edited, as its form first showed it. */
  before?: { id: string; entry: Entry };
  fieldsOf: (entry: Entry) => Fields;
  create: (entry: Entry, draft: FormDraft) => Promise<Outcome>;
  update: (id: string, change: Partial<Fields>, draft: FormDraft) => Promise<Outcome>;
  /** Said only once the server has taken it. */
  success: string;
  onDone: (id: string, entry: Entry) => void;
}

/** A form's submit, which creates a record or sends what changed. A failure is thrown for the form to show. */
export function saveForm<Entry, Fields extends object>({
  before,
  fieldsOf,
  ...save
}: Save<Entry, Fields>): (entry: Entry, draft: FormDraft) => Promise<void> {
  return async (entry, draft) => {
    const change = before ? changedFields(fieldsOf(before.entry), fieldsOf(entry)) : {};
    if (before && Object.keys(change).length === 0) {
      draft.clear();
      return save.onDone(before.id, entry);
    }
    const outcome = await (before
      ? save.update(before.id, change, draft)
      : save.create(entry, draft));
    if ('error' in outcome) throw outcome.error;
    if (outcome.status === 'applied') toast.success(save.success);
    save.onDone(before?.id ?? outcome.id, entry);
  };
}
