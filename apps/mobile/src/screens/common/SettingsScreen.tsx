import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingNotice } from '../../components/offline/PendingNotice';
import { AccountDeletion } from '../../components/settings/AccountDeletion';
import { Credits } from '../../components/settings/Credits';
import { MessagesSection } from '../../components/settings/MessagesSection';
import { ProfileHero } from '../../components/settings/ProfileHero';
import { RolesSection } from '../../components/settings/RolesSection';
import { LanguageChips } from '../../components/shell/LanguageChips';
import { askAndSignOut } from '../../components/shell/sign-out';
import { Button, Screen, Section } from '../../components/ui';
import { useUser } from '../../hooks/useUser';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.settings.title')}>
      <ProfileHero />
      <Section title={t('account.language')}>
        <LanguageChips />
      </Section>
      <RolesSection />
      <MessagesSection />
      <Credits />
      <Section title={t('account.settings.account')}>
        <Button
          variant="secondary"
          icon="sign-out"
          label={t('account.signOut.label')}
          onPress={() => void askAndSignOut()}
        />
        <PendingNotice kind="me" id={useUser().id} />
        <AccountDeletion />
      </Section>
    </Screen>
  );
}
