import type { ActionInputs } from '../offline/actions/inputs';
import type { BookingView } from '../offline/views';
import { useAction } from './useAction';
import { useUserData } from './useUserData';

type RequestAction = 'acceptOffer' | 'broadcastRequest';

interface Runner<Type extends RequestAction> {
  /** True once the server has done it. */
  run: (input: ActionInputs[Type]) => Promise<boolean>;
  busy: boolean;
}

/** A customer's step on her open request. One that works puts away the refusals before it. */
export function useRequestAction<Type extends RequestAction>(
  type: Type,
  { refusals }: BookingView,
): Runner<Type> {
  const { queue } = useUserData();
  const { run, busy } = useAction(type);
  return {
    busy,
    async run(input) {
      const outcome = await run(input);
      const earlier = refusals.filter(({ action }) => !action.form).map(({ action }) => action.id);
      if (!('error' in outcome) && earlier.length > 0) await queue.dismiss(earlier);
      return outcome.status === 'applied';
    },
  };
}
