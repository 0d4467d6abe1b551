import { MESSAGE_PREFERENCES } from '@rural-cargo/shared';
import { i18n, LANGUAGE_NAMES } from '../../i18n';
import { errorMessage } from '../../i18n/error-message';
import type { ActionInputs } from '../../offline/actions/inputs';
import type { Action, Refusal } from '../../offline/queue/types';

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

export function refusalReason({ followed, failure }: Refusal): string {
  return followed ? i18n.t('offline.followed') : errorMessage(failure);
}
