import type { Notification } from '@rural-cargo/shared/wire';
import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { errorMessage } from '../../i18n/error-message';
import { announcements } from '../../offline/announcements';
import { toast } from '../ui';
import { refusalReason, refusalTitle } from './action-text';

/** Toasts what arrives in the background: notifications, refusals and failed saves. */
export function useAnnouncements(openNotification: (notification: Notification) => void): void {
  useEffect(
    () =>
      announcements.subscribe(({ latest }) => {
        if (!latest) return;
        if ('notification' in latest) {
          toast.info(latest.notification.text, () => openNotification(latest.notification));
        } else if ('refusal' in latest) {
          toast.error(`${refusalTitle(latest.refusal)}\n${refusalReason(latest.refusal)}`);
        } else if ('actionBegun' in latest) {
          toast.clear();
        } else if ('calledOff' in latest) {
          toast.success(i18n.t('offline.calledOff'));
        } else {
          toast.error(errorMessage(latest.failure));
        }
      }),
    [openNotification],
  );
}
