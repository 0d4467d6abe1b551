import { formatPhone } from '@rural-cargo/shared';
import type { Vehicle } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { findDraft } from '../../store/draft.store';
import { Banner, Button, Card, confirm, Section, Text } from '../ui';
import { DriverLine } from './DriverLine';
import { invitationDraft, InviteDriverSheet } from './InviteDriverSheet';
import { useDriverName } from './useDriverName';

interface Props {
  vehicle: Vehicle;
  /** The vehicle has no bookings that need its driver. */
  removable: boolean;
}

export function DriverSection({ vehicle, removable }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const name = useDriverName(vehicle);
  const assign = useAction('assignDriver');
  const remove = useAction('removeDriver');
  const [inviting, setInviting] = useState(
    () => !!findDraft(invitationDraft(vehicle.id))?.reopened,
  );
  const { id: vehicleId, driver, invitedPhone } = vehicle;
  const iDrive = driver?.id === user.id;
  const busy = assign.busy || remove.busy;

  const takeTheWheel = async (): Promise<void> => {
    const question = {
      title: t('owner.driver.takeOverAsk', { name }),
      message: t('owner.driver.takeOverEffect'),
      confirmLabel: t('owner.driver.me'),
    };
    if (driver && !(await confirm(question))) return;
    await assign.run({ vehicleId, phone: user.phone });
  };
  const removeDriver = async (): Promise<void> => {
    const sure = await confirm({
      title: t('owner.driver.removeAsk'),
      message: t('owner.driver.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) await remove.run({ vehicleId });
  };
  // Naming the present driver again drops the invitation and keeps him.
  const withdraw = (): void =>
    void (driver?.phone
      ? assign.run({ vehicleId, phone: driver.phone })
      : remove.run({ vehicleId }));

  return (
    <Section title={t('owner.driver.title')}>
      <Card testID="driver-card">
        {driver && name ? <DriverLine driver={driver} name={name} isMe={iDrive} /> : null}
        {!driver && !invitedPhone && <Text color="secondary">{t('owner.driver.noneHint')}</Text>}
        {invitedPhone ? (
          <Banner
            tone="warning"
            icon="timer"
            message={t('owner.driver.waitingFor', { phone: formatPhone(invitedPhone) })}
            action={busy ? undefined : { label: t('owner.driver.withdraw'), onPress: withdraw }}
          />
        ) : (
          <Button
            variant={driver ? 'secondary' : 'primary'}
            icon={driver ? 'switch' : 'person-add'}
            label={t(driver ? 'owner.driver.swap' : 'owner.driver.assign')}
            onPress={() => setInviting(true)}
          />
        )}
        {!iDrive && (
          <Button
            variant="secondary"
            icon="driver"
            label={t('owner.driver.me')}
            disabled={busy}
            onPress={() => void takeTheWheel()}
          />
        )}
        {driver && removable && (
          <Button
            compact
            variant="ghost"
            icon="person-remove"
            label={t('owner.driver.remove')}
            disabled={busy}
            onPress={() => void removeDriver()}
          />
        )}
      </Card>
      {inviting && <InviteDriverSheet vehicle={vehicle} onClose={() => setInviting(false)} />}
    </Section>
  );
}
