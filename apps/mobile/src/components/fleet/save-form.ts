import type { FormDraft } from '../../hooks/useDraft';
import type { Outcome } from '../../offline/queue/types';
import { toast } from '../ui';
import { changedFields } from './changed-fields';

interface Save<Fields> {
  fields: Fields;
  /** The record that is being edited, as its form first showed it. */
  before?: { id: string; fields: Fields };
  draft: FormDraft;
  create: () => Promise<Outcome>;
  update: (id: string, change: Partial<Fields>) => Promise<Outcome>;
  /** Said only once the server has taken it. */
  success: string;
}

/** Creates a record or sends what changed, and gives its id. A failure is thrown for the form to show. */
export async function saveForm<Fields extends object>(save: Save<Fields>): Promise<string> {
  const { before } = save;
  const change = before ? changedFields(before.fields, save.fields) : {};
  if (before && Object.keys(change).length === 0) {
    save.draft.clear();
    return before.id;
  }
  const outcome = await (before ? save.update(before.id, change) : save.create());
  if ('error' in outcome) throw outcome.error;
  if (outcome.status === 'applied') toast.success(save.success);
  return before?.id ?? outcome.id;
}
