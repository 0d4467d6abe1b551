import { useRoute } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { FormLink } from '../offline/queue/types';
import { clearDraft, findDraft, saveDraft, type Draft } from '../store/draft.store';

const SAVE_DELAY_MS = 300;

export interface FormDraft {
  /** What a refusal needs to open this form again, filled. */
  link: () => FormLink;
  clear: () => void;
}

type Form<Values> = Pick<FormikProps<Values>, 'values' | 'dirty' | 'setValues' | 'setStatus'>;

/** Turns a draft's values into those that the form opens with, for drafts that may be out of date. */
export type Revive<Values> = (values: Values, draft: Pick<Draft, 'reopened'>) => Values;

/** Keeps a half-written form across restarts. Its values have to survive JSON. */
export function useDraft<Values extends object>(
  name: string,
  form: Form<Values>,
  revive?: Revive<Values>,
): FormDraft {
  const { name: route, params } = useRoute();
  const { values, dirty } = form;
  /** Values that are no work of the person's to keep: they were copied in, or have been sent. */
  const notTyped = useRef<Values | null>(null);
  const wasDirty = useRef(false);
  const save = useDebouncedCallback(saveDraft, SAVE_DELAY_MS, { flushOnExit: true });

  const restore = useEffectEvent(() => {
    const draft = findDraft(name);
    if (!draft) return;
    const stored = { ...values, ...draft.values };
    const restored = revive?.(stored, draft) ?? stored;
    if (draft.copied) notTyped.current = restored;
    void form.setValues(restored, false);
    form.setStatus(draft.reopened ? { failure: draft.failure } : { restored });
  });
  useEffect(() => restore(), [name]);

  useEffect(() => {
    if (dirty && values !== notTyped.current) save({ name, values });
    if (!dirty && wasDirty.current) {
      save.cancel();
      clearDraft(name);
    }
    wasDirty.current = dirty;
  }, [name, values, dirty, save]);

  return {
    link: () => ({ route, params, draft: { name, values } }),
    clear() {
      notTyped.current = values;
      save.cancel();
      clearDraft(name);
    },
  };
}
