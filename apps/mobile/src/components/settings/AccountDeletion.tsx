import { DAY_MS, ERASURE_DELAY_MS } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import { Banner, Button, confirm, toast } from '../ui';

export function AccountDeletion(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { deletionRequestedAt } = useUser();
  const request = useAction('requestDeletion');
  const callOff = useAction('cancelDeletion');

  const ask = async (): Promise<void> => {
    const sure = await confirm({
      danger: true,
      icon: 'person-remove',
      title: t('account.deletion.question'),
      message: t('account.deletion.message', { days: ERASURE_DELAY_MS / DAY_MS }),
      confirmLabel: t('account.deletion.confirm'),
    });
    if (sure) await request.run({});
  };
  const keep = async (): Promise<void> => {
    if ((await callOff.run({})).status === 'applied') toast.success(t('account.deletion.kept'));
  };

  if (!deletionRequestedAt) {
    return (
      <Button
        variant="danger"
        icon="person-remove"
        label={t('account.deletion.request')}
        loading={request.busy}
        onPress={() => void ask()}
      />
    );
  }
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
        onPress={() => void keep()}
      />
    </Banner>
  );
}
