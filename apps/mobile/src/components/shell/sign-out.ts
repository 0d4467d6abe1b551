import { i18n } from '../../i18n';
import { signOut } from '../../store/account';
import { confirm } from '../ui';

export async function askAndSignOut(): Promise<void> {
  const sure = await confirm({
    icon: 'sign-out',
    title: i18n.t('account.signOut.question'),
    message: i18n.t('account.signOut.message'),
    confirmLabel: i18n.t('account.signOut.label'),
  });
  if (!sure) return;
  await signOut();
}
