import type { Vehicle } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAction } from '../../hooks/useAction';
import { DraftForm, PhoneField, phoneRule, SubmitButton } from '../form';
import { Banner, Sheet } from '../ui';

export const invitationDraft = (vehicleId: string): string => `driver-of-${vehicleId}`;

interface Props {
  vehicle: Vehicle;
  onClose: () => void;
}

export function InviteDriverSheet({ vehicle, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const assign = useAction('assignDriver');
  const { id: vehicleId, driver } = vehicle;
  const schema = object({
    phone: phoneRule.test('other', t('owner.driver.same'), (phone) => phone !== driver?.phone),
  });
  return (
    <DraftForm
      name={invitationDraft(vehicleId)}
      initialValues={{ phone: '' }}
      schema={schema}
      onSubmit={async ({ phone }, draft) => {
        const outcome = await assign.run({ vehicleId, phone }, { draft });
        if ('error' in outcome) throw outcome.error;
        onClose();
      }}
    >
      <Sheet
        visible
        title={t(driver ? 'owner.driver.swap' : 'owner.driver.assign')}
        onClose={onClose}
        footer={<SubmitButton icon="send" label={t('owner.driver.invite')} />}
      >
        <PhoneField
          autoFocus
          name="phone"
          label={t('owner.driver.phone')}
          hint={t('owner.driver.phoneHint')}
        />
        {driver && <Banner message={t('owner.driver.swapEffect')} />}
      </Sheet>
    </DraftForm>
  );
}
