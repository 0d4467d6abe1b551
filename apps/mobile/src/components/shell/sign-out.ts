import { i18n } from '../../i18n';
import { signOut } from '../../store/account';
import { useQueue } from '../../store/queue.store';
import { actionList } from '../offline/action-text';
import { confirm } from '../ui';

export async function askAndSignOut(): Promise<void> {
  const unsent = actionList(useQueue.getState().actions);
  const paragraphs = [
    unsent && `${i18n.t('account.signOut.unsent')}\n${unsent}`,
    unsent && i18n.t('account.signOut.unsentNext'),
    i18n.t('account.signOut.message'),
  ];
  const sure = await confirm({
    icon: 'sign-out',
    danger: unsent !== '',
    title: i18n.t('account.signOut.question'),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: i18n.t('account.signOut.label'),
  });
  if (sure) await signOut();
}
