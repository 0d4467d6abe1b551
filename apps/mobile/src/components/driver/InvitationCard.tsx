import { formatPhone } from '@rural-cargo/shared';
import type { DriverProfile } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { VehicleHeading } from '../fleet/VehicleHeading';
import { Button, Card, confirm, Fact, Row, Text } from '../ui';

export function InvitationCard({
  vehicle,
  owner,
}: DriverProfile['invitations'][number]): ReactElement {
  const { t } = useTranslation();
  const answer = useAction('answerInvitation');
  const decline = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.invitation.sure'),
      message: t('driver.invitation.sureDetail', { name: owner.name }),
      confirmLabel: t('driver.invitation.decline'),
      danger: true,
    });
    if (sure) await answer.run({ vehicleId: vehicle.id, accept: false });
  };
  return (
    <Card tone="accent" testID="invitation">
      <Text variant="subheading">{t('driver.invitation.title', { name: owner.name })}</Text>
      <VehicleHeading vehicle={vehicle} />
      {owner.phone ? <Fact icon="phone" text={formatPhone(owner.phone)} /> : null}
      <Row>
        <Button
          grow
          variant="secondary"
          icon="close"
          label={t('driver.invitation.decline')}
          disabled={answer.busy}
          onPress={() => void decline()}
        />
        <Button
          grow
          icon="check"
          label={t('common.accept')}
          disabled={answer.busy}
          onPress={() => void answer.run({ vehicleId: vehicle.id, accept: true })}
        />
      </Row>
    </Card>
  );
}
