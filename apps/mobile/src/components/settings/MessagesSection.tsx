import { MESSAGE_PREFERENCES, type MessagePreference, type Role } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { Card, Divider, Fact, Section, SwitchRow } from '../ui';

const READERS: Record<MessagePreference, Role[]> = {
  requestSms: ['driver', 'owner'],
  bookingSms: ['driver', 'owner'],
  offerSms: ['customer'],
};

function PreferenceSwitch({ preference }: { preference: MessagePreference }): ReactElement {
  const { t } = useTranslation();
  const update = useAction('updateMe');
  return (
    <SwitchRow
      label={t(`account.preference.${preference}`)}
      value={useUser().preferences[preference]}
      onChange={(on) => void update.run({ preferences: { [preference]: on } })}
    />
  );
}

export function MessagesSection(): ReactElement {
  const { t } = useTranslation();
  const { roles } = useUser();
  return (
    <Section title={t('account.settings.messages')}>
      <Card gap="sm">
        {MESSAGE_PREFERENCES.filter((preference) =>
          READERS[preference].some((role) => roles.includes(role)),
        ).map((preference) => (
          <PreferenceSwitch key={preference} preference={preference} />
        ))}
        <Divider />
        <Fact icon="info" text={t('account.settings.stageMessages')} />
      </Card>
    </Section>
  );
}
