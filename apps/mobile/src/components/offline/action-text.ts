import { MESSAGE_PREFERENCES } from '@rural-cargo/shared';
import { i18n, LANGUAGE_NAMES, type TextKey } from '../../i18n';
import { errorMessage } from '../../i18n/error-message';
import type { ActionInputs, ActionType } from '../../offline/actions/inputs';
import type { Action, Refusal } from '../../offline/queue/types';
import type { Failure } from '../../services/api-error';

const MOST_NAMED = 5;

function switched(what: string, on: boolean | undefined): string | undefined {
  return on === undefined ? on : i18n.t(`offline.setting.${on ? 'on' : 'off'}`, { what });
}

function settingsChanged(change: ActionInputs['updateMe']): string {
  const { name, language, roles, addRoles, preferences } = change;
  const changes = [
    name && i18n.t('offline.setting.name', { name }),
    language && i18n.t('offline.setting.language', { language: LANGUAGE_NAMES[language] }),
    (addRoles ?? roles) && i18n.t('offline.setting.roles'),
    ...MESSAGE_PREFERENCES.map((kind) =>
      switched(i18n.t(`account.preference.${kind}`), preferences?.[kind]),
    ),
  ];
  return changes.filter(Boolean).join(', ');
}

export function actionTitle({ type, input }: Action): string {
  const stage = 'stage' in input ? i18n.t(`common.bookingStatus.${input.stage}`) : '';
  const settings = type === 'updateMe' && settingsChanged(input);
  return settings || i18n.t(`offline.action.${type}`, { stage });
}

/** Names actions for a dialog, one kind a line, in the order that they go. Empty if there are none. */
export function actionList(actions: Action[]): string {
  const titles = actions.map(actionTitle);
  const named = [...new Set(titles)].slice(0, MOST_NAMED);
  const lines = named.map((title) => {
    const times = titles.filter((other) => other === title).length;
    return times > 1 ? `• ${title} × ${times}` : `• ${title}`;
  });
  const total = titles.filter((title) => !named.includes(title)).length;
  return [...lines, ...(total > 0 ? [i18n.t('offline.andMore', { total })] : [])].join('\n');
}

export function refusalTitle({ action }: Refusal): string {
  return i18n.t('offline.refusedTitle', { action: actionTitle(action) });
}

const NOT_HIS = { not_found: 'offline.handedAway', not_allowed: 'offline.handedAway' } as const;

/** Where a code's usual words would mislead the person who took this action. */
const OWN_WORDS: { [Type in ActionType]?: Partial<Record<Failure['code'], TextKey>> } = {
  answerInvitation: { vehicle_busy: 'driver.invitation.clash' },
  advanceStage: NOT_HIS,
  advanceTrip: NOT_HIS,
  releaseBooking: NOT_HIS,
};

export function refusalReason({ action, followed, failure }: Refusal): string {
  if (followed) return i18n.t('offline.followed');
  const words = failure && OWN_WORDS[action.type]?.[failure.code];
  return words ? i18n.t(words) : errorMessage(failure);
}
