import { DAY_MS, ERASURE_DELAY_MS } from '@rural-cargo/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { errorMessage } from '../../i18n/error-message';
import { useFormat } from '../../i18n/useFormat';
import { ApiError } from '../../services/api-error';
import { requestDeletion } from '../../store/account';
import { Banner, Button, confirm, toast } from '../ui';

function RequestButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: requestDeletion,
    networkMode: 'always',
  });
  const unanswered = error instanceof ApiError && error.code === 'offline';

  const ask = async (): Promise<void> => {
    const sure = await confirm({
      danger: true,
      icon: 'person-remove',
      title: t('account.deletion.question'),
      message: t('account.deletion.message', { days: ERASURE_DELAY_MS / DAY_MS }),
      confirmLabel: t('account.deletion.confirm'),
    });
    if (sure) mutate();
  };
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={unanswered ? t('account.deletion.unanswered') : errorMessage(error)}
        />
      )}
      <Button
        variant="danger"
        icon="person-remove"
        label={t('account.deletion.request')}
        loading={isPending}
        disabled={disabled}
        onPress={() => void ask()}
      />
    </>
  );
}

/** The date is only ever the server's: it neither comes nor goes with an unsent action. */
export function AccountDeletion(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { deletionRequestedAt, pending } = useUser();
  const callOff = useAction('cancelDeletion');
  const waiting = pending.some(
    ({ type }) => type === 'requestDeletion' || type === 'cancelDeletion',
  );

  const keep = async (): Promise<void> => {
    if ((await callOff.run({})).status === 'applied') toast.success(t('account.deletion.kept'));
  };

  if (!deletionRequestedAt) return <RequestButton disabled={waiting} />;
  const date = format.date(Date.parse(deletionRequestedAt) + ERASURE_DELAY_MS);
  return (
    <Banner
      tone="warning"
      title={t('account.deletion.requested')}
      message={t('account.deletion.requestedMessage', { date })}
    >
      <Button
        variant="secondary"
        icon="undo"
        label={t('account.deletion.callOff')}
        loading={callOff.busy}
        disabled={waiting}
        onPress={() => void keep()}
      />
    </Banner>
  );
}
