import { i18n } from '../../i18n';
import { errorMessage } from '../../i18n/error-message';
import type { Action, Refusal } from '../../offline/queue/types';

export function actionTitle({ type, input }: Action): string {
  const stage = 'stage' in input ? i18n.t(`common.bookingStatus.${input.stage}`) : '';
  return i18n.t(`offline.action.${type}`, { stage });
}

export function refusalTitle({ action }: Refusal): string {
  return i18n.t('offline.refusedTitle', { action: actionTitle(action) });
}

export function refusalReason({ followed, failure }: Refusal): string {
  return followed ? i18n.t('offline.followed') : errorMessage(failure);
}
