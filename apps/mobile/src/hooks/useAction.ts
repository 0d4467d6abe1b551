import { useEffect, useRef, useState } from 'react';
import type { ActionResult } from '../offline/actions';
import type { ActionInputs, ActionRequest, ActionType } from '../offline/actions/inputs';
import { announce } from '../offline/announcements';
import { DOUBLE_TAP_MS } from '../offline/queue/double-tap';
import type { Outcome } from '../offline/queue/types';
import type { Failure } from '../services/api-error';
import type { FormDraft } from './useDraft';
import { useUserData } from './useUserData';

interface RunOptions {
  /** The caller shows a failure itself, so there is no toast and no notice. */
  inPlace?: boolean;
  /** Implies `inPlace`. It is cleared once the action is stored, and a later refusal reopens it. */
  draft?: FormDraft;
}

interface ActionRunner<Type extends ActionType> {
  run: (input: ActionInputs[Type], options?: RunOptions) => Promise<Outcome<ActionResult<Type>>>;
  /** Outlasts a double tap, so that a button which becomes the next step is not pressed twice. */
  busy: boolean;
  /** Why the last run failed. */
  error: Failure | null;
}

/** The one way that a screen writes. */
export function useAction<Type extends ActionType>(type: Type): ActionRunner<Type> {
  const { queue } = useUserData();
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<Failure | null>(null);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const run: ActionRunner<Type>['run'] = async (input, { draft, inPlace = !!draft } = {}) => {
    const showsRefusal = (): boolean => inPlace && mounted.current;
    setRunning((count) => count + 1);
    announce({ actionBegun: true });
    setError(null);
    const doubleTap = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    const outcome = await queue.submit({ type, input } as ActionRequest, {
      form: draft?.link(),
      showsRefusal,
    });
    void doubleTap.then(() => setRunning((count) => count - 1));

    if ('error' in outcome) setError(outcome.error);
    else draft?.clear();
    if (outcome.status === 'not_saved' && !showsRefusal()) announce({ failure: outcome.error });
    if (outcome.status === 'called_off') announce({ calledOff: true });
    return outcome as Outcome<ActionResult<Type>>;
  };
  return { run, busy: running > 0, error };
}
