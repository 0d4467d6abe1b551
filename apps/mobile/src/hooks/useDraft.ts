import { useRoute } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FormLink } from '../offline/queue/types';
import { clearDraft, findDraft, saveDraft } from '../store/draft.store';

const SAVE_DELAY_MS = 300;

export interface FormDraft {
  /** What a refusal needs to open this form again, filled. */
  link: () => FormLink;
  clear: () => void;
}

type Form<Values> = Pick<FormikProps<Values>, 'values' | 'dirty' | 'setValues'>;

/** Keeps a half-written form across restarts. Its values have to survive JSON. */
export function useDraft<Values extends object>(name: string, form: Form<Values>): FormDraft {
  const { name: route, params } = useRoute();
  const { values, dirty } = form;
  const unsaved = useRef<Values | null>(null);
  const cleared = useRef<Values | null>(null);
  const edited = useRef(false);

  const restore = useEffectEvent(() => {
    const draft = findDraft(name);
    if (draft) void form.setValues({ ...values, ...(draft.values as Values) }, false);
  });
  useEffect(() => {
    restore();
    return () => {
      if (unsaved.current) saveDraft({ name, values: unsaved.current });
      unsaved.current = null;
      edited.current = false;
    };
  }, [name]);

  useEffect(() => {
    if (!dirty || values === cleared.current) {
      unsaved.current = null;
      if (edited.current) clearDraft(name);
      return;
    }
    edited.current = true;
    unsaved.current = values;
    const timer = setTimeout(() => {
      if (unsaved.current) saveDraft({ name, values: unsaved.current });
      unsaved.current = null;
    }, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [name, values, dirty]);

  return {
    link: () => ({ route, params, draft: { name, values } }),
    clear() {
      cleared.current = values;
      unsaved.current = null;
      clearDraft(name);
    },
  };
}
