import { SIGN_IN } from '@rural-cargo/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/error-message';
import { requestCode } from '../../store/account';
import { Button, Text, toast } from '../ui';

export function ResendButton({ phone, sentAt }: { phone: string; sentAt: number }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const [sending, setSending] = useState(false);
  // Read from the clock and not counted, since timers stop while the person is in the SMS app.
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = async (): Promise<void> => {
    setSending(true);
    try {
      await requestCode(phone);
      setNow(Date.now());
      toast.success(t('account.code.resent'));
    } catch (failure) {
      toast.error(errorMessage(failure));
    }
    setSending(false);
  };

  // A clock that was put back must not keep the button away until it has caught up.
  const seconds = Math.ceil((SIGN_IN.resendAfterMs - Math.abs(now - sentAt)) / 1000);
  return seconds > 0 ? (
    <Text variant="caption" color="secondary" align="center">
      {t('account.code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('account.code.resend')}
      loading={sending}
      onPress={() => void resend()}
    />
  );
}
