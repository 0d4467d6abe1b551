import { replaceEqualDeep } from '@tanstack/react-query';
import { i18n } from '../../i18n';
import { saveDraft, typedValues, type Draft } from '../../store/draft.store';
import { confirm } from '../ui/confirm';

/** Fills a form from outside it. False if that would lose typed text, and the person keeps the text. */
export async function replaceDraft(draft: Omit<Draft, 'savedAt'>): Promise<boolean> {
  const typed = typedValues(draft.name);
  const losesText = typed && replaceEqualDeep(typed, draft.values) !== typed;
  const question = {
    title: i18n.t('offline.replaceTitle'),
    message: i18n.t('offline.replaceMessage'),
    confirmLabel: i18n.t('offline.replace'),
  };
  if (losesText && !(await confirm(question))) return false;
  saveDraft(draft);
  return true;
}
